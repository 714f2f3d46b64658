import { createFormatter, formatCountdown, formatMinutes } from '../../../src/domain/time/format';

test.each([
    [0, '0 min'],
    [59.6, '1 h'],
    [450, '7 h 30 min'],
])('formatMinutes(%d) is %s', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
    [-5, '0:00'],
    [1, '0:01'],
    [309_000, '5:09'],
    [25_509_000, '7:05:09'],
])('formatCountdown(%d) is %s', (durationMs, expected) => {
    expect(formatCountdown(durationMs)).toBe(expected);
});

test("the phone's 24-hour setting overrides the locale's", () => {
    expect(createFormatter({ locale: 'en-US', uses24HourClock: true }).formatTimeOfDay('00:05')).toBe('00:05');
});

test('dates follow the locale', () => {
    expect(createFormatter({ locale: 'en-US', uses24HourClock: false }).formatDate('2027-01-11')).toBe('Mon, Jan 11');
});
