import { type Average, averageValues } from '../../utils/statistics';
import { measureClockSpread } from './clockMinutes';
import type { SleepDay, SleepType } from './sleepDays';

const MIN_BEDTIME_COUNT = 2;

export interface BedtimeSummary {
    nightCount: number;
    /** The mean times, in minutes after midnight. */
    bedtimeMinute: number;
    wakeMinute: number;
    /** The standard deviation of bedtime. Null with under two bedtimes. */
    deviationMin: number | null;
}

export interface MoodSleep {
    rating: number;
    asleepMin: Average;
}

/** Minutes a night, without naps. */
export function averageSleep(days: readonly SleepDay[]): Average | null {
    return averageValues(days.map(day => day.asleepMin));
}

export function averageHealthSleep(days: readonly SleepDay[]): Average | null {
    return averageValues(days.map(day => day.health?.asleepMin ?? null));
}

/** Minutes a day of each session type. A day with only a nap does not lower the other two. */
export function averageSessionSleep(days: readonly SleepDay[]): Record<SleepType, number> {
    const totals = days.map(day => day.sessionMin);
    const withMainSleep = totals.filter(({ night, flexible }) => night + flexible > 0);
    const withAnySleep = totals.filter(({ night, flexible, nap }) => night + flexible + nap > 0);
    return {
        night: averageValues(withMainSleep.map(({ night }) => night))?.mean ?? 0,
        flexible: averageValues(withMainSleep.map(({ flexible }) => flexible))?.mean ?? 0,
        nap: averageValues(withAnySleep.map(({ nap }) => nap))?.mean ?? 0,
    };
}

export function summarizeBedtimes(days: readonly SleepDay[]): BedtimeSummary | null {
    const times = days.flatMap(day => day.times ?? []);
    const bedtime = measureClockSpread(times.map(({ bedtimeMinute }) => bedtimeMinute));
    const wake = measureClockSpread(times.map(({ wakeMinute }) => wakeMinute));
    if (bedtime === null || wake === null) {
        return null;
    }
    return {
        nightCount: times.length,
        bedtimeMinute: bedtime.meanMinute,
        wakeMinute: wake.meanMinute,
        deviationMin: times.length < MIN_BEDTIME_COUNT ? null : bedtime.deviationMin,
    };
}

/** One entry for each rating that was given, highest first. */
export function averageSleepByMood(days: readonly SleepDay[]): MoodSleep[] {
    return [...new Set(days.flatMap(day => day.moodRating ?? []))]
        .sort((first, second) => second - first)
        .flatMap(rating => {
            const asleepMin = averageSleep(days.filter(day => day.moodRating === rating));
            return asleepMin ? [{ rating, asleepMin }] : [];
        });
}
