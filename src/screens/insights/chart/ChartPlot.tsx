import React, { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { usePalette } from '../../../context/PaletteContext';
import type { PeriodKind } from '../../../domain/insights/period';
import { radius, space } from '../../../theme';
import AxisLabel, { AXIS_LABEL_HEIGHT } from './AxisLabel';
import ChartMarks, { PLOT_HEIGHT } from './ChartMarks';
import type { ChartModel } from './chartModel';
import DateAxis from './DateAxis';

interface ChartPlotProps {
    label: string;
    periodKind: PeriodKind;
    model: ChartModel;
    selectedIndex: number;
    onSelect: (index: number) => void;
}

/** The drawing and its axes. Columns are narrower than a thumb, so the whole plot is one surface to tap or drag on. */
const ChartPlot: React.FC<ChartPlotProps> = ({ label, periodKind, model, selectedIndex, onSelect }) => {
    const { colors } = usePalette();
    const [width, setWidth] = useState(0);
    const { columns, axis } = model;
    const columnWidth = width / columns.length;
    const highlightStyle = { left: selectedIndex * columnWidth, width: columnWidth, backgroundColor: colors.border };
    const selectTouchedColumn = ({ nativeEvent }: GestureResponderEvent): void =>
        onSelect(Math.min(columns.length - 1, Math.max(0, Math.floor(nativeEvent.locationX / columnWidth))));

    return (
        <View accessible role="img" aria-label={label} style={styles.chart}>
            <View aria-hidden style={styles.valueAxis}>
                {axis.tickLabels.map((text, index) => (
                    <AxisLabel key={index} text={text} />
                ))}
            </View>
            <View
                aria-hidden
                style={styles.plot}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                onStartShouldSetResponder={() => true}
                onResponderMove={selectTouchedColumn}
                onResponderRelease={selectTouchedColumn}>
                {width > 0 && (
                    <>
                        <View style={[styles.highlight, highlightStyle]} />
                        <View style={styles.drawing}>
                            <ChartMarks model={model} width={width} />
                            <DateAxis
                                periodKind={periodKind}
                                columns={columns}
                                columnWidth={columnWidth}
                                selectedIndex={selectedIndex}
                            />
                        </View>
                    </>
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', gap: space.xs * 2 },
    valueAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
    // `locationX` is relative to the touched view, so no child may take the touch.
    plot: { flex: 1, height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT, pointerEvents: 'box-only' },
    highlight: {
        position: 'absolute',
        top: space.xs,
        height: PLOT_HEIGHT - 2 * space.xs,
        borderRadius: radius.sm,
        opacity: 0.6,
    },
    drawing: { position: 'absolute' },
});

export default ChartPlot;
