import React, { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import ChoiceGroup from '../../components/ChoiceGroup';
import FieldFrame from '../../components/FieldFrame';
import { SESSION_TYPE_LABELS } from '../../constants/labels';
import type { SessionType } from '../../domain/routines/routine';
import { getValuesForType, type RoutineFormValues } from '../../domain/routines/routineForm';
import { useFormField, useSetFormFields } from './formHooks';
import FormInput from './FormInput';

/** Choosing a type applies its template until the user has set one of these. */
const TEMPLATE_FIELDS = ['mode', 'durationMin', 'startTime', 'endTime', 'repeat', 'repeatDays', 'endAlert'] as const;

interface IdentityFieldsProps {
    isNew: boolean;
}

const IdentityFields: React.FC<IdentityFieldsProps> = ({ isNew }) => {
    const [type] = useFormField('type');
    const { getValues } = useFormContext<RoutineFormValues>();
    const setFields = useSetFormFields();

    const untouchedValues = useRef(getValues());

    const chooseType = (nextType: SessionType): void => {
        const values = getValues();
        const usesTemplate =
            isNew && TEMPLATE_FIELDS.every(name => String(values[name]) === String(untouchedValues.current[name]));
        setFields(getValuesForType(nextType, values, usesTemplate));
        if (usesTemplate) {
            untouchedValues.current = getValues();
        }
    };

    return (
        <>
            <FormInput name="name" label="Name" placeholder="Weeknights" />
            <FieldFrame label="Type">
                <ChoiceGroup label="Type" options={SESSION_TYPE_LABELS} value={type} onChange={chooseType} />
            </FieldFrame>
        </>
    );
};

export default IdentityFields;
