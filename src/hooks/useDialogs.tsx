import React, { useMemo } from 'react';
import ConfirmDialog, { type Confirmation } from '../components/ConfirmDialog';
import PromptDialog, { type Prompt } from '../components/PromptDialog';
import { useOpenDialog } from '../context/DialogContext';

/** Each resolves with whether the user confirmed. */
export interface Dialogs {
    askConfirmation(confirmation: Confirmation): Promise<boolean>;
    askText(prompt: Prompt): Promise<boolean>;
}

export function useDialogs(): Dialogs {
    const openDialog = useOpenDialog();
    return useMemo(
        () => ({
            askConfirmation: confirmation =>
                openDialog(close => <ConfirmDialog {...confirmation} onClose={close} />, confirmation.title),
            askText: prompt => openDialog(close => <PromptDialog {...prompt} onClose={close} />, prompt.title),
        }),
        [openDialog],
    );
}
