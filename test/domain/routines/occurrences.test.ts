import { createOccurrence, listOccurrences } from '../../../src/domain/routines/occurrences';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { resolveLocalDateTime, toLocalDateTime } from '../../../src/domain/time/zone';
import { createNamedZone } from '../../doubles/namedZone';
import { buildRoutine, ZONE_IDS } from '../../support/routines';

function getOccurrence(zoneId, date, fields = {}) {
    return createOccurrence(buildRoutine(fields), date, createNamedZone(zoneId));
}

function getLengthMin({ start, end }) {
    return (end - start) / MINUTE_MS;
}

test.each([
    ['America/New_York', '2027-03-13', 420],
    ['America/New_York', '2027-11-06', 540],
    ['Europe/London', '2027-03-27', 420],
    ['Europe/London', '2027-10-30', 540],
    ['Australia/Lord_Howe', '2027-04-03', 510],
    ['Australia/Lord_Howe', '2027-10-02', 450],
    ['Asia/Kolkata', '2027-03-13', 480],
])('in %s, 23:00–07:00 from %s lasts %i minutes', (zoneId, date, expectedMin) => {
    expect(getLengthMin(getOccurrence(zoneId, date))).toBe(expectedMin);
});

test('a skipped 02:30 is 03:30', () => {
    const { start } = getOccurrence('America/New_York', '2027-03-14', { startTime: '02:30' });
    expect(start).toBe(Date.parse('2027-03-14T03:30:00-04:00'));
});

test('a repeated 01:30 is the first', () => {
    const { start } = getOccurrence('America/New_York', '2027-11-07', { startTime: '01:30' });
    expect(start).toBe(Date.parse('2027-11-07T01:30:00-04:00'));
});

test('a skipped start that passes the end keeps its length', () => {
    expect(
        getLengthMin(getOccurrence('America/New_York', '2027-03-14', { startTime: '02:30', endTime: '03:10' })),
    ).toBe(40);
});

test('wind-down is elapsed time across a transition', () => {
    const { windDownStart } = getOccurrence('America/New_York', '2027-03-14', { startTime: '03:10' });
    expect(windDownStart).toBe(Date.parse('2027-03-14T01:40:00-05:00'));
});

describe.each(ZONE_IDS)('in %s, the week from Monday 11 January at noon', zoneId => {
    const zone = createNamedZone(zoneId);
    const start = resolveLocalDateTime('2027-01-11T12:00', zone);
    const formatInstant = instant => toLocalDateTime(instant, zone(instant)).slice(8);
    const listWeek = fields => listOccurrences([buildRoutine(fields)], { start, end: start + 7 * DAY_MS }, zone);
    const listDays = fields => listWeek(fields).map(({ date }) => Number(date.slice(8)));

    test("runs Friday's night into Saturday", () => {
        expect(listWeek({ repeatDays: [5] }).map(({ end }) => formatInstant(end))).toEqual(['16T07:00']);
    });

    test("has Monday 00:15's wind-down on Sunday", () => {
        const [{ windDownStart }] = listWeek({ repeatDays: [1], startTime: '00:15' });
        expect(formatInstant(windDownStart)).toBe('17T23:45');
    });

    test('reads equal times as 24 hours', () => {
        expect(getLengthMin(listWeek({ endTime: '23:00' })[0])).toBe(1440);
    });

    test('follows a rota from its start date', () => {
        expect(listDays({ rota: { onDays: 2, offDays: 3, startDate: '2027-01-12' } })).toEqual([12, 13, 17]);
    });

    test('leaves out a skipped date', () => {
        expect(listDays({ skipDate: '2027-01-12' })).toEqual([11, 13, 14, 15, 16, 17]);
    });

    test('resumes on the awayUntil date', () => {
        expect(listDays({ awayUntil: '2027-01-16' })).toEqual([16, 17]);
    });

    test('is empty for a routine that is switched off', () => {
        expect(listDays({ enabled: false })).toEqual([]);
    });

    test('moves an overridden start past midnight, for that date only', () => {
        const [first, second] = listWeek({ override: { date: '2027-01-11', startTime: '01:00', endTime: '09:00' } });
        expect([first.start, first.end, second.start].map(formatInstant)).toEqual(['12T01:00', '12T09:00', '12T23:00']);
    });
});
