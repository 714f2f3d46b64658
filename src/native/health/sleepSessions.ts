import * as v from 'valibot';
import { instantSchema } from '../../domain/fieldSchemas';
import type { SleepSample, SleepStage } from '../../domain/health/samples';
import { mergeIntervals } from '../../domain/time/interval';
import { parseValidItems } from '../validation';

/** Health Connect's stage codes. The library's own constants omit `awakeInBed`. */
const CODES = { awake: 1, sleeping: 2, outOfBed: 3, light: 4, deep: 5, rem: 6, awakeInBed: 7 };

const ASLEEP_STAGES: Record<number, SleepStage> = {
    [CODES.sleeping]: 'asleep',
    [CODES.light]: 'core',
    [CODES.deep]: 'deep',
    [CODES.rem]: 'rem',
};

const STAGES: Record<number, SleepStage> = { ...ASLEEP_STAGES, [CODES.awake]: 'awake', [CODES.awakeInBed]: 'awake' };

const sleepSessionSchema = v.object({
    startTime: instantSchema,
    endTime: instantSchema,
    stages: v.optional(v.array(v.object({ startTime: instantSchema, endTime: instantSchema, stage: v.number() })), []),
});

type SleepSession = v.InferOutput<typeof sleepSessionSchema>;

/** Converts Health Connect's sleep session records to samples. */
export function parseSleepSessions(records: unknown[]): SleepSample[] {
    return parseValidItems(sleepSessionSchema, records).flatMap(listSamples);
}

function listSamples(session: SleepSession): SleepSample[] {
    if (!session.stages.some(({ stage }) => stage in ASLEEP_STAGES)) {
        // An in-bed sample here would give an efficiency that was never measured.
        return listSpanSamples(session, 'asleep', [CODES.awake, CODES.awakeInBed, CODES.outOfBed]);
    }
    const stageSamples = session.stages.flatMap(({ startTime, endTime, stage: code }) => {
        const stage = STAGES[code];
        return stage ? [{ stage, start: startTime, end: endTime }] : [];
    });
    return [...listSpanSamples(session, 'inBed', [CODES.outOfBed]), ...stageSamples];
}

/** Covers the session's span with samples of `stage`, except during the stages in `excludedCodes`. */
function listSpanSamples(session: SleepSession, stage: SleepStage, excludedCodes: number[]): SleepSample[] {
    const gaps = mergeIntervals(
        session.stages
            .filter(({ stage: code }) => excludedCodes.includes(code))
            .map(({ startTime, endTime }) => ({ start: startTime, end: endTime })),
    );
    const starts = [session.startTime, ...gaps.map(({ end }) => end)];
    return starts
        .map((start, index) => ({ stage, start, end: gaps[index]?.start ?? session.endTime }))
        .filter(({ start, end }) => start < end);
}
