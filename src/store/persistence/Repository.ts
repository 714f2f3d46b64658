import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../../device/KeyValueStorage';
import { type HealthDaily, healthDailySchema } from '../../domain/health/healthDaily';
import { routineSchema } from '../../domain/routines/routine';
import { INITIAL_SCHEDULER_STATE, schedulerStateSchema } from '../../domain/scheduler/schedulerState';
import type { SessionMatcher } from '../../domain/sessions/historyFilter';
import { type FinishedSession, getSessionMonth } from '../../domain/sessions/session';
import { encodeSession, finishedSessionSchema } from '../../domain/sessions/sessionSchema';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings/settings';
import { tagSchema } from '../../domain/tags/tag';
import type { Month } from '../../domain/time/calendar';
import { upsertById } from '../../utils/arrays';
import { createTaskQueue, ignoreError } from '../../utils/taskQueue';
import { type Changes, type CoreRecords, listMonthChanges, mergeChanges } from './changes';
import {
    type Decoded,
    decodeList,
    decodeRecord,
    encodeWholeRecords,
    FORMAT_VERSION,
    parseRawList,
    type RawRecord,
} from './codec';

const HISTORY_PREFIX = 'history:';
const SET_ASIDE_PREFIX = 'setAside:';

export class NewerFormatError extends Error {}

/** Reads and writes the stored records. Operations run one at a time. */
export class Repository {
    private readonly storage: KeyValueStorage;
    private readonly onSetAside: (recordCount: number) => void;
    private readonly enqueue = createTaskQueue();
    /** Per damaged key, the entries that set its invalid records aside. They go out with the next write. */
    private readonly pendingRepairs = new Map<string, Record<string, string>>();
    /** Changes that are in effect but could not be written. They go out with the next write. */
    private backlog: Changes | null = null;

    constructor(storage: KeyValueStorage, onSetAside: (recordCount: number) => void) {
        this.storage = storage;
        this.onSetAside = onSetAside;
    }

    loadCore(): Promise<CoreRecords> {
        return this.runLoad(async () => {
            const texts = await this.storage.getMany(['format', 'settings', 'routines', 'tags', 'scheduler']);
            const { format = null, settings = null, routines = null, tags = null, scheduler = null } = texts;
            if (Number(format) > FORMAT_VERSION) {
                throw new NewerFormatError(`Stored format ${format} is newer than ${FORMAT_VERSION}`);
            }
            return {
                settings: this.acceptDecoded('settings', decodeRecord(settings, settingsSchema)) ?? DEFAULT_SETTINGS,
                routines: this.acceptDecoded('routines', decodeList(routines, routineSchema)),
                tags: this.acceptDecoded('tags', decodeList(tags, tagSchema)),
                scheduler:
                    this.acceptDecoded('scheduler', decodeRecord(scheduler, schedulerStateSchema)) ??
                    INITIAL_SCHEDULER_STATE,
            };
        });
    }

    loadHealth(): Promise<HealthDaily[]> {
        return this.runLoad(async () =>
            this.acceptDecoded('health', decodeList(await this.readText('health'), healthDailySchema)),
        );
    }

    loadMonth(month: Month): Promise<FinishedSession[]> {
        return this.runLoad(async () => {
            const key = HISTORY_PREFIX + month;
            const stored = this.acceptDecoded(key, decodeList(await this.readText(key), finishedSessionSchema));
            return upsertById(stored, this.listBacklogSessions(month));
        });
    }

    /** Lists the months that have ever held a session, newest first. */
    listMonths(): Promise<Month[]> {
        return this.enqueue(async () => {
            const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(HISTORY_PREFIX));
            const unsavedMonths = (this.backlog?.sessions ?? []).map(getSessionMonth);
            return [...new Set([...keys.map(key => key.slice(HISTORY_PREFIX.length)), ...unsavedMonths])]
                .sort()
                .reverse();
        });
    }

    /** Skips validation, so the count can include records that `loadMonth` sets aside. */
    countMatches(month: Month, isMatch: SessionMatcher): Promise<number> {
        return this.runLoad(async () => {
            const records = [...(await this.readRawMonth(month)), ...this.listBacklogSessions(month)];
            return records.filter(record => isMatch(record ?? {})).length;
        });
    }

    /** Writes `changes` and the backlog atomically. */
    save(changes: Changes): Promise<void> {
        return this.enqueue(async () => {
            const allChanges = this.backlog ? mergeChanges(this.backlog, changes) : changes;
            const entries = encodeWholeRecords(allChanges);
            for (const { month, removedIds, added } of listMonthChanges(allChanges)) {
                const kept = (await this.readRawMonth(month)).filter(record => !removedIds.has(record?.id ?? ''));
                entries[HISTORY_PREFIX + month] = JSON.stringify([...kept, ...added.map(encodeSession)]);
            }
            await this.writeEntries(entries);
            this.backlog = null;
        });
    }

    addToBacklog(changes: Changes): void {
        this.backlog = mergeChanges(this.backlog ?? {}, changes);
    }

    clear(): Promise<void> {
        return this.enqueue(async () => {
            await this.storage.clear();
            this.pendingRepairs.clear();
            this.backlog = null;
        });
    }

    private runLoad<Result>(load: () => Promise<Result>): Promise<Result> {
        return this.enqueue(async () => {
            const result = await load();
            if (this.pendingRepairs.size > 0) {
                await this.writeEntries({}).catch(ignoreError);
            }
            return result;
        });
    }

    private async readText(key: string): Promise<string | null> {
        return (await this.storage.getMany([key]))[key] ?? null;
    }

    private async readRawMonth(month: Month): Promise<RawRecord[]> {
        const key = HISTORY_PREFIX + month;
        const text = await this.readText(key);
        return parseRawList(text) ?? this.acceptDecoded(key, decodeList(text, finishedSessionSchema));
    }

    private async writeEntries(entries: Record<string, string>): Promise<void> {
        await this.storage.setMany(Object.assign({}, ...this.pendingRepairs.values(), entries));
        this.pendingRepairs.clear();
    }

    private acceptDecoded<Value>(key: string, { value, repair }: Decoded<Value>): Value {
        if (repair && !this.pendingRepairs.has(key)) {
            const setAsideKey = `${SET_ASIDE_PREFIX}${key}:${createUuid()}`;
            this.pendingRepairs.set(key, { [key]: repair.validText, [setAsideKey]: repair.invalidText });
            this.onSetAside(repair.invalidCount);
        }
        return value;
    }

    private listBacklogSessions(month: Month): FinishedSession[] {
        return this.backlog?.sessions?.filter(session => getSessionMonth(session) === month) ?? [];
    }
}
