import React from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { radius, space } from '../theme';
import AppText from './AppText';
import TouchTarget, { type PressHandler } from './TouchTarget';

interface ChoiceChipProps {
    role: 'radio' | 'checkbox';
    label: string;
    spokenLabel?: string;
    isSelected: boolean;
    onPress: PressHandler;
    style?: StyleProp<ViewStyle>;
}

const ChoiceChip: React.FC<ChoiceChipProps> = ({ role, label, spokenLabel, isSelected, onPress, style }) => {
    const { colors } = usePalette();
    const colorStyle = isSelected
        ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
        : { borderColor: colors.outline };
    return (
        <TouchTarget
            role={role}
            aria-label={spokenLabel}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.chip, colorStyle, style]}>
            <AppText variant="bodyStrong" color={isSelected ? 'onFill' : 'text'} centered>
                {label}
            </AppText>
        </TouchTarget>
    );
};

const styles = StyleSheet.create({
    chip: { flexGrow: 1, borderWidth: 1, borderRadius: radius.md, paddingHorizontal: space.xs },
});

export default ChoiceChip;
