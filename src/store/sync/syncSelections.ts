import type { AppThunk } from '../createStore';
import { selectHeldTokens } from '../selectors';
import { selectionsCounted } from '../slices/deviceSlice';

export function countSelections(tokens: readonly string[]): AppThunk {
    return async (dispatch, _getState, { device }) => {
        const entries = await Promise.all(
            tokens.map(async token => [token, await device.guard.countSelection(token)] as const),
        );
        dispatch(selectionsCounted(Object.fromEntries(entries)));
    };
}

/** Forgets every selection that no routine, live session or open editor holds. */
export function forgetUnusedSelections(): AppThunk {
    return async (_dispatch, getState, { device, draftTokens }) => {
        // Until the backlog is written, a relaunch would bring back records that hold other tokens.
        if (!getState().app.hasUnsavedChanges) {
            await device.guard.forgetSelectionsExcept([...selectHeldTokens(getState()), ...draftTokens]);
        }
    };
}
