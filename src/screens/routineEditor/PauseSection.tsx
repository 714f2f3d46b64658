import React from 'react';
import FoldingSection from '../../components/FoldingSection';
import { useFieldError, useFormField } from './formHooks';
import FormInput from './FormInput';

function formatPauseRules(limitText: string, lengthText: string): string {
    if (limitText === '0') {
        return 'Not allowed';
    }
    return `${limitText === '' ? 'Any number' : `Up to ${limitText}`} · ${lengthText === '' ? 'Until you resume' : `${lengthText} min each`}`;
}

const PauseSection: React.FC = () => {
    const [pauseLimit] = useFormField('pauseLimit');
    const [pauseLengthMin] = useFormField('pauseLengthMin');
    const error = useFieldError('pauseLimit', 'pauseLengthMin');
    return (
        <FoldingSection
            icon="pause"
            title="Pauses"
            summary={formatPauseRules(pauseLimit.trim(), pauseLengthMin.trim())}
            hasError={error !== undefined}>
            <FormInput
                name="pauseLengthMin"
                label="Pause length"
                hint="Minutes until the shield returns by itself."
                placeholder="No limit"
            />
            <FormInput name="pauseLimit" label="Pauses per session" placeholder="No limit" />
        </FoldingSection>
    );
};

export default PauseSection;
