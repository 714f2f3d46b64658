import type { LocalDate } from './calendar';
import { DAY_MS, type Instant, MINUTE_MS, toIsoString } from './units';

/** Returns the UTC offset in force at `instant`, in minutes east of UTC. */
export type TimeZone = (instant: Instant) => number;

/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

/** A wall-clock date and time with no zone, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

export function toLocalDateTime(instant: Instant, offsetMin: number): LocalDateTime {
    return toIsoString(instant + offsetMin * MINUTE_MS).slice(0, 16);
}

export function toLocalDate(instant: Instant, offsetMin: number): LocalDate {
    return toLocalDateTime(instant, offsetMin).slice(0, 10);
}

export function toTimeOfDay(instant: Instant, offsetMin: number): TimeOfDay {
    return toLocalDateTime(instant, offsetMin).slice(11);
}

export function toMinuteOfDay(time: TimeOfDay): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/**
 * Resolves the wall-clock time that is `laterByMin` after `local`.
 * A skipped time moves forward by the length of the gap. A repeated time resolves to its first instant.
 */
export function resolveLocalDateTime(local: LocalDateTime, zone: TimeZone, laterByMin = 0): Instant {
    const localAsUtc = Date.parse(`${local}:00.000Z`) + laterByMin * MINUTE_MS;
    const offsetBefore = zone(localAsUtc - DAY_MS);
    const instantBefore = localAsUtc - offsetBefore * MINUTE_MS;
    const offsetAfter = zone(instantBefore);
    if (offsetAfter === offsetBefore) {
        return instantBefore;
    }
    const instantAfter = localAsUtc - offsetAfter * MINUTE_MS;
    return zone(instantAfter) === offsetAfter ? instantAfter : instantBefore;
}

export function getDayStart(date: LocalDate, zone: TimeZone): Instant {
    return resolveLocalDateTime(`${date}T00:00`, zone);
}
