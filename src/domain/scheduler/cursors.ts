import { iterateOccurrences, type Occurrence } from '../routines/occurrences';
import type { Routine } from '../routines/routine';
import { DAY_MS, type Instant, MINUTES_PER_DAY } from '../time/units';
import { resolveLocalDateTime, type TimeZone, toLocalDateTime } from '../time/zone';
import type { RoutineCursor, SchedulerState } from './schedulerState';

/** No early start and no travel takes an occurrence this far ahead. Only a wrong clock does. */
const MAX_TAKEN_AHEAD_MS = 3 * DAY_MS;

function findCursor(cursors: readonly RoutineCursor[], routineId: string): RoutineCursor | undefined {
    return cursors.find(cursor => cursor.routineId === routineId);
}

export function isTaken({ routine, usualStart }: Occurrence, cursors: readonly RoutineCursor[]): boolean {
    return usualStart <= (findCursor(cursors, routine.id)?.takenUntil ?? '');
}

/** Whether `occurrence` may still start by itself. */
export function isPending(occurrence: Occurrence, cursors: readonly RoutineCursor[]): boolean {
    return (
        occurrence.start > (findCursor(cursors, occurrence.routine.id)?.armedAt ?? Infinity) &&
        !isTaken(occurrence, cursors)
    );
}

export function markTaken(cursors: readonly RoutineCursor[], { routine, usualStart }: Occurrence): RoutineCursor[] {
    const takenUntil = toLocalDateTime(
        resolveLocalDateTime(usualStart, () => 0, MINUTES_PER_DAY / 2),
        0,
    );
    return cursors.map(cursor =>
        cursor.routineId === routine.id && takenUntil > (cursor.takenUntil ?? '') ? { ...cursor, takenUntil } : cursor,
    );
}

/** Keeps an occurrence of the routine that has begun by `now` from starting itself. */
export function armRoutine(state: SchedulerState, routineId: string, now: Instant): SchedulerState {
    const takenUntil = findCursor(state.cursors, routineId)?.takenUntil ?? null;
    const otherCursors = state.cursors.filter(cursor => cursor.routineId !== routineId);
    return { ...state, cursors: [...otherCursors, { routineId, armedAt: now, takenUntil }] };
}

/**
 * Returns one cursor per routine, and the same array when nothing changed.
 * Resets values written under a clock that was far ahead, which would otherwise suspend the schedule until then.
 */
export function reconcileCursors(
    { cursors, live }: Pick<SchedulerState, 'cursors' | 'live'>,
    routines: readonly Routine[],
    now: Instant,
    zone: TimeZone,
): RoutineCursor[] {
    const latestPlausible = toLocalDateTime(now + MAX_TAKEN_AHEAD_MS, zone(now));
    const reconciled = routines.map(({ id }) => {
        const cursor = findCursor(cursors, id);
        if (!cursor || ((cursor.takenUntil ?? '') > latestPlausible && id !== live?.routineId)) {
            return { routineId: id, armedAt: now, takenUntil: null };
        }
        return cursor.armedAt > now ? { ...cursor, armedAt: now } : cursor;
    });
    return reconciled.length === cursors.length && reconciled.every(cursor => cursors.includes(cursor))
        ? cursors
        : reconciled;
}

/** Returns up to `count` pending occurrences of `routine` that start after `after`. */
export function listNextOccurrences(
    routine: Routine,
    cursors: readonly RoutineCursor[],
    { after, count }: { after: Instant; count: number },
    zone: TimeZone,
): Occurrence[] {
    const occurrences: Occurrence[] = [];
    for (const occurrence of iterateOccurrences(routine, after, zone)) {
        if (occurrence.start > after && !isTaken(occurrence, cursors)) {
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
