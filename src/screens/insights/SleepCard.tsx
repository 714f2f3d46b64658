import React from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import CenteredMessage from '../../components/CenteredMessage';
import Column from '../../components/Column';
import PillButton from '../../components/PillButton';
import { formatNights } from '../../constants/insightsText';
import type { PeriodInsights } from '../../domain/insights/periodInsights';
import { averageHealthSleep, averageSleep } from '../../domain/insights/sleepAverages';
import type { SleepDay } from '../../domain/insights/sleepDays';
import { formatMinutes } from '../../domain/time/format';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import CalendarWeekList from './CalendarWeekList';
import { buildSleepChart } from './chart/buildCharts';
import PeriodChart from './chart/PeriodChart';
import Caption from './parts/Caption';
import Disclosure from './parts/Disclosure';

type SleepCardProps = Pick<PeriodInsights, 'period' | 'sleepDays'>;

function describeAverage(sleepDays: readonly SleepDay[]): { headline: string; caption: string } {
    const sleep = averageSleep(sleepDays);
    if (sleep === null) {
        return { headline: 'Naps only', caption: "Naps don't count towards the nightly average" };
    }
    const health = averageHealthSleep(sleepDays);
    return {
        headline: formatMinutes(sleep.mean),
        caption: `Average of ${formatNights(sleep.count)}${health ? `, ${health.count} from Health` : ''}`,
    };
}

const SleepCard: React.FC<SleepCardProps> = ({ period, sleepDays }) => {
    const navigation = useRootNavigation();
    if (sleepDays.length === 0) {
        return (
            <BorderedCard>
                <CenteredMessage
                    icon="night"
                    title="No sleep recorded"
                    message="Finish a night or a nap, or add one you missed. An evening sleep counts for the next day.">
                    <PillButton icon="add" label="Add a sleep" onPress={() => navigation.navigate('AddSleep')} />
                </CenteredMessage>
            </BorderedCard>
        );
    }

    const { headline, caption } = describeAverage(sleepDays);
    return (
        <BorderedCard icon="night" title="Sleep">
            <Column accessible gap="none">
                <AppText variant="title">{headline}</AppText>
                <Caption>{caption}</Caption>
            </Column>
            <PeriodChart subject="Sleep" period={period} model={buildSleepChart(period, sleepDays)} />
            {period.kind === 'month' && (
                <Disclosure
                    label="Sleep by week"
                    renderContent={() => <CalendarWeekList period={period} sleepDays={sleepDays} />}
                />
            )}
        </BorderedCard>
    );
};

export default SleepCard;
