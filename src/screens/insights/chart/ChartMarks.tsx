import React from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../../context/PaletteContext';
import type { ChartModel } from './chartModel';
import SeriesShape from './SeriesShape';

export const PLOT_HEIGHT = 168;

/** The space above the top grid line and below the bottom one, which their labels need. */
export const PLOT_INSET = 12;

const GRID_HEIGHT = PLOT_HEIGHT - 2 * PLOT_INSET;
const BAR_WIDTH_FRACTION = 0.62;
const MAX_BAR_WIDTH = 26;
const STACK_GAP = 1;

interface ChartMarksProps {
    model: ChartModel;
    width: number;
}

/** The grid lines and the bars of a chart. */
const ChartMarks: React.FC<ChartMarksProps> = ({ model: { columns, axis }, width }) => {
    const { colors } = usePalette();
    const columnWidth = width / columns.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_FRACTION);
    const getY = (value: number): number =>
        PLOT_INSET + (GRID_HEIGHT * (value - axis.topValue)) / (axis.bottomValue - axis.topValue);
    const tickSpacing = GRID_HEIGHT / (axis.tickLabels.length - 1);
    const gridPath = axis.tickLabels.map((_label, index) => `M0 ${PLOT_INSET + index * tickSpacing}h${width}`).join('');

    return (
        <Svg width={width} height={PLOT_HEIGHT}>
            <Path d={gridPath} stroke={colors.border} />
            {columns.flatMap(({ marks }, columnIndex) =>
                marks.map(({ series, from, to }) => (
                    <SeriesShape
                        key={`${columnIndex}-${series}`}
                        series={series}
                        x={(columnIndex + 0.5) * columnWidth - barWidth / 2}
                        y={Math.min(getY(from), getY(to))}
                        width={barWidth}
                        height={Math.abs(getY(to) - getY(from)) - STACK_GAP}
                    />
                )),
            )}
        </Svg>
    );
};

export default React.memo(ChartMarks);
