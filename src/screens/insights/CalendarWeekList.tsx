import React from 'react';
import { formatDateRange, formatSleepAverage, NO_RECORD } from '../../constants/insightsText';
import { filterByDate, listCalendarWeeks } from '../../domain/insights/period';
import type { PeriodInsights } from '../../domain/insights/periodInsights';
import { averageSleep } from '../../domain/insights/sleepAverages';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatter, useToday } from '../../hooks/useTime';
import FactList from './parts/FactList';

type CalendarWeekListProps = Pick<PeriodInsights, 'period' | 'sleepDays'>;

/** The average night of each calendar week that has begun. */
const CalendarWeekList: React.FC<CalendarWeekListProps> = ({ period, sleepDays }) => {
    const formatter = useFormatter();
    const today = useToday();
    const weekStart = useAppSelector(state => state.records.settings.weekStart);
    const facts = listCalendarWeeks(period, weekStart)
        .filter(week => week.first <= today)
        .map(week => {
            const sleep = averageSleep(filterByDate(sleepDays, week));
            return { label: formatDateRange(week, formatter), value: sleep ? formatSleepAverage(sleep) : NO_RECORD };
        });
    return <FactList label="Sleep by week" facts={facts} />;
};

export default CalendarWeekList;
