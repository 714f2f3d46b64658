import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './useDialogs';

/** Asks before leaving a screen that has unsaved input. Returns a function to call after saving, before leaving. */
export function useDiscardPrompt(hasUnsavedInput: boolean): () => void {
    const navigation = useNavigation();
    const { askConfirmation } = useDialogs();
    const canLeave = useRef(false);

    usePreventRemove(hasUnsavedInput, async ({ data }) => {
        const confirmation = {
            title: 'Discard changes?',
            consequence: 'What you entered will be lost.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
        };
        if (canLeave.current || (await askConfirmation(confirmation))) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        canLeave.current = true;
    };
}
