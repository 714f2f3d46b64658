import React from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { type PaletteColor, type FillColor, MIN_TOUCH_TARGET, space, type TextColor } from '../theme';
import AppText from './AppText';
import LineIcon, { type LineIconName } from './LineIcon';
import TouchTarget, { type PressHandler } from './TouchTarget';

export type PillVariant = 'primary' | 'danger' | 'outline' | 'link' | 'dangerLink';

const VARIANT_COLORS: Record<PillVariant, { label: TextColor | 'onFill'; fill?: FillColor; border?: PaletteColor }> = {
    primary: { label: 'onFill', fill: 'positiveFill', border: 'positiveFill' },
    danger: { label: 'onFill', fill: 'dangerFill', border: 'dangerFill' },
    outline: { label: 'text', border: 'outline' },
    link: { label: 'accent' },
    dangerLink: { label: 'caution' },
};

interface PillButtonProps {
    label: string;
    onPress: PressHandler;
    variant?: PillVariant;
    icon?: LineIconName;
    /** Replaces `label` for screen readers, where several buttons share one. */
    spokenLabel?: string;
    disabled?: boolean;
    /** Shares the free width of the row that it is in. */
    grow?: boolean;
}

const PillButton: React.FC<PillButtonProps> = ({
    label,
    onPress,
    variant = 'outline',
    icon,
    spokenLabel,
    disabled,
    grow,
}) => {
    const { colors } = usePalette();
    const { label: labelColor, fill, border } = VARIANT_COLORS[variant];
    return (
        <TouchTarget
            aria-label={spokenLabel}
            disabled={disabled}
            onPress={onPress}
            style={[
                styles.button,
                grow && styles.grow,
                border && [styles.bordered, { borderColor: colors[border] }],
                fill && { backgroundColor: colors[fill] },
            ]}>
            {icon && <LineIcon name={icon} color={labelColor} size={18} />}
            <AppText variant="bodyStrong" color={labelColor} centered>
                {label}
            </AppText>
        </TouchTarget>
    );
};

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', gap: space.xs * 2, padding: space.xs },
    bordered: {
        minWidth: MIN_TOUCH_TARGET * 2,
        borderWidth: 1,
        borderRadius: MIN_TOUCH_TARGET / 2,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    grow: { flexGrow: 1 },
});

export default PillButton;
