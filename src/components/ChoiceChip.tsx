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
    /** Marks the selection in grey, for the bedside screen. */
    isSubdued?: boolean;
    onPress: PressHandler;
    style?: StyleProp<ViewStyle>;
}

const ChoiceChip: React.FC<ChoiceChipProps> = ({ role, label, spokenLabel, isSelected, isSubdued, onPress, style }) => {
    const { colors } = usePalette();
    const selectedStyle = isSubdued
        ? { backgroundColor: colors.border, borderColor: colors.accent }
        : { backgroundColor: colors.accentFill, borderColor: colors.accentFill };
    const colorStyle = isSelected ? selectedStyle : { borderColor: colors.outline };
    return (
        <TouchTarget
            role={role}
            aria-label={spokenLabel}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.chip, colorStyle, style]}>
            <AppText variant="bodyStrong" color={isSelected && !isSubdued ? 'onFill' : 'text'} centered>
                {label}
            </AppText>
        </TouchTarget>
    );
};

const styles = StyleSheet.create({
    chip: { flexGrow: 1, borderWidth: 1, borderRadius: radius.md, paddingHorizontal: space.xs },
});

export default ChoiceChip;
