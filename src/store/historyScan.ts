import type { FinishedSession } from '../domain/sessions/session';
import type { ReportProgress } from '../domain/transfer/progress';
import type { AppThunk } from './createStore';
import { readMonth } from './historyReads';

/** Visits every finished session, holding one month at a time. */
export function scanHistory(onProgress: ReportProgress, visit: (session: FinishedSession) => void): AppThunk {
    return async (dispatch, _getState, { repository }) => {
        const months = await repository.listMonths();
        for (const [index, month] of months.entries()) {
            await onProgress(index / months.length);
            (await dispatch(readMonth(month))).forEach(session => visit(session));
        }
    };
}

/** Resolves with every finished session, oldest first. */
export function readAllSessions(onProgress: ReportProgress): AppThunk<FinishedSession[]> {
    return async dispatch => {
        const sessions: FinishedSession[] = [];
        await dispatch(scanHistory(onProgress, session => sessions.push(session)));
        return sessions.sort((first, second) => first.actualStart - second.actualStart);
    };
}
