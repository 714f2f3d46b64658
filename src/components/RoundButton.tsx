import React from 'react';
import { StyleSheet } from 'react-native';
import type { TextColor } from '../theme';
import LineIcon, { type LineIconName } from './LineIcon';
import TouchTarget, { type PressHandler } from './TouchTarget';

interface RoundButtonProps {
    icon: LineIconName;
    /** Read by screen readers only. */
    label: string;
    onPress: PressHandler;
    color?: TextColor;
    disabled?: boolean;
}

const RoundButton: React.FC<RoundButtonProps> = ({ icon, label, onPress, color, disabled }) => (
    <TouchTarget aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
        <LineIcon name={icon} color={color} size={24} />
    </TouchTarget>
);

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
});

export default RoundButton;
