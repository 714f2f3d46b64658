import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import { createClock } from '../../src/native/clock';
import { createNamedZone } from '../doubles/namedZone';
import { createFakeTimerClock, NOW } from './support';

function createNativeClock(zoneId: string) {
    const getZoneId = jest.fn(() => zoneId);
    return {
        getZoneId,
        getUptimeMs: () => 1234.6,
        getBootId: () => 'boot-1',
        getUtcOffsetMin: jest.fn((instant: number) => createNamedZone(getZoneId())(instant)),
    };
}

describe('createClock', () => {
    it('rounds uptime to whole milliseconds', () => {
        expect(createClock(createNativeClock('UTC')).getReading().uptimeMs).toBe(1235);
    });

    it('returns the same zone function while the zone is unchanged', () => {
        const clock = createClock(createNativeClock('Europe/London'));

        expect(clock.getZone()).toBe(clock.getZone());
    });

    it('drops its cached offsets when the zone changes', () => {
        const nativeClock = createNativeClock('America/New_York');
        const clock = createClock(nativeClock);
        expect(clock.getZone()(NOW)).toBe(-300);

        nativeClock.getZoneId.mockReturnValue('Asia/Kolkata');

        expect(clock.getZone()(NOW)).toBe(330);
    });

    it.each([
        ['America/New_York', '2027-03-14T07:00:00.000Z', -300, -240],
        ['Australia/Lord_Howe', '2027-04-03T15:00:00.000Z', 660, 630],
        ['Asia/Jerusalem', '2027-03-26T00:00:00.000Z', 120, 180],
    ])('changes the offset of %s exactly at %s', (zoneId, transition, offsetBefore, offsetAfter) => {
        const zone = createClock(createNativeClock(zoneId)).getZone();

        expect([zone(Date.parse(transition) - 1), zone(Date.parse(transition))]).toEqual([offsetBefore, offsetAfter]);
    });

    it('makes one native call per day for thousands of lookups', () => {
        const nativeClock = createNativeClock('America/New_York');
        const zone = createClock(nativeClock).getZone();

        for (let instant = NOW; instant < NOW + 60 * DAY_MS; instant += 15 * MINUTE_MS) {
            zone(instant);
        }

        expect(nativeClock.getUtcOffsetMin).toHaveBeenCalledTimes(62);
    });

    it('fires only the timer that was not cancelled', () => {
        const clock = createFakeTimerClock();
        const fired: string[] = [];
        clock.setTimer(1000, () => fired.push('kept'));
        const cancelTimer = clock.setTimer(1000, () => fired.push('cancelled'));

        cancelTimer();
        jest.advanceTimersByTime(1000);

        expect(fired).toEqual(['kept']);
    });
});
