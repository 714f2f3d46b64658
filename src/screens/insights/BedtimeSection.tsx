import React from 'react';
import AppText from '../../components/AppText';
import FoldingSection from '../../components/FoldingSection';
import { formatClockMinute, formatNights } from '../../constants/insightsText';
import type { PeriodInsights } from '../../domain/insights/periodInsights';
import { type BedtimeSummary, summarizeBedtimes } from '../../domain/insights/sleepAverages';
import { formatMinutes, type Formatter } from '../../domain/time/format';
import { useFormatter } from '../../hooks/useTime';
import { buildBedtimeChart } from './chart/buildCharts';
import PeriodChart from './chart/PeriodChart';
import FigureGrid from './parts/FigureGrid';

type BedtimeSectionProps = Pick<PeriodInsights, 'period' | 'sleepDays'>;

function formatSummary({ bedtimeMinute, deviationMin }: BedtimeSummary, formatter: Formatter): string {
    const bedtime = formatClockMinute(bedtimeMinute, formatter);
    return deviationMin === null
        ? `${bedtime} · ${formatNights(1)}`
        : `Around ${bedtime} · varies by ${formatMinutes(deviationMin)}`;
}

const BedtimeSection: React.FC<BedtimeSectionProps> = ({ period, sleepDays }) => {
    const formatter = useFormatter();
    const bedtimes = summarizeBedtimes(sleepDays);
    return (
        <FoldingSection
            icon="clock"
            title="Bedtime"
            summary={bedtimes ? formatSummary(bedtimes, formatter) : 'No bedtimes'}>
            {bedtimes ? (
                <BedtimeDetails period={period} sleepDays={sleepDays} bedtimes={bedtimes} />
            ) : (
                <AppText color="secondary">
                    Finish a night or a flexible sleep to see when you go to bed and wake.
                </AppText>
            )}
        </FoldingSection>
    );
};

interface BedtimeDetailsProps extends BedtimeSectionProps {
    bedtimes: BedtimeSummary;
}

const BedtimeDetails: React.FC<BedtimeDetailsProps> = ({ period, sleepDays, bedtimes }) => {
    const formatter = useFormatter();
    const detail = formatNights(bedtimes.nightCount);
    const figures = [
        { label: 'Average bedtime', value: formatClockMinute(bedtimes.bedtimeMinute, formatter), detail },
        { label: 'Average waking', value: formatClockMinute(bedtimes.wakeMinute, formatter), detail },
    ];
    return (
        <>
            <FigureGrid label="Average times" figures={figures} />
            <PeriodChart
                subject="Bedtime and waking"
                period={period}
                model={buildBedtimeChart(period, sleepDays, formatter)}
            />
        </>
    );
};

export default BedtimeSection;
