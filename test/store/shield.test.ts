import { updateRoutine } from '../../src/store/actions/routineActions';
import { acceptSelection, releaseDraftSelections } from '../../src/store/actions/selectionActions';
import { pauseSession, stopSession } from '../../src/store/actions/sessionActions';
import { launchTestApp, TestApp } from '../support/TestApp';

let app: TestApp;

beforeEach(async () => {
    app = await launchTestApp();
});

test.each([
    [{}, 'on'],
    [{ protectionOn: false }, 'notProtected'],
    [{ selectionToken: null }, 'noSelection'],
    [{ selectionToken: 'from-another-phone' }, 'selectionLost'],
])('a routine with %j has the status %s', async (fields, expected) => {
    await app.startRoutine(fields);
    expect(app.shieldStatus).toBe(expected);
    expect(app.live.shieldApplied).toBe(expected === 'on');
});

test('applyShield is not called without access', async () => {
    app.phone.guard.permission.set('denied');
    await app.startRoutine();
    expect(app.phone.guard.calls).not.toContain('applyShield');
    expect(app.live).toMatchObject({ shieldApplied: false, authStateAtStart: 'denied' });
});

test('the chip makes no claim between a foreground and the next reading', async () => {
    await app.startRoutine();
    app.phone.system.enterForeground();
    expect(app.shieldStatus).toBe('checking');
});

test('a failed shield is reported, then retried', async () => {
    app.phone.guard.setState({ failingMethods: ['setPlan'] });
    await app.startRoutine();
    expect(app.shieldStatus).toBe('failed');
    app.phone.guard.setState({ failingMethods: [] });
    await app.passMinutes(1);
    expect(app.shieldStatus).toBe('on');
});

test('Stop lowers the shield for good when the plan cannot be written', async () => {
    const id = await app.startRoutine();
    app.phone.guard.setState({ failingMethods: ['setPlan'] });
    await app.dispatch(stopSession(id));
    app.phone.guard.fireCallback();
    expect(app.isShielded).toBe(false);
});

test('an unlock attempt is counted once when its acknowledgement fails', async () => {
    await app.startRoutine();
    app.phone.guard.setState({ failingMethods: ['acknowledgeEvents'] });
    app.phone.guard.pressUnlock();
    await app.relaunch();
    await app.relaunch();
    expect(app.live.unlockAttempts).toBe(1);
});

test('events that arrive after a session was saved are added to it', async () => {
    await app.addRoutine();
    app.phone.guard.setState({ failingMethods: ['readEvents'] });
    await app.reopenAt('2027-01-12T09:00');
    app.phone.guard.setState({ failingMethods: [] });
    await app.enterForeground();
    expect(await app.listStoredSessions()).toMatchObject([{ shieldApplied: true }]);
});

test('a selection of 51 apps is refused on iOS', async () => {
    const token = app.phone.guard.addSelection({ apps: Array.from({ length: 51 }, (_value, index) => `App ${index}`) });
    await expect(app.dispatch(acceptSelection(token))).rejects.toMatchObject({ code: 'selectionTooLarge' });
});

test("a new pick leaves the live session's selection until it ends", async () => {
    const id = await app.startRoutine();
    const selectionToken = app.phone.guard.addSelection({ apps: ['Mailroom'] });
    await app.dispatch(updateRoutine('night', { selectionToken }));
    app.store.dispatch(releaseDraftSelections());
    await app.enterForeground();
    expect(app.isShielded).toBe(true);

    await app.dispatch(stopSession(id));
    await app.relaunch();
    expect(app.phone.guard.selections.tokens).toEqual([selectionToken]);
});

test('a pause does not claim that a shield which failed to lift is off', async () => {
    const id = await app.startRoutine();
    app.phone.guard.setState({ failingMethods: ['setPlan', 'removeShield'] });
    await app.dispatch(pauseSession(id));
    expect(app.shieldStatus).toBe('liftFailed');
});
