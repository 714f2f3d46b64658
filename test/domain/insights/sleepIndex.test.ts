import type { HealthDaily } from '../../../src/domain/health/healthDaily';
import { listSleepDays } from '../../../src/domain/insights/sleepDays';
import { computeSleepIndex } from '../../../src/domain/insights/sleepIndex';
import type { FinishedSession } from '../../../src/domain/sessions/session';
import { ZONE_IDS } from '../../support/routines';
import { buildHealthDay, createBuilders } from './builders';

test.each(ZONE_IDS)('three nights of 420 minutes from 23:00, 23:30 and 00:00 score 84 in %s', zoneId => {
    const { zone, buildSession } = createBuilders(zoneId);
    const nights = [
        buildSession('2027-01-08T23:00', '2027-01-09T06:00'),
        buildSession('2027-01-09T23:30', '2027-01-10T06:30'),
        buildSession('2027-01-11T00:00', '2027-01-11T07:00'),
    ];
    expect(computeSleepIndex(listSleepDays(nights, [], zone))).toMatchObject({
        score: 84,
        duration: { value: 87.5, weightPct: 70, points: 61.25, nightCount: 3 },
        consistency: { deviationMin: expect.closeTo(24.49), weightPct: 30, points: expect.closeTo(22.65) },
        efficiency: null,
    });
});

describe('the terms', () => {
    const { zone, buildSession } = createBuilders();
    const computeIndex = (sessions: FinishedSession[], health: HealthDaily[] = []) =>
        computeSleepIndex(listSleepDays(sessions, health, zone));
    const sixHours = buildSession('2027-01-09T23:00', '2027-01-10T05:00');

    test('a week of naps has no score', () => {
        expect(computeIndex([{ ...sixHours, type: 'nap' }])).toBeNull();
    });

    test('with one bedtime and no health data, duration has all the weight', () => {
        expect(computeIndex([sixHours])).toMatchObject({ score: 75, duration: { weightPct: 100 }, consistency: null });
    });

    test('duration is capped at 100', () => {
        expect(computeIndex([buildSession('2027-01-09T21:00', '2027-01-10T09:00')])?.score).toBe(100);
    });

    test('consistency does not fall below 0', () => {
        const daytime = buildSession('2027-01-11T09:00', '2027-01-11T15:00');
        expect(computeIndex([sixHours, daytime])?.consistency).toMatchObject({ deviationMin: 300, value: 0 });
    });

    test('with every term, the weights are 50, 30 and 20', () => {
        const nights = [sixHours, buildSession('2027-01-10T23:20', '2027-01-11T07:00')];
        const health = ['2027-01-10', '2027-01-11'].map(date =>
            buildHealthDay(date, { asleepMin: 384, inBedMin: 512 }),
        );
        expect(computeIndex(nights, health)).toMatchObject({
            score: 82,
            duration: { value: 80, points: 40 },
            consistency: { value: 90, points: 27 },
            efficiency: { value: 75, points: 15 },
        });
    });

    test('efficiency uses only the days that have both figures', () => {
        const health = [
            buildHealthDay('2027-01-09', { asleepMin: 450, inBedMin: 500 }),
            buildHealthDay('2027-01-10', { asleepMin: 200 }),
            buildHealthDay('2027-01-11', { inBedMin: 600 }),
        ];
        expect(computeIndex([], health)?.efficiency).toMatchObject({ value: 90, nightCount: 1 });
    });

    test('efficiency is capped at 100', () => {
        const health = buildHealthDay('2027-01-11', { asleepMin: 450, inBedMin: 300 });
        expect(computeIndex([], [health])?.efficiency?.value).toBe(100);
    });

    test('only the total is rounded', () => {
        // 52.5 + 28.5 points. Rounding each would give 82.
        expect(computeIndex([sixHours, buildSession('2027-01-10T23:10', '2027-01-11T05:10')])?.score).toBe(81);
    });

    test('the nights that only ran on schedule are counted', () => {
        const scheduled = buildSession('2027-01-10T23:00', '2027-01-11T07:00', { origin: 'schedule' });
        expect(computeIndex([sixHours, scheduled])?.unattendedNightCount).toBe(1);
    });
});
