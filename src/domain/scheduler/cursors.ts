import { iterateOccurrences, listOccurrences, type Occurrence } from '../routines/occurrences';
import type { Routine } from '../routines/routine';
import { requiresTag } from '../tags/tagRules';
import type { Interval } from '../time/interval';
import { DAY_MS, type Instant } from '../time/units';
import { type TimeZone, toLocalDate } from '../time/zone';
import type { RoutineCursor, SchedulerState } from './schedulerState';

/** No early start and no travel takes an occurrence this far ahead. Only a wrong clock does. */
const MAX_TAKEN_AHEAD_MS = 3 * DAY_MS;

/** Whether `occurrence` has yet to run. */
export function isPending(occurrence: Occurrence, cursors: readonly RoutineCursor[]): boolean {
    const cursor = cursors.find(({ routineId }) => routineId === occurrence.routine.id);
    return cursor !== undefined && occurrence.start > cursor.armedAt && occurrence.date > (cursor.lastDate ?? '');
}

export function markTaken(cursors: readonly RoutineCursor[], { routine, date }: Occurrence): RoutineCursor[] {
    return cursors.map(cursor =>
        cursor.routineId === routine.id && date > (cursor.lastDate ?? '') ? { ...cursor, lastDate: date } : cursor,
    );
}

/** Call on every save of a routine, so that saving inside its window starts nothing. */
export function armRoutine(state: SchedulerState, routineId: string, now: Instant): SchedulerState {
    const lastDate = state.cursors.find(cursor => cursor.routineId === routineId)?.lastDate ?? null;
    const otherCursors = state.cursors.filter(cursor => cursor.routineId !== routineId);
    return { ...state, cursors: [...otherCursors, { routineId, armedAt: now, lastDate }] };
}

/**
 * Returns one cursor per routine, and the same array when nothing changed.
 * Resets values written under a clock that was far ahead, which would otherwise suspend the schedule until then.
 */
export function reconcileCursors(
    cursors: RoutineCursor[],
    routines: readonly Routine[],
    now: Instant,
    zone: TimeZone,
): RoutineCursor[] {
    const latestDate = toLocalDate(now + MAX_TAKEN_AHEAD_MS, zone(now));
    const reconciled = routines.map(({ id }) => {
        const cursor = cursors.find(({ routineId }) => routineId === id);
        if (!cursor || (cursor.lastDate ?? '') > latestDate) {
            return { routineId: id, armedAt: now, lastDate: null };
        }
        return cursor.armedAt > now ? { ...cursor, armedAt: now } : cursor;
    });
    return reconciled.length === cursors.length && reconciled.every(cursor => cursors.includes(cursor))
        ? cursors
        : reconciled;
}

/** Lists the occurrences in `range` that will start by themselves. */
export function listAutomaticOccurrences(
    routines: readonly Routine[],
    cursors: readonly RoutineCursor[],
    range: Interval,
    zone: TimeZone,
): Occurrence[] {
    const automaticRoutines = routines.filter(routine => !requiresTag(routine, 'start'));
    return listOccurrences(automaticRoutines, range, zone).filter(occurrence => isPending(occurrence, cursors));
}

/** Returns up to `count` pending occurrences of `routine` that start after `after`. */
export function listNextOccurrences(
    routine: Routine,
    cursors: readonly RoutineCursor[],
    { after, count }: { after: Instant; count: number },
    zone: TimeZone,
): Occurrence[] {
    const lastDate = cursors.find(({ routineId }) => routineId === routine.id)?.lastDate ?? '';
    const occurrences: Occurrence[] = [];
    for (const occurrence of iterateOccurrences(routine, after, zone)) {
        if (occurrence.start > after && occurrence.date > lastDate) {
            occurrences.push(occurrence);
        }
        if (occurrences.length === count) {
            break;
        }
    }
    return occurrences;
}

export function findNextOccurrence(
    routine: Routine,
    cursors: readonly RoutineCursor[],
    now: Instant,
    zone: TimeZone,
): Occurrence | null {
    return listNextOccurrences(routine, cursors, { after: now, count: 1 }, zone)[0] ?? null;
}
