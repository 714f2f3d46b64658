import { zipSync } from 'fflate';
import type { FinishedSession } from '../../../src/domain/sessions/session';
import { toLocalDateTime } from '../../../src/domain/time/zone';
import { FIXTURE_NAMES, planFile, readFixture, toBytes } from './support';

function formatSpan({ actualStart, startOffsetMin, end, endOffsetMin }: FinishedSession): string {
    return `${toLocalDateTime(actualStart, startOffsetMin)} to ${toLocalDateTime(end, endOffsetMin)}`;
}

async function readSessions(text: string) {
    return (await planFile(text)).added;
}

describe('Plees Tracker', () => {
    const text = readFixture('plees-tracker.csv');

    test("Unix times are shown in the phone's zone", async () => {
        expect((await readSessions(text)).map(formatSpan)).toEqual([
            '2026-03-04T23:10 to 2026-03-05T07:02',
            '2026-03-14T14:00 to 2026-03-14T14:40',
            '2026-03-15T00:20 to 2026-03-15T08:15',
        ]);
    });

    test('ratings and comments become moods and notes', async () => {
        expect(await readSessions(text)).toMatchObject([
            { moodRating: 4, note: 'Woke once,\nslept on' },
            { moodRating: null, note: '' },
            { moodRating: 2, note: 'Late film' },
        ]);
    });

    test('a short sleep by day is a nap', async () => {
        expect((await readSessions(text)).map(({ type }) => type)).toEqual(['night', 'nap', 'night']);
    });

    test('a record of a minute or less is abandoned', async () => {
        const sessions = await readSessions('sid,start,stop,rating\n1,1772683805250,1772683865250,0\n');
        expect(sessions).toMatchObject([{ state: 'abandoned' }]);
    });

    test('the readable export keeps its offsets', async () => {
        const sessions = await readSessions(
            'sid,start,stop,length,rating,comment,wakes\n1,2026-03-04 23:00:00 +01:00,2026-03-05 07:00:00 +01:00,8:00,0,,0',
        );
        expect(sessions).toMatchObject([{ actualStart: Date.UTC(2026, 2, 4, 22), startOffsetMin: 60 }]);
    });
});

describe('Sleep as Android', () => {
    const text = readFixture('sleep-export.csv');

    test('repeated headers and noise lines are not rows', async () => {
        expect(await planFile(text)).toMatchObject({ rowCount: 2, skipped: [] });
    });

    test('offsets come from the record, also across a clock change', async () => {
        expect(await readSessions(text)).toMatchObject([
            { startOffsetMin: 60, endOffsetMin: 120, end: Date.UTC(2026, 2, 29, 5) },
            { startOffsetMin: 330, endOffsetMin: 330, end: Date.UTC(2026, 2, 5, 1) },
        ]);
    });

    test('minutes awake count as paused, and the mark of a manual record does not', async () => {
        expect(await readSessions(text)).toMatchObject([{ pausedTotalSec: 720 }, { pausedTotalSec: 0 }]);
    });

    test.each([
        ['a \\n b', 'a\nb'],
        ['a \\n  \\n b', 'a\n\nb'],
        ['a \\n \\n b', 'a\n\nb'],
        ['C:\\notes', 'C:\\notes'],
    ])('the comment %j becomes %j', async (comment, note) => {
        expect((await readSessions(text.replace('Manually added', comment)))[1]).toMatchObject({ note });
    });

    test('the location is dropped', async () => {
        expect(JSON.stringify(await readSessions(text))).not.toContain('4e1f2a');
    });

    test('an Id that a spreadsheet rounded leaves the local times intact', async () => {
        expect((await readSessions(text.replace(/^"\d{13}"/gm, '1.77473E+12'))).map(formatSpan)).toEqual([
            '2026-03-28T23:00 to 2026-03-29T07:00',
            '2026-03-04T22:30 to 2026-03-05T06:30',
        ]);
    });

    test('the ZIP gives the same result as the CSV in it', async () => {
        const archive = zipSync({ 'prefs.xml': toBytes('<map/>'), 'backup/sleep-export.csv': toBytes(text) });
        expect(await planFile(archive)).toEqual(await planFile(text));
    });
});

describe('Sleep Cycle', () => {
    const text = readFixture('sleep-cycle.csv');

    test("times are read in the phone's zone", async () => {
        expect((await readSessions(text))[0]).toMatchObject({ actualStart: Date.UTC(2026, 2, 5, 4, 10, 5) });
    });

    test('the wake-up smiley and the sleep notes become the mood and the note', async () => {
        expect(await readSessions(text)).toMatchObject([
            { moodRating: 4, note: 'Drank tea:Worked out' },
            { moodRating: 2, note: 'Stressful day' },
            { moodRating: null, note: '' },
        ]);
    });
});

describe('Foqos', () => {
    const text = readFixture('foqos.csv');

    test('a row is a focus session, with its break as a pause', async () => {
        expect(await readSessions(text)).toMatchObject([
            { type: 'focus', note: 'Work, deep', pauseCount: 1, pausedTotalSec: 600 },
            { type: 'focus', note: 'Reading', pauseCount: 0, pausedTotalSec: 0 },
        ]);
    });

    test("a UTC time is shown in the phone's zone, and a local time in its own", async () => {
        expect((await readSessions(text)).map(formatSpan)).toEqual([
            '2026-03-04T09:00 to 2026-03-04T11:00',
            '2026-03-15T19:30 to 2026-03-15T20:15',
        ]);
    });

    test('a session with no end is skipped', async () => {
        expect((await planFile(text)).skipped).toMatchObject([{ line: 4, reason: 'emptyCell' }]);
    });
});

test.each(FIXTURE_NAMES.filter(name => name !== 'dusklatch.csv'))('%s claims no protection', async name => {
    const claims = (await readSessions(readFixture(name))).map(({ shieldApplied, rules }) => shieldApplied || rules);
    expect(new Set(claims)).toEqual(new Set([null]));
});

test.each(FIXTURE_NAMES)('%s adds nothing the second time, even after travel', async name => {
    const stored = await readSessions(readFixture(name));
    const plan = await planFile(readFixture(name), { stored, zoneId: 'Asia/Tokyo' });
    expect(plan).toMatchObject({ added: [], existingCount: stored.length });
});
