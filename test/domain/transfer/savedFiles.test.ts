import { parse } from 'csv-parse/sync';
import Papa from 'papaparse';
import { parseTime } from '../../../src/domain/transfer/timeCells';
import { createNamedZone } from '../../doubles/namedZone';
import { FIXTURE_NAMES, planFile, readFixture } from './support';

type Rows = string[][];

function mapHeader([header = [], ...rows]: Rows, rename: (name: string) => string): Rows {
    return [header.map(rename), ...rows];
}

const SAVED_FORMS: Record<string, (rows: Rows) => string> = {
    semicolons: rows => Papa.unparse(rows, { delimiter: ';' }),
    tabs: rows => Papa.unparse(rows, { delimiter: '\t' }),
    'CRLF line ends and every cell quoted': rows => Papa.unparse(rows, { quotes: true }),
    'CR line ends': rows => Papa.unparse(rows, { newline: '\r' }),
    'mixed line ends': rows => rows.map((row, index) => Papa.unparse([row]) + (index % 2 ? '\r\n' : '\n')).join(''),
    'a byte order mark': rows => `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
    'an upper-case header': rows => Papa.unparse(mapHeader(rows, name => name.toUpperCase())),
    'spaces around column names': rows => Papa.unparse(mapHeader(rows, name => ` ${name} `)),
    'reversed columns': rows => Papa.unparse(rows.map(row => [...row].reverse())),
    'an extra column': rows => Papa.unparse(rows.map(row => ['Extra', ...row])),
    'empty rows': rows => Papa.unparse(rows.flatMap(row => [row, [''], row.map(() => '')])),
    'a title above the header': rows => `sep=,\r\nMy sleep; exported 2026\r\n\r\n${Papa.unparse(rows)}`,
};

describe.each(FIXTURE_NAMES)('%s', name => {
    const text = readFixture(name);
    const raggedRows: Rows = parse(text, { delimiter: [',', ';'], relaxColumnCount: true });
    // A spreadsheet pads every row to the widest.
    const width = Math.max(...raggedRows.map(row => row.length));
    const rows = raggedRows.map(row => Array.from({ length: width }, (_value, index) => row[index] ?? ''));

    test.each(Object.entries(SAVED_FORMS))('gives the same sessions with %s', async (_form, saveRows) => {
        const expected = await planFile(text);
        expect(await planFile(saveRows(rows))).toMatchObject({ added: expected.added, rowCount: expected.rowCount });
    });
});

describe('parseTime', () => {
    const context = { zone: createNamedZone('America/New_York'), dateOrder: 'dayFirst' } as const;

    test.each([
        '2026-03-04T23:10:00-05:00',
        '2026-03-05T04:10:00.000Z',
        '2026-03-05 09:40:00 +0530',
        '2026-03-04 23:10',
        '2026/3/4 23:10:00',
        '04.03.2026 23:10',
        '04. 03. 2026 23:10',
        '4/3/26 11:10 PM',
        '04-Mar-26 23:10',
        '4 March 2026 at 23:10',
        'Wednesday, March 4, 2026, 11:10:00 p.m.',
        '1772683800000',
        '1,772,683,800,000',
        '1.772683800000E+12',
        '46085.9652777778',
        '46085,9652777778',
    ])('reads %s', text => {
        expect(parseTime(text, context)?.instant).toBe(Date.UTC(2026, 2, 5, 4, 10));
    });

    test('reads 12 AM as midnight', () => {
        expect(parseTime('2026-03-05 12:10 AM', context)?.instant).toBe(Date.UTC(2026, 2, 5, 5, 10));
    });

    test.each([
        '2026-02-30 23:00',
        '2026-03-04',
        '2026-03-04 25:00',
        '2026-03-04 13:00 PM',
        '2026-03-04 23:00 CET',
        '7',
    ])('refuses %s', text => {
        expect(parseTime(text, context)).toBeNull();
    });
});

describe('day and month order', () => {
    const buildFile = (...dates: string[]) =>
        ['sid,start,stop', ...dates.map(date => `1,${date} 01:00,${date} 07:00`)].join('\n');
    const fourthOfMarch = { actualStart: Date.UTC(2026, 2, 4, 6) };

    test.each([
        ['04/03/2026', '15/03/2026'],
        ['03/04/2026', '03/15/2026'],
    ])('%s is settled by a later %s', async (...dates) => {
        const { ambiguousDate, added } = await planFile(buildFile(...dates));
        expect(ambiguousDate).toBeNull();
        expect(added[0]).toMatchObject(fourthOfMarch);
    });

    test('a file that reads both ways names a date to ask about', async () => {
        expect((await planFile(buildFile('03/03/2026', '03/04/2026'))).ambiguousDate).toEqual({
            line: 3,
            text: '03/04/2026',
            readings: { dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
        });
    });

    test('a file that uses both orders is asked about too', async () => {
        const { ambiguousDate } = await planFile(buildFile('03/04/2026', '15/03/2026', '03/16/2026'));
        expect(ambiguousDate).toMatchObject({ line: 2 });
    });

    test("the user's answer decides", async () => {
        expect((await planFile(buildFile('03/04/2026'), { dateOrder: 'monthFirst' })).added).toMatchObject([
            fourthOfMarch,
        ]);
    });
});
