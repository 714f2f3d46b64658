import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { FinishedSession } from '../domain/sessions/session';
import type { Month } from '../domain/time/calendar';
import { loadMonths } from '../store/historyReads';
import type { LoadState } from '../types/loadState';
import { useAppDispatch, useAppSelector } from './storeHooks';

export interface MonthSessions extends LoadState {
    /** The sessions of the months loaded so far, unsorted. The array changes only when one of those months does. */
    sessions: FinishedSession[];
}

/** Loads the sessions that started in `months`, and follows every later save. */
export function useMonthSessions(months: readonly Month[]): MonthSessions {
    const dispatch = useAppDispatch();
    const loaded = useAppSelector(state => months.map(month => state.history.sessionsByMonth[month]), shallowEqual);
    const missingKey = months.filter((_month, index) => !loaded[index]).join();
    const [failedKey, setFailedKey] = useState<string | null>(null);
    const hasFailed = failedKey === missingKey;

    useEffect(() => {
        if (missingKey !== '' && !hasFailed) {
            dispatch(loadMonths(missingKey.split(','))).catch(() => setFailedKey(missingKey));
        }
    }, [dispatch, missingKey, hasFailed]);

    const sessions = useMemo(() => loaded.flatMap(monthSessions => monthSessions ?? []), [loaded]);
    const pendingStatus = hasFailed ? 'failed' : 'loading';
    return { sessions, status: missingKey === '' ? 'ready' : pendingStatus, retry: () => setFailedKey(null) };
}
