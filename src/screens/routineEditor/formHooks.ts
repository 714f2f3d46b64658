import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import type { RoutineFormValues } from '../../domain/routines/routineForm';

type FieldName = keyof RoutineFormValues;

/** Returns a field's value and its setter, and re-renders only when that field changes. */
export function useFormField<Name extends FieldName>(
    name: Name,
): [RoutineFormValues[Name], (value: RoutineFormValues[Name]) => void] {
    const value = useWatch({ name });
    const setFields = useSetFormFields();
    return [value, nextValue => setFields({ [name]: nextValue })];
}

export function useSetFormFields(): (values: Partial<RoutineFormValues>) => void {
    const { setValue, trigger } = useFormContext();
    const { isSubmitted } = useFormState();
    return values => {
        Object.entries(values).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
        // One field can hide another, so the whole form is validated again.
        if (isSubmitted) {
            trigger();
        }
    };
}

/** Returns the error of the first of `names` that has one. */
export function useFieldError(...names: FieldName[]): string | undefined {
    const { errors } = useFormState<RoutineFormValues>();
    return names.map(name => errors[name]?.message).find(message => message !== undefined);
}
