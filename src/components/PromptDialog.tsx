import React, { useState } from 'react';
import type { CloseDialog } from '../context/DialogContext';
import { getErrorMessage } from '../store/ActionError';
import ConfirmDialog, { type Confirmation } from './ConfirmDialog';
import InputField from './InputField';
import type { TextBoxProps } from './TextBox';

export interface Prompt extends Confirmation {
    input: TextBoxProps;
    initialText?: string;
    /** A rejection is shown beside the field, and the dialog stays open. */
    onSubmit: (text: string) => Promise<void>;
}

interface PromptDialogProps extends Prompt {
    onClose: CloseDialog;
}

const PromptDialog: React.FC<PromptDialogProps> = ({ input, initialText = '', onSubmit, onClose, ...confirmation }) => {
    const [text, setText] = useState(initialText);
    const [error, setError] = useState<string>();

    const submitText = (): Promise<void> =>
        onSubmit(text).then(
            () => onClose(true),
            reason => setError(getErrorMessage(reason) ?? undefined),
        );

    return (
        <ConfirmDialog {...confirmation} onClose={isConfirmed => (isConfirmed ? submitText() : onClose(false))}>
            <InputField {...input} autoFocus value={text} onChangeText={setText} error={error} />
        </ConfirmDialog>
    );
};

export default PromptDialog;
