import React from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import AppText from '../../../components/AppText';
import { PLOT_INSET } from './ChartMarks';

export const AXIS_LABEL_HEIGHT = 2 * PLOT_INSET;

/** The plot has a fixed size. The text below it gives the same figures at full scale. */
const MAX_LABEL_SCALE = 1.2;

interface AxisLabelProps {
    text: string;
    isSelected?: boolean;
    style?: StyleProp<ViewStyle>;
}

const AxisLabel: React.FC<AxisLabelProps> = ({ text, isSelected, style }) => (
    <View style={[styles.label, style]}>
        <AppText
            variant={isSelected ? 'captionStrong' : 'caption'}
            color={isSelected ? 'text' : 'secondary'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            centered>
            {text}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    label: { height: AXIS_LABEL_HEIGHT, justifyContent: 'center' },
});

export default AxisLabel;
