import { v4 as createUuid } from 'uuid';
import { SESSION_TYPE_LABELS } from '../../constants/labels';
import type { SessionType } from '../../domain/routines/routine';
import { createFinishedSession, type FinishedSession, type SessionRef } from '../../domain/sessions/session';
import {
    findSleepProblem,
    getSessionZone,
    getSleep,
    resolveSleepTimes,
    type SleepTimes,
} from '../../domain/sessions/sleep';
import { hasOverlap, type Interval } from '../../domain/time/interval';
import { ActionError } from '../ActionError';
import { commit } from '../commit';
import type { AppThunk } from '../createStore';
import { readSessionsAround } from '../historyReads';
import { runExclusive } from '../runExclusive';
import { requireSession } from './historyActions';

function saveSleep(session: FinishedSession, sleep: Interval): AppThunk {
    return async (dispatch, _getState, { device }) => {
        const problem = findSleepProblem(sleep, session.actualStart, device.clock.getReading().wallMs);
        if (problem) {
            throw new ActionError(problem);
        }
        await dispatch(commit({ sessions: [session] }));
    };
}

/** Changes the sleep figures only. The session's own times, and so its protection record, stay as they are. */
export function correctSleep(ref: SessionRef, times: SleepTimes): AppThunk {
    return runExclusive(async (dispatch, _getState, { device }) => {
        const session = await dispatch(requireSession(ref));
        const sleep = resolveSleepTimes(times, getSessionZone(session, device.clock.getZone()));
        await dispatch(saveSleep({ ...session, sleepReport: { kind: 'corrected', ...sleep } }, sleep));
    });
}

export function addMissedSleep(type: Exclude<SessionType, 'focus'>, times: SleepTimes): AppThunk {
    return runExclusive(async (dispatch, _getState, { device }) => {
        const zone = device.clock.getZone();
        const sleep = resolveSleepTimes(times, zone);
        const recordedSleeps = (await dispatch(readSessionsAround(sleep.start, 2))).map(getSleep);
        if (recordedSleeps.some(recorded => recorded !== null && hasOverlap(recorded, sleep))) {
            throw new ActionError('sleepOverlaps');
        }
        const session = createFinishedSession({
            id: createUuid(),
            name: SESSION_TYPE_LABELS[type],
            type,
            origin: 'added',
            actualStart: sleep.start,
            startOffsetMin: zone(sleep.start),
            end: sleep.end,
            endOffsetMin: zone(sleep.end),
        });
        await dispatch(saveSleep(session, sleep));
    });
}
