import * as v from 'valibot';
import {
    createIntegerSchema,
    createTextSchema,
    idSchema,
    instantSchema,
    localDateSchema,
    type Range,
    timeOfDaySchema,
    weekdaySchema,
} from '../fieldSchemas';
import { toIsoString } from '../time/units';

export const SESSION_TYPES = ['night', 'nap', 'flexible', 'focus'] as const;
export const ROUTINE_MODES = ['schedule', 'timer'] as const;
export const NOISE_SOUNDS = ['none', 'white', 'pink', 'brown', 'rain'] as const;
export const TAG_ACTIONS = ['start', 'stop', 'pause', 'unlock'] as const;
export const END_ALERTS = ['none', 'notification', 'alarm'] as const;

export type SessionType = (typeof SESSION_TYPES)[number];
export type RoutineMode = (typeof ROUTINE_MODES)[number];
export type NoiseSound = (typeof NOISE_SOUNDS)[number];
export type TagAction = (typeof TAG_ACTIONS)[number];
export type EndAlert = (typeof END_ALERTS)[number];

export const ROUTINE_LIMITS = {
    nameLength: { min: 1, max: 40 },
    durationMin: { min: 5, max: 960 },
    windDownMin: { min: 0, max: 120 },
    reminderOffsetMin: { min: 0, max: 720 },
    pauseLengthMin: { min: 1, max: 120 },
    pauseLimit: { min: 0, max: 20 },
    noiseFadeMin: { min: 1, max: 960 },
    rotaDays: { min: 1, max: 28 },
} satisfies Record<string, Range>;

/** The fields that a session copies from its routine at its start. */
export const sessionRulesSchema = v.object({
    mode: v.picklist(ROUTINE_MODES),
    windDownMin: createIntegerSchema(ROUTINE_LIMITS.windDownMin),
    protectionOn: v.boolean(),
    selectionToken: v.nullable(idSchema),
    shieldInWindDown: v.optional(v.boolean(), false),
    tagId: v.nullable(idSchema),
    spareTagIds: v.optional(v.array(idSchema), () => []),
    tagRequiredFor: v.array(v.picklist(TAG_ACTIONS)),
    emergencyExit: v.optional(v.boolean(), false),
    pauseLengthMin: v.nullish(createIntegerSchema(ROUTINE_LIMITS.pauseLengthMin), null),
    pauseLimit: v.nullish(createIntegerSchema(ROUTINE_LIMITS.pauseLimit), null),
    noiseSound: v.picklist(NOISE_SOUNDS),
    noiseVolume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
    noiseFadeMin: v.nullish(createIntegerSchema(ROUTINE_LIMITS.noiseFadeMin), null),
    endAlert: v.optional(v.picklist(END_ALERTS), 'none'),
    liveActivity: v.boolean(),
});

const rotaSchema = v.object({
    onDays: createIntegerSchema(ROUTINE_LIMITS.rotaDays),
    offDays: createIntegerSchema(ROUTINE_LIMITS.rotaDays),
    startDate: localDateSchema,
});

const overrideSchema = v.object({ date: localDateSchema, startTime: timeOfDaySchema, endTime: timeOfDaySchema });

export const routineSchema = v.pipe(
    v.object({
        id: idSchema,
        name: createTextSchema(ROUTINE_LIMITS.nameLength),
        type: v.picklist(SESSION_TYPES),
        ...sessionRulesSchema.entries,
        durationMin: v.nullable(createIntegerSchema(ROUTINE_LIMITS.durationMin)),
        startTime: v.nullable(timeOfDaySchema),
        endTime: v.nullable(timeOfDaySchema),
        repeatDays: v.array(weekdaySchema),
        /** Replaces `repeatDays` when set. */
        rota: v.nullish(rotaSchema, null),
        reminderOffsetMin: v.nullable(createIntegerSchema(ROUTINE_LIMITS.reminderOffsetMin)),
        enabled: v.optional(v.boolean(), true),
        skipDate: v.nullish(localDateSchema, null),
        /** Other times for the occurrence of one date. */
        override: v.nullish(overrideSchema, null),
        /** The first date on which the schedule runs again. */
        awayUntil: v.nullish(localDateSchema, null),
        createdAt: instantSchema,
        updatedAt: instantSchema,
    }),
    v.check(
        ({ mode, durationMin, startTime, endTime }) =>
            mode === 'timer' ? durationMin !== null : startTime !== null && endTime !== null,
        'A timer requires durationMin, and a schedule requires startTime and endTime',
    ),
);

export type SessionRules = v.InferOutput<typeof sessionRulesSchema>;
export type Routine = v.InferOutput<typeof routineSchema>;

/** The inverse of `routineSchema`. */
export function encodeRoutine(routine: Routine): v.InferInput<typeof routineSchema> {
    return { ...routine, createdAt: toIsoString(routine.createdAt), updatedAt: toIsoString(routine.updatedAt) };
}
