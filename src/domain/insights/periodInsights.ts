import type { HealthDaily } from '../health/healthDaily';
import type { FinishedSession } from '../sessions/session';
import type { TimeZone } from '../time/zone';
import { type FocusRecord, listFocusRecords } from './focus';
import { type GuardSummary, summarizeGuard } from './guardSummary';
import { filterByDate, type Period } from './period';
import { listSleepDays, type SleepDay } from './sleepDays';

export interface PeriodInsights {
    period: Period;
    sleepDays: SleepDay[];
    focusRecords: FocusRecord[];
    guard: GuardSummary;
}

/** `sessions` must include those of every month in `listSourceMonths(period)`. */
export function buildPeriodInsights(
    period: Period,
    sessions: readonly FinishedSession[],
    healthDays: readonly HealthDaily[],
    currentZone: TimeZone,
): PeriodInsights {
    return {
        period,
        sleepDays: filterByDate(listSleepDays(sessions, healthDays, currentZone), period),
        focusRecords: filterByDate(listFocusRecords(sessions), period),
        guard: summarizeGuard(sessions, period),
    };
}
