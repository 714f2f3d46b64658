import { sumFocusMinutes } from '../../../src/domain/insights/focus';
import { getPeriod } from '../../../src/domain/insights/period';
import { buildPeriodInsights } from '../../../src/domain/insights/periodInsights';
import type { FinishedSession } from '../../../src/domain/sessions/session';
import { HOUR_MS } from '../../../src/domain/time/units';
import { buildRoutine } from '../../support/routines';
import { createBuilders } from './builders';

const { zone, buildInterval, buildSession } = createBuilders();

/** 5 to 11 January. */
function buildWeek(...sessions: FinishedSession[]) {
    return buildPeriodInsights(getPeriod('week', '2027-01-11'), sessions, [], zone);
}

test('the week holds the nights that ended in it', () => {
    const { sleepDays } = buildWeek(
        buildSession('2027-01-03T23:00', '2027-01-04T07:00'),
        buildSession('2027-01-04T23:00', '2027-01-05T07:00'),
        buildSession('2027-01-11T23:00', '2027-01-12T07:00'),
    );
    expect(sleepDays.map(({ date }) => date)).toEqual(['2027-01-05']);
});

test('a two-day session counts for the week in which it ended', () => {
    const { sleepDays } = buildWeek(buildSession('2027-01-03T00:30', '2027-01-05T00:30'));
    expect(sleepDays).toMatchObject([{ date: '2027-01-05' }]);
});

test('a sleep that was corrected to the day before its session counts for that day', () => {
    const sleepReport = { kind: 'corrected' as const, ...buildInterval('2027-01-11T10:00', '2027-01-11T16:00') };
    const { sleepDays } = buildWeek(buildSession('2027-01-12T09:00', '2027-01-12T15:00', { sleepReport }));
    expect(sleepDays).toMatchObject([{ date: '2027-01-11' }]);
});

describe('focus time', () => {
    const focus = buildSession('2027-01-11T23:30', '2027-01-12T00:30', { type: 'focus' });

    test('belongs to the day on which it started, without its pauses', () => {
        const { focusRecords } = buildWeek({ ...focus, pausedTotalSec: 600 });
        expect(focusRecords).toMatchObject([{ date: '2027-01-11', countedMin: 50 }]);
    });

    test('leaves out abandoned sessions and sleep', () => {
        expect(buildWeek({ ...focus, state: 'abandoned' }, { ...focus, type: 'nap' }).focusRecords).toEqual([]);
    });

    test('counts overlapping time once', () => {
        const imported = buildSession('2027-01-11T23:00', '2027-01-12T00:00', { type: 'focus' });
        expect(sumFocusMinutes(buildWeek(focus, imported).focusRecords)).toBe(90);
    });
});

describe('the guard summary', () => {
    const unconfirmed = buildSession('2027-01-10T23:00', '2027-01-11T07:00', {
        rules: buildRoutine({ protectionOn: true, selectionToken: 'token' }),
        authStateAtStart: 'authorized',
        hadSelection: true,
    });
    const confirmed: FinishedSession = {
        ...unconfirmed,
        guardLog: [
            { type: 'entered', at: unconfirmed.actualStart },
            { type: 'lifted', at: unconfirmed.end },
        ],
    };

    test('adds up the unlock attempts and pauses of the sessions that ended in the week', () => {
        const counts = { unlockAttempts: 2, pauseCount: 1 };
        const { guard } = buildWeek(
            buildSession('2027-01-03T23:00', '2027-01-04T07:00', counts),
            buildSession('2027-01-04T23:00', '2027-01-05T07:00', counts),
            buildSession('2027-01-06T09:00', '2027-01-06T10:00', { ...counts, type: 'focus' }),
        );
        expect(guard).toMatchObject({ unlockAttempts: 4, pauseCount: 2 });
    });

    test('claims no share without evidence', () => {
        expect(buildWeek(unconfirmed).guard).toMatchObject({ protectedPct: null, unconfirmedMs: 8 * HOUR_MS });
    });

    test('never rounds a gap up to 100%', () => {
        const unlocks = [buildInterval('2027-01-11T01:00', '2027-01-11T01:01')];
        expect(buildWeek({ ...confirmed, unlocks }).guard.protectedPct).toBe(99);
    });

    test('keeps a night that was marked as not slept', () => {
        expect(buildWeek({ ...confirmed, sleepReport: { kind: 'notSlept' } }).guard.protectedPct).toBe(100);
    });
});
