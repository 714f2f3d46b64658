import { EMPTY_PLAN } from '../../domain/guard/plan';
import { ignoreError } from '../../utils/taskQueue';
import type { AppThunk, SyncThunk } from '../createStore';
import { NewerFormatError } from '../persistence/Repository';
import { enqueueEffects, runAction } from '../runAction';
import { invalidateOutputs } from '../runtime';
import { appStateChanged } from '../slices/appSlice';
import { deviceStateRead } from '../slices/deviceSlice';
import { changesApplied } from '../slices/events';
import { recountLastNight } from '../sync/syncMotion';
import { forgetUnusedSelections } from '../sync/syncSelections';
import { readDeviceState } from './permissionActions';

/** Reads the core records, then catches up. After a failed read it writes nothing and leaves the guard as it is. */
export function launchApp(): AppThunk {
    return async (dispatch, getState, { repository, device }) => {
        if (getState().app.loadStatus === 'ready') {
            return dispatch(refreshApp());
        }
        dispatch(deviceStateRead({ syncedAt: device.clock.getReading().wallMs }));
        try {
            dispatch(changesApplied(await repository.loadCore()));
        } catch (error) {
            dispatch(appStateChanged({ loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'readFailed' }));
            return;
        }
        dispatch(appStateChanged({ loadStatus: 'ready' }));
        await dispatch(refreshApp());
        dispatch(enqueueEffects(forgetUnusedSelections()));
    };
}

/** Re-reads the phone's state and repeats what the system may have dropped while the app was in the background. */
export function refreshApp(): AppThunk {
    return async (dispatch, getState, runtime) => {
        if (getState().app.loadStatus !== 'ready') {
            return;
        }
        dispatch(deviceStateRead({ ...runtime.device.system.getRegionalSettings(), shieldConfirmation: null }));
        await dispatch(
            runAction(async () => {
                await dispatch(readDeviceState());
                invalidateOutputs(runtime, ['notifications', 'alarms', 'motion']);
                // iOS ends a live activity after eight hours, so it is started again, not updated.
                delete runtime.sentOutputs.liveActivity;
            }),
        );
        dispatch(enqueueEffects(recountLastNight()));
    };
}

/** Follows the phone's events until the returned function is called. */
export function subscribeToDevice(): SyncThunk<() => void> {
    return (dispatch, _getState, runtime) => {
        const { system, noise } = runtime.device;
        const removeForegroundListener = system.addForegroundListener(() => dispatch(refreshApp()));
        const removeInterruptionListener = noise.addInterruptionListener(() => {
            delete runtime.sentOutputs.noise;
            dispatch(appStateChanged({ noise: null }));
        });
        return () => {
            removeForegroundListener();
            removeInterruptionListener();
            runtime.cancelBoundaryTimer?.();
        };
    };
}

/** For when the records cannot be read: there is then no session to stop, and the shield would have no way down. */
export function turnProtectionOff(): AppThunk {
    return async (_dispatch, getState, { device: { guard, liveActivity } }) => {
        const { loadStatus } = getState().app;
        if (loadStatus === 'readFailed' || loadStatus === 'newerFormat') {
            await guard.setPlan(EMPTY_PLAN).finally(() => guard.removeShield());
            await liveActivity.end().catch(ignoreError);
        }
    };
}
