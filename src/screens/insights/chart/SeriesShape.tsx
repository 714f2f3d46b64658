import React from 'react';
import { Rect } from 'react-native-svg';
import { usePalette } from '../../../context/PaletteContext';
import { SERIES, type SeriesName } from './series';

const OUTLINE_WIDTH = 1.5;
const TOP_LINE_HEIGHT = 2;
const CORNER_RADIUS_FRACTION = 1 / 8;

interface SeriesShapeProps {
    series: SeriesName;
    x: number;
    y: number;
    width: number;
    height: number;
}

/** One bar, inside an `Svg`. It stays visible however short it is. */
const SeriesShape: React.FC<SeriesShapeProps> = ({ series, x, y, width, height }) => {
    const { color, fillOpacity, isOverlay } = SERIES[series];
    const fill = usePalette().colors[color];
    if (isOverlay) {
        return (
            <>
                <Rect x={x} y={y} width={width} height={Math.max(1, height)} fill={fill} fillOpacity={fillOpacity} />
                <Rect x={x} y={y} width={width} height={TOP_LINE_HEIGHT} fill={fill} />
            </>
        );
    }
    // A stroke is centred on the edge, so the rectangle is inset by half of it.
    const inset = OUTLINE_WIDTH / 2;
    const innerHeight = Math.max(1, height - OUTLINE_WIDTH);
    return (
        <Rect
            x={x + inset}
            y={y + height - innerHeight - inset}
            width={Math.max(1, width - OUTLINE_WIDTH)}
            height={innerHeight}
            rx={Math.min(width * CORNER_RADIUS_FRACTION, innerHeight / 2)}
            fill={fill}
            fillOpacity={fillOpacity}
            stroke={fill}
            strokeWidth={OUTLINE_WIDTH}
        />
    );
};

export default SeriesShape;
