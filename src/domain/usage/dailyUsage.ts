import * as v from 'valibot';
import { countSchema, localDateSchema } from '../fieldSchemas';
import { listDates, type LocalDate, shiftDate } from '../time/calendar';
import { containsInstant, hasOverlap, type Interval, sumIntervalMs } from '../time/interval';
import type { Instant } from '../time/units';
import { getDayStart, type TimeZone, toLocalDate } from '../time/zone';
import { listForegroundIntervals, type UsageEvent } from './usageEvents';

export const dailyUsageSchema = v.object({
    date: localDateSchema,
    unlockCount: countSchema,
    /** By package name. */
    foregroundMs: v.record(v.string(), countSchema),
});

export type DailyUsage = v.InferOutput<typeof dailyUsageSchema>;

/** Starts a day early, to see an app that was open at midnight and to prove that `firstDate` is complete. */
export function getQueryStart(firstDate: LocalDate, zone: TimeZone): Instant {
    return getDayStart(shiftDate(firstDate, -1), zone);
}

/**
 * Sums each day from `firstDate` to today. The system deletes old events, so a past day that began before the oldest
 * event may be incomplete and is omitted.
 */
export function sumDailyUsage(
    events: readonly UsageEvent[],
    firstDate: LocalDate,
    now: Instant,
    zone: TimeZone,
): DailyUsage[] {
    const [oldestEvent] = events;
    if (!oldestEvent) {
        return [];
    }
    const today = toLocalDate(now, zone(now));
    const intervalsByPackage = [...listForegroundIntervals(events, now)];
    const unlockEvents = events.filter(event => event.type === 'unlocked');

    return listDates(firstDate, today)
        .filter(date => date === today || getDayStart(date, zone) >= oldestEvent.timestamp)
        .map(date => {
            const day = { start: getDayStart(date, zone), end: getDayStart(shiftDate(date, 1), zone) };
            const durations = intervalsByPackage
                .map(([packageName, intervals]) => [packageName, sumOverlapMs(intervals, day)] as const)
                .filter(([, durationMs]) => durationMs > 0);
            return {
                date,
                unlockCount: unlockEvents.filter(event => containsInstant(day, event.timestamp)).length,
                foregroundMs: Object.fromEntries(durations),
            };
        });
}

function sumOverlapMs(intervals: readonly Interval[], range: Interval): number {
    return sumIntervalMs(
        intervals
            .filter(interval => hasOverlap(interval, range))
            .map(({ start, end }) => ({ start: Math.max(start, range.start), end: Math.min(end, range.end) })),
    );
}
