import { sumValues } from '../../utils/statistics';
import { type ProtectionTotals, sumProtection } from '../guard/protectionRecord';
import type { FinishedSession } from '../sessions/session';
import { toLocalDate } from '../time/zone';
import { containsDate, type DateRange } from './period';

export interface GuardSummary extends ProtectionTotals {
    /** Rounded down, so that 100 means no known gap. Null when no planned time is known. */
    protectedPct: number | null;
    unlockAttempts: number;
    pauseCount: number;
}

/** Sums the sessions that ended in `range`. Sleep corrections do not affect it. */
export function summarizeGuard(sessions: readonly FinishedSession[], range: DateRange): GuardSummary {
    const ended = sessions.filter(({ end, endOffsetMin }) => containsDate(range, toLocalDate(end, endOffsetMin)));
    const totals = sumProtection(ended);
    return {
        ...totals,
        protectedPct: totals.knownMs === 0 ? null : Math.floor((totals.shieldedMs * 100) / totals.knownMs),
        unlockAttempts: sumValues(ended.map(session => session.unlockAttempts)),
        pauseCount: sumValues(ended.map(session => session.pauseCount)),
    };
}
