import React, { useState } from 'react';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import { formatNights } from '../../../constants/insightsText';
import type { Period } from '../../../domain/insights/period';
import { useFormatter, useToday } from '../../../hooks/useTime';
import Caption from '../parts/Caption';
import Disclosure from '../parts/Disclosure';
import FactList, { type Fact } from '../parts/FactList';
import ChartLegend from './ChartLegend';
import type { ChartColumn, ChartModel } from './chartModel';
import ChartPlot from './ChartPlot';

interface PeriodChartProps {
    /** What the chart shows, as in "Sleep". */
    subject: string;
    period: Period;
    model: ChartModel;
}

/** A chart with the figures of its selected column, and a list of all columns as its text equivalent. */
const PeriodChart: React.FC<PeriodChartProps> = ({ subject, period, model }) => {
    const { formatDate } = useFormatter();
    const today = useToday();
    const [selection, setSelection] = useState<{ period: Period; index: number } | null>(null);

    const { columns } = model;
    const latestRecordedIndex = columns.map(({ marks }) => marks.length > 0).lastIndexOf(true);
    const selectedIndex = selection?.period === period ? selection.index : latestRecordedIndex;
    const selectedColumn = columns[selectedIndex];
    const columnUnit = period.kind === 'year' ? 'month' : 'day';
    const title = `${subject} by ${columnUnit}`;
    const toFact = ({ range, description, nightCount }: ChartColumn): Fact => {
        if (columnUnit === 'day') {
            return { label: formatDate(range.first), value: description };
        }
        const coverage = nightCount ? `, average of ${formatNights(nightCount)}` : '';
        return { label: formatDate(range.first, 'monthYear') + coverage, value: description };
    };
    const hasBegun = ({ range, marks }: ChartColumn): boolean => range.first <= today || marks.length > 0;

    return (
        <Column>
            <ChartPlot
                label={`Chart: ${title}`}
                periodKind={period.kind}
                model={model}
                selectedIndex={selectedIndex}
                onSelect={index => setSelection({ period, index })}
            />
            <ChartLegend columns={columns} />
            {selectedColumn && <Readout {...toFact(selectedColumn)} />}
            <Disclosure
                label={title}
                renderContent={() => <FactList label={title} facts={columns.filter(hasBegun).map(toFact)} />}
            />
        </Column>
    );
};

const Readout: React.FC<Fact> = ({ label, value }) => (
    <Column accessible role="status" gap="none">
        <Caption>{label}</Caption>
        <AppText variant="bodyStrong">{value}</AppText>
    </Column>
);

export default PeriodChart;
