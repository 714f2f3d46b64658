import React from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { fontSize, fontWeight, type TextColor } from '../theme';

type TextVariant = 'caption' | 'captionStrong' | 'body' | 'bodyStrong' | 'heading' | 'title' | 'display';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: TextColor | 'onFill';
    centered?: boolean;
}

const AppText: React.FC<AppTextProps> = ({ variant = 'body', color = 'text', centered, style, ...textProps }) => {
    const { colors } = usePalette();
    return (
        <Text
            {...textProps}
            style={[styles.base, styles[variant], centered && styles.centered, { color: colors[color] }, style]}
        />
    );
};

const styles = StyleSheet.create({
    base: { flexShrink: 1, maxWidth: '100%', fontWeight: fontWeight.regular },
    centered: { textAlign: 'center' },
    caption: { fontSize: fontSize.caption, lineHeight: 18 },
    captionStrong: { fontSize: fontSize.caption, lineHeight: 18, fontWeight: fontWeight.semibold },
    body: { fontSize: fontSize.body, lineHeight: 21 },
    bodyStrong: { fontSize: fontSize.body, lineHeight: 21, fontWeight: fontWeight.semibold },
    heading: { fontSize: fontSize.heading, lineHeight: 23, fontWeight: fontWeight.semibold },
    title: { fontSize: fontSize.title, lineHeight: 30, fontWeight: fontWeight.bold },
    display: { fontSize: fontSize.display, fontWeight: fontWeight.regular, fontVariant: ['tabular-nums'] },
});

export default AppText;
