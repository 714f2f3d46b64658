import * as v from 'valibot';
import { clockReadingSchema, idSchema, instantSchema, utcOffsetSchema } from '../fieldSchemas';
import type { AuthorizationState } from '../guard/authorization';
import type { Routine } from '../routines/routine';
import { encodeSession, liveSessionSchema } from '../sessions/sessionSchema';
import type { ClockReading } from '../time/clockReading';
import { DAY_MS, toIsoString } from '../time/units';
import type { TimeZone } from '../time/zone';

/** How far past `checkedAt` the guard plan reaches, and so how far catching up records sessions. */
export const PLAN_HORIZON_MS = 60 * DAY_MS;

const cursorSchema = v.object({
    routineId: idSchema,
    /** When the routine was last saved. An occurrence that had started by then does not start itself. */
    armedAt: instantSchema,
    /**
     * No occurrence whose usual local start is this or earlier starts itself. It lies 12 hours after the latest one
     * taken, so that a start time edited across midnight still names the same night.
     */
    takenUntil: v.nullable(v.pipe(v.string(), v.isoDateTime())),
});

export const schedulerStateSchema = v.object({
    live: v.nullable(liveSessionSchema),
    /** The reading against which clock jumps are measured. */
    anchor: v.nullable(clockReadingSchema),
    /** Every transition up to this instant has been applied. */
    checkedAt: instantSchema,
    checkedOffsetMin: utcOffsetSchema,
    cursors: v.array(cursorSchema),
    /** The last batch of guard events. The guard repeats it if the app dies before acknowledging it. */
    appliedEventIds: v.array(idSchema),
    lastFinished: v.nullable(v.object({ id: idSchema, month: v.string() })),
    /** Whether `lastFinished` ended by itself and has yet to be offered for review. */
    reviewPending: v.boolean(),
});

export type RoutineCursor = v.InferOutput<typeof cursorSchema>;
export type SchedulerState = v.InferOutput<typeof schedulerStateSchema>;

export interface SchedulerContext {
    routines: readonly Routine[];
    clock: ClockReading;
    zone: TimeZone;
    authorization: AuthorizationState;
    createId: () => string;
}

export const INITIAL_SCHEDULER_STATE: SchedulerState = {
    live: null,
    anchor: null,
    checkedAt: 0,
    checkedOffsetMin: 0,
    cursors: [],
    appliedEventIds: [],
    lastFinished: null,
    reviewPending: false,
};

/** The inverse of `schedulerStateSchema`. */
export function encodeSchedulerState(state: SchedulerState): v.InferInput<typeof schedulerStateSchema> {
    return {
        ...state,
        live: state.live && encodeSession(state.live),
        checkedAt: toIsoString(state.checkedAt),
        cursors: state.cursors.map(cursor => ({ ...cursor, armedAt: toIsoString(cursor.armedAt) })),
    };
}
