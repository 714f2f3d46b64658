import type { DeviceServices } from '../../device/Device';
import type { Permission } from '../../device/Permission';
import type { AuthorizationState } from '../../domain/guard/authorization';
import { ignoreError } from '../../utils/taskQueue';
import type { AppThunk } from '../createStore';
import { runAction } from '../runAction';
import { selectHeldTokens } from '../selectors';
import { deviceStateRead, PERMISSION_NAMES, type PermissionName } from '../slices/deviceSlice';
import { countSelections } from '../sync/syncSelections';

function getPermissions(device: DeviceServices): Record<PermissionName, Permission> {
    return {
        screenTime: {
            permissionState: () => device.guard.authorizationState(),
            requestPermission: () => device.guard.requestAuthorization(),
        },
        notifications: device.reminders,
        alarms: device.alarms,
        usage: device.activityReport,
        calendar: device.calendar,
        motion: device.motion,
    };
}

/** Reads everything that the user can change in system settings. Never rejects. */
export function readDeviceState(): AppThunk {
    return async (dispatch, getState, { device }) => {
        const permissions = getPermissions(device);
        const readPermission = async (name: PermissionName): Promise<[PermissionName, AuthorizationState]> => [
            name,
            await permissions[name].permissionState().catch(() => 'unavailable' as const),
        ];
        const [states, accessProblem, nfc, isReminderTimingExact] = await Promise.all([
            Promise.all(PERMISSION_NAMES.map(readPermission)),
            device.guard.getAccessProblem().catch(() => null),
            device.tagReader.getState().catch(() => null),
            device.reminders.isTimingExact().catch(() => false),
            dispatch(countSelections(selectHeldTokens(getState()))).catch(ignoreError),
        ]);
        dispatch(deviceStateRead({ ...Object.fromEntries(states), accessProblem, nfc, isReminderTimingExact }));
    };
}

/** Shows the system's prompt, outside the action queue, and then applies whatever the answer allows. */
export function requestPermission(name: PermissionName): AppThunk<AuthorizationState> {
    return async (dispatch, _getState, { device }) => {
        const state = await getPermissions(device)[name].requestPermission();
        await dispatch(runAction(readDeviceState()));
        return state;
    };
}
