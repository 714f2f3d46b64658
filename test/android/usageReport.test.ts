import type { Clock } from '../../src/device/Clock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { UsageEvent } from '../../src/domain/usage/usageEvents';
import { createUsageReport } from '../../src/native/android/usageReport';
import { MemoryStorage } from '../doubles/MemoryStorage';

const FIRST_DAY = Date.parse('2027-01-01T00:00:00.000Z');

let mockEvents: UsageEvent[] = [];

jest.mock('../../src/native/specs/NativeUsageAndroid', () => ({
    queryEvents: async (start: number, end: number) =>
        JSON.stringify(mockEvents.filter(({ timestamp }) => timestamp >= start && timestamp < end)),
    getAppLabels: async () => JSON.stringify({ feed: 'Feed' }),
}));

/** One unlock and ten minutes of use. */
function createDayEvents(dayIndex: number): UsageEvent[] {
    const event = { timestamp: FIRST_DAY + dayIndex * DAY_MS + 9 * HOUR_MS, packageName: 'feed', className: 'Main' };
    return [
        { ...event, type: 'unlocked' },
        { ...event, type: 'resumed' },
        { ...event, type: 'paused', timestamp: event.timestamp + 10 * MINUTE_MS },
    ];
}

function createReportAtNoon(dayIndex: number, storage = new MemoryStorage()) {
    const clock: Clock = {
        getReading: () => ({ wallMs: FIRST_DAY + dayIndex * DAY_MS + 12 * HOUR_MS, uptimeMs: 0, bootId: '1' }),
        getZone: () => () => 0,
        setTimer: jest.fn(),
    };
    return createUsageReport({ storage, clock });
}

beforeEach(() => {
    mockEvents = [0, 1, 2].flatMap(createDayEvents);
});

test("today's report has unlocks and top apps, and no notification count", async () => {
    expect(await createReportAtNoon(2).report('today')).toEqual({
        kind: 'figures',
        notifications: null,
        pickups: 1,
        topApps: [{ name: 'Feed', minutes: 10 }],
        coveredDayCount: 1,
    });
});

test('a repeated report counts no cached day twice', async () => {
    const usageReport = createReportAtNoon(2);
    await usageReport.report('week');

    expect(await usageReport.report('week')).toMatchObject({ pickups: 2, coveredDayCount: 2 });
});

test('a cached day stays in the report after the system deletes its events', async () => {
    const storage = new MemoryStorage();
    await createReportAtNoon(2, storage).report('today');
    mockEvents = createDayEvents(20);

    expect(await createReportAtNoon(20, storage).report('month')).toMatchObject({
        topApps: [{ name: 'Feed', minutes: 20 }],
        coveredDayCount: 2,
    });
});
