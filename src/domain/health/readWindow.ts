import type { DateRange } from '../insights/period';
import { shiftDate } from '../time/calendar';
import type { Interval } from '../time/interval';
import type { Instant } from '../time/units';
import { getDayStart, type TimeZone, toLocalDate } from '../time/zone';

const CACHED_DAY_COUNT = 30;

export interface HealthReadWindow {
    cachedDates: DateRange;
    /** Starts a day before `cachedDates`, because the first date's night began then. */
    sampleInterval: Interval;
}

export function getHealthReadWindow(now: Instant, zone: TimeZone): HealthReadWindow {
    const today = toLocalDate(now, zone(now));
    const first = shiftDate(today, 1 - CACHED_DAY_COUNT);
    return {
        cachedDates: { first, last: today },
        sampleInterval: { start: getDayStart(shiftDate(first, -1), zone), end: now },
    };
}
