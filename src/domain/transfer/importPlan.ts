import { countCodePoints } from '../../utils/text';
import { type FinishedSession, NOTE_LENGTH } from '../sessions/session';
import { getSleep } from '../sessions/sleep';
import { getDurationMin } from '../sessions/timing';
import { DAY_MS, type Instant } from '../time/units';
import { createImportedSession, type ImportFormat } from './formats/importFormat';
import type { HistoryIndex } from './HistoryIndex';
import type { HistoryTable, TableRow } from './historyTable';
import { MAX_SLEEP_HOURS, RowError, type RowProblem, type SkippedRow, type SkipReason } from './problems';
import { forEachItem, type ReportProgress } from './progress';
import { RowReader } from './RowReader';
import type { TimeContext } from './timeCells';

/** Accounts for every row of a table exactly once. */
export interface ImportPlan {
    added: FinishedSession[];
    existingCount: number;
    skipped: SkippedRow[];
}

export interface ImportContext extends TimeContext {
    now: Instant;
    history: HistoryIndex;
}

/** Last night's times, written with no zone, can lie ahead of a phone that has since flown west. */
const FUTURE_TOLERANCE_MS = DAY_MS;

/** A spreadsheet that drops the seconds can make a session this much shorter than its pauses. */
const PAUSE_TOLERANCE_MIN = 1;

const MAX_ID_LENGTH = 200;

function readSession(row: TableRow, format: ImportFormat, context: TimeContext): FinishedSession | RowProblem {
    if (row.shapeProblem) {
        return { reason: row.shapeProblem };
    }
    try {
        return createImportedSession(format.appName, format.readRow(new RowReader(row.cells, context)));
    } catch (error) {
        if (error instanceof RowError) {
            return error.problem;
        }
        throw error;
    }
}

function findSkipReason(session: FinishedSession, { now, history }: ImportContext): SkipReason | null {
    if (session.end < session.actualStart) {
        return 'endsBeforeStart';
    }
    if (session.end > now + FUTURE_TOLERANCE_MS) {
        return 'inFuture';
    }
    if (session.pausedTotalSec / 60 > getDurationMin(session) + PAUSE_TOLERANCE_MIN) {
        return 'pauseTooLong';
    }
    if ((getSleep(session)?.asleepMin ?? 0) > MAX_SLEEP_HOURS * 60) {
        return 'sleepTooLong';
    }
    if (countCodePoints(session.note.trim()) > NOTE_LENGTH.max) {
        return 'noteTooLong';
    }
    if (session.id.length > MAX_ID_LENGTH) {
        return 'idTooLong';
    }
    if (history.isMonthFull(session)) {
        return 'monthFull';
    }
    return history.overlapsStoredSleep(session) ? 'overlapsSleep' : null;
}

/** Adds the sessions that it accepts to `context.history`. */
export async function planImport(
    { format, rows }: HistoryTable,
    context: ImportContext,
    onProgress: ReportProgress,
): Promise<ImportPlan> {
    const plan: ImportPlan = { added: [], existingCount: 0, skipped: [] };
    await forEachItem(rows, onProgress, row => {
        const result = readSession(row, format, context);
        if ('reason' in result) {
            plan.skipped.push({ line: row.line, ...result });
            return;
        }
        if (context.history.hasSession(result)) {
            plan.existingCount += 1;
            return;
        }
        const reason = findSkipReason(result, context);
        if (reason) {
            plan.skipped.push({ line: row.line, reason });
        } else {
            plan.added.push(result);
            context.history.addImported(result);
        }
    });
    return plan;
}
