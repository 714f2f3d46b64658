import { TEST_TAG_IDS } from '../../dev/testTags';
import { overrideOccurrence, saveRoutine, updateRoutine } from '../../src/store/actions/routineActions';
import { stopSession } from '../../src/store/actions/sessionActions';
import { unlinkTag } from '../../src/store/actions/tagActions';
import { buildTimerFields, TAG_A_RULES } from '../support/routines';
import { launchTestApp, TestApp } from '../support/TestApp';

let app: TestApp;

beforeEach(async () => {
    app = await launchTestApp();
});

test.each(['2027-01-12T01:00', '2027-01-12T12:00'])(
    'moving the start back across midnight at %s keeps both nights',
    async editTime => {
        await app.addRoutine({ startTime: '00:30' });
        await app.passTimeUntil(editTime);
        await app.dispatch(updateRoutine('night', { startTime: '23:30' }));
        await app.reopenAt('2027-01-13T09:00');
        expect(await app.listStoredSpans()).toEqual([
            'night 01-12T00:30 to 01-12T07:00',
            'night 01-12T23:30 to 01-13T07:00',
        ]);
    },
);

test('moving the start forward across midnight does not restart a stopped night', async () => {
    await app.dispatch(stopSession(await app.startRoutine()));
    await app.dispatch(updateRoutine('night', { startTime: '00:30' }));
    await app.passTimeUntil('2027-01-12T01:00');
    expect(app.live).toBeNull();
});

test('skipping tomorrow keeps a night that is waiting for a timer', async () => {
    await app.addRoutine();
    await app.startRoutine(buildTimerFields(195));
    await app.passTimeUntil('2027-01-11T23:05');
    await app.dispatch(updateRoutine('night', { skipDate: '2027-01-12' }));
    await app.passTimeUntil('2027-01-11T23:20');
    expect(app.live.name).toBe('night');
});

test('returning to a usual start that has passed is refused', async () => {
    await app.addRoutine();
    await app.dispatch(overrideOccurrence('night', '2027-01-11', { startTime: '01:00', endTime: '07:00' }));
    await app.passTimeUntil('2027-01-11T23:15');
    await expect(app.dispatch(overrideOccurrence('night', '2027-01-11', null))).rejects.toMatchObject({
        code: 'startHasPassed',
    });
});

test.each([null, 'from-another-phone'])(
    'choosing apps raises the shield of a live session whose token is %s',
    async selectionToken => {
        await app.startRoutine({ selectionToken });
        await app.enterForeground();
        await app.dispatch(
            updateRoutine('night', { selectionToken: app.phone.guard.addSelection({ apps: ['Chirp'] }) }),
        );
        expect(app.isShielded).toBe(true);
    },
);

test('a routine saved with a tag that was unlinked meanwhile does not need it', async () => {
    const routine = await app.addRoutine(TAG_A_RULES);
    await app.dispatch(unlinkTag(TEST_TAG_IDS.a));
    await app.dispatch(saveRoutine(routine));
    expect(app.state.records.routines).toMatchObject([{ tagId: null, tagRequiredFor: [] }]);
});

test('unlinking a start tag inside the window starts nothing', async () => {
    await app.addRoutine({ tagId: 'tag', tagRequiredFor: ['start'] });
    await app.passTimeUntil('2027-01-11T23:25');
    await app.dispatch(unlinkTag('tag'));
    expect(app.live).toBeNull();
});
