import {
    averageSessionSleep,
    averageSleep,
    averageSleepByMood,
    summarizeBedtimes,
} from '../../../src/domain/insights/sleepAverages';
import { listSleepDays } from '../../../src/domain/insights/sleepDays';
import { createBuilders } from './builders';

const { zone, buildSession } = createBuilders();
const sessions = [
    buildSession('2027-01-04T23:00', '2027-01-05T07:00', { moodRating: 4 }),
    buildSession('2027-01-07T00:00', '2027-01-07T07:00', { moodRating: 4 }),
    buildSession('2027-01-09T01:00', '2027-01-09T07:00', { moodRating: 2 }),
    buildSession('2027-01-11T13:00', '2027-01-11T13:40', { type: 'nap', moodRating: 5 }),
];
const days = listSleepDays(sessions, [], zone);

test('a day with no night is a gap, not a zero', () => {
    expect(averageSleep(days)).toEqual({ mean: 420, count: 3 });
});

test('a day with only a nap does not lower the average night', () => {
    expect(averageSessionSleep(days)).toEqual({ night: 420, flexible: 0, nap: 10 });
});

test('bedtimes on both sides of midnight average to midnight', () => {
    expect(summarizeBedtimes(days)).toMatchObject({ nightCount: 3, bedtimeMinute: 0, wakeMinute: 7 * 60 });
});

test('one bedtime has no deviation', () => {
    expect(summarizeBedtimes(days.slice(0, 1))).toMatchObject({ nightCount: 1, deviationMin: null });
});

test('each mood gets the average of its nights', () => {
    expect(averageSleepByMood(days)).toEqual([
        { rating: 4, asleepMin: { mean: 450, count: 2 } },
        { rating: 2, asleepMin: { mean: 360, count: 1 } },
    ]);
});
