import React, { Fragment, type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { DialogContext, type OpenDialog } from '../context/DialogContext';
import { createTaskQueue } from '../utils/taskQueue';
import DialogFrame from './DialogFrame';

interface ShownDialog {
    key: number;
    title: string;
    content: ReactNode;
    isVisible: boolean;
    onRequestClose: () => void;
    onDismiss?: () => void;
}

/** Shows the app's dialogs, one at a time. */
const DialogHost: React.FC<PropsWithChildren> = ({ children }) => {
    const [enqueue] = useState(() => createTaskQueue());
    const [dialog, setDialog] = useState<ShownDialog | null>(null);

    const openDialog = useCallback<OpenDialog>(
        (renderContent, title) => {
            const showDialog = (resolve: (isConfirmed: boolean) => void): void => {
                const close = (isConfirmed: boolean): void => {
                    setDialog(shown => shown && { ...shown, isVisible: false, onDismiss: () => resolve(isConfirmed) });
                    // iOS cannot present a picker or a share sheet until the modal has been dismissed.
                    if (Platform.OS !== 'ios') {
                        resolve(isConfirmed);
                    }
                };
                const content = renderContent(close);
                setDialog(shown => ({
                    key: (shown?.key ?? 0) + 1,
                    title,
                    content,
                    isVisible: true,
                    onRequestClose: () => close(false),
                }));
            };
            return enqueue(() => new Promise(showDialog));
        },
        [enqueue],
    );

    return (
        <DialogContext value={openDialog}>
            {children}
            {dialog && (
                <DialogFrame
                    title={dialog.title}
                    isVisible={dialog.isVisible}
                    onRequestClose={dialog.onRequestClose}
                    onDismiss={dialog.onDismiss}>
                    <Fragment key={dialog.key}>{dialog.content}</Fragment>
                </DialogFrame>
            )}
        </DialogContext>
    );
};

export default DialogHost;
