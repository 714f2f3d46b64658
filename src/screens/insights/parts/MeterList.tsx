import React from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import Column from '../../../components/Column';
import FactRow from '../../../components/FactRow';
import { usePalette } from '../../../context/PaletteContext';
import type { PaletteColor } from '../../../theme';
import type { Fact } from './FactList';

const BAR = { height: 6, rx: 3 };

export interface Meter extends Fact {
    /** 0 to 1. */
    fraction: number;
}

interface MeterListProps {
    /** Read by screen readers only. */
    label: string;
    meters: Meter[];
    color?: PaletteColor;
    style?: StyleProp<ViewStyle>;
}

/** Horizontal bars, each under the text that it illustrates. */
const MeterList: React.FC<MeterListProps> = ({ label, meters, color = 'accent', style }) => {
    const { colors } = usePalette();
    return (
        <Column role="list" aria-label={label} style={style}>
            {meters.map(({ fraction, ...fact }, index) => (
                <Column key={index} role="listitem" gap="xs">
                    <FactRow {...fact} />
                    <View aria-hidden style={styles.track}>
                        <Svg width="100%" height={BAR.height} style={StyleSheet.absoluteFill}>
                            <Rect {...BAR} width="100%" fill={colors.border} />
                            <Rect {...BAR} width={`${(fraction * 100).toFixed(1)}%`} fill={colors[color]} />
                        </Svg>
                    </View>
                </Column>
            ))}
        </Column>
    );
};

const styles = StyleSheet.create({
    track: { height: BAR.height },
});

export default MeterList;
