import React, { useId } from 'react';

interface SelectRowProps<Value extends string> {
    label: string;
    value: Value;
    /** The label of each option. */
    options: Partial<Record<Value, string>>;
    onChange: (value: Value) => void;
}

function SelectRow<Value extends string>({ label, value, options, onChange }: SelectRowProps<Value>): React.ReactNode {
    const id = useId();
    return (
        <div className="row">
            <label htmlFor={id}>{label}</label>
            <select id={id} value={value} onChange={event => onChange(event.target.value as Value)}>
                {Object.entries<string | undefined>(options).map(([optionValue, optionLabel]) => (
                    <option key={optionValue} value={optionValue}>
                        {optionLabel}
                    </option>
                ))}
            </select>
        </div>
    );
}

export default SelectRow;
