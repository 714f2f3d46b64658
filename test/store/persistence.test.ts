import { EMPTY_PLAN } from '../../src/domain/guard/plan';
import { addToCalendar, saveJournal } from '../../src/store/actions/historyActions';
import { deleteRoutine } from '../../src/store/actions/routineActions';
import { startSession, stopSession } from '../../src/store/actions/sessionActions';
import { deleteAllData } from '../../src/store/actions/settingsActions';
import { readMonth } from '../../src/store/historyReads';
import { buildTimerFields } from '../support/routines';
import { launchTestApp, TestApp } from '../support/TestApp';

let app: TestApp;

beforeEach(async () => {
    app = await launchTestApp();
});

async function readStored(key) {
    return (await app.phone.storage.backend.getMany([key]))[key];
}

async function listSetAsideTexts() {
    const keys = await app.phone.storage.backend.getAllKeys();
    return Promise.all(keys.filter(key => key.startsWith('setAside:')).map(readStored));
}

async function finishTimer() {
    const id = await app.startRoutine(buildTimerFields(30));
    await app.passMinutes(5);
    return app.dispatch(stopSession(id));
}

test('a failed Start shields nothing', async () => {
    await app.addRoutine();
    app.phone.storage.setState({ failWrites: true });
    await expect(app.dispatch(startSession('night'))).rejects.toMatchObject({ code: 'saveFailed' });
    expect([app.live, app.isShielded]).toEqual([null, false]);
});

test('a note on an unsaved session is written with it', async () => {
    const id = await app.startRoutine();
    app.phone.storage.setState({ failWrites: true });
    const ref = await app.dispatch(stopSession(id));
    app.phone.storage.setState({ failWrites: false });
    await app.dispatch(saveJournal(ref, { moodRating: 4, note: ' Fine ' }));
    expect(await app.listStoredSessions()).toMatchObject([{ id, note: 'Fine' }]);
});

test('launch reads no history', async () => {
    await finishTimer();
    const getMany = jest.spyOn(app.phone.storage, 'getMany');
    await app.relaunch();
    expect(getMany.mock.calls.flat(2)).toEqual(['format', 'settings', 'routines', 'tags', 'scheduler']);
});

test("a note writes only its session's month", async () => {
    const ref = await finishTimer();
    await app.passTimeUntil('2027-02-11T20:00');
    await finishTimer();
    const setMany = jest.spyOn(app.phone.storage, 'setMany');
    await app.dispatch(saveJournal(ref, { moodRating: null, note: 'January' }));
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([['format', 'history:2027-01']]);
});

test('an invalid routine is set aside unchanged, and the rest load', async () => {
    await app.addRoutine();
    const invalid = { id: 'broken', name: 7 };
    await app.phone.storage.backend.setMany({
        routines: JSON.stringify([invalid, ...JSON.parse(await readStored('routines'))]),
    });
    await app.relaunch();
    expect(app.state.records.routines).toMatchObject([{ id: 'night' }]);
    expect(app.state.app.setAsideCount).toBe(1);
    expect(await listSetAsideTexts()).toEqual([JSON.stringify([invalid])]);
});

test('a truncated month is set aside before a session is saved into it', async () => {
    await app.phone.storage.backend.setMany({ 'history:2027-01': '[{"id":"cut off' });
    await finishTimer();
    expect(await listSetAsideTexts()).toEqual(['[{"id":"cut off']);
    expect(await app.listStoredSessions()).toHaveLength(1);
});

test.each([
    ['newerFormat', () => app.phone.storage.backend.setMany({ format: '2' })],
    ['readFailed', () => app.phone.storage.setState({ failReads: true })],
])('%s writes nothing and leaves the shield', async (loadStatus, breakStorage) => {
    await app.startRoutine();
    await breakStorage();
    const { writeCount } = app.phone.storage;
    await app.relaunch();
    await app.enterForeground();
    expect([app.state.app.loadStatus, app.phone.storage.writeCount, app.isShielded]).toEqual([
        loadStatus,
        writeCount,
        true,
    ]);
});

test('the sessions of a deleted routine have no routineId', async () => {
    const { month } = await finishTimer();
    await app.dispatch(deleteRoutine('timer'));
    expect(await app.dispatch(readMonth(month))).toMatchObject([{ routineId: null, name: 'timer' }]);
});

test('a calendar event has only the name and the times', async () => {
    app.phone.calendar.permission.set('authorized');
    await app.dispatch(addToCalendar(await finishTimer()));
    expect(Object.keys(app.phone.calendar.state.events[0]).sort()).toEqual(['actualStart', 'end', 'id', 'name']);
});

test('two simultaneous calendar requests add one event', async () => {
    app.phone.calendar.permission.set('authorized');
    const ref = await finishTimer();
    const [, second] = await Promise.allSettled([app.dispatch(addToCalendar(ref)), app.dispatch(addToCalendar(ref))]);
    expect(second).toMatchObject({ reason: { code: 'alreadyAdded' } });
    expect(app.phone.calendar.state.events).toHaveLength(1);
});

test('an abandoned session cannot go to the calendar', async () => {
    const ref = await app.dispatch(stopSession(await app.startRoutine()));
    await expect(app.dispatch(addToCalendar(ref))).rejects.toMatchObject({ code: 'notCompleted' });
});

test('Delete all data leaves nothing on the phone', async () => {
    const { alarms, files, guard, liveActivity, noise, reminders, storage } = app.phone;
    await app.startRoutine({ noiseSound: 'rain', liveActivity: true, endAlert: 'alarm' });
    await files.shareFile({ name: 'export.csv', mimeType: 'text/csv', text: '' });
    await app.dispatch(deleteAllData());

    expect(guard.plan).toEqual(EMPTY_PLAN);
    expect([guard.shield, noise.state.playback, liveActivity.state.content]).toEqual([null, null, null]);
    const lists = [
        await storage.getAllKeys(),
        guard.selections.tokens,
        guard.native.state.events,
        reminders.state.pending,
        alarms.state.pending,
        files.state.cachedNames,
    ];
    expect(lists.flat()).toEqual([]);
});
