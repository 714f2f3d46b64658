import React, { type PropsWithChildren } from 'react';
import AppText from './AppText';
import PillButton from './PillButton';
import Row from './Row';

export interface Confirmation {
    title: string;
    /** What the dialog is about, such as a routine's name. */
    subject?: string;
    message?: string;
    /** What cannot be undone. It also makes the confirm button red. */
    consequence?: string;
    confirmLabel: string;
    /** Null for a dialog that only informs. */
    cancelLabel?: string | null;
}

interface ConfirmDialogProps extends Confirmation, PropsWithChildren {
    onClose: (isConfirmed: boolean) => unknown;
}

const ConfirmDialog: React.FC<ConfirmDialogProps> = ({
    subject,
    message,
    consequence,
    confirmLabel,
    cancelLabel = 'Cancel',
    onClose,
    children,
}) => (
    <>
        {subject !== undefined && (
            <AppText variant="heading" color="accent" centered>
                {subject}
            </AppText>
        )}
        {message !== undefined && <AppText centered>{message}</AppText>}
        {consequence !== undefined && (
            <AppText color="caution" centered>
                {consequence}
            </AppText>
        )}
        {children}
        <Row wrap>
            {cancelLabel !== null && <PillButton grow label={cancelLabel} onPress={() => onClose(false)} />}
            <PillButton
                grow
                label={confirmLabel}
                variant={consequence === undefined ? 'primary' : 'danger'}
                onPress={() => onClose(true)}
            />
        </Row>
    </>
);

export default ConfirmDialog;
