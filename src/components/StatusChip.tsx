import React from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { radius, space, type TextColor } from '../theme';
import AppText from './AppText';
import LineIcon, { type LineIconName } from './LineIcon';
import Row from './Row';

interface StatusChipProps {
    label: string;
    color?: TextColor;
    icon?: LineIconName;
}

const StatusChip: React.FC<StatusChipProps> = ({ label, color = 'secondary', icon }) => (
    <Row gap="xs" style={[styles.chip, { borderColor: usePalette().colors[color] }]}>
        {icon && <LineIcon name={icon} color={color} size={16} />}
        <AppText variant="captionStrong" color={color}>
            {label}
        </AppText>
    </Row>
);

const styles = StyleSheet.create({
    chip: { borderWidth: 1, borderRadius: radius.lg, paddingHorizontal: space.sm, paddingVertical: space.xs },
});

export default StatusChip;
