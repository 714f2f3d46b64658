import { toLocalDateTime } from '../../src/domain/time/zone';
import { pauseSession, startSession, stopSession } from '../../src/store/actions/sessionActions';
import { buildScheduleFields, buildTimerFields, TAG_A_RULES } from '../support/routines';
import { launchTestApp, TestApp } from '../support/TestApp';

let app: TestApp;

beforeEach(async () => {
    app = await launchTestApp();
});

/** Each pending notification whose id starts with `prefix`, as "01-11T22:30". */
function listPendingTimes(prefix) {
    const zone = app.phone.clock.getZone();
    return app.phone.reminders.state.pending
        .filter(({ id }) => id.startsWith(prefix))
        .map(({ fireAt }) => toLocalDateTime(fireAt, zone(fireAt)).slice(5));
}

test('a weekly routine has 14 reminders, each before wind-down by its offset', async () => {
    await app.addRoutine({ repeatDays: [1], reminderOffsetMin: 15 });
    const times = listPendingTimes('night');
    expect([times.length, times[0], times[13]]).toEqual([14, '01-11T22:15', '04-12T22:15']);
});

test('a reminder whose time has passed is left out', async () => {
    await app.addRoutine({ reminderOffsetMin: 180 });
    expect(listPendingTimes('night')[0]).toBe('01-12T19:30');
});

test('only the soonest 50 reminders are scheduled', async () => {
    for (const hour of [10, 11, 12, 13, 14]) {
        await app.addRoutine(buildScheduleFields(`focus-${hour}`, `${hour}:00`, `${hour}:30`));
    }
    const times = listPendingTimes('focus');
    expect([times.length, times[49]]).toEqual([50, '01-21T14:00']);
});

test('no offset means no reminder', async () => {
    await app.addRoutine({ reminderOffsetMin: null });
    expect(listPendingTimes('night')).toEqual([]);
});

test('a foreground tops the reminders up', async () => {
    await app.addRoutine();
    await app.passTimeUntil('2027-01-15T12:00');
    await app.enterForeground();
    expect(listPendingTimes('night')).toHaveLength(14);
});

test('a schedule that needs a tag to start reminds and does not start', async () => {
    await app.addRoutine({ tagId: 'tag', tagRequiredFor: ['start'] });
    await app.passTimeUntil('2027-01-11T23:30');
    expect(app.phone.reminders.state.delivered).toMatchObject([{ body: 'Due at 23:00. Scan your tag to start.' }]);
    expect(app.live).toBeNull();
});

test('a notice comes three days before the plan runs out', async () => {
    await app.addRoutine();
    expect(listPendingTimes('planExpiry')).toEqual(['03-09T20:00']);
});

test('a routine that is away past the horizon still has the expiry notice', async () => {
    await app.addRoutine({ awayUntil: '2027-06-01' });
    expect(listPendingTimes('planExpiry')).toHaveLength(1);
});

test('Stop cancels the alarm and the end notice', async () => {
    const id = await app.startRoutine({ ...buildTimerFields(20), endAlert: 'alarm' });
    expect([app.phone.alarms.state.pending.length, listPendingTimes('end')]).toEqual([1, ['01-11T20:20']]);
    await app.dispatch(stopSession(id));
    expect([app.phone.alarms.state.pending.length, listPendingTimes('end')]).toEqual([0, []]);
});

test("a scheduled night's alarm rings with the app closed", async () => {
    await app.addRoutine({ endAlert: 'alarm' });
    app.phone.killApp();
    await app.passTimeUntil('2027-01-12T07:00');
    expect(app.phone.alarms.state.ringing).toMatchObject([{ title: 'night' }]);
});

test('alarms reach as far as the plan, whatever other routines notify', async () => {
    await app.addRoutine({ endAlert: 'alarm' });
    await app.addRoutine({ ...buildScheduleFields('focus', '10:00', '11:00'), endAlert: 'notification' });
    const { pending } = app.phone.alarms.state;
    const expiryNotice = app.phone.reminders.state.pending.find(({ id }) => id === 'planExpiry');
    expect(expiryNotice.fireAt).toBeLessThan(pending[pending.length - 1].fireAt);
});

test('noise does not start by itself while the app is in the background', async () => {
    await app.addRoutine({ noiseSound: 'rain' });
    app.phone.system.enterBackground();
    await app.passTimeUntil('2027-01-11T23:30');
    expect(app.phone.noise.state.playback).toBeNull();
});

test('noise stays off after the system interrupts it', async () => {
    await app.startRoutine({ noiseSound: 'rain' });
    app.phone.noise.interrupt();
    await app.enterForeground();
    expect(app.phone.noise.state.playback).toBeNull();
});

test('a failing live activity does not affect the session', async () => {
    app.phone.liveActivity.setState({ failCalls: true });
    await app.startRoutine({ liveActivity: true });
    expect(app.shieldStatus).toBe('on');
});

function getFirstAlarmTime() {
    const [{ fireAt }] = app.phone.alarms.state.pending;
    return toLocalDateTime(fireAt, app.phone.clock.getZone()(fireAt)).slice(5);
}

test('an alarm rings when another routine takes over from its session', async () => {
    await app.addRoutine({ endAlert: 'alarm' });
    await app.addRoutine({ ...buildScheduleFields('morning', '06:30', '09:00'), ...TAG_A_RULES });
    expect(getFirstAlarmTime()).toBe('01-12T06:30');
});

test('a paused timer that holds off the whole night leaves its alarm', async () => {
    await app.addRoutine({ endAlert: 'alarm' });
    await app.dispatch(pauseSession(await app.startRoutine(buildTimerFields(50))));
    expect(getFirstAlarmTime()).toBe('01-12T07:00');
});

test('a very early start that runs on into its own night rings only in the morning', async () => {
    await app.startRoutine({ startTime: '23:30', endAlert: 'alarm' });
    expect(getFirstAlarmTime()).toBe('01-12T07:00');
});

test('a failed alarm call is reported, then retried', async () => {
    await app.addRoutine({ ...buildTimerFields(20), endAlert: 'alarm' });
    jest.spyOn(app.phone.alarms, 'setAlarms').mockRejectedValueOnce(new Error('Simulated failure'));
    await app.dispatch(startSession('timer'));
    expect(app.state.device.haveAlertsFailed).toBe(true);
    await app.passMinutes(1);
    expect(getFirstAlarmTime()).toBe('01-11T20:20');
});

test('a notice comes before the first session that would end without its notification', async () => {
    await app.addRoutine({ endAlert: 'notification' });
    expect(listPendingTimes('planExpiry')).toEqual(['01-24T06:00']);
});
