import fc from 'fast-check';
import { mergeHealthSamples } from '../../../src/domain/health/mergeSamples';
import type { SleepSample, SleepStage, VitalSample } from '../../../src/domain/health/samples';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { ZONE_IDS } from '../../support/routines';
import { buildHealthDay, createBuilders } from '../insights/builders';

describe.each(ZONE_IDS)('in %s', zoneId => {
    const { zone, toInstant, buildInterval } = createBuilders(zoneId);
    /** `start` and `end` are `DDTHH:mm` in January 2027. */
    const buildSample = (stage: SleepStage, start: string, end: string): SleepSample => ({
        stage,
        ...buildInterval(`2027-01-${start}`, `2027-01-${end}`),
    });
    const mergeSleep = (...sleep: SleepSample[]) => mergeHealthSamples({ sleep, vitals: [] }, zone);
    const mergeVitals = (...vitals: VitalSample[]) => mergeHealthSamples({ sleep: [], vitals }, zone);

    test('three records of one night count once', () => {
        const days = mergeSleep(
            buildSample('asleep', '10T23:00', '11T06:50'),
            buildSample('asleep', '10T23:10', '11T07:00'),
            buildSample('core', '10T23:05', '11T06:55'),
        );
        expect(days).toEqual([buildHealthDay('2027-01-11', { asleepMin: 480 })]);
    });

    test('core, deep and REM are asleep, and awake is not', () => {
        const days = mergeSleep(
            buildSample('inBed', '11T01:00', '11T05:00'),
            buildSample('core', '11T01:00', '11T02:00'),
            buildSample('deep', '11T02:00', '11T03:00'),
            buildSample('awake', '11T03:00', '11T04:00'),
            buildSample('rem', '11T04:00', '11T05:00'),
        );
        expect(days).toMatchObject([{ asleepMin: 180, inBedMin: 240 }]);
    });

    test('a night with in-bed samples only has no time asleep', () => {
        expect(mergeSleep(buildSample('inBed', '10T23:00', '11T07:00'))).toMatchObject([
            { asleepMin: null, inBedMin: 480 },
        ]);
    });

    test('samples under two hours apart are one sleep', () => {
        const days = mergeSleep(
            buildSample('core', '10T17:00', '10T23:00'),
            buildSample('rem', '11T00:59', '11T01:59'),
        );
        expect(days).toMatchObject([{ date: '2027-01-11', asleepMin: 420 }]);
    });

    test('samples two hours apart are two sleeps', () => {
        const days = mergeSleep(
            buildSample('core', '10T17:00', '10T23:00'),
            buildSample('rem', '11T01:00', '11T02:00'),
        );
        expect(days).toMatchObject([
            { date: '2027-01-10', asleepMin: 360 },
            { date: '2027-01-11', asleepMin: 60 },
        ]);
    });

    test('vitals are averaged by local day and by kind', () => {
        const days = mergeVitals(
            { kind: 'restingHr', at: toInstant('2027-01-10T00:00'), value: 50 },
            { kind: 'restingHr', at: toInstant('2027-01-10T23:59'), value: 60 },
            { kind: 'hrvRmssdMs', at: toInstant('2027-01-11T00:00'), value: 42 },
        );
        expect(days).toEqual([
            buildHealthDay('2027-01-10', { restingHr: 55 }),
            buildHealthDay('2027-01-11', { hrvRmssdMs: 42 }),
        ]);
    });

    test.each([0, -1, NaN, Infinity])('a vital of %d is ignored', value => {
        expect(mergeVitals({ kind: 'spo2Pct', at: toInstant('2027-01-10T08:00'), value })).toEqual([]);
    });

    test('a sleep sample that ends before it starts is ignored', () => {
        expect(mergeSleep(buildSample('asleep', '11T07:00', '10T23:00'))).toEqual([]);
    });

    test('the order and repetition of samples change nothing', () => {
        const origin = toInstant('2027-01-10T00:00');
        const sample = fc
            .tuple(
                fc.constantFrom<SleepStage>('inBed', 'awake', 'core'),
                fc.nat(5000),
                fc.integer({ min: 1, max: 500 }),
            )
            .map(([stage, startMin, lengthMin]) => ({
                stage,
                start: origin + startMin * MINUTE_MS,
                end: origin + (startMin + lengthMin) * MINUTE_MS,
            }));
        const property = fc.property(fc.array(sample), samples => {
            expect(mergeSleep(...[...samples].reverse(), ...samples)).toEqual(mergeSleep(...samples));
        });
        fc.assert(property, { seed: 1, numRuns: 50 });
    });
});
