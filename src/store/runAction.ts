import { findNextBoundary } from '../domain/scheduler/forecast';
import { measureClockJump } from '../domain/time/clockReading';
import { type Instant, SECOND_MS } from '../domain/time/units';
import { ignoreError } from '../utils/taskQueue';
import type { AppThunk, SyncThunk } from './createStore';
import { runExclusive } from './runExclusive';
import type { Outlook } from './runtime';
import { selectLiveSession, selectNoisePlayback } from './selectors';
import { appStateChanged } from './slices/appSlice';
import { deviceStateRead } from './slices/deviceSlice';
import { catchUp } from './sync/catchUp';
import { syncAlarms, syncNotifications } from './sync/syncAlerts';
import { syncGuard } from './sync/syncGuard';
import { syncMotion } from './sync/syncMotion';
import { syncLiveActivity, syncNoise } from './sync/syncSessionOutputs';

const RETRY_DELAY_MS = 15 * SECOND_MS;

/** Runs `work` exclusively, on sessions that are up to date, and then makes the device match the state. */
export function runAction<Result>(work: AppThunk<Result>): AppThunk<Result> {
    return runExclusive(async dispatch => {
        await dispatch(catchUp());
        try {
            return await dispatch(work);
        } finally {
            const outlook = await dispatch(syncDevice());
            dispatch(enqueueEffects(syncAlerts(outlook)));
        }
    });
}

/** A failed effect is repeated by the next sync, because `sendIfChanged` has not recorded it. */
export function enqueueEffects(...effects: AppThunk[]): SyncThunk {
    return (dispatch, _getState, { enqueueEffect }) => {
        effects.forEach(effect => enqueueEffect(() => dispatch(effect)).catch(ignoreError));
    };
}

function syncDevice(): AppThunk<Outlook> {
    return async (dispatch, getState) => {
        await dispatch(catchUp());
        const outlook = await dispatch(syncGuard());
        const boundary = dispatch(getNextBoundary());
        // Records the guard's confirmation. If this passes `boundary`, the timer below fires at once.
        await dispatch(catchUp());
        const { app, device } = getState();
        const needsRetry = app.hasUnsavedChanges || device.hasGuardFailed;
        dispatch(setBoundaryTimer(needsRetry ? Math.min(boundary, device.syncedAt + RETRY_DELAY_MS) : boundary));
        dispatch(enqueueEffects(syncNoise(), syncLiveActivity(), syncMotion()));
        return outlook;
    };
}

function syncAlerts(outlook: Outlook): AppThunk {
    return async (dispatch, _getState, { device: { clock } }) => {
        const results = await Promise.allSettled([dispatch(syncAlarms(outlook)), dispatch(syncNotifications(outlook))]);
        const haveAlertsFailed = results.some(({ status }) => status === 'rejected');
        dispatch(deviceStateRead({ haveAlertsFailed }));
        if (haveAlertsFailed) {
            dispatch(
                setBoundaryTimer(Math.min(dispatch(getNextBoundary()), clock.getReading().wallMs + RETRY_DELAY_MS)),
            );
        }
    };
}

function getNextBoundary(): SyncThunk<Instant> {
    return (_dispatch, getState, { device: { clock } }) => {
        const state = getState();
        const boundary = findNextBoundary(
            selectLiveSession(state),
            state.records.routines,
            state.device.syncedAt,
            clock.getZone(),
        );
        return Math.min(boundary, selectNoisePlayback(state)?.stopAt ?? Infinity);
    };
}

function setBoundaryTimer(boundary: Instant): SyncThunk {
    return (dispatch, _getState, runtime) => {
        const { clock } = runtime.device;
        const delayMs = Math.max(0, boundary - clock.getReading().wallMs);
        runtime.cancelBoundaryTimer?.();
        runtime.cancelBoundaryTimer = clock.setTimer(delayMs, () => dispatch(crossBoundary()));
    };
}

function crossBoundary(): AppThunk {
    return runExclusive(async (dispatch, getState, { device }) => {
        const { live: before, anchor, checkedOffsetMin } = getState().records.scheduler;
        const outlook = await dispatch(syncDevice());
        const { live: after, checkedOffsetMin: offsetMin } = getState().records.scheduler;

        // The alerts were planned for this boundary, and rescheduling could cancel one that is due but not yet delivered.
        const hasClockJumped = anchor !== null && measureClockJump(anchor, device.clock.getReading()) !== 0;
        if (hasClockJumped || offsetMin !== checkedOffsetMin || getState().device.haveAlertsFailed) {
            dispatch(enqueueEffects(syncAlerts(outlook)));
        }

        const hasBegun = after?.state === 'active' && (before?.id !== after.id || before.state === 'windDown');
        // Neither system lets an app start sound from the background.
        if (hasBegun && device.system.isInForeground()) {
            dispatch(appStateChanged({ noise: { sessionId: after.id, startedAt: getState().device.syncedAt } }));
            await dispatch(syncDevice());
        }
    });
}
