import React from 'react';
import SystemDialog from './SystemDialog';

interface FormSheetProps {
    title: string;
    submitLabel: string;
    onSubmit: (data: FormData) => void;
    onCancel: () => void;
    children: React.ReactNode;
}

const FormSheet: React.FC<FormSheetProps> = ({ title, submitLabel, onSubmit, onCancel, children }) => (
    <SystemDialog name={title} variant="sheet" onDismiss={onCancel}>
        <form
            onSubmit={event => {
                event.preventDefault();
                onSubmit(new FormData(event.currentTarget));
            }}>
            <div className="toolbar">
                <button type="button" onClick={onCancel}>
                    Cancel
                </button>
                <h2>{title}</h2>
                <button type="submit">{submitLabel}</button>
            </div>
            <div className="sheet-body">{children}</div>
        </form>
    </SystemDialog>
);

export default FormSheet;
