import { sumValues } from '../../utils/statistics';
import { type Instant, MINUTE_MS, MINUTES_PER_DAY } from '../time/units';
import type { TimeZone } from '../time/zone';

export interface ClockSpread {
    /** Minutes after midnight. */
    meanMinute: number;
    /** The population standard deviation. */
    deviationMin: number;
}

/** Maps any number of minutes onto the 24-hour circle, from 0 up to 1440. */
export function wrapMinutes(minutes: number): number {
    return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Adds whole days to `minute` so that it lies within 12 hours of `referenceMinute`. */
export function unwrapMinutes(minute: number, referenceMinute: number): number {
    return minute + Math.round((referenceMinute - minute) / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

/** The wall-clock time at `instant`, in whole minutes after midnight. */
export function getClockMinute(instant: Instant, zone: TimeZone): number {
    return wrapMinutes(Math.floor(instant / MINUTE_MS) + zone(instant));
}

/** Cuts the 24-hour circle where the deviation of `clockMinutes` is smallest. Returns null for an empty list. */
export function measureClockSpread(clockMinutes: readonly number[]): ClockSpread | null {
    const count = clockMinutes.length;
    let sum = sumValues(clockMinutes);
    let sumOfSquares = sumValues(clockMinutes.map(minute => minute ** 2));
    let smallest: ClockSpread | null = null;
    for (const minute of [...clockMinutes].sort((first, second) => first - second)) {
        const deviationMin = Math.sqrt(Math.max(0, count * sumOfSquares - sum ** 2)) / count;
        if (smallest === null || deviationMin < smallest.deviationMin) {
            smallest = { meanMinute: wrapMinutes(sum / count), deviationMin };
        }
        // Moving the cut past `minute` moves it to the next day.
        sum += MINUTES_PER_DAY;
        sumOfSquares += (minute + MINUTES_PER_DAY) ** 2 - minute ** 2;
    }
    return smallest;
}
