import React, { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type TextColor } from '../theme';
import AppText from './AppText';
import Column from './Column';
import LineIcon, { type LineIconName } from './LineIcon';
import TouchTarget, { type PressHandler } from './TouchTarget';

export interface RowText {
    label: string;
    description?: string;
    icon?: LineIconName;
}

interface SettingRowProps extends RowText {
    onPress: PressHandler;
    color?: TextColor;
    /** Replaces the icon. */
    leading?: ReactNode;
    /** Replaces the chevron. */
    trailing?: ReactNode;
    /** Shown below the label. */
    children?: ReactNode;
    role?: 'button' | 'switch' | 'checkbox';
    isChecked?: boolean;
}

/** A flat row that is one touch target. */
const SettingRow: React.FC<SettingRowProps> = ({
    label,
    description,
    icon,
    onPress,
    color,
    leading,
    trailing,
    children,
    role = 'button',
    isChecked,
}) => (
    <TouchTarget role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
        {icon ? <LineIcon name={icon} color={color ?? 'secondary'} /> : leading}
        <Column gap="none" fill>
            <AppText variant="bodyStrong" color={color}>
                {label}
            </AppText>
            {children}
            {description !== undefined && (
                <AppText variant="caption" color="secondary">
                    {description}
                </AppText>
            )}
        </Column>
        {trailing ?? <LineIcon name="forward" color="secondary" size={20} />}
    </TouchTarget>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});

export default SettingRow;
