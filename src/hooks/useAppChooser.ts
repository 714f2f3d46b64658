import { useDevice } from '../context/DeviceContext';
import { updateRoutine } from '../store/actions/routineActions';
import { acceptSelection, releaseDraftSelections } from '../store/actions/selectionActions';
import type { PickRequest } from '../types/navigation';
import { useAppDispatch } from './storeHooks';
import { useAskPermission } from './useAskPermission';
import { useRootNavigation } from './useRootNavigation';

export interface AppChooser {
    /** Asks for access if needed, then opens the system's picker, or the app's own where the system has none. */
    chooseApps(request: PickRequest): Promise<void>;
    /** Hands a new selection to the routine or the editor that asked for it, and leaves the app's own picker. */
    deliverSelection(token: string, request: PickRequest): Promise<void>;
}

export function useAppChooser(): AppChooser {
    const dispatch = useAppDispatch();
    const { guard, appCatalog } = useDevice();
    const navigation = useRootNavigation();
    const askPermission = useAskPermission();

    const deliverSelection: AppChooser['deliverSelection'] = async (token, { routineId }) => {
        await dispatch(acceptSelection(token));
        if (routineId === null) {
            navigation.popTo('RoutineEditor', { pickedToken: token }, { merge: true });
            return;
        }
        await dispatch(updateRoutine(routineId, { selectionToken: token }));
        dispatch(releaseDraftSelections());
        if (appCatalog) {
            navigation.goBack();
        }
    };

    const chooseApps: AppChooser['chooseApps'] = async request => {
        if (!(await askPermission('screenTime', { pickRequest: request }))) {
            return;
        }
        if (appCatalog) {
            navigation.navigate('AppPicker', request);
            return;
        }
        const token = await guard.pickSelection(request.currentToken);
        if (token !== null) {
            await deliverSelection(token, request);
        }
    };

    return { chooseApps, deliverSelection };
}
