import React from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { usePalette } from '../../context/PaletteContext';
import { radius, space } from '../../theme';

interface ProgressTrackProps {
    /** Read by screen readers only. */
    label: string;
    /** 0 to 1. */
    fraction: number;
    minWidth: DimensionValue;
}

const ProgressTrack: React.FC<ProgressTrackProps> = ({ label, fraction, minWidth }) => {
    const { colors } = usePalette();
    const percent = Math.round(fraction * 100);
    return (
        <Column
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            gap="xs"
            style={[styles.container, { minWidth }]}>
            <AppText variant="captionStrong" color="secondary" centered style={styles.percent}>
                {percent}%
            </AppText>
            <View style={[styles.bar, { backgroundColor: colors.border }]}>
                <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
            </View>
        </Column>
    );
};

const styles = StyleSheet.create({
    container: { paddingHorizontal: space.xs },
    percent: { fontVariant: ['tabular-nums'] },
    bar: { height: space.xs, borderRadius: radius.pill },
});

export default ProgressTrack;
