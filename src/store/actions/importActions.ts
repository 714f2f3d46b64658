import type { IncomingFile } from '../../device/Files';
import { isBackupText, parseBackup, type ParsedBackup } from '../../domain/transfer/backup';
import type { DateOrder } from '../../domain/transfer/dateCells';
import { type AmbiguousDate, inferDateOrder } from '../../domain/transfer/dateOrder';
import { readFileText } from '../../domain/transfer/fileText';
import { HistoryIndex } from '../../domain/transfer/HistoryIndex';
import { type HistoryTable, readHistoryTable } from '../../domain/transfer/historyTable';
import { type ImportPlan, planImport } from '../../domain/transfer/importPlan';
import { assertFileSize, FileError } from '../../domain/transfer/problems';
import { ignoreProgress, type ReportProgress, scaleProgress } from '../../domain/transfer/progress';
import type { RestorePlan } from '../../domain/transfer/restorePlan';
import { commit } from '../commit';
import type { AppThunk } from '../createStore';
import { scanHistory } from '../historyScan';
import { runExclusive } from '../runExclusive';
import { selectLiveSession } from '../selectors';
import { previewRestore } from './backupActions';

export interface HistoryPreview {
    kind: 'history';
    fileName: string;
    table: HistoryTable;
    ambiguousDate: AmbiguousDate | null;
    /** Null until the user has said how `ambiguousDate` reads. */
    reading: { dateOrder: DateOrder; plan: ImportPlan } | null;
}

export interface BackupPreview {
    kind: 'backup';
    backup: ParsedBackup;
    plan: RestorePlan;
}

export type FilePreview = HistoryPreview | BackupPreview;

function planAgainstHistory(
    table: HistoryTable,
    dateOrder: DateOrder,
    onProgress: ReportProgress,
): AppThunk<ImportPlan> {
    return async (dispatch, getState, { device: { clock } }) => {
        const history = new HistoryIndex(selectLiveSession(getState())?.id ?? null);
        await dispatch(scanHistory(scaleProgress(onProgress, 0, 0.3), session => history.addStored(session)));
        const context = { dateOrder, history, zone: clock.getZone(), now: clock.getReading().wallMs };
        return planImport(table, context, scaleProgress(onProgress, 0.3, 1));
    };
}

export function applyDateOrder(
    preview: HistoryPreview,
    dateOrder: DateOrder,
    onProgress: ReportProgress = ignoreProgress,
): AppThunk<HistoryPreview> {
    return async dispatch => {
        const plan = await dispatch(planAgainstHistory(preview.table, dateOrder, onProgress));
        return { ...preview, reading: { dateOrder, plan } };
    };
}

/** Works out what a backup or a history file would add, and writes nothing. Rejects with a `FileError`. */
export function previewFile(file: IncomingFile, onProgress: ReportProgress = ignoreProgress): AppThunk<FilePreview> {
    return async dispatch => {
        assertFileSize(file.sizeBytes);
        const bytes = await file.readBytes().catch(() => Promise.reject(new FileError('unreadable')));
        const text = await readFileText(bytes, scaleProgress(onProgress, 0, 0.2));

        if (isBackupText(text)) {
            const backup = await parseBackup(text, scaleProgress(onProgress, 0.2, 0.7));
            const plan = await dispatch(previewRestore(backup, scaleProgress(onProgress, 0.7, 1)));
            return { kind: 'backup', backup, plan };
        }

        const table = await readHistoryTable(text, scaleProgress(onProgress, 0.2, 0.35));
        const { dateOrder, ambiguousDate } = await inferDateOrder(table, scaleProgress(onProgress, 0.35, 0.45));
        const preview: HistoryPreview = { kind: 'history', fileName: file.name, table, ambiguousDate, reading: null };
        return dateOrder ? dispatch(applyDateOrder(preview, dateOrder, scaleProgress(onProgress, 0.45, 1))) : preview;
    };
}

/** Plans again, since history may have changed after the preview, and saves the result in one write. */
export function importHistory(
    table: HistoryTable,
    dateOrder: DateOrder,
    onProgress: ReportProgress = ignoreProgress,
): AppThunk<ImportPlan> {
    return runExclusive(async dispatch => {
        const plan = await dispatch(planAgainstHistory(table, dateOrder, scaleProgress(onProgress, 0, 0.8)));
        await onProgress(0.8);
        await dispatch(commit({ sessions: plan.added }));
        return plan;
    });
}
