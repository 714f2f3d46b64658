import React from 'react';
import AppText from '../../components/AppText';
import FoldingSection from '../../components/FoldingSection';
import { formatFocusTotal } from '../../constants/insightsText';
import type { PeriodInsights } from '../../domain/insights/periodInsights';
import { buildFocusChart } from './chart/buildCharts';
import PeriodChart from './chart/PeriodChart';

type FocusSectionProps = Pick<PeriodInsights, 'period' | 'focusRecords'>;

const FocusSection: React.FC<FocusSectionProps> = ({ period, focusRecords }) => {
    const hasRecords = focusRecords.length > 0;
    return (
        <FoldingSection
            icon="focus"
            title="Focus time"
            summary={hasRecords ? formatFocusTotal(focusRecords) : 'No focus sessions'}>
            {hasRecords ? (
                <PeriodChart subject="Focus" period={period} model={buildFocusChart(period, focusRecords)} />
            ) : (
                <AppText color="secondary">Finish a focus session to see its time here.</AppText>
            )}
        </FoldingSection>
    );
};

export default FocusSection;
