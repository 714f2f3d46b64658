import fc from 'fast-check';
import type { HealthDaily } from '../../../src/domain/health/healthDaily';
import { listSleepDays } from '../../../src/domain/insights/sleepDays';
import type { FinishedSession } from '../../../src/domain/sessions/session';
import { HOUR_MS } from '../../../src/domain/time/units';
import { sumValues } from '../../../src/utils/statistics';
import { createNamedZone } from '../../doubles/namedZone';
import { ZONE_IDS } from '../../support/routines';
import { buildHealthDay, createBuilders } from './builders';

describe.each(ZONE_IDS)('in %s', zoneId => {
    const { zone, buildSession } = createBuilders(zoneId);

    test.each([
        ['2027-01-10T23:00', '2027-01-11T07:00', '2027-01-11'],
        ['2027-01-10T09:00', '2027-01-10T16:00', '2027-01-10'],
        ['2027-01-10T17:59', '2027-01-10T23:00', '2027-01-10'],
        ['2027-01-10T18:00', '2027-01-10T23:00', '2027-01-11'],
        ['2027-01-10T21:00', '2027-01-11T00:00', '2027-01-11'],
        ['2027-01-10T21:00', '2027-01-11T19:00', '2027-01-11'],
    ])('a sleep from %s to %s belongs to %s', (start, end, date) => {
        expect(listSleepDays([buildSession(start, end)], [], zone)).toMatchObject([{ date }]);
    });

    test('a night keeps its local date and times after travel', () => {
        const night = buildSession('2027-01-10T23:00', '2027-01-11T07:00');
        expect(listSleepDays([night], [], createNamedZone('Pacific/Honolulu'))).toMatchObject([
            { date: '2027-01-11', asleepMin: 480, times: { bedtimeMinute: 23 * 60, wakeMinute: 7 * 60 } },
        ]);
    });
});

test.each([
    ['America/New_York', '2027-03-13', '2027-03-14', 420],
    ['America/New_York', '2027-11-06', '2027-11-07', 540],
    ['Europe/London', '2027-03-27', '2027-03-28', 420],
    ['Australia/Lord_Howe', '2027-04-03', '2027-04-04', 510],
    ['Asia/Kolkata', '2027-03-13', '2027-03-14', 480],
])('in %s, 23:00 on %s to 07:00 on %s is %i minutes', (zoneId, startDate, endDate, asleepMin) => {
    const { zone, buildSession } = createBuilders(zoneId);
    expect(listSleepDays([buildSession(`${startDate}T23:00`, `${endDate}T07:00`)], [], zone)).toMatchObject([
        { asleepMin, times: { bedtimeMinute: 23 * 60, wakeMinute: 7 * 60 } },
    ]);
});

describe('one day', () => {
    const { zone, buildInterval, buildSession } = createBuilders();
    const buildNight = (fields: Partial<FinishedSession> = {}) =>
        buildSession('2027-01-10T23:00', '2027-01-11T07:00', fields);
    const listDays = (sessions: FinishedSession[], health: HealthDaily[] = []) => listSleepDays(sessions, health, zone);
    const nap = buildSession('2027-01-11T13:00', '2027-01-11T13:30', { type: 'nap', moodRating: 5 });

    test('pauses are not sleep', () => {
        expect(listDays([buildNight({ pausedTotalSec: 1800 })])).toMatchObject([{ asleepMin: 450 }]);
    });

    test('its parts add up, and the longest gives the bedtime', () => {
        const evening = buildSession('2027-01-10T20:00', '2027-01-10T22:00', { type: 'flexible' });
        expect(listDays([evening, buildSession('2027-01-11T01:00', '2027-01-11T06:00'), nap])).toMatchObject([
            { asleepMin: 420, sessionMin: { night: 300, flexible: 120, nap: 30 }, times: { bedtimeMinute: 60 } },
        ]);
    });

    test('a nap alone gives no nightly sleep, bedtime or mood', () => {
        expect(listDays([nap])).toMatchObject([
            { sessionMin: { nap: 30 }, asleepMin: null, times: null, moodRating: null },
        ]);
    });

    test.each<[string, Partial<FinishedSession>]>([
        ['a focus session', { type: 'focus' }],
        ['an abandoned session', { state: 'abandoned' }],
        ['a session marked as not slept', { sleepReport: { kind: 'notSlept' } }],
        ['a session that was paused throughout', { pausedTotalSec: 8 * 3600 }],
    ])('%s leaves a gap', (_description, fields) => {
        expect(listDays([buildNight(fields)])).toEqual([]);
    });

    test('a correction replaces the times and the pauses', () => {
        const sleepReport = { kind: 'corrected' as const, ...buildInterval('2027-01-11T00:30', '2027-01-11T06:30') };
        expect(listDays([buildNight({ sleepReport, pausedTotalSec: 600 })])).toMatchObject([
            { asleepMin: 360, times: { bedtimeMinute: 30, wakeMinute: 390 } },
        ]);
    });

    test('health sleep replaces session sleep', () => {
        const health = buildHealthDay('2027-01-11', { asleepMin: 400 });
        expect(listDays([buildNight()], [health])).toMatchObject([{ asleepMin: 400, sessionMin: { night: 480 } }]);
    });

    test('time in bed alone does not replace session sleep', () => {
        const health = ['2027-01-10', '2027-01-11'].map(date => buildHealthDay(date, { inBedMin: 500 }));
        expect(listDays([buildNight()], health)).toMatchObject([{ date: '2027-01-11', asleepMin: 480, health: null }]);
    });

    test('a night that was also imported counts once', () => {
        const imported = buildSession('2027-01-10T23:30', '2027-01-11T07:15', { origin: 'imported' });
        expect(listDays([imported, buildNight()])).toMatchObject([{ asleepMin: 495 }]);
    });

    test('a nap takes no time from a shorter night that it overlaps', () => {
        const longNap = buildSession('2027-01-10T22:00', '2027-01-11T08:00', { type: 'nap' });
        expect(listDays([longNap, buildNight()])).toMatchObject([{ sessionMin: { night: 480, nap: 120 } }]);
    });

    test('any sleeps add up to the hours that at least one covers', () => {
        const origin = buildNight().actualStart;
        const spans = fc.array(fc.tuple(fc.nat(72), fc.integer({ min: 1, max: 12 })), { maxLength: 8 });
        const property = fc.property(spans, hourSpans => {
            const sessions = hourSpans.map(([hour, length]) =>
                buildNight({ actualStart: origin + hour * HOUR_MS, end: origin + (hour + length) * HOUR_MS }),
            );
            const hours = hourSpans.flatMap(([hour, length]) =>
                Array.from({ length }, (_value, index) => hour + index),
            );
            expect(sumValues(listDays(sessions).map(day => day.sessionMin.night))).toBeCloseTo(
                new Set(hours).size * 60,
            );
        });
        fc.assert(property, { seed: 1 });
    });

    describe('a night that ran on schedule', () => {
        const scheduled = buildNight({ origin: 'schedule' });

        test('is unattended', () => {
            expect(listDays([scheduled, nap])).toMatchObject([{ isUnattended: true }]);
        });

        test.each<[string, FinishedSession[], HealthDaily[]]>([
            ['the user confirms it', [{ ...scheduled, sleepReport: { kind: 'confirmed' } }], []],
            ['another app recorded it', [scheduled, buildNight({ origin: 'imported' })], []],
            ['health sleep covers it', [scheduled], [buildHealthDay('2027-01-11', { asleepMin: 400 })]],
        ])('is not unattended once %s', (_description, sessions, health) => {
            expect(listDays(sessions, health)).toMatchObject([{ isUnattended: false }]);
        });
    });
});
