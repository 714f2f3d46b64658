import type { LocalDate, Month } from './calendar';
import { DAY_MS, type Instant, MINUTE_MS, SECOND_MS } from './units';
import { type TimeOfDay, toMinuteOfDay, toTimeOfDay } from './zone';

export interface RegionalSettings {
    /** A BCP 47 language tag. */
    locale: string;
    uses24HourClock: boolean;
}

const DATE_STYLES = {
    dayMonth: { day: 'numeric', month: 'short' },
    weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
    full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
    monthYear: { month: 'long', year: 'numeric' },
    monthNarrow: { month: 'narrow' },
    weekdayLong: { weekday: 'long' },
    weekdayShort: { weekday: 'short' },
    weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
    formatTime(instant: Instant, offsetMin: number): string;
    formatTimeOfDay(time: TimeOfDay): string;
    formatDate(date: LocalDate, style?: DateStyle): string;
    formatMonth(month: Month, style?: DateStyle): string;
    /** `weekday` 0 is Sunday. */
    formatWeekday(weekday: number, style?: DateStyle): string;
}

const INTL_STYLES = { ...DATE_STYLES, time12Hour: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } } as const;

const FIRST_SUNDAY_OF_EPOCH = 3 * DAY_MS;

/** Formats wall-clock values in UTC, because Hermes needs polyfills for named zones. */
export function createFormatter({ locale, uses24HourClock }: RegionalSettings): Formatter {
    // Constructing an Intl.DateTimeFormat costs far more than using one.
    const cache: Partial<Record<keyof typeof INTL_STYLES, Intl.DateTimeFormat>> = {};

    const formatUtc = (instant: Instant, style: keyof typeof INTL_STYLES): string => {
        cache[style] ??= new Intl.DateTimeFormat(locale, { ...INTL_STYLES[style], timeZone: 'UTC' });
        return cache[style].format(instant);
    };
    const formatDate: Formatter['formatDate'] = (date, style = 'weekdayDayMonth') =>
        formatUtc(Date.parse(`${date}T00:00:00.000Z`), style);

    // On Android, Hermes prints 00:15 as 24:15 when asked for the h23 hour cycle.
    const formatTime: Formatter['formatTime'] = (instant, offsetMin) =>
        uses24HourClock ? toTimeOfDay(instant, offsetMin) : formatUtc(instant + offsetMin * MINUTE_MS, 'time12Hour');

    return {
        formatTime,
        formatTimeOfDay: time => formatTime(0, toMinuteOfDay(time)),
        formatDate,
        formatMonth: (month, style = 'monthYear') => formatDate(`${month}-01`, style),
        formatWeekday: (weekday, style = 'weekdayShort') => formatUtc(FIRST_SUNDAY_OF_EPOCH + weekday * DAY_MS, style),
    };
}

/** Formats a length as "7 h 30 min", rounded to whole minutes. */
export function formatMinutes(minutes: number): string {
    const rounded = Math.round(minutes);
    const hours = Math.floor(rounded / 60);
    if (hours === 0) {
        return `${rounded} min`;
    }
    return rounded % 60 === 0 ? `${hours} h` : `${hours} h ${rounded % 60} min`;
}

/** Formats a length as "7:05:09" or "5:09", rounded up to whole seconds. */
export function formatCountdown(durationMs: number): string {
    const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = String(Math.floor(totalSeconds / 60) % 60);
    const seconds = String(totalSeconds % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
