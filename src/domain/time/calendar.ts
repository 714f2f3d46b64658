import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date with no zone, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. */
export type Month = string;

export function formatLocalDate(date: Date): LocalDate {
    return formatISO(date, { representation: 'date' });
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
    return formatLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
    return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
    return parseISO(date).getDay();
}

export function getMonth(date: LocalDate): Month {
    return date.slice(0, 7);
}

/** Lists `first` to `last`, both included. */
export function listDates(first: LocalDate, last: LocalDate): LocalDate[] {
    return first > last ? [] : eachDayOfInterval({ start: parseISO(first), end: parseISO(last) }).map(formatLocalDate);
}

/** Lists the months that contain a date from `first` to `last`. */
export function listMonths(first: LocalDate, last: LocalDate): Month[] {
    return eachMonthOfInterval({ start: parseISO(first), end: parseISO(last) }).map(date =>
        getMonth(formatLocalDate(date)),
    );
}

/** Lists the seven weekdays from `weekStart`. 0 is Sunday. */
export function listWeekdays(weekStart: number): number[] {
    return Array.from({ length: 7 }, (_value, index) => (weekStart + index) % 7);
}
