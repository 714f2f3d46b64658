import React from 'react';
import { useFormState } from 'react-hook-form';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';

interface DiscardPromptProps {
    /** Receives the function that lets the editor close without asking. */
    ref: React.Ref<() => void>;
}

/** A component of its own, so that the first edit does not render the whole form again. */
const DiscardPrompt: React.FC<DiscardPromptProps> = ({ ref }) => {
    const allowLeaving = useDiscardPrompt(useFormState().isDirty);
    React.useImperativeHandle(ref, () => allowLeaving);
    return null;
};

export default DiscardPrompt;
