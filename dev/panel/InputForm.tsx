import React, { useId } from 'react';

interface InputFormProps {
    label: string;
    type: 'text' | 'time' | 'datetime-local';
    defaultValue: string;
    suggestions?: string[];
    submitLabel: string;
    onSubmit: (value: string) => void;
}

/** One field and the button that applies it. */
const InputForm: React.FC<InputFormProps> = ({ label, type, defaultValue, suggestions, submitLabel, onSubmit }) => {
    const listId = useId();
    return (
        <form
            className="input-form"
            onSubmit={event => {
                event.preventDefault();
                onSubmit(String(new FormData(event.currentTarget).get('value')));
            }}>
            <label>
                {label}
                <input name="value" type={type} defaultValue={defaultValue} list={suggestions && listId} required />
            </label>
            {suggestions && (
                <datalist id={listId}>
                    {suggestions.map(suggestion => (
                        <option key={suggestion} value={suggestion} />
                    ))}
                </datalist>
            )}
            <button type="submit">{submitLabel}</button>
        </form>
    );
};

export default InputForm;
