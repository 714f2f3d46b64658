import type { Routine } from '../routines/routine';
import { getSessionRef, type LiveSession } from '../sessions/session';
import { createLiveSession, listStartableOccurrences } from '../sessions/start';
import { finishSession } from '../sessions/transitions';
import type { SchedulerUpdate } from './advance';
import { isPending, markTaken } from './cursors';
import type { SchedulerContext, SchedulerState } from './schedulerState';

// Each command expects a state that has been advanced to `context.clock`.

export function stopLiveSession(state: SchedulerState, { clock, zone }: SchedulerContext): SchedulerUpdate {
    const now = clock.wallMs;
    const idle = { ...state, live: null, anchor: clock, checkedAt: now, checkedOffsetMin: zone(now) };
    if (state.live === null) {
        return { state: idle, finished: [] };
    }
    const session = finishSession({ ...state.live, attended: true }, { at: now, reason: 'stopped' }, zone(now));
    return { state: { ...idle, lastFinished: getSessionRef(session), reviewPending: false }, finished: [session] };
}

/** Makes `routine` active now. Ends its own wind-down early, and stops the live session of any other routine. */
export function startByHand(
    state: SchedulerState,
    routine: Routine,
    startedByTag: boolean,
    context: SchedulerContext,
): SchedulerUpdate {
    const { clock, zone, authorization } = context;
    const now = clock.wallMs;
    const activate = (session: LiveSession): LiveSession => ({
        ...session,
        state: 'active',
        actualStart: now,
        startOffsetMin: zone(now),
        attended: true,
        startedByTag,
    });
    if (state.live?.routineId === routine.id) {
        return {
            state: state.live.state === 'windDown' ? { ...state, live: activate(state.live) } : state,
            finished: [],
        };
    }

    const stopped = stopLiveSession(state, context);
    const candidates = listStartableOccurrences(routine, now, zone);
    const occurrence = candidates.find(candidate => isPending(candidate, state.cursors)) ?? candidates[0] ?? null;
    const id = context.createId();
    const live = activate(
        createLiveSession({ id, origin: 'manual', routine, occurrence, at: now, zone, authorization }),
    );
    const cursors = occurrence ? markTaken(state.cursors, occurrence) : state.cursors;
    return { ...stopped, state: { ...stopped.state, live, cursors } };
}
