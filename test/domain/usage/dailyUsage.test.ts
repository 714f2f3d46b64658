import { MINUTE_MS } from '../../../src/domain/time/units';
import type { TimeZone } from '../../../src/domain/time/zone';
import { getQueryStart, sumDailyUsage } from '../../../src/domain/usage/dailyUsage';
import type { UsageEvent } from '../../../src/domain/usage/usageEvents';

const zone: TimeZone = () => 60;

/** `dayAndTime` is `DDTHH:mm` in January 2027, in `zone`. */
function parseInstant(dayAndTime: string): number {
    return Date.parse(`2027-01-${dayAndTime}:00+01:00`);
}

function createEvent(type: UsageEvent['type'], dayAndTime: string, overrides: Partial<UsageEvent> = {}): UsageEvent {
    return { type, timestamp: parseInstant(dayAndTime), packageName: 'feed', className: 'Main', ...overrides };
}

function sumSince(firstDate: string, events: UsageEvent[]) {
    return sumDailyUsage(events, firstDate, parseInstant('10T12:00'), zone);
}

function sumTodayMs(events: UsageEvent[]) {
    return sumSince('2027-01-10', events)[0]?.foregroundMs;
}

describe('foreground time', () => {
    test.each(['paused', 'stopped'] as const)('ends when the activity is %s', type => {
        const events = [createEvent('resumed', '10T09:00'), createEvent(type, '10T09:20')];

        expect(sumTodayMs(events)).toEqual({ feed: 20 * MINUTE_MS });
    });

    test.each(['screenOff', 'shutdown'] as const)('ends at %s when the pause event is missing', type => {
        const events = [
            createEvent('resumed', '10T09:00'),
            createEvent(type, '10T09:05', { packageName: 'android', className: null }),
        ];

        expect(sumTodayMs(events)).toEqual({ feed: 5 * MINUTE_MS });
    });

    test('runs until now for an app that is still open', () => {
        expect(sumTodayMs([createEvent('resumed', '10T11:45')])).toEqual({ feed: 15 * MINUTE_MS });
    });

    test('is discarded when the phone restarted with no shutdown event', () => {
        expect(sumTodayMs([createEvent('resumed', '10T01:00'), createEvent('startup', '10T09:00')])).toEqual({});
    });

    test('ignores a pause that has no resume', () => {
        expect(sumTodayMs([createEvent('paused', '10T09:00')])).toEqual({});
    });

    test('counts overlapping activities of one app once', () => {
        const events = [
            createEvent('resumed', '10T09:00'),
            createEvent('resumed', '10T09:05', { className: 'Detail' }),
            createEvent('paused', '10T09:10'),
            createEvent('paused', '10T09:15', { className: 'Detail' }),
        ];

        expect(sumTodayMs(events)).toEqual({ feed: 15 * MINUTE_MS });
    });

    test('counts both apps in split screen', () => {
        const events = [
            createEvent('resumed', '10T11:40'),
            createEvent('resumed', '10T11:50', { packageName: 'video' }),
        ];

        expect(sumTodayMs(events)).toEqual({ feed: 20 * MINUTE_MS, video: 10 * MINUTE_MS });
    });

    test('continues when an older instance of the same activity stops', () => {
        const events = [
            createEvent('resumed', '10T09:00'),
            createEvent('paused', '10T09:10'),
            createEvent('resumed', '10T09:10'),
            createEvent('stopped', '10T09:11'),
            createEvent('paused', '10T09:30'),
        ];

        expect(sumTodayMs(events)).toEqual({ feed: 30 * MINUTE_MS });
    });
});

describe('days', () => {
    const earlierEvent = createEvent('screenOff', '08T22:00');

    test('split an interval at local midnight', () => {
        const events = [earlierEvent, createEvent('resumed', '09T23:50'), createEvent('paused', '10T00:25')];

        expect(sumSince('2027-01-09', events).map(day => day.foregroundMs)).toEqual([
            { feed: 10 * MINUTE_MS },
            { feed: 25 * MINUTE_MS },
        ]);
    });

    test('count their own unlocks', () => {
        const unlockEvents = ['09T23:59', '10T00:00', '10T07:00'].map(time => createEvent('unlocked', time));

        expect(sumSince('2027-01-09', [earlierEvent, ...unlockEvents]).map(day => day.unlockCount)).toEqual([1, 2]);
    });

    test('are omitted up to and including that of the oldest event', () => {
        expect(sumSince('2027-01-01', [earlierEvent]).map(day => day.date)).toEqual(['2027-01-09', '2027-01-10']);
    });

    test('are all omitted when the system returns no events', () => {
        expect(sumSince('2027-01-01', [])).toEqual([]);
    });
});

test('the query starts one local day before the first date', () => {
    expect(getQueryStart('2027-01-10', zone)).toBe(parseInstant('09T00:00'));
});
