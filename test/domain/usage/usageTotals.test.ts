import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import type { DailyUsage } from '../../../src/domain/usage/dailyUsage';
import { rankTopApps, sumUsageSince } from '../../../src/domain/usage/usageTotals';

describe('sumUsageSince', () => {
    const days: DailyUsage[] = [
        { date: '2027-01-01', unlockCount: 50, foregroundMs: { feed: 900 } },
        { date: '2027-01-05', unlockCount: 4, foregroundMs: { feed: 10, video: 5 } },
        { date: '2027-01-10', unlockCount: 3, foregroundMs: { feed: 20 } },
    ];

    test('adds the days from the first date on', () => {
        expect(sumUsageSince(days, '2027-01-05')).toEqual({
            dayCount: 2,
            unlockCount: 7,
            foregroundMs: { feed: 30, video: 5 },
        });
    });

    test('has a null unlock count when no day is covered', () => {
        expect(sumUsageSince(days, '2027-01-11').unlockCount).toBeNull();
    });
});

describe('rankTopApps', () => {
    test('returns the five most used apps in descending order', () => {
        const names = ['a', 'b', 'c', 'd', 'e', 'f'];
        const foregroundMs = Object.fromEntries(names.map((name, index) => [name, (index + 1) * MINUTE_MS]));
        const labels = Object.fromEntries(names.map(name => [name, name.toUpperCase()]));

        expect(rankTopApps(foregroundMs, labels).map(app => app.name)).toEqual(['F', 'E', 'D', 'C', 'B']);
    });

    test('omits a package that has no label', () => {
        expect(rankTopApps({ launcher: 9 * MINUTE_MS, feed: 2 * MINUTE_MS }, { feed: 'Feed' })).toEqual([
            { name: 'Feed', minutes: 2 },
        ]);
    });

    test('omits an app that rounds to 0 minutes', () => {
        expect(rankTopApps({ feed: 29 * SECOND_MS }, { feed: 'Feed' })).toEqual([]);
    });
});
