import { zipSync } from 'fflate';
import { describeFileError, describeRowProblem } from '../../../src/constants/transferText';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { writeBackup } from '../../../src/domain/transfer/backup';
import { FileError, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../../src/domain/transfer/problems';
import { ignoreProgress } from '../../../src/domain/transfer/progress';
import { buildSession, JPEG_BYTES, planFile, readFixture, toBytes } from './support';

const HEADER = 'sid,start,stop,rating,comment\n';
const NIGHT = '2027-01-04 23:00,2027-01-05 07:00';

// The tests of the limits build files of the full size.
jest.setTimeout(120_000);

describe('a refused file', () => {
    const archive = zipSync({ 'sleep-export.csv': toBytes(readFixture('sleep-export.csv')) });

    test.each([
        ['an empty file', '', 'empty'],
        ['a file of blank lines', '\uFEFF\r\n \r\n', 'empty'],
        ['a photo', JPEG_BYTES, 'notText'],
        [
            'a note in a legacy encoding',
            Uint8Array.from(Buffer.from(`${HEADER}1,${NIGHT},0,Café\n`, 'latin1')),
            'notText',
        ],
        ['another table', 'name,amount\nTea,3\n', 'unknownFormat'],
        ['a header alone', HEADER, 'noRows'],
        ['a truncated ZIP', archive.subarray(0, archive.length / 2), 'damagedArchive'],
        ['a workbook', zipSync({ 'xl/workbook.xml': toBytes('<workbook/>') }), 'unknownArchive'],
        ['too many rows', HEADER + `1,${NIGHT}\n`.repeat(MAX_ROW_COUNT + 1), 'tooManyRows'],
    ])('%s', async (_name, content, problem) => {
        await expect(planFile(content)).rejects.toMatchObject({ problem });
    });

    test('a ZIP that would unzip past the limit', async () => {
        const oversized = zipSync({ 'sleep-export.csv': new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 });
        await expect(planFile(oversized)).rejects.toMatchObject({ problem: 'tooLarge' });
    });

    test('a file cut off inside a quoted note names the line', async () => {
        const text = readFixture('dusklatch.csv').slice(0, -5);
        await expect(planFile(text)).rejects.toMatchObject({ problem: 'brokenQuotes', line: 4 });
    });

    test.each([
        ['tooLarge', '50 MB'],
        ['tooManyRows', '200,000 rows'],
    ] as const)('the message for %s names the limit', (problem, limit) => {
        expect(describeFileError(new FileError(problem)).message).toContain(limit);
    });
});

test('a backup that would be too large to restore is not written', async () => {
    const sessions = new Array(10_000).fill(buildSession({ note: '眠'.repeat(2000) }));
    const backup = { createdAt: 0, settings: DEFAULT_SETTINGS, tags: [], routines: [], sessions };
    await expect(writeBackup(backup, ignoreProgress)).rejects.toMatchObject({ problem: 'backupTooLarge' });
});

describe('a skipped row', () => {
    test.each([
        ['1,,2027-01-05 07:00,0,', 'Column start is empty'],
        ['1,last night,2027-01-05 07:00,0,', `"last night" in column start isn't a date and time`],
        ['1,1.79912E+12,1.79915E+12,0,', 'was rounded by a spreadsheet'],
        [`1,${NIGHT},n/a,`, `"n/a" in column rating isn't a number`],
        [`1,${NIGHT},6,`, '"6" in column rating is out of range'],
        [`1,${NIGHT},0,late, tired`, 'more cells than there are columns'],
        ['1,2027-01-05 07:00,2027-01-04 23:00,0,', 'Ends before it starts'],
        ['1,2026-01-04 23:00,2027-01-05 07:00,0,', 'over 48 hours'],
        ['1,2028-01-04 23:00,2028-01-05 07:00,0,', 'Ends in the future'],
    ])('%s', async (row, expectedText) => {
        const { skipped } = await planFile(`${HEADER}${row}\n`);
        expect(skipped.map(describeRowProblem)).toEqual([expect.stringContaining(expectedText)]);
    });

    test('a note of 2,000 code points is kept whole', async () => {
        const note = '😴'.repeat(2000);
        expect((await planFile(`${HEADER}1,${NIGHT},0,${note}`)).added).toMatchObject([{ note }]);
    });

    test('a longer note skips the row instead of being cut', async () => {
        const plan = await planFile(`${HEADER}1,${NIGHT},0,${'z'.repeat(2001)}`);
        expect(plan).toMatchObject({ added: [], skipped: [{ reason: 'noteTooLong' }] });
    });

    test('a file that stops in mid-row skips that row', async () => {
        const plan = await planFile(`${HEADER}1,${NIGHT}`);
        expect(plan).toMatchObject({ added: [], skipped: [{ line: 2, reason: 'missingCells' }] });
    });

    test('its line counts titles, empty rows and the lines of earlier notes', async () => {
        const { skipped } = await planFile(`My sleep\n${HEADER}1,${NIGHT},0,"one\ntwo"\n\n2,?,?,0,\n`);
        expect(skipped).toMatchObject([{ line: 6 }]);
    });

    test('a month takes no more sessions than storage can read back', async () => {
        const starts = Array.from({ length: 3000 }, (_value, index) => Date.UTC(2026, 5, 2, 0, index * 5));
        const { added, skipped } = await planFile(
            HEADER + starts.map(start => `1,${start},${start + 120_000},0,\n`).join(''),
        );
        expect(JSON.stringify(added).length).toBeLessThan(2_000_000);
        expect(skipped[0]).toMatchObject({ reason: 'monthFull' });
    });
});

describe('against the history on the phone', () => {
    const overlappingFile = `${HEADER}1,2027-01-04 23:20,2027-01-05 06:40,0,\n`;

    test('the same times to the minute are already there', async () => {
        const stored = [buildSession({ actualStart: Date.parse('2027-01-05T04:00:31.000Z') })];
        expect(await planFile(`${HEADER}1,${NIGHT},0,\n`, { stored })).toMatchObject({ added: [], existingCount: 1 });
    });

    test('a row repeated in the file is added once', async () => {
        const plan = await planFile(HEADER + `1,${NIGHT},0,\n`.repeat(2));
        expect(plan).toMatchObject({ added: [{ type: 'night' }], existingCount: 1 });
    });

    test('a night that both apps recorded is not counted twice', async () => {
        const { skipped } = await planFile(overlappingFile, { stored: [buildSession()] });
        expect(skipped).toEqual([{ line: 2, reason: 'overlapsSleep' }]);
    });

    test('a stored night that was not slept leaves room for the imported one', async () => {
        const stored = [buildSession({ sleepReport: { kind: 'notSlept' } })];
        expect((await planFile(overlappingFile, { stored })).added).toHaveLength(1);
    });
});
