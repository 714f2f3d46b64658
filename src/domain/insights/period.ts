import { addMonths } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import {
    formatLocalDate,
    getMonth,
    getWeekday,
    listDates,
    listMonths,
    type LocalDate,
    type Month,
    shiftDate,
} from '../time/calendar';

export type PeriodKind = 'week' | 'month' | 'year';

/** Includes both `first` and `last`. */
export interface DateRange {
    first: LocalDate;
    last: LocalDate;
}

export interface Period extends DateRange {
    kind: PeriodKind;
}

const DAYS_PER_WEEK = 7;

/**
 * How far a session's start can be from the date that it counts for. A session lasts up to about two days, a
 * corrected sleep starts up to a day before or after it, and travel can add a day.
 */
const SESSION_START_MARGIN = { daysBefore: 3, daysAfter: 2 };

function getMonthRange(month: Month): DateRange {
    const first = `${month}-01`;
    return { first, last: formatLocalDate(lastDayOfMonth(parseISO(first))) };
}

/** `offset` 0 is the period that contains `today`, and -1 the one before. A week ends on today's weekday. */
export function getPeriod(kind: PeriodKind, today: LocalDate, offset = 0): Period {
    switch (kind) {
        case 'week': {
            const last = shiftDate(today, offset * DAYS_PER_WEEK);
            return { kind, first: shiftDate(last, 1 - DAYS_PER_WEEK), last };
        }
        case 'month':
            return { kind, ...getMonthRange(getMonth(formatLocalDate(addMonths(parseISO(today), offset)))) };
        case 'year': {
            const year = getYear(today) + offset;
            return { kind, first: `${year}-01-01`, last: `${year}-12-31` };
        }
    }
}

export function getYear(date: LocalDate): number {
    return Number(date.slice(0, 4));
}

export function containsDate({ first, last }: DateRange, date: LocalDate): boolean {
    return first <= date && date <= last;
}

export function filterByDate<Item extends { date: LocalDate }>(items: readonly Item[], range: DateRange): Item[] {
    return items.filter(({ date }) => containsDate(range, date));
}

/** The ranges that a chart draws as columns: the months of a year, and otherwise the days. */
export function listBuckets({ kind, first, last }: Period): DateRange[] {
    return kind === 'year'
        ? listMonths(first, last).map(getMonthRange)
        : listDates(first, last).map(date => ({ first: date, last: date }));
}

/** Splits `range` before each `weekStart`, where 0 is Sunday. The first and last week can be partial. */
export function listCalendarWeeks(range: DateRange, weekStart: number): DateRange[] {
    const weeks: DateRange[] = [];
    for (const date of listDates(range.first, range.last)) {
        const week = weeks[weeks.length - 1];
        if (week && getWeekday(date) !== weekStart) {
            week.last = date;
        } else {
            weeks.push({ first: date, last: date });
        }
    }
    return weeks;
}

/** The local dates on which a session that counts for a date in `range` can have started. */
export function getSourceRange(range: DateRange): DateRange {
    const { daysBefore, daysAfter } = SESSION_START_MARGIN;
    return { first: shiftDate(range.first, -daysBefore), last: shiftDate(range.last, daysAfter) };
}

export function listSourceMonths(range: DateRange): Month[] {
    const { first, last } = getSourceRange(range);
    return listMonths(first, last);
}
