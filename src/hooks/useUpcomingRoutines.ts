import { useMemo } from 'react';
import type { Occurrence } from '../domain/routines/occurrences';
import type { Routine } from '../domain/routines/routine';
import { findNextOccurrence } from '../domain/scheduler/cursors';
import { MINUTE_MS } from '../domain/time/units';
import { useAppSelector } from './storeHooks';
import { useZone } from './useTime';

export interface UpcomingRoutine {
    routine: Routine;
    /** Null for a timer, and for a schedule that is switched off. */
    next: Occurrence | null;
}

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
