import type { Routine } from '../../domain/routines/routine';
import { useAppStore } from '../../hooks/storeHooks';
import { useDialogs } from '../../hooks/useDialogs';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { startSession } from '../../store/actions/sessionActions';
import { selectLiveSession } from '../../store/selectors';

/** Starts a routine and opens Active Session. Asks first when that stops another session. */
export function useStartRoutine(): (routine: Routine) => Promise<void> {
    const { dispatch, getState } = useAppStore();
    const navigation = useRootNavigation();
    const { askConfirmation } = useDialogs();

    return async routine => {
        const live = selectLiveSession(getState());
        const replaced = live?.routineId === routine.id ? null : live;
        if (replaced) {
            const isConfirmed = await askConfirmation({
                title: 'Stop the current session?',
                subject: replaced.name,
                message: `Only one session can run at a time. Stop this one to start ${routine.name}.`,
                confirmLabel: 'Stop and start',
            });
            if (!isConfirmed) {
                return;
            }
        }
        await dispatch(startSession(routine.id, replaced?.id, () => navigation.navigate('ActiveSession')));
    };
}
