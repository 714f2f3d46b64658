import React from 'react';
import { Circle, Rect } from 'react-native-svg';
import { usePalette } from '../../../context/PaletteContext';
import { SERIES, type SeriesName } from './series';

const STROKE_WIDTH = 1.5;
const CORNER_RADIUS = 3;
const DOT_RADIUS = { min: 3, max: 5 };

interface SeriesShapeProps {
    series: SeriesName;
    centerX: number;
    /** The top of a bar, or the centre of a dot. */
    y: number;
    width: number;
    height: number;
}

/** One bar or dot, inside an `Svg`. A bar stays visible however short it is. */
const SeriesShape: React.FC<SeriesShapeProps> = ({ series, centerX, y, width, height }) => {
    const { colors } = usePalette();
    const { color, shape, fillOpacity } = SERIES[series];
    const paint = { fill: colors[color], fillOpacity, strokeWidth: STROKE_WIDTH };
    if (shape === 'dot') {
        const dotRadius = Math.min(DOT_RADIUS.max, Math.max(DOT_RADIUS.min, width / 2));
        return <Circle {...paint} stroke={colors.card} cx={centerX} cy={y} r={dotRadius} />;
    }
    // A stroke is centred on the edge, so the rectangle is inset by half of it.
    const innerWidth = Math.max(1, width - STROKE_WIDTH);
    const innerHeight = Math.max(1, height - STROKE_WIDTH);
    return (
        <Rect
            {...paint}
            stroke={colors[color]}
            x={centerX - innerWidth / 2}
            y={y + height - innerHeight - STROKE_WIDTH / 2}
            width={innerWidth}
            height={innerHeight}
            rx={Math.min(CORNER_RADIUS, innerWidth / 2, innerHeight / 2)}
        />
    );
};

export default SeriesShape;
