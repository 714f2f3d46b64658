import { listOccurrences, startsAutomatically } from '../routines/occurrences';
import type { Routine } from '../routines/routine';
import type { Instant } from '../time/units';
import type { TimeZone } from '../time/zone';
import { armRoutine, isPending } from './cursors';
import type { SchedulerState } from './schedulerState';

export interface RoutineEdit {
    /** Undefined for a new routine. */
    previous: Routine | undefined;
    edited: Routine;
}

/** Whether an occurrence of `routine` is due now and waiting for another session. */
function isWaiting(routine: Routine, { cursors }: SchedulerState, now: Instant, zone: TimeZone): boolean {
    const current = startsAutomatically(routine) ? listOccurrences([routine], { start: now, end: now }, zone) : [];
    return current.some(occurrence => occurrence.start <= now && isPending(occurrence, cursors));
}

/** Updates the routine's cursor, so that an edit neither starts an occurrence nor drops one that is waiting. */
export function applyRoutineEdit(
    state: SchedulerState,
    { previous, edited }: RoutineEdit,
    now: Instant,
    zone: TimeZone,
): SchedulerState {
    return previous && isWaiting(previous, state, now, zone) ? state : armRoutine(state, edited.id, now);
}

/** Gives the routine's selection to its live session if that has no usable one. This can only tighten the session. */
export function adoptSelection(
    state: SchedulerState,
    { id, selectionToken }: Routine,
    lostTokens: readonly string[],
): SchedulerState {
    const { live } = state;
    if (live?.routineId !== id || selectionToken === null) {
        return state;
    }
    const ownToken = live.rules.selectionToken;
    if (ownToken !== null && !lostTokens.includes(ownToken)) {
        return state;
    }
    const hadSelection = live.hadSelection || live.state === 'windDown';
    return { ...state, live: { ...live, hadSelection, rules: { ...live.rules, selectionToken } } };
}
