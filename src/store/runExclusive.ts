import type { AppThunk } from './createStore';

/** Runs `work` once every earlier action has finished. `work` must not dispatch another exclusive action. */
export function runExclusive<Result>(work: AppThunk<Result>): AppThunk<Result> {
    return (dispatch, _getState, { enqueueAction }) => enqueueAction(() => dispatch(work));
}
