import { ACCESS_PROBLEM_TEXT, PERMISSION_TEXT } from '../constants/permissionText';
import { useDevice } from '../context/DeviceContext';
import { useShowToast } from '../context/ToastContext';
import { requestPermission } from '../store/actions/permissionActions';
import type { PermissionName } from '../store/slices/deviceSlice';
import type { PickRequest } from '../types/navigation';
import { useAppStore } from './storeHooks';
import { useDialogs } from './useDialogs';
import { useRootNavigation } from './useRootNavigation';

interface AskOptions {
    /** The control that was pressed has already said why the permission is needed. */
    isExplained?: boolean;
    pickRequest?: PickRequest;
}

/**
 * Explains a permission, asks for it, and resolves with whether it is granted.
 * Android's screen-time consent is a screen of its own: the call resolves with false, and that screen continues
 * with `pickRequest`.
 */
export function useAskPermission(): (name: PermissionName, options?: AskOptions) => Promise<boolean> {
    const { dispatch, getState } = useAppStore();
    const { system } = useDevice();
    const { askConfirmation } = useDialogs();
    const navigation = useRootNavigation();
    const showToast = useShowToast();

    return async (name, { isExplained, pickRequest } = {}) => {
        const stateBefore = getState().device[name];
        if (stateBefore === 'authorized') {
            return true;
        }
        if (name === 'screenTime' && system.platform === 'android') {
            navigation.navigate('AccessConsent', { pickRequest });
            return false;
        }
        const { label, reason, settingsPage } = PERMISSION_TEXT[name];
        const explanation = {
            title: `Allow ${label.toLowerCase()}?`,
            message: reason,
            confirmLabel: 'Continue',
            cancelLabel: 'Not now',
        };
        if (!isExplained && !(await askConfirmation(explanation))) {
            return false;
        }

        const state = await dispatch(requestPermission(name));
        const problem = name === 'screenTime' ? getState().device.accessProblem : null;
        // Android grants these on a settings page, which the request has already opened.
        const hasOpenedSettings = system.platform === 'android' && (name === 'usage' || name === 'alarms');
        // The screen-time prompt appears every time, so a second refusal is the user's answer.
        const wasPromptSuppressed = stateBefore === 'denied' && name !== 'screenTime' && name !== 'usage';
        if (state === 'authorized') {
            return true;
        }
        if (problem || state === 'unavailable') {
            showToast({
                message: problem ? ACCESS_PROBLEM_TEXT[problem] : `${label}: not available on this phone`,
                isError: true,
            });
        } else if (wasPromptSuppressed && !hasOpenedSettings) {
            await system.openSettings(settingsPage);
        }
        return false;
    };
}
