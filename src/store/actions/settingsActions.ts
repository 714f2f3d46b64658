import { EMPTY_PLAN } from '../../domain/guard/plan';
import type { Settings } from '../../domain/settings/settings';
import { commit } from '../commit';
import type { AppThunk } from '../createStore';
import { runExclusive } from '../runExclusive';
import { sendIfChanged } from '../runtime';
import { enqueueEffects } from '../runAction';
import { allDataDeleted } from '../slices/events';
import { syncMotion } from '../sync/syncMotion';
import { stopSessionThen } from './sessionActions';

export function updateSettings(fields: Partial<Settings>): AppThunk {
    return runExclusive(async (dispatch, getState) => {
        await dispatch(commit({ settings: { ...getState().records.settings, ...fields } }));
        dispatch(enqueueEffects(syncMotion()));
    });
}

/** The sync that follows every action clears the reminders, alarms, sound and live activity. */
export function deleteAllData(): AppThunk {
    return stopSessionThen(
        () => true,
        () => async (dispatch, _getState, runtime) => {
            const { guard, files, motion } = runtime.device;
            await runtime.repository.clear();
            runtime.unmeasuredSessions = [];
            dispatch(allDataDeleted());

            const clearGuardLog = async (): Promise<void> => {
                await sendIfChanged(runtime, 'plan', EMPTY_PLAN, () => guard.setPlan(EMPTY_PLAN));
                await guard.acknowledgeEvents((await guard.readEvents()).map(({ id }) => id));
            };
            await clearGuardLog().finally(() =>
                Promise.all([guard.forgetSelectionsExcept([]), files.deleteCachedFiles(), motion.stop([])]),
            );
        },
    );
}
