import { TEST_TAG_TEXTS } from '../../dev/testTags';
import { buildProtectionTimeline, sumProtection } from '../../src/domain/guard/protectionRecord';
import { MINUTE_MS } from '../../src/domain/time/units';
import { startSession, stopSession, unlockSession } from '../../src/store/actions/sessionActions';
import { buildTimerFields, TAG_A_RULES } from '../support/routines';
import { launchTestApp } from '../support/TestApp';

async function startTimer(platform = 'ios', fields = {}) {
    const app = await launchTestApp({ platform });
    await app.startRoutine({ ...buildTimerFields(60), ...fields });
    await app.passMinutes(20);
    return app;
}

/** Lets the session end, and returns each stretch as "cause minutes". */
async function finishAndListStretches(app) {
    await app.passMinutes(120);
    await app.relaunch();
    const [session] = await app.listStoredSessions();
    return buildProtectionTimeline(session).map(({ cause, start, end }) => `${cause} ${(end - start) / MINUTE_MS}`);
}

test('an undisturbed session is confirmed throughout', async () => {
    expect(await finishAndListStretches(await startTimer())).toEqual(['confirmed 60']);
});

test('an early stop leaves the rest of the planned time unprotected', async () => {
    const app = await startTimer();
    await app.dispatch(stopSession(app.live.id));
    expect(await finishAndListStretches(app)).toEqual(['confirmed 20', 'endedEarly 40']);
});

test('an unlock is a gap of five minutes', async () => {
    const app = await startTimer('ios', TAG_A_RULES);
    app.phone.tagReader.queueScan(TEST_TAG_TEXTS.a);
    await app.dispatch(unlockSession(app.live.id));
    expect(await finishAndListStretches(app)).toEqual(['confirmed 20', 'unlocked 5', 'confirmed 35']);
});

test('Android reports when access was withdrawn', async () => {
    const app = await startTimer('android');
    app.phone.guard.permission.set('denied');
    expect(await finishAndListStretches(app)).toEqual(['confirmed 20', 'noAccess 40']);
});

test('on iOS, time before a withdrawal was noticed is unconfirmed', async () => {
    const app = await startTimer();
    app.phone.guard.permission.set('denied');
    await app.passMinutes(10);
    await app.enterForeground();
    expect(await finishAndListStretches(app)).toEqual(['noEvidence 30', 'noAccess 30']);
});

test('time before a guard restart is unconfirmed', async () => {
    const app = await startTimer('android');
    app.phone.guard.restart();
    expect(await finishAndListStretches(app)).toEqual(['guardStopped 20', 'confirmed 40']);
});

test('the protected share leaves unconfirmed time out', async () => {
    const app = await startTimer('android');
    app.phone.guard.restart();
    await app.passMinutes(30);
    await app.dispatch(stopSession(app.live.id));
    expect(sumProtection(await app.listStoredSessions())).toEqual({
        shieldedMs: 30 * MINUTE_MS,
        knownMs: 40 * MINUTE_MS,
        unconfirmedMs: 20 * MINUTE_MS,
    });
});

test('a stop followed by a restart counts the planned time once', async () => {
    const app = await startTimer();
    await app.dispatch(stopSession(app.live.id));
    await app.dispatch(startSession('timer'));
    await app.passMinutes(60);
    expect(sumProtection(await app.listStoredSessions())).toMatchObject({
        shieldedMs: 80 * MINUTE_MS,
        knownMs: 80 * MINUTE_MS,
    });
});
