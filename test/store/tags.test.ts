import { TEST_TAG_IDS, TEST_TAG_TEXTS } from '../../dev/testTags';
import { EMERGENCY_EXIT_SENTENCE } from '../../src/constants/sessionText';
import { deleteRoutine, updateRoutine } from '../../src/store/actions/routineActions';
import {
    pauseSession,
    requestEmergencyExit,
    startSession,
    stopSession,
    unlockSession,
} from '../../src/store/actions/sessionActions';
import { deleteAllData } from '../../src/store/actions/settingsActions';
import { saveTag, unlinkTag } from '../../src/store/actions/tagActions';
import { buildTimerFields, TAG_A_RULES } from '../support/routines';
import { launchTestApp, TestApp, waitUntilIdle } from '../support/TestApp';

let app: TestApp;
let sessionId: string;

async function startTaggedNight(options = {}) {
    app = await launchTestApp(options);

    await app.addRoutine(buildTimerFields(30));
    sessionId = await app.startRoutine(TAG_A_RULES);
}

beforeEach(() => startTaggedNight());

async function expectRefusal(thunk, code) {
    await expect(app.dispatch(thunk)).rejects.toMatchObject({ code });
    expect(app.live).toMatchObject({ id: sessionId, state: 'active' });
    expect(app.isShielded).toBe(true);
}

test.each([
    ['another verified tag', TEST_TAG_TEXTS.b, 'wrongTag'],
    ['a blank tag', TEST_TAG_TEXTS.blank, 'tagUnverified'],
    ["another publisher's tag", TEST_TAG_TEXTS.forged, 'tagUnverified'],
    ['a tag with a changed id', TEST_TAG_TEXTS.b.replace(TEST_TAG_IDS.b, TEST_TAG_IDS.a), 'tagUnverified'],
    ['a cancelled scan', null, 'cancelled'],
    ['a failed scan', new Error('Tag connection lost'), 'scanFailed'],
])('%s does not stop the session', async (_name, scanResult, code) => {
    app.phone.tagReader.queueScan(scanResult);
    await expectRefusal(stopSession(sessionId), code);
});

test('NFC switched off does not fall back to the button', async () => {
    app.phone.tagReader.setState({ nfcState: 'off' });
    await expectRefusal(stopSession(sessionId), 'nfcOff');
});

test('a build with no key refuses every tag', async () => {
    await startTaggedNight({ tagPublicKey: null });
    app.phone.tagReader.queueScan(TEST_TAG_TEXTS.a);
    await expectRefusal(stopSession(sessionId), 'noTagKey');
});

describe.each([
    ['pausing', () => pauseSession(sessionId)],
    ['unlocking', () => unlockSession(sessionId)],
    ['deleting the routine', () => deleteRoutine('night')],
    ['unlinking the tag', () => unlinkTag(TEST_TAG_IDS.a)],
    ['starting another routine', () => startSession('timer', sessionId)],
    ['deleting all data', () => deleteAllData()],
])('%s', (_name, createThunk) => {
    test('is refused with the wrong tag', async () => {
        const { routines, tags } = app.state.records;
        app.phone.tagReader.queueScan(TEST_TAG_TEXTS.b);
        await expectRefusal(createThunk(), 'wrongTag');
        expect(app.state.records).toMatchObject({ routines, tags });
    });

    test("lifts the session's shield with the linked tag", async () => {
        app.phone.tagReader.queueScan(TEST_TAG_TEXTS.a);
        await app.dispatch(createThunk());
        expect(app.phone.guard.shield?.key).not.toBe(sessionId);
    });
});

test('editing the routine does not loosen its live session', async () => {
    await app.dispatch(
        updateRoutine('night', { tagId: null, tagRequiredFor: [], protectionOn: false, enabled: false }),
    );
    app.phone.tagReader.queueScan(null);
    await expectRefusal(stopSession(sessionId), 'cancelled');
});

test('a double tap opens one scan', async () => {
    const taps = [app.dispatch(stopSession(sessionId)), app.dispatch(stopSession(sessionId))];
    const results = Promise.allSettled(taps);
    await waitUntilIdle();
    app.phone.tagReader.finishScan(TEST_TAG_TEXTS.a);
    await results;
    expect(app.phone.tagReader.scanCount).toBe(1);
    expect(await app.listStoredSessions()).toHaveLength(1);
});

test('a scan that outlasts its session does not stop the next one', async () => {
    const stop = app.dispatch(stopSession(sessionId));
    await waitUntilIdle();
    await app.passTimeUntil('2027-01-12T23:30');
    app.phone.tagReader.finishScan(TEST_TAG_TEXTS.a);
    expect(await stop).toBeNull();
    expect(app.isShielded).toBe(true);
});

test('a pause by tag is recorded as such', async () => {
    app.phone.tagReader.queueScan(TEST_TAG_TEXTS.a);
    await app.dispatch(pauseSession(sessionId));
    expect(app.live.pauses).toMatchObject([{ sessionId, viaTag: true }]);
});

test('the emergency exit does nothing unless the routine allowed it', async () => {
    await app.dispatch(requestEmergencyExit(sessionId, EMERGENCY_EXIT_SENTENCE));
    await app.passMinutes(11);
    expect(app.isShielded).toBe(true);
});

test('the emergency exit needs the whole sentence', async () => {
    await expectRefusal(requestEmergencyExit(sessionId, 'I cannot reach my tag'), 'sentenceMismatch');
});

test('saving a known tag makes no duplicate', async () => {
    await app.dispatch(saveTag(TEST_TAG_IDS.a, ' Hall '));
    expect(app.state.records.tags).toMatchObject([{ label: 'Hall' }]);
});

test('a label of 31 characters is refused', async () => {
    await expectRefusal(saveTag(TEST_TAG_IDS.b, 'x'.repeat(31)), 'labelLength');
});

test('unlinking a tag promotes its spare', async () => {
    await app.addRoutine({ id: 'timer', tagId: 'main', spareTagIds: ['spare'], tagRequiredFor: ['stop'] });
    await app.dispatch(unlinkTag('main'));
    expect(app.state.records.routines[0]).toMatchObject({ tagId: 'spare', spareTagIds: [], tagRequiredFor: ['stop'] });
});
