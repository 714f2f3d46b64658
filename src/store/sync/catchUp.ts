import { v4 as createUuid } from 'uuid';
import type { GuardEvent } from '../../domain/guard/events';
import { advanceScheduler } from '../../domain/scheduler/advance';
import type { SchedulerContext } from '../../domain/scheduler/schedulerState';
import { type FinishedSession, getGuardKey } from '../../domain/sessions/session';
import { recordGuardEvent } from '../../domain/sessions/transitions';
import { MINUTE_MS } from '../../domain/time/units';
import { groupBy } from '../../utils/arrays';
import { ignoreError } from '../../utils/taskQueue';
import { commitOrDefer, commitSchedulerUpdate } from '../commit';
import type { AppThunk, SyncThunk } from '../createStore';
import { readSessionsAround } from '../historyReads';
import { appStateChanged } from '../slices/appSlice';
import { deviceStateRead } from '../slices/deviceSlice';

/** An older press of the shield's unlock button is not why the app was opened. */
const HANDOVER_TIMEOUT_MS = 2 * MINUTE_MS;

const LATE_EVENT_SEARCH_DAYS = 2;

export function getSchedulerContext(): SyncThunk<SchedulerContext> {
    return (_dispatch, getState, { device }) => ({
        routines: getState().records.routines,
        clock: device.clock.getReading(),
        zone: device.clock.getZone(),
        authorization: getState().device.screenTime ?? 'unavailable',
        createId: createUuid,
    });
}

/** Moves the sessions on to the present, with what the guard logged meanwhile. Never rejects. */
export function catchUp(): AppThunk {
    return async (dispatch, getState, { device: { guard } }) => {
        const screenTime = await guard.authorizationState().catch(() => 'unavailable' as const);
        const events = await guard.readEvents().catch((): GuardEvent[] => []);
        const context = { ...dispatch(getSchedulerContext()), authorization: screenTime };
        const now = context.clock.wallMs;
        dispatch(deviceStateRead({ screenTime, syncedAt: now }));

        const previous = getState().records.scheduler;
        const update = advanceScheduler(previous, events, context);
        if (update.state !== previous || getState().app.hasUnsavedChanges) {
            const sessions = await dispatch(applyLateEvents(update.lateEvents)).catch(() => []);
            await dispatch(commitSchedulerUpdate(update, commitOrDefer, { sessions }));
        }
        if (events.length > 0 && !getState().app.hasUnsavedChanges) {
            await guard.acknowledgeEvents(events.map(({ id }) => id)).catch(ignoreError);
        }

        const isHandover = ({ id, type, clock }: GuardEvent): boolean =>
            type === 'unlockPressed' &&
            now - clock.wallMs < HANDOVER_TIMEOUT_MS &&
            !previous.appliedEventIds.includes(id);
        if (update.state.live && events.some(isHandover)) {
            dispatch(appStateChanged({ isHandoverPending: true }));
        }
    };
}

/** Returns the saved sessions that `events` are about, with those events recorded. */
function applyLateEvents(events: GuardEvent[]): AppThunk<FinishedSession[]> {
    return async dispatch => {
        const updated: FinishedSession[] = [];
        for (const [key, keyEvents] of groupBy(events, event => event.key)) {
            const nearby = await dispatch(readSessionsAround(keyEvents[0]?.clock.wallMs ?? 0, LATE_EVENT_SEARCH_DAYS));
            const session = nearby.find(candidate => getGuardKey(candidate) === key);
            if (session) {
                updated.push(
                    keyEvents.reduce(
                        (result, { type, clock }) => recordGuardEvent(result, type, clock.wallMs),
                        session,
                    ),
                );
            }
        }
        return updated;
    };
}
