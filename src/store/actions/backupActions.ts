import { type Backup, writeBackup } from '../../domain/transfer/backup';
import { ignoreProgress, type ReportProgress, scaleProgress } from '../../domain/transfer/progress';
import { armRestoredRoutines, planRestore, type RestorePlan } from '../../domain/transfer/restorePlan';
import { commit } from '../commit';
import type { AppThunk } from '../createStore';
import { readAllSessions, scanHistory } from '../historyScan';
import { runAction } from '../runAction';
import { shareDatedFile } from './exportActions';

export function shareBackup(onProgress: ReportProgress = ignoreProgress): AppThunk {
    return async (dispatch, getState, { device: { clock } }) => {
        const sessions = await dispatch(readAllSessions(scaleProgress(onProgress, 0, 0.7)));
        const { settings, tags, routines } = getState().records;
        const backup = { createdAt: clock.getReading().wallMs, settings, tags, routines, sessions };
        const text = await writeBackup(backup, scaleProgress(onProgress, 0.7, 1));
        await dispatch(shareDatedFile('backup', 'json', text));
    };
}

export function previewRestore(backup: Backup, onProgress: ReportProgress): AppThunk<RestorePlan> {
    return async (dispatch, getState, { device: { clock } }) => {
        const finishedSessionIds: string[] = [];
        await dispatch(scanHistory(onProgress, ({ id }) => finishedSessionIds.push(id)));
        const target = { ...getState().records, finishedSessionIds };
        return planRestore(backup, target, clock.getReading().wallMs, clock.getZone());
    };
}

/** Plans again, since a session may have begun or ended after the preview, and saves the result in one write. */
export function restoreBackup(backup: Backup, onProgress: ReportProgress = ignoreProgress): AppThunk<RestorePlan> {
    return runAction(async (dispatch, getState, { device: { clock } }) => {
        const plan = await dispatch(previewRestore(backup, scaleProgress(onProgress, 0, 0.8)));
        await onProgress(0.8);
        const { records } = getState();
        await dispatch(
            commit({
                settings: plan.settings ?? records.settings,
                routines: [...records.routines, ...plan.routines],
                tags: [...records.tags, ...plan.tags],
                sessions: plan.sessions,
                scheduler: armRestoredRoutines(records.scheduler, plan.routines, clock.getReading().wallMs),
            }),
        );
        return plan;
    });
}
