import { type FinishedSession, getSessionRef } from '../../domain/sessions/session';
import { getOwnEnd, listActiveIntervals } from '../../domain/sessions/timing';
import { DAY_MS } from '../../domain/time/units';
import { updateSession } from '../actions/historyActions';
import type { AppThunk } from '../createStore';
import { readMonth } from '../historyReads';
import { sendIfChanged } from '../runtime';
import { selectLiveSession, selectMeasuresMotion } from '../selectors';

function saveCount(session: FinishedSession, count: number | null): AppThunk {
    return async dispatch => {
        if (count !== null && count !== session.motionRestlessCount) {
            await dispatch(updateSession(getSessionRef(session), { motionRestlessCount: count }));
        }
    };
}

/** Counts the movements of the nights that just ended, and records those of the live one. */
export function syncMotion(): AppThunk {
    return async (dispatch, getState, runtime) => {
        const { motion } = runtime.device;
        const isMeasuring = selectMeasuresMotion(getState());
        const nights = runtime.unmeasuredSessions
            .splice(0)
            .filter(({ type, state }) => type === 'night' && state === 'completed');
        for (const night of isMeasuring ? nights : []) {
            delete runtime.sentOutputs.motion;
            await dispatch(saveCount(night, await motion.stop(listActiveIntervals(night))));
        }

        const live = selectLiveSession(getState());
        if (isMeasuring && live?.type === 'night') {
            const until = getOwnEnd(live).at;
            await sendIfChanged(runtime, 'motion', until, () => motion.start(until));
        } else if (runtime.sentOutputs.motion !== undefined) {
            delete runtime.sentOutputs.motion;
            await motion.stop([]);
        }
    };
}

/** The system's motion history lags, so the count taken at the end of a night misses its last minutes. */
export function recountLastNight(): AppThunk {
    return async (dispatch, getState, { device }) => {
        const { lastFinished } = getState().records.scheduler;
        if (lastFinished === null || !selectMeasuresMotion(getState())) {
            return;
        }
        const session = (await dispatch(readMonth(lastFinished.month))).find(({ id }) => id === lastFinished.id);
        if (session && session.motionRestlessCount !== null && getState().device.syncedAt - session.end < DAY_MS) {
            await dispatch(saveCount(session, await device.motion.countMovements(listActiveIntervals(session))));
        }
    };
}
