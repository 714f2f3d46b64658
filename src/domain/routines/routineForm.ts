import * as v from 'valibot';
import { createIntegerSchema, createTextSchema, localDateSchema, type Range, timeOfDaySchema } from '../fieldSchemas';
import { listWeekdays, type LocalDate } from '../time/calendar';
import {
    type Routine,
    ROUTINE_LIMITS,
    SESSION_TYPES,
    type SessionRules,
    sessionRulesSchema,
    type SessionType,
} from './routine';
import { ROUTINE_TEMPLATES } from './templates';

type TypedNumberField = 'windDownMin' | 'pauseLengthMin' | 'pauseLimit' | 'noiseFadeMin';

export type NumberFieldName = TypedNumberField | 'durationMin' | 'reminderOffsetMin' | 'rotaOnDays' | 'rotaOffDays';

/** The editor's values. Numbers are held as typed, and the fields of both modes are kept while the mode changes. */
export interface RoutineFormValues
    extends
        Omit<SessionRules, TypedNumberField>,
        Pick<Routine, 'name' | 'type' | 'repeatDays'>,
        Record<NumberFieldName, string> {
    startTime: string;
    endTime: string;
    repeat: 'weekly' | 'rota';
    rotaStartDate: LocalDate;
}

/** The part of a routine that the editor sets. */
export type RoutineSettings = Omit<
    Routine,
    'id' | 'enabled' | 'skipDate' | 'override' | 'awayUntil' | 'createdAt' | 'updatedAt'
>;

function parseWholeNumber(text: string): number | null {
    const trimmed = text.trim();
    if (trimmed === '') {
        return null;
    }
    return /^\d+$/.test(trimmed) ? Number(trimmed) : NaN;
}

function createRangeSchema(range: Range, unit: string): v.GenericSchema<number> {
    return createIntegerSchema(range, `${range.min}–${range.max} ${unit}`);
}

function createNumberField(range: Range, unit: string): v.GenericSchema<string, number> {
    const parseRequired = (text: string): number => parseWholeNumber(text) ?? NaN;
    return v.pipe(v.string(), v.transform(parseRequired), createRangeSchema(range, unit));
}

function createOptionalNumberField(range: Range, unit: string): v.GenericSchema<string, number | null> {
    return v.pipe(v.string(), v.transform(parseWholeNumber), v.nullable(createRangeSchema(range, unit)));
}

const commonEntries = {
    name: v.pipe(v.string(), v.trim(), createTextSchema(ROUTINE_LIMITS.nameLength, '1–40 characters')),
    type: v.picklist(SESSION_TYPES),
    ...v.omit(sessionRulesSchema, ['windDownMin']).entries,
    pauseLengthMin: createOptionalNumberField(ROUTINE_LIMITS.pauseLengthMin, 'minutes'),
    pauseLimit: createOptionalNumberField(ROUTINE_LIMITS.pauseLimit, 'pauses'),
    noiseFadeMin: createOptionalNumberField(ROUTINE_LIMITS.noiseFadeMin, 'minutes'),
};

const scheduleEntries = {
    ...commonEntries,
    mode: v.literal('schedule'),
    startTime: timeOfDaySchema,
    endTime: timeOfDaySchema,
    windDownMin: createNumberField(ROUTINE_LIMITS.windDownMin, 'minutes'),
    reminderOffsetMin: createOptionalNumberField(ROUTINE_LIMITS.reminderOffsetMin, 'minutes'),
};

const visibleFieldsSchema = v.variant('mode', [
    v.object({
        ...commonEntries,
        mode: v.literal('timer'),
        durationMin: createNumberField(ROUTINE_LIMITS.durationMin, 'minutes'),
    }),
    v.variant('repeat', [
        v.object({
            ...scheduleEntries,
            repeat: v.literal('weekly'),
            repeatDays: v.pipe(v.array(v.number()), v.nonEmpty('Choose at least one day')),
        }),
        v.object({
            ...scheduleEntries,
            repeat: v.literal('rota'),
            rotaOnDays: createNumberField(ROUTINE_LIMITS.rotaDays, 'days'),
            rotaOffDays: createNumberField(ROUTINE_LIMITS.rotaDays, 'days'),
            rotaStartDate: localDateSchema,
        }),
    ]),
]);

function toRoutineSettings(fields: v.InferOutput<typeof visibleFieldsSchema>): RoutineSettings {
    if (fields.mode === 'timer') {
        const noSchedule = { startTime: null, endTime: null, repeatDays: [], rota: null, reminderOffsetMin: null };
        return { ...fields, ...noSchedule, windDownMin: 0 };
    }
    if (fields.repeat === 'weekly') {
        const { repeat: _repeat, ...settings } = fields;
        return { ...settings, durationMin: null, rota: null };
    }
    const { repeat: _repeat, rotaOnDays: onDays, rotaOffDays: offDays, rotaStartDate: startDate, ...settings } = fields;
    return { ...settings, durationMin: null, repeatDays: [], rota: { onDays, offDays, startDate } };
}

/** Validates only the fields that the editor shows for the chosen mode. */
export const routineFormSchema: v.GenericSchema<object, RoutineSettings> = v.pipe(
    visibleFieldsSchema,
    v.transform(toRoutineSettings),
);

/** Only a schedule has an off switch, so a routine that becomes a timer is switched on. */
export function applyRoutineSettings(routine: Routine, settings: RoutineSettings): Routine {
    return { ...routine, ...settings, enabled: routine.enabled || settings.mode === 'timer' };
}

/** The values that follow from choosing `type`. With `usesTemplate`, they include that type's usual timing. */
export function getValuesForType(
    type: SessionType,
    values: RoutineFormValues,
    usesTemplate: boolean,
): Partial<RoutineFormValues> {
    if (usesTemplate && type !== 'flexible') {
        const { mode, durationMin, endAlert } = ROUTINE_TEMPLATES[type];
        return { type, mode, endAlert, durationMin: String(durationMin ?? values.durationMin) };
    }
    // A nap must not end silently.
    return type === 'nap' && values.endAlert === 'none' ? { type, endAlert: 'notification' } : { type };
}

export function toFormValues(routine: Routine, today: LocalDate): RoutineFormValues {
    return {
        ...v.parse(sessionRulesSchema, routine),
        name: routine.name,
        type: routine.type,
        durationMin: String(routine.durationMin ?? 30),
        startTime: routine.startTime ?? '23:00',
        endTime: routine.endTime ?? '07:00',
        windDownMin: String(routine.windDownMin),
        reminderOffsetMin: String(routine.reminderOffsetMin ?? ''),
        repeat: routine.rota ? 'rota' : 'weekly',
        repeatDays: routine.repeatDays.length > 0 ? routine.repeatDays : listWeekdays(0),
        rotaOnDays: String(routine.rota?.onDays ?? 4),
        rotaOffDays: String(routine.rota?.offDays ?? 4),
        rotaStartDate: routine.rota?.startDate ?? today,
        pauseLengthMin: String(routine.pauseLengthMin ?? ''),
        pauseLimit: String(routine.pauseLimit ?? ''),
        noiseFadeMin: String(routine.noiseFadeMin ?? ''),
    };
}
