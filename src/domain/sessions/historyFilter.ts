import type { SessionType } from '../routines/routine';

export interface HistoryFilter {
    type: SessionType | 'all';
    query: string;
}

/** Takes unvalidated fields, so that a search can skip the months that it will not show. */
export type SessionMatcher = (record: { type?: unknown; note?: unknown }) => boolean;

/** Matches a note that contains every word of `query`, in any letter case. */
export function createSessionMatcher({ type, query }: HistoryFilter): SessionMatcher {
    const words = query.toLowerCase().split(/\s+/).filter(Boolean);
    return record =>
        (type === 'all' || record.type === type) &&
        words.every(word => String(record.note).toLowerCase().includes(word));
}
