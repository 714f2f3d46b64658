import { MINUTE_MS } from '../../src/domain/time/units';
import { pauseSession, resumeSession, startSession, stopSession } from '../../src/store/actions/sessionActions';
import { buildTimerFields, ZONE_IDS } from '../support/routines';
import { launchTestApp, TestApp } from '../support/TestApp';

describe.each(ZONE_IDS)('in %s', zoneId => {
    let app: TestApp;

    beforeEach(async () => {
        app = await launchTestApp({ zoneId });
    });

    async function pauseForMinutes(minutes) {
        await app.dispatch(pauseSession(app.live.id));
        await app.passMinutes(minutes);
        await app.dispatch(resumeSession(app.live.id));
    }

    test("a pause moves a timer's end", async () => {
        await app.startRoutine(buildTimerFields(30));
        await pauseForMinutes(10);
        await app.passMinutes(60);
        expect(await app.listStoredSpans()).toEqual(['timer 01-11T20:00 to 01-11T20:40']);
    });

    test("a pause leaves a schedule's end", async () => {
        await app.startRoutine();
        await pauseForMinutes(10);
        await app.reopenAt('2027-01-12T09:00');
        expect(await app.listStoredSpans()).toEqual(['night 01-11T20:00 to 01-12T07:00']);
    });

    test('completion closes an open pause', async () => {
        const id = await app.startRoutine();
        await app.passTimeUntil('2027-01-12T06:00');
        await app.dispatch(pauseSession(id));
        await app.reopenAt('2027-01-12T09:00');
        expect(await app.listStoredSessions()).toMatchObject([
            { state: 'completed', pauseCount: 1, pausedTotalSec: 3600 },
        ]);
    });

    test('a timer left paused for 960 minutes ends where the pause began', async () => {
        const id = await app.startRoutine(buildTimerFields(30));
        await app.passMinutes(10);
        await app.dispatch(pauseSession(id));
        await app.passMinutes(959);
        expect(app.live.state).toBe('paused');
        await app.passMinutes(1);
        expect(await app.listStoredSpans()).toEqual(['timer 01-11T20:00 to 01-11T20:10']);
    });

    test('a pause with a length returns the shield exactly once with the app closed', async () => {
        await app.dispatch(pauseSession(await app.startRoutine({ ...buildTimerFields(30), pauseLengthMin: 5 })));
        await app.reopenAt('2027-01-11T22:00');
        const [{ guardLog, actualStart }] = await app.listStoredSessions();
        expect(guardLog.map(({ type, at }) => `${type} ${(at - actualStart) / MINUTE_MS}`)).toEqual([
            'entered 0',
            'lifted 0',
            'entered 5',
            'lifted 35',
        ]);
    });

    test('a pause beyond the limit does nothing', async () => {
        const id = await app.startRoutine({ pauseLimit: 1 });
        await pauseForMinutes(1);
        await app.dispatch(pauseSession(id));
        expect(app.live).toMatchObject({ state: 'active', pauseCount: 1 });
    });

    test.each([
        [60_000, 'abandoned'],
        [60_001, 'completed'],
    ])('Stop after %i ms is %s', async (elapsedMs, state) => {
        const id = await app.startRoutine();
        app.phone.clock.advanceBy(elapsedMs);
        await app.dispatch(stopSession(id));
        expect(await app.listStoredSessions()).toMatchObject([{ state }]);
    });

    test('Stop during wind-down is abandoned, with no length', async () => {
        await app.addRoutine();
        await app.passTimeUntil('2027-01-11T22:50');
        await app.dispatch(stopSession(app.live.id));
        const { now } = app.phone.clock;
        expect(await app.listStoredSessions()).toMatchObject([{ state: 'abandoned', actualStart: now, end: now }]);
    });

    test('a second routine does not start without agreement to stop the first', async () => {
        await app.startRoutine();
        await expect(app.startRoutine(buildTimerFields(30))).rejects.toMatchObject({ code: 'anotherSessionLive' });
    });

    test('a double tap on Start makes one session', async () => {
        await app.addRoutine();
        await Promise.all([app.dispatch(startSession('night')), app.dispatch(startSession('night'))]);
        await app.reopenAt('2027-01-12T09:00');
        expect(await app.listStoredSessions()).toHaveLength(1);
    });

    test('a double tap on Stop leaves the schedule that was waiting', async () => {
        await app.addRoutine();
        const id = await app.startRoutine(buildTimerFields(600));
        await app.passTimeUntil('2027-01-11T23:30');
        await Promise.all([app.dispatch(stopSession(id)), app.dispatch(stopSession(id))]);
        expect(app.live.name).toBe('night');
    });

    test('a running session writes nothing between its boundaries', async () => {
        await app.startRoutine();
        const { writeCount } = app.phone.storage;
        for (let hour = 0; hour < 10; hour++) {
            await app.passMinutes(60);
            await app.enterForeground();
        }
        expect(app.phone.storage.writeCount).toBe(writeCount);
    });
});
