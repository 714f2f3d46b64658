import { useEffect, useMemo, useState } from 'react';
import { getPeriod, listSourceMonths, type PeriodKind } from '../../domain/insights/period';
import { buildPeriodInsights, type PeriodInsights } from '../../domain/insights/periodInsights';
import { useAppSelector } from '../../hooks/storeHooks';
import { useMonthSessions } from '../../hooks/useMonthSessions';
import { useToday, useZone } from '../../hooks/useTime';
import type { LoadState } from '../../types/loadState';

interface PeriodInsightsLoad extends LoadState {
    /** While a period loads, those of the last one, so that the cards keep their position and open sections. */
    insights: PeriodInsights | null;
}

/** Loads only the months that the period draws on, and follows every later save. */
export function usePeriodInsights(kind: PeriodKind, offset: number): PeriodInsightsLoad {
    const today = useToday();
    const zone = useZone();
    const healthDays = useAppSelector(state => state.records.health);
    const period = useMemo(() => getPeriod(kind, today, offset), [kind, today, offset]);
    const months = useMemo(() => listSourceMonths(period), [period]);
    const { sessions, status, retry } = useMonthSessions(months);
    const loaded = useMemo(
        () => (status === 'ready' ? buildPeriodInsights(period, sessions, healthDays ?? [], zone) : null),
        [status, period, sessions, healthDays, zone],
    );

    const [lastLoaded, setLastLoaded] = useState(loaded);
    useEffect(() => {
        if (loaded) {
            setLastLoaded(loaded);
        }
    }, [loaded]);
    return { insights: loaded ?? lastLoaded, status, retry };
}
