import { formatClockMinute, formatFocusTotal, NO_RECORD } from '../../../constants/insightsText';
import { unwrapMinutes, wrapMinutes } from '../../../domain/insights/clockMinutes';
import { type FocusRecord, sumFocusMinutes } from '../../../domain/insights/focus';
import { filterByDate, listBuckets, type Period } from '../../../domain/insights/period';
import {
    averageHealthSleep,
    averageSessionSleep,
    averageSleep,
    summarizeBedtimes,
} from '../../../domain/insights/sleepAverages';
import { SLEEP_TYPES, type SleepDay } from '../../../domain/insights/sleepDays';
import type { LocalDate } from '../../../domain/time/calendar';
import { formatMinutes, type Formatter } from '../../../domain/time/format';
import { type ChartColumn, type ChartMark, type ChartModel, createClockAxis, createDurationAxis } from './chartModel';
import { SERIES } from './series';

type ColumnContent = Omit<ChartColumn, 'range'>;

const GAP: ColumnContent = { marks: [], description: NO_RECORD };

function buildColumns<Item extends { date: LocalDate }>(
    period: Period,
    items: readonly Item[],
    buildContent: (bucketItems: Item[]) => ColumnContent,
): ChartColumn[] {
    return listBuckets(period).map(range => {
        const bucketItems = filterByDate(items, range);
        return { range, ...(bucketItems.length === 0 ? GAP : buildContent(bucketItems)) };
    });
}

/** Sessions are stacked. Health sleep starts from zero again, because both measure the same night. */
function listSleepMarks(days: readonly SleepDay[]): ChartMark[] {
    const sessionMin = averageSessionSleep(days);
    const marks: ChartMark[] = [];
    for (const series of SLEEP_TYPES.filter(type => sessionMin[type] > 0)) {
        const from = marks[marks.length - 1]?.to ?? 0;
        marks.push({ series, from, to: from + sessionMin[series] });
    }
    const health = averageHealthSleep(days);
    return health ? [...marks, { series: 'health', from: 0, to: health.mean }] : marks;
}

export function buildSleepChart(period: Period, sleepDays: readonly SleepDay[]): ChartModel {
    const columns = buildColumns(period, sleepDays, days => {
        const marks = listSleepMarks(days);
        const figures = marks.map(({ series, from, to }) => `${SERIES[series].label} ${formatMinutes(to - from)}`);
        return { marks, description: figures.join(' · '), nightCount: averageSleep(days)?.count };
    });
    return { columns, axis: createDurationAxis(columns) };
}

export function buildBedtimeChart(period: Period, sleepDays: readonly SleepDay[], formatter: Formatter): ChartModel {
    const formatTime = (minute: number): string => formatClockMinute(minute, formatter);
    const meanBedtimeMinute = summarizeBedtimes(sleepDays)?.bedtimeMinute ?? 0;
    const columns = buildColumns(period, sleepDays, days => {
        const times = summarizeBedtimes(days);
        if (times === null) {
            return GAP;
        }
        const from = unwrapMinutes(times.bedtimeMinute, meanBedtimeMinute);
        const to = from + wrapMinutes(times.wakeMinute - times.bedtimeMinute);
        return {
            marks: [{ series: 'night', from, to }],
            description: `${formatTime(from)}–${formatTime(to)}`,
            nightCount: times.nightCount,
        };
    });
    return { columns, axis: createClockAxis(columns, formatTime) };
}

export function buildFocusChart(period: Period, focusRecords: readonly FocusRecord[]): ChartModel {
    const columns = buildColumns(period, focusRecords, records => ({
        marks: [{ series: 'focus', from: 0, to: sumFocusMinutes(records) }],
        description: formatFocusTotal(records),
    }));
    return { columns, axis: createDurationAxis(columns) };
}
