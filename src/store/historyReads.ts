import { createSessionMatcher, type HistoryFilter } from '../domain/sessions/historyFilter';
import type { FinishedSession } from '../domain/sessions/session';
import { listMonths, type Month } from '../domain/time/calendar';
import { DAY_MS, type Instant } from '../domain/time/units';
import { toLocalDate } from '../domain/time/zone';
import type { AppThunk } from './createStore';
import { monthsLoaded } from './slices/historySlice';

export interface MonthSearchResult {
    /** The months that hold a match, newest first. */
    months: Month[];
    matchCount: number;
    /** Pass as `before` to continue. Null when every month has been searched. */
    nextBefore: Month | null;
}

/** Reads a month without keeping it in the state. */
export function readMonth(month: Month): AppThunk<FinishedSession[]> {
    return async (_dispatch, getState, { repository }) => {
        const loaded = getState().history.sessionsByMonth[month];
        if (loaded) {
            return loaded;
        }
        const sessions = await repository.loadMonth(month);
        // Deleting a routine does not rewrite years of history, so its sessions are detached as they are read.
        const routineIds = new Set([null, ...getState().records.routines.map(({ id }) => id)]);
        return sessions.map(session => (routineIds.has(session.routineId) ? session : { ...session, routineId: null }));
    };
}

/** Reads at least the sessions that started within `dayCount` days of `instant`. */
export function readSessionsAround(instant: Instant, dayCount: number): AppThunk<FinishedSession[]> {
    return async dispatch => {
        const marginMs = (dayCount + 1) * DAY_MS;
        const months = listMonths(toLocalDate(instant - marginMs, 0), toLocalDate(instant + marginMs, 0));
        return (await Promise.all(months.map(month => dispatch(readMonth(month))))).flat();
    };
}

/** Keeps `months` in the state, where saves then update them. */
export function loadMonths(months: readonly Month[]): AppThunk {
    return async (dispatch, getState) => {
        const { revision } = getState().history;
        const entries = await Promise.all(
            months.map(async month => [month, await dispatch(readMonth(month))] as const),
        );
        // A save that finished meanwhile is missing from the months that were read before it.
        if (getState().history.revision !== revision) {
            return dispatch(loadMonths(months));
        }
        dispatch(monthsLoaded(Object.fromEntries(entries)));
    };
}

/** Searches backwards from the month before `before` until it has `minMatchCount` matches. */
export function searchMonths(
    filter: HistoryFilter,
    before: Month | null,
    minMatchCount: number,
    shouldContinue: () => boolean,
): AppThunk<MonthSearchResult> {
    return async (_dispatch, _getState, { repository }) => {
        const isMatch = createSessionMatcher(filter);
        const candidates = (await repository.listMonths()).filter(month => before === null || month < before);
        const months: Month[] = [];
        let matchCount = 0;
        for (const [index, month] of candidates.entries()) {
            const monthMatchCount = await repository.countMatches(month, isMatch);
            if (monthMatchCount > 0) {
                months.push(month);
                matchCount += monthMatchCount;
            }
            if ((matchCount >= minMatchCount || !shouldContinue()) && index < candidates.length - 1) {
                return { months, matchCount, nextBefore: month };
            }
        }
        return { months, matchCount, nextBefore: null };
    };
}
