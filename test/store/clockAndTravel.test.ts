import { getCountdown } from '../../src/domain/sessions/timing';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { stopSession } from '../../src/store/actions/sessionActions';
import { buildTimerFields } from '../support/routines';
import { launchTestApp, TestApp } from '../support/TestApp';

let app: TestApp;

beforeEach(async () => {
    app = await launchTestApp();
});

function moveClockByHours(hours) {
    app.phone.clock.setWallClock(app.phone.clock.now + hours * HOUR_MS);
}

function getMinutesLeft() {
    return getCountdown(app.live, app.phone.clock.now).remainingMs / MINUTE_MS;
}

describe.each([9, -9, 24 * 400])('moving the clock by %i hours', hours => {
    test('leaves the time left of a timer', async () => {
        await app.startRoutine(buildTimerFields(60));
        await app.passMinutes(20);
        moveClockByHours(hours);
        await app.enterForeground();
        expect(getMinutesLeft()).toBe(40);
        expect(app.isShielded).toBe(true);
    });

    test('leaves the time left of a night that began with the app closed', async () => {
        await app.addRoutine();
        app.phone.killApp();
        await app.passTimeUntil('2027-01-12T01:00');
        moveClockByHours(hours);
        await app.relaunch();
        expect(getMinutesLeft()).toBe(360);
    });

    test('is counted once when a reboot follows it', async () => {
        await app.startRoutine(buildTimerFields(60));
        app.phone.killApp();
        moveClockByHours(hours);
        app.phone.clock.reboot();
        await app.relaunch();
        expect(getMinutesLeft()).toBe(60);
    });

    test('is measured when it follows a reboot with the app closed', async () => {
        await app.startRoutine(buildTimerFields(60));
        app.phone.clock.reboot();
        moveClockByHours(hours);
        await app.relaunch();
        expect(getMinutesLeft()).toBe(60);
    });

    test('is recorded on a session that keeps its true times', async () => {
        await app.startRoutine(buildTimerFields(60));
        moveClockByHours(hours);
        await app.passMinutes(61);
        expect(await app.listStoredSpans()).toEqual(['timer 01-11T20:00 to 01-11T21:00']);
        expect(await app.listStoredSessions()).toMatchObject([{ clockJumps: [{ deltaMs: hours * HOUR_MS }] }]);
    });
});

test('the wall clock is trusted after a reboot', async () => {
    await app.startRoutine(buildTimerFields(60));
    app.phone.guard.setCallbacksEnabled(false);
    moveClockByHours(2);
    app.phone.clock.reboot();
    await app.relaunch();
    expect(app.live).toBeNull();
});

test('a clock set back across a reboot gives no negative length', async () => {
    const id = await app.startRoutine(buildTimerFields(60));
    app.phone.guard.setCallbacksEnabled(false);
    moveClockByHours(-2);
    app.phone.clock.reboot();
    await app.relaunch();
    await app.dispatch(stopSession(id));
    expect(await app.listStoredSpans()).toEqual(['timer 01-11T20:00 to 01-11T20:00']);
});

test('a clock set back into a finished night does not run it again', async () => {
    await app.addRoutine();
    await app.passTimeUntil('2027-01-12T08:00');
    moveClockByHours(-3);
    await app.enterForeground();
    expect(app.live).toBeNull();
});

test('a schedule runs again after a clock that was a month ahead is corrected', async () => {
    await app.addRoutine();
    for (const hours of [720, -720]) {
        moveClockByHours(hours);
        await app.enterForeground();
    }
    await app.passTimeUntil('2027-01-11T23:30');
    expect(app.isShielded).toBe(true);
});

test('travel is no jump, and the live session keeps its instants', async () => {
    await app.startRoutine();
    app.phone.clock.setZone('Europe/London');
    await app.enterForeground();
    await app.passMinutes(12 * 60);
    expect(await app.listStoredSpans()).toEqual(['night 01-11T20:00 to 01-12T12:00']);
    expect(await app.listStoredSessions()).toMatchObject([{ clockJumps: [] }]);
});

test.each(['Asia/Kolkata', 'America/Los_Angeles'])(
    'nights keep their local times after travel to %s with the app closed',
    async zoneId => {
        await app.addRoutine();
        app.phone.killApp();
        await app.passTimeUntil('2027-01-12T11:00');
        app.phone.clock.setZone(zoneId);
        await app.reopenAt('2027-01-13T09:00');
        expect(await app.listStoredSpans()).toEqual([
            'night 01-11T23:00 to 01-12T07:00',
            'night 01-12T23:00 to 01-13T07:00',
        ]);
    },
);

test('a night keeps its extra daylight saving hour after travel with the app closed', async () => {
    app = await launchTestApp({ now: '2027-11-06T20:00' });
    await app.addRoutine();
    app.phone.killApp();
    await app.passTimeUntil('2027-11-07T06:30');
    app.phone.clock.setZone('Asia/Kolkata');
    await app.relaunch();
    expect(getMinutesLeft()).toBe(30);
});

test('days that the clock skipped record no session', async () => {
    await app.addRoutine();
    moveClockByHours(7 * 24);
    await app.relaunch();
    expect(await app.listStoredSessions()).toEqual([]);
});

test('moving the clock past the night during a wind-down with the app closed does not cancel it', async () => {
    await app.addRoutine();
    app.phone.killApp();
    await app.passTimeUntil('2027-01-11T22:45');
    for (const hours of [10, -10]) {
        moveClockByHours(hours);
        await app.relaunch();
    }
    await app.passTimeUntil('2027-01-11T23:15');
    expect(app.isShielded).toBe(true);
});

test('a night stays stopped after the clock went back ten days and forward again', async () => {
    const id = await app.startRoutine();
    await app.passTimeUntil('2027-01-11T23:30');
    for (const hours of [-240, 240]) {
        moveClockByHours(hours);
        await app.enterForeground();
    }
    await app.dispatch(stopSession(id));
    expect(app.live).toBeNull();
});

test('a clock set back with the app closed starts nothing from before a routine was saved', async () => {
    await app.addRoutine({ id: 'day', startTime: '09:00', endTime: '23:30' });
    await app.addRoutine();
    app.phone.killApp();
    await app.passTimeUntil('2027-01-11T23:10');
    moveClockByHours(-20);
    await app.relaunch();
    expect(app.live.name).toBe('night');
});
