import { getPeriod, listBuckets, listCalendarWeeks, listSourceMonths } from '../../../src/domain/insights/period';

test.each([
    ['week', '2027-01-13', 0, '2027-01-07', '2027-01-13'],
    ['week', '2027-01-13', -1, '2026-12-31', '2027-01-06'],
    ['month', '2027-01-13', 0, '2027-01-01', '2027-01-31'],
    ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
    ['year', '2027-01-13', -1, '2026-01-01', '2026-12-31'],
] as const)('the %s of %s at offset %i is %s to %s', (kind, today, offset, first, last) => {
    expect(getPeriod(kind, today, offset)).toEqual({ kind, first, last });
});

test.each([
    ['week', 7, { first: '2027-02-08', last: '2027-02-08' }],
    ['month', 28, { first: '2027-02-02', last: '2027-02-02' }],
    ['year', 12, { first: '2027-02-01', last: '2027-02-28' }],
] as const)('a %s has %i buckets', (kind, bucketCount, secondBucket) => {
    const buckets = listBuckets(getPeriod(kind, '2027-02-13'));
    expect(buckets).toHaveLength(bucketCount);
    expect(buckets[1]).toEqual(secondBucket);
});

test.each([
    [1, ['01-03', '04-10', '11-17', '18-24', '25-31']],
    [0, ['01-02', '03-09', '10-16', '17-23', '24-30', '31-31']],
])('with weekStart %i, the calendar weeks of January 2027 are %j', (weekStart, expected) => {
    const weeks = listCalendarWeeks(getPeriod('month', '2027-01-13'), weekStart);
    expect(weeks.map(({ first, last }) => `${first.slice(-2)}-${last.slice(-2)}`)).toEqual(expected);
});

test.each([
    ['2027-01-20', ['2027-01']],
    ['2027-01-08', ['2026-12', '2027-01']],
    ['2027-01-31', ['2027-01', '2027-02']],
])('the week that ends on %s loads %j', (today, expected) => {
    expect(listSourceMonths(getPeriod('week', today))).toEqual(expected);
});
