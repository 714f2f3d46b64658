import { getWeeklyAverage } from '../../../src/domain/health/weeklyAverage';
import { buildHealthDay } from '../insights/builders';

const days = [
    buildHealthDay('2027-01-04', { restingHr: 90, spo2Pct: 97 }),
    buildHealthDay('2027-01-05', { restingHr: 50 }),
    buildHealthDay('2027-01-08', { respRate: 14 }),
    buildHealthDay('2027-01-11', { restingHr: 60 }),
];

test('the average covers those of the last seven days that have the measure', () => {
    expect(getWeeklyAverage(days, 'restingHr', '2027-01-11')).toEqual({ mean: 55, count: 2 });
});

test('a measure with only older days has no average', () => {
    expect(getWeeklyAverage(days, 'spo2Pct', '2027-01-11')).toBeNull();
});
