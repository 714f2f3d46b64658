import { parse } from 'csv-parse/sync';
import type { FinishedSession } from '../../../src/domain/sessions/session';
import { writeSessionsCsv } from '../../../src/domain/transfer/csvExport';
import { ignoreProgress } from '../../../src/domain/transfer/progress';
import { buildSession, planFile } from './support';

function writeSession(fields: Partial<FinishedSession>) {
    return writeSessionsCsv([buildSession(fields)], ignoreProgress);
}

async function readBackCells(fields: Partial<FinishedSession>) {
    return parse(await writeSession(fields), { columns: true })[0];
}

test('the file has the documented columns, CRLF line ends, empty cells for null and no byte order mark', async () => {
    expect(await writeSession({ pausedTotalSec: 330, pauseCount: 1, shieldApplied: true })).toBe(
        'id,type,state,actualStart,end,durationMin,pausedMin,pauseCount,unlockAttempts,shieldApplied,moodRating,note\r\n' +
            'session,night,completed,2027-01-04T23:00:00.000-05:00,2027-01-05T07:00:00.000-05:00,480,5.5,1,0,true,,\r\n',
    );
});

test('each time carries its own offset', async () => {
    expect(await readBackCells({ startOffsetMin: -210, endOffsetMin: 345 })).toMatchObject({
        actualStart: '2027-01-05T00:30:00.000-03:30',
        end: '2027-01-05T17:45:00.000+05:45',
    });
});

test.each(['late, tired', 'a "good" night', 'one\ntwo\r\nthree', '😴 睡眠', "'twas fine"])(
    'the note %j reads back unchanged in another parser',
    async note => {
        expect(await readBackCells({ note })).toMatchObject({ note });
    },
);

describe.each(['=1+1', '+1', '-1', '@home', '\tx', '\rx', "'=1", "''-1", '=first\nsecond'])('the note %j', note => {
    test('gets a leading apostrophe', async () => {
        expect(await readBackCells({ note })).toMatchObject({ note: `'${note}` });
    });

    test('loses that apostrophe on import', async () => {
        expect((await planFile(await writeSession({ note }))).added).toMatchObject([{ note }]);
    });
});

test('a file of many batches and parser chunks imports whole', async () => {
    const sessions = Array.from({ length: 3000 }, (_value, index) =>
        buildSession({
            id: `s${index}`,
            actualStart: Date.UTC(2015, 0, index),
            note: `${'"😴",\r\n'.repeat(30)}${index}`,
        }),
    );
    const { added } = await planFile(await writeSessionsCsv(sessions, ignoreProgress));
    expect(added.map(({ note }) => note)).toEqual(sessions.map(({ note }) => note));
});
