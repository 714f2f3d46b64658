import { compilePlan } from '../../domain/guard/compilePlan';
import { createOccurrence, isSchedule, type Schedule } from '../../domain/routines/occurrences';
import type { Routine } from '../../domain/routines/routine';
import { forecastSessions } from '../../domain/scheduler/forecast';
import { adoptSelection, applyRoutineEdit } from '../../domain/scheduler/routineEdits';
import { dropUnknownTags } from '../../domain/tags/tagRules';
import type { LocalDate } from '../../domain/time/calendar';
import { upsertById } from '../../utils/arrays';
import { ActionError } from '../ActionError';
import { commit } from '../commit';
import type { AppThunk } from '../createStore';
import { enqueueEffects, runAction } from '../runAction';
import { requireRoutine, selectDeviceReadiness } from '../selectors';
import { routineDetached } from '../slices/historySlice';
import { getSchedulerContext } from '../sync/catchUp';
import { forgetUnusedSelections } from '../sync/syncSelections';
import { stopSessionThen } from './sessionActions';

function storeRoutine(routine: Routine): AppThunk {
    return async (dispatch, getState) => {
        const { clock, zone } = dispatch(getSchedulerContext());
        const now = clock.wallMs;
        const { records } = getState();
        const previous = records.routines.find(({ id }) => id === routine.id);
        const edited = { ...dropUnknownTags(routine, records.tags), updatedAt: now };
        const routines = upsertById(records.routines, [edited]);
        const rescheduled = applyRoutineEdit(records.scheduler, { previous, edited }, now, zone);
        const scheduler = {
            ...adoptSelection(rescheduled, edited, selectDeviceReadiness(getState()).lostTokens),
            checkedAt: getState().device.syncedAt,
            checkedOffsetMin: zone(now),
        };
        // Switching a routine off is always allowed, as it is the way back under the limit.
        if (routine.enabled && compilePlan(forecastSessions(scheduler, routines, zone), clock, now, zone).isTruncated) {
            throw new ActionError('tooManySchedules');
        }
        await dispatch(commit({ routines, scheduler }));
    };
}

/** Adds `routine`, or replaces the one with its id. */
export function saveRoutine(routine: Routine): AppThunk {
    return runAction(storeRoutine(routine));
}

export function updateRoutine(routineId: string, fields: Partial<Omit<Routine, 'id'>>): AppThunk {
    return runAction((dispatch, getState) =>
        dispatch(storeRoutine({ ...requireRoutine(getState(), routineId), ...fields })),
    );
}

/** Null `times` restores the usual ones. Refuses a start that has passed, which would silently cancel the occurrence. */
export function overrideOccurrence(
    routineId: string,
    date: LocalDate,
    times: Pick<Schedule, 'startTime' | 'endTime'> | null,
): AppThunk {
    return runAction(async (dispatch, getState) => {
        const { clock, zone } = dispatch(getSchedulerContext());
        const routine = { ...requireRoutine(getState(), routineId), override: times && { date, ...times } };
        if (isSchedule(routine) && createOccurrence(routine, date, zone).start <= clock.wallMs) {
            throw new ActionError('startHasPassed');
        }
        await dispatch(storeRoutine(routine));
    });
}

export function deleteRoutine(routineId: string): AppThunk {
    return stopSessionThen(
        session => session.routineId === routineId,
        () => async (dispatch, getState) => {
            await dispatch(commit({ routines: getState().records.routines.filter(({ id }) => id !== routineId) }));
            dispatch(routineDetached(routineId));
            dispatch(enqueueEffects(forgetUnusedSelections()));
        },
    );
}
