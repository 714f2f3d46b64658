import React from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import type { ChartColumn } from './chartModel';
import { SERIES, type SeriesName } from './series';
import SeriesShape from './SeriesShape';

const SWATCH_SIZE = 12;

interface ChartLegendProps {
    columns: ChartColumn[];
}

/** Names the series in `columns`. A chart with one series needs no legend. */
const ChartLegend: React.FC<ChartLegendProps> = ({ columns }) => {
    const drawnSeries = new Set(columns.flatMap(({ marks }) => marks.map(({ series }) => series)));
    if (drawnSeries.size < 2) {
        return null;
    }
    const orderedSeries = (Object.keys(SERIES) as SeriesName[]).filter(series => drawnSeries.has(series));
    return (
        <Row aria-hidden wrap style={styles.legend}>
            {orderedSeries.map(series => (
                <Row key={series} gap="xs">
                    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
                        <SeriesShape series={series} x={0} y={0} width={SWATCH_SIZE} height={SWATCH_SIZE} />
                    </Svg>
                    <AppText variant="caption" color="secondary">
                        {SERIES[series].label}
                    </AppText>
                </Row>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    legend: { justifyContent: 'center' },
});

export default ChartLegend;
