import fc from 'fast-check';
import { measureClockSpread, unwrapMinutes, wrapMinutes } from '../../../src/domain/insights/clockMinutes';
import { toMinuteOfDay } from '../../../src/domain/time/zone';

const clockMinute = fc.integer({ min: 0, max: 1439 });

function computeDeviation(values: number[]) {
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
}

test.each([
    ['23:50', '00:10', '00:00'],
    ['11:50', '12:10', '12:00'],
])('bedtimes of %s and %s give a deviation of 10 around %s', (first, second, mean) => {
    expect(measureClockSpread([first, second].map(toMinuteOfDay))).toEqual({
        meanMinute: toMinuteOfDay(mean),
        deviationMin: 10,
    });
});

test('an empty list has no spread', () => {
    expect(measureClockSpread([])).toBeNull();
});

test('the deviation is the smallest over every cut of the circle', () => {
    const property = fc.property(fc.array(clockMinute, { minLength: 1, maxLength: 12 }), minutes => {
        const deviations = minutes.map(cut => computeDeviation(minutes.map(minute => wrapMinutes(minute - cut))));
        expect(measureClockSpread(minutes)?.deviationMin).toBeCloseTo(Math.min(...deviations), 6);
    });
    fc.assert(property, { seed: 1 });
});

test.each([
    [30, 1380, 1470],
    [1380, 30, -60],
    [600, 700, 600],
])('minute %i beside minute %i unwraps to %i', (minute, referenceMinute, expected) => {
    expect(unwrapMinutes(minute, referenceMinute)).toBe(expected);
});
