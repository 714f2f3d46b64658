import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

export type CloseDialog = (isConfirmed: boolean) => void;

/** Resolves once the dialog has left the screen, with whether the user confirmed it. */
export type OpenDialog = (renderContent: (close: CloseDialog) => ReactNode, title: string) => Promise<boolean>;

export const DialogContext = createContext<OpenDialog | null>(null);

export function useOpenDialog(): OpenDialog {
    return useRequiredContext(DialogContext, 'DialogContext');
}
