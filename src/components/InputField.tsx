import React from 'react';
import FieldFrame, { type FieldText } from './FieldFrame';
import TextBox, { type TextBoxProps } from './TextBox';

const InputField: React.FC<FieldText & TextBoxProps> = ({ hint, error, ...boxProps }) => (
    <FieldFrame label={boxProps.label} hint={hint} error={error}>
        <TextBox {...boxProps} hasError={error !== undefined} />
    </FieldFrame>
);

export default InputField;
