import React from 'react';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import FieldFrame from '../../components/FieldFrame';
import PickerField from '../../components/PickerField';
import { useFieldError, useFormField } from './formHooks';
import FormInput from './FormInput';
import WeekdayToggles from './WeekdayToggles';

const REPEAT_LABELS = { weekly: 'Weekly', rota: 'Shift rota' };

const RepeatFields: React.FC = () => {
    const [repeat, setRepeat] = useFormField('repeat');
    const [rotaStartDate, setRotaStartDate] = useFormField('rotaStartDate');
    const daysError = useFieldError('repeatDays');
    return (
        <FieldFrame label="Repeat" error={daysError}>
            <Column>
                <ChoiceGroup label="Repeat" options={REPEAT_LABELS} value={repeat} onChange={setRepeat} />
                {repeat === 'weekly' ? (
                    <WeekdayToggles />
                ) : (
                    <>
                        <FormInput name="rotaOnDays" label="Days on" />
                        <FormInput name="rotaOffDays" label="Days off" />
                        <PickerField
                            mode="date"
                            label="First day on"
                            value={rotaStartDate}
                            onChange={setRotaStartDate}
                        />
                    </>
                )}
            </Column>
        </FieldFrame>
    );
};

export default RepeatFields;
