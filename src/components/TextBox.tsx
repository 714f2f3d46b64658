import React, { type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useInputBoxStyle } from '../hooks/useInputBoxStyle';
import { fontSize } from '../theme';

export interface TextBoxProps extends TextInputProps {
    label: string;
    hasError?: boolean;
    ref?: Ref<TextInput>;
}

const TextBox: React.FC<TextBoxProps> = ({ label, hasError = false, style, ...inputProps }) => {
    const { colors, scheme } = usePalette();
    const boxStyle = useInputBoxStyle(hasError);
    return (
        <TextInput
            aria-label={label}
            placeholderTextColor={colors.secondary}
            keyboardAppearance={scheme}
            {...inputProps}
            style={[boxStyle, styles.text, inputProps.multiline && styles.multiline, { color: colors.text }, style]}
        />
    );
};

const styles = StyleSheet.create({
    text: { fontSize: fontSize.heading },
    multiline: { minHeight: 120, maxHeight: 220, fontSize: fontSize.body, textAlignVertical: 'top' },
});

export default TextBox;
