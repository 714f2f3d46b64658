import { findSelectionProblem } from '../../domain/guard/selection';
import { ActionError } from '../ActionError';
import type { AppThunk, SyncThunk } from '../createStore';
import { enqueueEffects } from '../runAction';
import { selectionsCounted } from '../slices/deviceSlice';
import { forgetUnusedSelections } from '../sync/syncSelections';

/** Checks the selection that a picker just made, and keeps it until `releaseDraftSelections`. */
export function acceptSelection(token: string): AppThunk {
    return async (dispatch, _getState, { device: { guard }, draftTokens }) => {
        const counts = await guard.countSelection(token);
        const problem = counts ? findSelectionProblem(counts, guard.selectionLimit) : 'selectionEmpty';
        if (problem) {
            throw new ActionError(problem);
        }
        draftTokens.add(token);
        dispatch(selectionsCounted({ [token]: counts }));
    };
}

/** Forgets the selections that were picked and then replaced or not saved. */
export function releaseDraftSelections(): SyncThunk {
    return (dispatch, _getState, { draftTokens }) => {
        draftTokens.clear();
        dispatch(enqueueEffects(forgetUnusedSelections()));
    };
}
