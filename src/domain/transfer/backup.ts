import { strToU8 } from 'fflate';
import * as v from 'valibot';
import { instantSchema } from '../fieldSchemas';
import { encodeRoutine, type Routine, routineSchema, type SessionRules } from '../routines/routine';
import type { FinishedSession } from '../sessions/session';
import { encodeSession, finishedSessionSchema } from '../sessions/sessionSchema';
import { settingsSchema } from '../settings/settings';
import { encodeTag, type Tag, tagSchema } from '../tags/tag';
import { type Instant, toIsoString } from '../time/units';
import { FileError, MAX_FILE_BYTES, MAX_ROW_COUNT, runOrRefuse } from './problems';
import { forEachItem, ignoreProgress, type ReportProgress } from './progress';

const BACKUP_FORMAT = 'dusklatch-backup';

/** Raise this with any change that an earlier release would misread or drop. */
const BACKUP_VERSION = 1;

/** The other settings describe one installation. */
const preferencesSchema = v.omit(settingsSchema, ['onboardingDone', 'healthConnected']);

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

const contentsSchema = v.object({
    createdAt: instantSchema,
    settings: preferencesSchema,
    tags: v.array(v.unknown()),
    routines: v.array(v.unknown()),
    sessions: v.array(v.unknown()),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export interface Backup {
    createdAt: Instant;
    settings: Preferences;
    tags: Tag[];
    routines: Routine[];
    sessions: FinishedSession[];
}

export interface ParsedBackup extends Backup {
    /** The records that failed validation and were left out. */
    damagedCount: number;
}

/** A token is private to the phone that made it. It is dropped on reading too, in case the file was edited. */
function dropSelection<Rules extends SessionRules>(rules: Rules): Rules {
    return { ...rules, selectionToken: null };
}

function dropSessionSelection(session: FinishedSession): FinishedSession {
    return { ...session, rules: session.rules && dropSelection(session.rules) };
}

/** Writes one JSON document with a session per line. Throws `backupTooLarge` for one that could not be restored. */
export async function writeBackup(backup: Backup, onProgress: ReportProgress): Promise<string> {
    const head = JSON.stringify({
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        createdAt: toIsoString(backup.createdAt),
        settings: v.parse(preferencesSchema, backup.settings),
        tags: backup.tags.map(encodeTag),
        routines: backup.routines.map(dropSelection).map(encodeRoutine),
    });
    const lines: string[] = [];
    await forEachItem(backup.sessions, onProgress, session => {
        lines.push(JSON.stringify(encodeSession(dropSessionSelection(session))));
    });
    const text = `${head.slice(0, -1)},"sessions":[\n${lines.join(',\n')}\n]}\n`;
    if (strToU8(text).length > MAX_FILE_BYTES) {
        throw new FileError('backupTooLarge');
    }
    return text;
}

/** True also for a backup that is cut off. */
export function isBackupText(text: string): boolean {
    return /^\s*\{/.test(text) && text.includes(`"${BACKUP_FORMAT}"`);
}

async function parseRecords<Item>(
    records: unknown[],
    schema: v.GenericSchema<unknown, Item>,
    onProgress: ReportProgress = ignoreProgress,
): Promise<Item[]> {
    const items: Item[] = [];
    await forEachItem(records, onProgress, record => {
        const result = v.safeParse(schema, record, { abortEarly: true });
        if (result.success) {
            items.push(result.output);
        }
    });
    return items;
}

export async function parseBackup(text: string, onProgress: ReportProgress): Promise<ParsedBackup> {
    // Trimming removes a byte order mark.
    const document: unknown = runOrRefuse('damagedBackup', () => JSON.parse(text.trimStart()));
    if (runOrRefuse('damagedBackup', () => v.parse(headerSchema, document)).version > BACKUP_VERSION) {
        throw new FileError('newerBackup');
    }
    const contents = runOrRefuse('damagedBackup', () => v.parse(contentsSchema, document));
    const recordCount = contents.tags.length + contents.routines.length + contents.sessions.length;
    if (recordCount > MAX_ROW_COUNT) {
        throw new FileError('tooManyRows');
    }

    const tags = await parseRecords(contents.tags, tagSchema);
    const routines = (await parseRecords(contents.routines, routineSchema)).map(dropSelection);
    const sessionSchema = v.pipe(finishedSessionSchema, v.transform(dropSessionSelection));
    const sessions = await parseRecords(contents.sessions, sessionSchema, onProgress);
    const damagedCount = recordCount - tags.length - routines.length - sessions.length;
    return { ...contents, tags, routines, sessions, damagedCount };
}
