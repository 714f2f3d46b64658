import type { HealthDaily } from '../../domain/health/healthDaily';
import type { Routine } from '../../domain/routines/routine';
import type { SchedulerState } from '../../domain/scheduler/schedulerState';
import { type FinishedSession, getSessionMonth, type SessionRef } from '../../domain/sessions/session';
import type { Settings } from '../../domain/settings/settings';
import type { Tag } from '../../domain/tags/tag';
import type { Month } from '../../domain/time/calendar';
import { groupBy, upsertById } from '../../utils/arrays';

/** What launch reads. */
export interface CoreRecords {
    settings: Settings;
    routines: Routine[];
    tags: Tag[];
    scheduler: SchedulerState;
}

/** One atomic write. The core records and `health` are replaced whole, and sessions are matched by id. */
export interface Changes extends Partial<CoreRecords> {
    health?: HealthDaily[];
    sessions?: FinishedSession[];
    /** Applied after `sessions`. */
    deletedSessions?: SessionRef[];
}

export interface MonthChange {
    month: Month;
    /** Every stored session that is replaced or deleted. */
    removedIds: Set<string>;
    added: FinishedSession[];
}

export function mergeChanges(earlier: Changes, later: Changes): Changes {
    return {
        ...earlier,
        ...later,
        sessions: upsertById(earlier.sessions ?? [], later.sessions ?? []),
        deletedSessions: [...(earlier.deletedSessions ?? []), ...(later.deletedSessions ?? [])],
    };
}

export function listMonthChanges({ sessions = [], deletedSessions = [] }: Changes): MonthChange[] {
    const savedByMonth = groupBy(sessions, getSessionMonth);
    const deletedIds = deletedSessions.map(({ id }) => id);
    const months = new Set([...savedByMonth.keys(), ...deletedSessions.map(({ month }) => month)]);
    return [...months].map(month => {
        const saved = savedByMonth.get(month) ?? [];
        return {
            month,
            removedIds: new Set([...saved.map(({ id }) => id), ...deletedIds]),
            added: saved.filter(({ id }) => !deletedIds.includes(id)),
        };
    });
}
