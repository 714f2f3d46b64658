import type { HealthDaily } from '../health/healthDaily';
import type { FinishedSession } from '../sessions/session';
import { type TimeZone, toLocalDate } from '../time/zone';
import { type FocusRecord, listFocusRecords } from './focus';
import { type GuardSummary, summarizeGuard } from './guardSummary';
import { containsDate, filterByDate, getSourceRange, type Period } from './period';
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
    const sourceRange = getSourceRange(period);
    const candidates = sessions.filter(({ actualStart, startOffsetMin }) =>
        containsDate(sourceRange, toLocalDate(actualStart, startOffsetMin)),
    );
    return {
        period,
        sleepDays: filterByDate(listSleepDays(candidates, healthDays, currentZone), period),
        focusRecords: filterByDate(listFocusRecords(candidates), period),
        guard: summarizeGuard(candidates, period),
    };
}
