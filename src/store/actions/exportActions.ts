import { toLocalDate } from '../../domain/time/zone';
import { writeSessionsCsv } from '../../domain/transfer/csvExport';
import { ignoreProgress, type ReportProgress, scaleProgress } from '../../domain/transfer/progress';
import { ActionError } from '../ActionError';
import type { AppThunk } from '../createStore';
import { readAllSessions } from '../historyScan';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

/** Opens the share sheet with a file named like "dusklatch-sessions-2027-01-11.csv". */
export function shareDatedFile(subject: string, extension: keyof typeof MIME_TYPES, text: string): AppThunk {
    return (_dispatch, _getState, { device: { clock, files } }) => {
        const now = clock.getReading().wallMs;
        const name = `dusklatch-${subject}-${toLocalDate(now, clock.getZone()(now))}.${extension}`;
        return files.shareFile({ name, mimeType: MIME_TYPES[extension], text });
    };
}

export function exportCsv(onProgress: ReportProgress = ignoreProgress): AppThunk {
    return async dispatch => {
        const sessions = await dispatch(readAllSessions(scaleProgress(onProgress, 0, 0.8)));
        if (sessions.length === 0) {
            throw new ActionError('nothingToExport');
        }
        const text = await writeSessionsCsv(sessions, scaleProgress(onProgress, 0.8, 1));
        await dispatch(shareDatedFile('sessions', 'csv', text));
    };
}
