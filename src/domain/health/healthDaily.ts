import * as v from 'valibot';
import { localDateSchema } from '../fieldSchemas';

const measureSchema = v.nullable(v.pipe(v.number(), v.minValue(0)));

/** One day's cached health figures. Each is null when the day has no sample of it. */
export const healthDailySchema = v.object({
    date: localDateSchema,
    asleepMin: measureSchema,
    inBedMin: measureSchema,
    restingHr: measureSchema,
    hrvSdnnMs: measureSchema,
    hrvRmssdMs: measureSchema,
    spo2Pct: measureSchema,
    respRate: measureSchema,
});

export type HealthDaily = v.InferOutput<typeof healthDailySchema>;
