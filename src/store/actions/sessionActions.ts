import { EMERGENCY_EXIT_SENTENCE } from '../../constants/sessionText';
import type { TagAction } from '../../domain/routines/routine';
import { startByHand, stopLiveSession } from '../../domain/scheduler/commands';
import type { SchedulerContext } from '../../domain/scheduler/schedulerState';
import type { LiveSession, SessionRef } from '../../domain/sessions/session';
import {
    beginEmergencyExit,
    beginUnlock,
    canPause,
    canUnlock,
    closePause,
    openPause,
} from '../../domain/sessions/transitions';
import { requiresTag } from '../../domain/tags/tagRules';
import type { Instant } from '../../domain/time/units';
import { hasSameWords } from '../../utils/text';
import { ActionError } from '../ActionError';
import { commit, commitOrDefer, commitSchedulerUpdate } from '../commit';
import type { AppThunk, RootState } from '../createStore';
import { requireRoutine, selectLiveSession } from '../selectors';
import { appStateChanged } from '../slices/appSlice';
import { getSchedulerContext } from '../sync/catchUp';
import { type GatedAction, runWithTags } from './tagGate';

interface LiveSessionChange {
    tagAction?: TagAction;
    isAllowed?: (session: LiveSession, now: Instant) => boolean;
    apply: (session: LiveSession, context: SchedulerContext, hasScanned: boolean) => LiveSession;
}

/** Does nothing when `sessionId` is no longer live or the change is not allowed, so a repeated tap is harmless. */
export function changeLiveSession(
    sessionId: string,
    { tagAction, isAllowed = () => true, apply }: LiveSessionChange,
): AppThunk {
    const findTarget = (state: RootState): LiveSession | null => {
        const live = selectLiveSession(state);
        return live?.id === sessionId && isAllowed(live, state.device.syncedAt) ? live : null;
    };
    return runWithTags(
        state => {
            const session = findTarget(state);
            return session && tagAction ? [{ rules: session.rules, action: tagAction }] : [];
        },
        hasScanned => async (dispatch, getState) => {
            const session = findTarget(getState());
            if (session) {
                const live = { ...apply(session, dispatch(getSchedulerContext()), hasScanned), attended: true };
                await dispatch(commit({ scheduler: { ...getState().records.scheduler, live } }));
            }
        },
    );
}

/** Stops the live session, through its tag check, if `isAffected` by the work that follows. */
export function stopSessionThen<Result>(
    isAffected: (session: LiveSession) => boolean,
    createWork: (stopped: SessionRef | null) => AppThunk<Result>,
): AppThunk<Result> {
    const listStops = (state: RootState): GatedAction[] => {
        const live = selectLiveSession(state);
        return live && isAffected(live) ? [{ rules: live.rules, action: 'stop' }] : [];
    };
    return runWithTags(listStops, () => async (dispatch, getState) => {
        if (listStops(getState()).length === 0) {
            return dispatch(createWork(null));
        }
        const update = stopLiveSession(getState().records.scheduler, dispatch(getSchedulerContext()));
        await dispatch(commitSchedulerUpdate(update, commitOrDefer));
        return dispatch(createWork(update.state.lastFinished));
    });
}

/** Resolves with the finished session, or with null when `sessionId` was no longer live. */
export function stopSession(sessionId: string): AppThunk<SessionRef | null> {
    return stopSessionThen(
        ({ id }) => id === sessionId,
        stopped => async () => stopped,
    );
}

/**
 * `replacedSessionId` is the live session that the user agreed to stop.
 * `onSaved` runs before the shield is raised, so that a screen need not wait for the guard.
 */
export function startSession(
    routineId: string,
    replacedSessionId: string | null = null,
    onSaved?: () => void,
): AppThunk {
    const listGatedActions = (state: RootState): GatedAction[] => {
        const live = selectLiveSession(state);
        if (live?.routineId === routineId) {
            return [];
        }
        if (live && live.id !== replacedSessionId) {
            throw new ActionError('anotherSessionLive');
        }
        const start: GatedAction = { rules: requireRoutine(state, routineId), action: 'start' };
        return live ? [{ rules: live.rules, action: 'stop' }, start] : [start];
    };
    return runWithTags(listGatedActions, hasScanned => async (dispatch, getState) => {
        const routine = requireRoutine(getState(), routineId);
        const context = dispatch(getSchedulerContext());
        const { scheduler } = getState().records;
        const update = startByHand(scheduler, routine, hasScanned && requiresTag(routine, 'start'), context);
        if (update.state !== scheduler && update.state.live) {
            await dispatch(commitSchedulerUpdate(update, commit));
            dispatch(appStateChanged({ noise: { sessionId: update.state.live.id, startedAt: context.clock.wallMs } }));
        }
        onSaved?.();
    });
}

export function pauseSession(sessionId: string): AppThunk {
    return changeLiveSession(sessionId, {
        tagAction: 'pause',
        isAllowed: canPause,
        apply: (session, { clock, createId }, viaTag) => openPause(session, clock.wallMs, { id: createId(), viaTag }),
    });
}

export function resumeSession(sessionId: string): AppThunk {
    return changeLiveSession(sessionId, { apply: (session, { clock }) => closePause(session, clock.wallMs) });
}

export function unlockSession(sessionId: string): AppThunk {
    return changeLiveSession(sessionId, {
        tagAction: 'unlock',
        isAllowed: canUnlock,
        apply: (session, { clock }) => beginUnlock(session, clock.wallMs),
    });
}

export function requestEmergencyExit(sessionId: string, typedSentence: string): AppThunk {
    return async dispatch => {
        if (!hasSameWords(typedSentence, EMERGENCY_EXIT_SENTENCE)) {
            throw new ActionError('sentenceMismatch');
        }
        await dispatch(
            changeLiveSession(sessionId, {
                isAllowed: session => session.rules.emergencyExit,
                apply: (session, { clock }) => beginEmergencyExit(session, clock.wallMs),
            }),
        );
    };
}

export function cancelEmergencyExit(sessionId: string): AppThunk {
    return changeLiveSession(sessionId, { apply: session => ({ ...session, emergencyExitAt: null }) });
}
