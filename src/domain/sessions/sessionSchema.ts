import * as v from 'valibot';
import {
    countSchema,
    createIntegerSchema,
    createTextSchema,
    idSchema,
    instantSchema,
    utcOffsetSchema,
} from '../fieldSchemas';
import { AUTHORIZATION_STATES } from '../guard/authorization';
import { GUARD_EVENT_TYPES } from '../guard/events';
import { SESSION_TYPES, sessionRulesSchema } from '../routines/routine';
import { toIsoString } from '../time/units';
import {
    END_REASONS,
    type FinishedSession,
    type LiveSession,
    mapSessionInstants,
    MOOD_RATING,
    NOTE_LENGTH,
    type Session,
    SESSION_ORIGINS,
} from './session';

const intervalEntries = { start: instantSchema, end: instantSchema };

const pauseSchema = v.object({
    id: idSchema,
    sessionId: idSchema,
    start: instantSchema,
    end: v.nullable(instantSchema),
    viaTag: v.boolean(),
});

const sleepReportSchema = v.variant('kind', [
    v.object({ kind: v.literal('confirmed') }),
    v.object({ kind: v.literal('notSlept') }),
    v.object({ kind: v.literal('corrected'), ...intervalEntries }),
]);

const commonEntries = {
    id: idSchema,
    routineId: v.nullable(idSchema),
    name: v.string(),
    type: v.picklist(SESSION_TYPES),
    origin: v.picklist(SESSION_ORIGINS),
    occurrenceKey: v.nullable(idSchema),
    plannedStart: instantSchema,
    plannedEnd: instantSchema,
    actualStart: instantSchema,
    startOffsetMin: utcOffsetSchema,
    endReason: v.nullable(v.picklist(END_REASONS)),
    attended: v.boolean(),
    startedByTag: v.boolean(),
    pauses: v.array(pauseSchema),
    pausedTotalSec: countSchema,
    pauseCount: countSchema,
    unlocks: v.array(v.object(intervalEntries)),
    unlockAttempts: countSchema,
    emergencyExitAt: v.nullish(instantSchema, null),
    authStateAtStart: v.picklist(AUTHORIZATION_STATES),
    hadSelection: v.boolean(),
    shieldApplied: v.boolean(),
    guardLog: v.optional(v.array(v.object({ type: v.picklist(GUARD_EVENT_TYPES), at: instantSchema })), () => []),
    clockJumps: v.optional(v.array(v.object({ at: instantSchema, deltaMs: v.number() })), () => []),
    sleepReport: v.nullish(sleepReportSchema, null),
    moodRating: v.nullable(createIntegerSchema(MOOD_RATING)),
    note: createTextSchema(NOTE_LENGTH),
    calendarEventId: v.nullable(idSchema),
    motionRestlessCount: v.nullable(countSchema),
};

export const liveSessionSchema: v.GenericSchema<unknown, LiveSession> = v.object({
    ...commonEntries,
    state: v.picklist(['windDown', 'active', 'paused']),
    rules: sessionRulesSchema,
    end: v.null(),
    endOffsetMin: v.null(),
});

export const finishedSessionSchema: v.GenericSchema<unknown, FinishedSession> = v.pipe(
    v.object({
        ...commonEntries,
        state: v.picklist(['completed', 'abandoned']),
        rules: v.nullable(sessionRulesSchema),
        end: instantSchema,
        endOffsetMin: utcOffsetSchema,
    }),
    v.check(({ actualStart, end }) => end >= actualStart, 'end is before actualStart'),
    v.check(
        ({ sleepReport }) => sleepReport?.kind !== 'corrected' || sleepReport.end > sleepReport.start,
        'sleepReport.end is not after sleepReport.start',
    ),
);

/** The inverse of the session schemas. */
export function encodeSession(session: Session): Session<string> {
    return mapSessionInstants(session, toIsoString);
}
