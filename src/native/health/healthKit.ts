import type * as HealthKit from '@kingstinct/react-native-healthkit';
import * as v from 'valibot';
import type { Health } from '../../device/Health';
import type { SleepSample, SleepStage, VitalKind, VitalSample } from '../../domain/health/samples';
import { parseValidItems } from '../validation';

interface VitalType {
    kind: VitalKind;
    identifier: HealthKit.QuantityTypeIdentifier;
    unit: string;
    /** Converts a quantity in `unit` to the unit of `kind`. */
    factor: number;
}

const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';

const VITAL_TYPES: VitalType[] = [
    { kind: 'restingHr', identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min', factor: 1 },
    { kind: 'hrvSdnnMs', identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms', factor: 1 },
    // HealthKit's percent unit runs from 0 to 1.
    { kind: 'spo2Pct', identifier: 'HKQuantityTypeIdentifierOxygenSaturation', unit: '%', factor: 100 },
    { kind: 'respRate', identifier: 'HKQuantityTypeIdentifierRespiratoryRate', unit: 'count/min', factor: 1 },
];

/** Keyed by `HKCategoryValueSleepAnalysis`. */
const SLEEP_STAGES: Record<number, SleepStage> = {
    0: 'inBed',
    1: 'asleep',
    2: 'awake',
    3: 'core',
    4: 'deep',
    5: 'rem',
};

const NO_LIMIT = 0;

const dateSchema = v.pipe(
    v.date(),
    v.transform(date => date.getTime()),
);
const categorySampleSchema = v.object({ startDate: dateSchema, endDate: dateSchema, value: v.number() });
const quantitySampleSchema = v.object({ startDate: dateSchema, quantity: v.pipe(v.number(), v.finite()) });

export function createHealthKit(healthKit: typeof HealthKit): Health {
    async function readSleep(options: HealthKit.GenericQueryOptions): Promise<SleepSample[]> {
        const samples = await healthKit.queryCategorySamples(SLEEP_IDENTIFIER, options);
        return parseValidItems(categorySampleSchema, samples).flatMap(({ startDate, endDate, value }) => {
            const stage = SLEEP_STAGES[value];
            return stage ? [{ stage, start: startDate, end: endDate }] : [];
        });
    }

    async function readVitals(type: VitalType, options: HealthKit.GenericQueryOptions): Promise<VitalSample[]> {
        const samples = await healthKit.queryQuantitySamples(type.identifier, { ...options, unit: type.unit });
        return parseValidItems(quantitySampleSchema, samples).map(({ startDate, quantity }) => ({
            kind: type.kind,
            at: startDate,
            value: quantity * type.factor,
        }));
    }

    return {
        isAvailable: () => healthKit.isHealthDataAvailableAsync(),
        async requestAccess() {
            await healthKit.requestAuthorization({
                toRead: [SLEEP_IDENTIFIER, ...VITAL_TYPES.map(({ identifier }) => identifier)],
                toShare: [],
            });
        },
        async readSamples({ start, end }) {
            const options = {
                limit: NO_LIMIT,
                filter: { date: { startDate: new Date(start), endDate: new Date(end) } },
            };
            const [sleep, vitalsByType] = await Promise.all([
                readSleep(options),
                Promise.all(VITAL_TYPES.map(type => readVitals(type, options))),
            ]);
            return { sleep, vitals: vitalsByType.flat() };
        },
    };
}
