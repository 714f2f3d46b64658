import { useMemo } from 'react';
import type { UpcomingRoutine } from '../domain/routines/occurrences';
import { findNextOccurrence } from '../domain/scheduler/cursors';
import { MINUTE_MS } from '../domain/time/units';
import { useAppSelector } from './storeHooks';
import { useZone } from './useTime';

/** Lists the routines in the order in which they were created, each with its next occurrence. */
export function useUpcomingRoutines(): UpcomingRoutine[] {
    const routines = useAppSelector(state => state.records.routines);
    const cursors = useAppSelector(state => state.records.scheduler.cursors);
    // Occurrences start on whole minutes, so a finer time would only cause renders.
    const minute = useAppSelector(state => Math.floor(state.device.syncedAt / MINUTE_MS) * MINUTE_MS);
    const zone = useZone();
    return useMemo(
        () => routines.map(routine => ({ routine, next: findNextOccurrence(routine, cursors, minute, zone) })),
        [routines, cursors, minute, zone],
    );
}
