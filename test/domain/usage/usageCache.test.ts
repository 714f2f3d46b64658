import type { DailyUsage } from '../../../src/domain/usage/dailyUsage';
import { decodeUsageCache, encodeUsageCache, getFirstUncachedDate } from '../../../src/domain/usage/usageCache';

const TODAY = '2027-01-31';

function createDay(date: string): DailyUsage {
    return { date, unlockCount: 3, foregroundMs: { feed: 1000 } };
}

test('finished days survive a round trip', () => {
    const days = [createDay('2027-01-29'), createDay('2027-01-30')];

    expect(decodeUsageCache(encodeUsageCache(days, TODAY), TODAY)).toEqual(days);
});

test('today is not cached', () => {
    expect(encodeUsageCache([createDay(TODAY)], TODAY)).toBe('[]');
});

test('days before the 30-day report are dropped', () => {
    const json = JSON.stringify([createDay('2027-01-01'), createDay('2027-01-02')]);

    expect(decodeUsageCache(json, TODAY)).toEqual([createDay('2027-01-02')]);
});

test.each([
    ['missing', null],
    ['truncated', '[{"date":'],
    ['out-of-range', JSON.stringify([{ ...createDay('2027-01-30'), unlockCount: -1 }])],
])('%s data reads as an empty cache', (_description, json) => {
    expect(decodeUsageCache(json, TODAY)).toEqual([]);
});

test('reading resumes after the last cached day', () => {
    expect(getFirstUncachedDate([createDay('2027-01-20'), createDay('2027-01-28')], TODAY)).toBe('2027-01-29');
});

test('reading covers 30 days when the cache is empty', () => {
    expect(getFirstUncachedDate([], TODAY)).toBe('2027-01-02');
});
