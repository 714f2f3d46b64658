import { useEffect, useMemo, useState } from 'react';
import { createSessionMatcher, type HistoryFilter } from '../../domain/sessions/historyFilter';
import { type FinishedSession, getSessionMonth } from '../../domain/sessions/session';
import type { Month } from '../../domain/time/calendar';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useMonthSessions } from '../../hooks/useMonthSessions';
import { useFormatter } from '../../hooks/useTime';
import { type MonthSearchResult, searchMonths } from '../../store/historyReads';
import type { LoadState } from '../../types/loadState';
import { groupBy } from '../../utils/arrays';

const PAGE_SIZE = 20;

export interface MonthSection {
    key: Month;
    title: string;
    /** Newest first. */
    data: FinishedSession[];
}

export interface HistoryPages extends LoadState {
    sections: MonthSection[];
    loadMore: () => void;
}

interface Search extends MonthSearchResult {
    filter: HistoryFilter;
    revision: number;
}

/** Finds the months that hold a match, a page at a time, and starts again whenever a session changes. */
function useMonthSearch(filter: HistoryFilter): LoadState & { search: Search | null; loadMore: () => void } {
    const dispatch = useAppDispatch();
    const revision = useAppSelector(state => state.history.revision);
    const [search, setSearch] = useState<Search | null>(null);
    const [searchToExtend, setSearchToExtend] = useState<Search | null>(null);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
        const previous = search?.filter === filter ? search : null;
        const base = previous?.revision === revision ? previous : null;
        if (hasFailed || (base && base !== searchToExtend)) {
            return undefined;
        }
        let isCurrent = true;
        // A repeated search goes as deep as the last one, so that the list keeps its scroll position.
        const minMatchCount = Math.max(PAGE_SIZE, base ? 0 : (previous?.matchCount ?? 0));
        dispatch(searchMonths(filter, base?.nextBefore ?? null, minMatchCount, () => isCurrent)).then(
            found => {
                if (isCurrent) {
                    const months = [...(base?.months ?? []), ...found.months];
                    setSearch({
                        ...found,
                        months,
                        matchCount: (base?.matchCount ?? 0) + found.matchCount,
                        filter,
                        revision,
                    });
                }
            },
            () => setHasFailed(isCurrent),
        );
        return () => {
            isCurrent = false;
        };
    }, [dispatch, filter, revision, search, searchToExtend, hasFailed]);

    const pendingStatus = search === null || search === searchToExtend ? 'loading' : 'ready';
    return {
        search,
        status: hasFailed ? 'failed' : pendingStatus,
        retry: () => setHasFailed(false),
        loadMore: () => setSearchToExtend(search?.nextBefore ? search : null),
    };
}

/** Loads only the months that the list shows. The previous result stays while a new search runs. */
export function useHistoryPages(type: HistoryFilter['type'], query: string): HistoryPages {
    const { formatMonth } = useFormatter();
    const { search, loadMore, ...searchLoad } = useMonthSearch(useMemo(() => ({ type, query }), [type, query]));
    const { sessions, ...monthLoad } = useMonthSessions(search?.months ?? []);
    const shownFilter = search?.filter;

    const sections = useMemo(() => {
        const matches = shownFilter ? sessions.filter(createSessionMatcher(shownFilter)) : [];
        matches.sort((first, second) => second.actualStart - first.actualStart);
        return [...groupBy(matches, getSessionMonth)].map(([key, data]) => ({ key, title: formatMonth(key), data }));
    }, [sessions, shownFilter, formatMonth]);

    return { sections, loadMore, ...(searchLoad.status === 'ready' ? monthLoad : searchLoad) };
}
