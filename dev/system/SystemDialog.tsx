import React, { useEffect, useRef } from 'react';

interface SystemDialogProps {
    name: string;
    variant: 'alert' | 'sheet' | 'page';
    /** Called on Escape. */
    onDismiss?: () => void;
    children: React.ReactNode;
}

/** Not a modal `<dialog>`, which would make the panel inert. */
const SystemDialog: React.FC<SystemDialogProps> = ({ name, variant, onDismiss, children }) => {
    const dialogRef = useRef<HTMLDivElement>(null);

    useEffect(() => {
        const previous = document.activeElement;
        dialogRef.current?.focus({ preventScroll: true });
        return () => {
            if (previous instanceof HTMLElement) {
                previous.focus({ preventScroll: true });
            }
        };
    }, []);

    const handleKeyUp = (event: React.KeyboardEvent) => {
        if (event.key === 'Escape') {
            // A Modal of the app listens for the same event on the document.
            event.stopPropagation();
            onDismiss?.();
        }
    };

    return (
        <div className="scrim">
            <div
                ref={dialogRef}
                role={variant === 'alert' ? 'alertdialog' : 'dialog'}
                aria-label={name}
                className={variant}
                tabIndex={-1}
                onKeyUp={handleKeyUp}>
                {children}
            </div>
        </div>
    );
};

export default SystemDialog;
