import React from 'react';
import FoldingSection from '../../components/FoldingSection';
import { useFieldError, useFormField } from './formHooks';
import FormInput from './FormInput';

const WindDownSection: React.FC = () => {
    const [mode] = useFormField('mode');
    const [windDownMin] = useFormField('windDownMin');
    const [reminderOffsetMin] = useFormField('reminderOffsetMin');
    const error = useFieldError('windDownMin', 'reminderOffsetMin');
    if (mode === 'timer') {
        return null;
    }
    const windDownText = Number(windDownMin) > 0 ? `${windDownMin} min` : 'None';
    const reminderText = Number(reminderOffsetMin) > 0 ? `Reminder ${reminderOffsetMin} min before` : 'With a reminder';
    return (
        <FoldingSection
            icon="windDown"
            title="Wind-down"
            summary={`${windDownText} · ${reminderOffsetMin.trim() === '' ? 'No reminder' : reminderText}`}
            hasError={error !== undefined}>
            <FormInput name="windDownMin" label="Wind-down minutes" hint="Quiet time before the start." />
            <FormInput
                name="reminderOffsetMin"
                label="Reminder offset"
                hint="Minutes before wind-down. Leave it empty for no reminder."
                placeholder="No reminder"
            />
        </FoldingSection>
    );
};

export default WindDownSection;
