import type { Routine } from '../routines/routine';
import { armRoutine } from '../scheduler/cursors';
import { forecastSessions } from '../scheduler/forecast';
import type { SchedulerState } from '../scheduler/schedulerState';
import type { FinishedSession } from '../sessions/session';
import type { Settings } from '../settings/settings';
import type { Tag } from '../tags/tag';
import { dropUnknownTags } from '../tags/tagRules';
import type { Instant } from '../time/units';
import type { TimeZone } from '../time/zone';
import type { Backup } from './backup';

/** What is on the phone. */
export interface RestoreTarget {
    settings: Settings;
    routines: Routine[];
    tags: Tag[];
    scheduler: SchedulerState;
    finishedSessionIds: string[];
}

/** What a backup adds. A record whose id is on the phone stays as it is there. */
export interface RestorePlan {
    routines: Routine[];
    tags: Tag[];
    sessions: FinishedSession[];
    /** Null when the phone already has the backup's preferences. */
    settings: Settings | null;
    existingCount: number;
    /** The names of the routines that are added switched off, because they would end the live session. */
    switchedOffNames: string[];
}

function listIds(records: readonly { id: string }[]): string[] {
    return records.map(({ id }) => id);
}

/** Of several records with one id, keeps the first. */
function listNewRecords<Item extends { id: string }>(records: readonly Item[], existingIds: string[]): Item[] {
    const seenIds = new Set(existingIds);
    return records.filter(({ id }) => {
        const isNew = !seenIds.has(id);
        seenIds.add(id);
        return isNew;
    });
}

/** Arms each routine as a save does, so that none starts inside its window. */
export function armRestoredRoutines(
    scheduler: SchedulerState,
    routines: readonly Routine[],
    now: Instant,
): SchedulerState {
    return routines.reduce((state, { id }) => armRoutine(state, id, now), scheduler);
}

function preemptsLiveSession(routine: Routine, scheduler: SchedulerState, now: Instant, zone: TimeZone): boolean {
    if (scheduler.live === null) {
        return false;
    }
    const { live } = forecastSessions(armRoutine(scheduler, routine.id, now), [routine], zone);
    return live?.end.reason === 'preempted';
}

export function planRestore(backup: Backup, target: RestoreTarget, now: Instant, zone: TimeZone): RestorePlan {
    const { scheduler } = target;
    const tags = listNewRecords(backup.tags, listIds(target.tags));
    const knownTags = [...target.tags, ...tags];
    const routines = listNewRecords(backup.routines, listIds(target.routines)).map(routine =>
        dropUnknownTags(routine, knownTags),
    );
    const preempting = routines.filter(routine => preemptsLiveSession(routine, scheduler, now, zone));
    const sessions = listNewRecords(backup.sessions, target.finishedSessionIds.concat(scheduler.live?.id ?? []));
    const settings = { ...target.settings, ...backup.settings };
    const recordCount = backup.routines.length + backup.tags.length + backup.sessions.length;

    return {
        routines: routines.map(routine => (preempting.includes(routine) ? { ...routine, enabled: false } : routine)),
        tags,
        sessions,
        settings: JSON.stringify(settings) === JSON.stringify(target.settings) ? null : settings,
        existingCount: recordCount - routines.length - tags.length - sessions.length,
        switchedOffNames: preempting.map(({ name }) => name),
    };
}

export function hasChanges({ routines, tags, sessions, settings }: RestorePlan): boolean {
    return routines.length + tags.length + sessions.length > 0 || settings !== null;
}

/** A restored routine has no selection, so it shields nothing until the user makes one. */
export function listRoutinesNeedingApps({ routines }: RestorePlan): Routine[] {
    return routines.filter(routine => routine.enabled && routine.protectionOn);
}
