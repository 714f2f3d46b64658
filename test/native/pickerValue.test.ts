import { fromPickerDate, toPickerDate } from '../../src/native/views/pickerValue';

describe('the picker value', () => {
    it.each([
        ['time', '00:00'],
        ['time', '02:30'],
        ['time', '23:59'],
        ['date', '2027-03-14'],
        ['date', '2028-02-29'],
    ] as const)('round-trips the %s %s', (mode, value) => {
        expect(fromPickerDate(mode, toPickerDate(mode, value))).toBe(value);
    });

    it('holds the time of day in UTC', () => {
        expect(toPickerDate('time', '23:15').toISOString()).toContain('T23:15');
    });
});
