import React from 'react';
import { useFormContext } from 'react-hook-form';
import ChoiceGroup from '../../components/ChoiceGroup';
import FieldFrame from '../../components/FieldFrame';
import { SESSION_TYPE_LABELS } from '../../constants/labels';
import type { SessionType } from '../../domain/routines/routine';
import type { RoutineFormValues } from '../../domain/routines/routineForm';
import { useFormField, useSetFormFields } from './formHooks';
import FormInput from './FormInput';

const IdentityFields: React.FC = () => {
    const [type] = useFormField('type');
    const { getValues } = useFormContext<RoutineFormValues>();
    const setFields = useSetFormFields();

    const chooseType = (nextType: SessionType): void => {
        const wouldEndNapSilently = nextType === 'nap' && getValues('endAlert') === 'none';
        setFields(wouldEndNapSilently ? { type: nextType, endAlert: 'notification' } : { type: nextType });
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
