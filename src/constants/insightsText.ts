import type { ReportInterval } from '../device/ActivityReport';
import type { System } from '../device/System';
import type { HealthMeasure } from '../domain/health/weeklyAverage';
import { type FocusRecord, sumFocusMinutes } from '../domain/insights/focus';
import { type DateRange, getYear, type Period, type PeriodKind } from '../domain/insights/period';
import {
    FULL_NIGHT_MIN,
    MAX_SCORE,
    type SleepIndex,
    type Term,
    TERM_WEIGHTS_PCT,
    type TermName,
} from '../domain/insights/sleepIndex';
import { getMonth, type LocalDate } from '../domain/time/calendar';
import { formatMinutes, type Formatter } from '../domain/time/format';
import { MINUTE_MS } from '../domain/time/units';
import type { Average } from '../utils/statistics';
import { formatCount } from '../utils/text';

export const NO_DATA = 'No data';
export const NO_RECORD = 'No record';
export const NOT_APPLICABLE = 'n/a';
export const NOT_AVAILABLE = 'Not available';

export const PERIOD_LABELS: Record<PeriodKind, string> = { week: 'Week', month: 'Month', year: 'Year' };

export const REPORT_INTERVAL_LABELS: Record<ReportInterval, string> = {
    today: 'Today',
    week: '7 days',
    month: '30 days',
};

export const TERM_LABELS: Record<TermName, string> = {
    duration: 'Duration',
    consistency: 'Consistency',
    efficiency: 'Efficiency',
};

export const HEALTH_SOURCE_NAMES: Record<System['platform'], string> = {
    ios: 'Apple Health',
    android: 'Health Connect',
};

export const HEALTH_ACCESS_REASON =
    'Dusklatch reads the last 30 days of your sleep, resting heart rate, heart rate variability, blood oxygen and respiratory rate. It never writes health data, and the figures stay on this phone.';

export const HEALTH_MEASURE_TEXT: Record<HealthMeasure, { label: string; formatValue: (value: number) => string }> = {
    asleepMin: { label: 'Time asleep', formatValue: formatMinutes },
    inBedMin: { label: 'Time in bed', formatValue: formatMinutes },
    restingHr: { label: 'Resting heart rate', formatValue: value => `${Math.round(value)} bpm` },
    hrvSdnnMs: { label: 'HRV (SDNN)', formatValue: value => `${Math.round(value)} ms` },
    hrvRmssdMs: { label: 'HRV (RMSSD)', formatValue: value => `${Math.round(value)} ms` },
    spo2Pct: { label: 'Blood oxygen', formatValue: value => `${formatDecimal(value, 1)}%` },
    respRate: { label: 'Respiratory rate', formatValue: value => `${formatDecimal(value, 1)} per min` },
};

/** Drops trailing zeros: "87.5", not "87.50". */
export function formatDecimal(value: number, maxFractionDigits: number): string {
    return String(Number(value.toFixed(maxFractionDigits)));
}

export function formatNights(nightCount: number): string {
    return formatCount(nightCount, 'night');
}

/** "7 h 30 min · 5 nights". */
export function formatSleepAverage({ mean, count }: Average): string {
    return `${formatMinutes(mean)} · ${formatNights(count)}`;
}

/** "2 h 30 min in 3 sessions". */
export function formatFocusTotal(records: readonly FocusRecord[]): string {
    return `${formatMinutes(sumFocusMinutes(records))} in ${formatCount(records.length, 'session')}`;
}

/** `minute` counts from any midnight, so it can be negative or over a day. */
export function formatClockMinute(minute: number, formatter: Formatter): string {
    return formatter.formatTime(Math.round(minute) * MINUTE_MS, 0);
}

/** "5 Jan – 11 Jan", or "5 Jan" for one day. */
export function formatDateRange({ first, last }: DateRange, formatter: Formatter): string {
    return [...new Set([first, last])].map(date => formatter.formatDate(date, 'dayMonth')).join(' – ');
}

export function formatPeriod(period: Period, today: LocalDate, formatter: Formatter): string {
    const year = getYear(period.last);
    switch (period.kind) {
        case 'week':
            return formatDateRange(period, formatter) + (year === getYear(today) ? '' : ` ${year}`);
        case 'month':
            return formatter.formatMonth(getMonth(period.first));
        case 'year':
            return String(year);
    }
}

/** "87.5 × 70% = 61.25". */
export function formatTermPoints({ value, weightPct, points }: Term): string {
    return `${formatDecimal(value, 2)} × ${weightPct}% = ${formatDecimal(points, 2)}`;
}

const TERM_DEFINITIONS: Record<TermName, string> = {
    duration: `Your average sleep as a share of ${formatMinutes(FULL_NIGHT_MIN)}, up to ${MAX_SCORE}.`,
    consistency: `${MAX_SCORE} minus the minutes by which your bedtime varies, down to 0.`,
    efficiency: `Time asleep as a share of time in bed, up to ${MAX_SCORE}.`,
};

function describeTermInputs(name: TermName, { duration, consistency, efficiency }: SleepIndex): string {
    const movedWeight = `so its ${TERM_WEIGHTS_PCT[name]}% moves to duration`;
    switch (name) {
        case 'duration':
            return `You averaged ${formatMinutes(duration.asleepMin)} over ${formatNights(duration.nightCount)}.`;
        case 'consistency':
            return consistency
                ? `Yours varied by ${formatDecimal(consistency.deviationMin, 2)} min over ${formatNights(consistency.nightCount)}.`
                : `It needs two bedtimes, ${movedWeight}.`;
        case 'efficiency':
            return efficiency
                ? `You slept ${formatMinutes(efficiency.asleepMin)} of ${formatMinutes(efficiency.inBedMin)}, on average over ${formatNights(efficiency.nightCount)}.`
                : `It needs both from Health, ${movedWeight}.`;
    }
}

/** Defines a term, then gives the user's own numbers, or its usual weight when there is no score. */
export function explainTerm(name: TermName, index: SleepIndex | null): string {
    const detail = index ? describeTermInputs(name, index) : `It makes up ${TERM_WEIGHTS_PCT[name]}% of the score.`;
    return `${TERM_DEFINITIONS[name]} ${detail}`;
}

export function formatUnattendedNotice({ unattendedNightCount, duration }: SleepIndex): string {
    const pronoun = unattendedNightCount === 1 ? 'it' : 'them';
    return `${unattendedNightCount} of ${formatNights(duration.nightCount)} only ran on schedule. Confirm or correct ${pronoun} in History.`;
}
