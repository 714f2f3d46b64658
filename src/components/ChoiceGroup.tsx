import React from 'react';
import ChoiceChip from './ChoiceChip';
import Row from './Row';

interface ChoiceGroupProps<Value extends string> {
    /** Read by screen readers only. Wrap the group in a `FieldFrame` for a visible label. */
    label: string;
    /** The label of each value, in display order. */
    options: Record<Value, string>;
    value: Value | null;
    onChange: (value: Value) => unknown;
    isSubdued?: boolean;
}

function ChoiceGroup<Value extends string>({
    label,
    options,
    value,
    onChange,
    isSubdued,
}: ChoiceGroupProps<Value>): React.JSX.Element {
    return (
        <Row role="radiogroup" aria-label={label} gap="xs" wrap>
            {(Object.keys(options) as Value[]).map(option => (
                <ChoiceChip
                    key={option}
                    role="radio"
                    isSubdued={isSubdued}
                    label={options[option]}
                    isSelected={option === value}
                    onPress={() => onChange(option)}
                />
            ))}
        </Row>
    );
}

export default ChoiceGroup;
