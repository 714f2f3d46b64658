export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const YEAR_LAST = /^(\d\d?|[a-z]{3,9})([-/. ]) ?(\d\d?|[a-z]{3,9})[-/., ] ?(\d{4}|\d\d)\.?$/i;

/** Returns midnight UTC of the date, or null when there is no such date. */
function toMidnightMs(yearText: string, monthText: string, dayText: string): number | null {
    const year = Number(yearText.padStart(4, '20'));
    const monthIndex = /^\d/.test(monthText)
        ? Number(monthText) - 1
        : MONTH_NAMES.indexOf(monthText.slice(0, 3).toLowerCase());
    const midnightMs = Date.UTC(year, monthIndex, Number(dayText));
    const date = new Date(midnightMs);
    return date.getUTCMonth() === monthIndex && date.getUTCFullYear() === year ? midnightMs : null;
}

/** Reads a date in both orders, as midnight UTC. A spelling that fixes the order gives the same value twice. */
export function parseDateReadings(dateText: string): Record<DateOrder, number | null> {
    const text = dateText.replace(WEEKDAY_PREFIX, '');
    const yearFirst = YEAR_FIRST.exec(text);
    if (yearFirst) {
        const [, year = '', month = '', day = ''] = yearFirst;
        const date = toMidnightMs(year, month, day);
        return { dayFirst: date, monthFirst: date };
    }
    const [, first = '', separator, second = '', year = ''] = YEAR_LAST.exec(text) ?? [];
    const dayFirst = toMidnightMs(year, second, first);
    const monthFirst = toMidnightMs(year, first, second);
    if (/[a-z]/i.test(text)) {
        return { dayFirst: dayFirst ?? monthFirst, monthFirst: dayFirst ?? monthFirst };
    }
    // No region writes the month first with dots.
    return { dayFirst, monthFirst: separator === '.' ? dayFirst : monthFirst };
}
