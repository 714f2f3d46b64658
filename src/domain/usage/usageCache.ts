import * as v from 'valibot';
import { type LocalDate, shiftDate } from '../time/calendar';
import { type DailyUsage, dailyUsageSchema } from './dailyUsage';

// Android keeps usage events for only a few days, so the totals of finished days are cached.

/** With today, this makes the longest report. */
const CACHED_DAY_COUNT = 29;

const cacheSchema = v.pipe(v.string(), v.parseJson(), v.array(dailyUsageSchema));

/** Returns the cached days that a report can still use, oldest first. An invalid cache reads as empty. */
export function decodeUsageCache(json: string | null, today: LocalDate): DailyUsage[] {
    const result = v.safeParse(cacheSchema, json);
    return result.success ? filterCacheableDays(result.output, today) : [];
}

export function encodeUsageCache(days: readonly DailyUsage[], today: LocalDate): string {
    return JSON.stringify(filterCacheableDays(days, today));
}

export function getFirstUncachedDate(cachedDays: readonly DailyUsage[], today: LocalDate): LocalDate {
    const lastDay = cachedDays[cachedDays.length - 1];
    return lastDay ? shiftDate(lastDay.date, 1) : shiftDate(today, -CACHED_DAY_COUNT);
}

function filterCacheableDays(days: readonly DailyUsage[], today: LocalDate): DailyUsage[] {
    const oldestDate = shiftDate(today, -CACHED_DAY_COUNT);
    return days.filter(({ date }) => date >= oldestDate && date < today);
}
