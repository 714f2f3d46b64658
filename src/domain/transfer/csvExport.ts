import Papa from 'papaparse';
import type { FinishedSession } from '../sessions/session';
import { getDurationMin } from '../sessions/timing';
import { type Instant, MINUTE_MS, toIsoString } from '../time/units';
import { toTimeOfDay } from '../time/zone';
import { forEachBatch, type ReportProgress } from './progress';

const LINE_END = '\r\n';

/** Leading apostrophes match too, so that removing one on import always restores the original text. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

function formatTimestamp(instant: Instant, offsetMin: number): string {
    const offset = (offsetMin < 0 ? '-' : '+') + toTimeOfDay(0, Math.abs(offsetMin));
    return toIsoString(instant + offsetMin * MINUTE_MS).replace('Z', offset);
}

/** Two decimals are enough to recover whole seconds. */
function roundMinutes(minutes: number): number {
    return Math.round(minutes * 100) / 100;
}

const CELL_GETTERS: Record<string, (session: FinishedSession) => string | number | boolean | null> = {
    id: session => session.id,
    type: session => session.type,
    state: session => session.state,
    actualStart: session => formatTimestamp(session.actualStart, session.startOffsetMin),
    end: session => formatTimestamp(session.end, session.endOffsetMin),
    durationMin: session => roundMinutes(getDurationMin(session)),
    pausedMin: session => roundMinutes(session.pausedTotalSec / 60),
    pauseCount: session => session.pauseCount,
    unlockAttempts: session => session.unlockAttempts,
    shieldApplied: session => session.shieldApplied,
    moodRating: session => session.moodRating,
    note: session => session.note || null,
};

const COLUMNS = Object.keys(CELL_GETTERS);

const WRITE_OPTIONS: Papa.UnparseConfig = {
    newline: LINE_END,
    escapeFormulae: FORMULA_START,
    // A file that is cut off inside a note can be told from a whole one only by its missing quote.
    quotes: COLUMNS.map(column => column === 'note'),
};

/** Removes the apostrophe that export puts before text that a spreadsheet would run as a formula. */
export function unescapeFormula(text: string): string {
    return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Writes one RFC 4180 row per session, in the order given. */
export async function writeSessionsCsv(
    sessions: readonly FinishedSession[],
    onProgress: ReportProgress,
): Promise<string> {
    const getters = Object.values(CELL_GETTERS);
    const parts = [Papa.unparse([COLUMNS])];
    await forEachBatch(sessions, onProgress, batch => {
        const rows = batch.map(session => getters.map(getCell => getCell(session)));
        parts.push(Papa.unparse(rows, WRITE_OPTIONS));
    });
    return parts.join(LINE_END) + LINE_END;
}
