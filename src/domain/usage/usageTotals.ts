import type { LocalDate } from '../time/calendar';
import { MINUTE_MS } from '../time/units';
import type { DailyUsage } from './dailyUsage';

const TOP_APP_COUNT = 5;

export interface UsageTotals {
    dayCount: number;
    /** Null when `dayCount` is 0. */
    unlockCount: number | null;
    foregroundMs: DailyUsage['foregroundMs'];
}

export function sumUsageSince(days: readonly DailyUsage[], firstDate: LocalDate): UsageTotals {
    const totals: UsageTotals = { dayCount: 0, unlockCount: null, foregroundMs: {} };
    for (const day of days.filter(({ date }) => date >= firstDate)) {
        totals.dayCount += 1;
        totals.unlockCount = (totals.unlockCount ?? 0) + day.unlockCount;
        for (const [packageName, durationMs] of Object.entries(day.foregroundMs)) {
            totals.foregroundMs[packageName] = (totals.foregroundMs[packageName] ?? 0) + durationMs;
        }
    }
    return totals;
}

/** Omits packages that are missing from `labels`, such as the launcher, and those that round to 0 minutes. */
export function rankTopApps(
    foregroundMs: UsageTotals['foregroundMs'],
    labels: Record<string, string>,
): { name: string; minutes: number }[] {
    return Object.entries(foregroundMs)
        .sort(([, firstMs], [, secondMs]) => secondMs - firstMs)
        .flatMap(([packageName, durationMs]) => {
            const name = labels[packageName];
            const minutes = Math.round(durationMs / MINUTE_MS);
            return name !== undefined && minutes > 0 ? [{ name, minutes }] : [];
        })
        .slice(0, TOP_APP_COUNT);
}
