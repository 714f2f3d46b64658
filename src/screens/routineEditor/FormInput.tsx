import React, { useState } from 'react';
import { useController } from 'react-hook-form';
import InputField from '../../components/InputField';
import type { NumberFieldName, RoutineFormValues } from '../../domain/routines/routineForm';

interface FormInputProps {
    name: NumberFieldName | 'name';
    label: string;
    hint?: string;
    placeholder?: string;
}

const FormInput: React.FC<FormInputProps> = ({ name, ...textProps }) => {
    const { field, fieldState } = useController<RoutineFormValues, FormInputProps['name']>({ name });
    // A field that mounts with an error was in a folded section, where the form could not focus it.
    const [mountedWithError] = useState(fieldState.invalid);
    return (
        <InputField
            {...textProps}
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            autoFocus={mountedWithError}
            inputMode={name === 'name' ? 'text' : 'numeric'}
            enterKeyHint="done"
        />
    );
};

export default FormInput;
