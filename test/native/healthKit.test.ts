import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/units';
import { createHealthKit } from '../../src/native/health/healthKit';
import { createModuleStub, NOW } from './support';

const INTERVAL = { start: NOW - DAY_MS, end: NOW };
const SAMPLE_DATES = { startDate: new Date(NOW - HOUR_MS), endDate: new Date(NOW) };

function createFixture() {
    const library = {
        requestAuthorization: jest.fn(),
        queryCategorySamples: jest.fn().mockResolvedValue([]),
        queryQuantitySamples: jest.fn().mockResolvedValue([]),
    };
    return { library, health: createHealthKit(createModuleStub<typeof HealthKit>(library)) };
}

describe('createHealthKit', () => {
    it('requests read access to five types and no write access', async () => {
        const { health, library } = createFixture();

        await health.requestAccess();

        expect(library.requestAuthorization).toHaveBeenCalledWith({
            toRead: Array(5).fill(expect.any(String)),
            toShare: [],
        });
    });

    it.each([
        [0, 'inBed'],
        [1, 'asleep'],
        [2, 'awake'],
        [3, 'core'],
        [4, 'deep'],
        [5, 'rem'],
    ])('maps the sleep value %d to %s', async (value, stage) => {
        const { health, library } = createFixture();
        library.queryCategorySamples.mockResolvedValue([{ ...SAMPLE_DATES, value }]);

        expect((await health.readSamples(INTERVAL)).sleep).toEqual([{ stage, start: NOW - HOUR_MS, end: NOW }]);
    });

    it('drops a sample with an unknown value or an invalid date', async () => {
        const { health, library } = createFixture();
        library.queryCategorySamples.mockResolvedValue([
            { ...SAMPLE_DATES, value: 99 },
            { ...SAMPLE_DATES, value: 1, endDate: new Date(NaN) },
            { ...SAMPLE_DATES, value: 4 },
        ]);

        expect((await health.readSamples(INTERVAL)).sleep).toMatchObject([{ stage: 'deep' }]);
    });

    it.each([
        ['RestingHeartRate', 'count/min', 54, 'restingHr', 54],
        ['HeartRateVariabilitySDNN', 'ms', 48, 'hrvSdnnMs', 48],
        ['OxygenSaturation', '%', 0.97, 'spo2Pct', 97],
        ['RespiratoryRate', 'count/min', 14.5, 'respRate', 14.5],
    ])('reads %s in %s and converts %d to %s %d', async (type, unit, quantity, kind, value) => {
        const { health, library } = createFixture();
        library.queryQuantitySamples.mockImplementation(async (identifier: string, options: { unit: string }) =>
            identifier === `HKQuantityTypeIdentifier${type}` && options.unit === unit
                ? [{ ...SAMPLE_DATES, quantity }]
                : [],
        );

        expect((await health.readSamples(INTERVAL)).vitals).toEqual([{ kind, at: NOW - HOUR_MS, value }]);
    });

    it('rejects a failed read, so that it is not cached as no data', async () => {
        const { health, library } = createFixture();
        library.queryCategorySamples.mockRejectedValue(new Error('Protected health data is inaccessible'));

        await expect(health.readSamples(INTERVAL)).rejects.toThrow('inaccessible');
    });
});
