import type { SchedulerUpdate } from '../domain/scheduler/advance';
import { ActionError } from './ActionError';
import type { AppThunk } from './createStore';
import type { Changes } from './persistence/changes';
import { appStateChanged } from './slices/appSlice';
import { changesApplied } from './slices/events';

// Call these only from inside `runExclusive` or `runAction`.

/** Saves `changes`, then applies them. Throws `saveFailed` and changes nothing when the write fails. */
export function commit(changes: Changes): AppThunk {
    return async (dispatch, _getState, { repository }) => {
        try {
            await repository.save(changes);
        } catch {
            throw new ActionError('saveFailed');
        }
        dispatch(changesApplied(changes));
        dispatch(appStateChanged({ hasUnsavedChanges: false }));
    };
}

/** Applies `changes` even when the write fails, and leaves them to the next write. For what has already happened. */
export function commitOrDefer(changes: Changes): AppThunk {
    return async (dispatch, _getState, { repository }) => {
        try {
            await dispatch(commit(changes));
        } catch {
            repository.addToBacklog(changes);
            dispatch(changesApplied(changes));
            dispatch(appStateChanged({ hasUnsavedChanges: true }));
        }
    };
}

/** Writes the scheduler's state and the sessions that it finished in one step, so that a kill cannot separate them. */
export function commitSchedulerUpdate(
    { state, finished }: SchedulerUpdate,
    save: typeof commit,
    otherChanges: Changes = {},
): AppThunk {
    return async (dispatch, _getState, runtime) => {
        const sessions = [...finished, ...(otherChanges.sessions ?? [])];
        await dispatch(save({ ...otherChanges, scheduler: state, sessions }));
        runtime.unmeasuredSessions.push(...finished);
    };
}
