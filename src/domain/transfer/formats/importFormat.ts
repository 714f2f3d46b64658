import type { SessionType } from '../../routines/routine';
import { createFinishedSession, type FinishedSession, MOOD_RATING } from '../../sessions/session';
import { ABANDON_LIMIT_MS } from '../../sessions/transitions';
import { HOUR_MS } from '../../time/units';
import { toTimeOfDay } from '../../time/zone';
import { RowReader } from '../RowReader';
import type { CellTime } from '../timeCells';

/** What a row says about its session. */
export interface SessionRow {
    start: CellTime;
    end: CellTime;
    fields: Partial<FinishedSession>;
}

export interface ImportFormat {
    /** Names the imported sessions and prefixes their ids, so changing it makes a repeated import add them again. */
    appName: string;
    /** A header with all of these identifies the format. */
    requiredColumns: string[];
    optionalColumns: string[];
    timeColumns: string[];
    /** Whether a line belongs to the record above it and holds nothing to import. */
    isContinuation?(cells: Record<string, string>): boolean;
    readRow(row: RowReader): SessionRow;
}

const NAP = { maxLengthMs: 3 * HOUR_MS, earliestStart: '09:00', latestStart: '20:00' };

/** The sleep trackers do not say which of their records are naps. */
function classifySleep(start: CellTime, lengthMs: number): SessionType {
    const startTime = toTimeOfDay(start.instant, start.offsetMin);
    const isDaytime = startTime >= NAP.earliestStart && startTime <= NAP.latestStart;
    return isDaytime && lengthMs <= NAP.maxLengthMs ? 'nap' : 'night';
}

/** Reads 0 to 5 stars, where 0 means not rated, as a mood rating. */
export function readStarRating(row: RowReader, column: string): number | null {
    const stars = row.readNumber(column, { min: 0, max: MOOD_RATING.max });
    return stars ? Math.max(MOOD_RATING.min, Math.round(stars)) : null;
}

export function createImportedSession(appName: string, { start, end, fields }: SessionRow): FinishedSession {
    const lengthMs = end.instant - start.instant;
    return createFinishedSession({
        name: appName,
        origin: 'imported',
        state: lengthMs <= ABANDON_LIMIT_MS ? 'abandoned' : 'completed',
        actualStart: start.instant,
        startOffsetMin: start.offsetMin,
        end: end.instant,
        endOffsetMin: end.offsetMin,
        ...fields,
        id: fields.id || `${appName}:${start.writtenMs}-${end.writtenMs}`,
        type: fields.type ?? classifySleep(start, lengthMs),
    });
}
