import fc from 'fast-check';
import { TEST_TAG_IDS } from '../../dev/testTags';
import type { FinishedSession } from '../../src/domain/sessions/session';
import { MAX_FILE_BYTES } from '../../src/domain/transfer/problems';
import { ActionError } from '../../src/store/ActionError';
import { restoreBackup, shareBackup } from '../../src/store/actions/backupActions';
import { exportCsv } from '../../src/store/actions/exportActions';
import { type FilePreview, importHistory, previewFile } from '../../src/store/actions/importActions';
import { updateRoutine } from '../../src/store/actions/routineActions';
import { deleteAllData, updateSettings } from '../../src/store/actions/settingsActions';
import { saveTag } from '../../src/store/actions/tagActions';
import { commit } from '../../src/store/commit';
import type { AppThunk } from '../../src/store/createStore';
import { buildSession, historyArbitrary, readFixture, toBytes } from '../domain/transfer/support';
import { buildTimerFields, TAG_A_RULES } from '../support/routines';
import { launchTestApp, type TestApp } from '../support/TestApp';

const PROPERTY_PARAMETERS = { seed: 20270111, numRuns: 50 };

jest.setTimeout(60_000);

let app: TestApp;

async function switchToNewPhone() {
    app = await launchTestApp();
}

beforeEach(switchToNewPhone);

function storeSessions(sessions: FinishedSession[]) {
    return app.dispatch(commit({ sessions }));
}

async function readSharedText(share: AppThunk) {
    await app.dispatch(share);
    return app.phone.files.state.shared.at(-1)!.text;
}

function createFile(text: string) {
    return { name: 'file', sizeBytes: text.length, readBytes: async () => toBytes(text) };
}

async function savePreview(preview: FilePreview, onProgress?: () => Promise<void>) {
    return preview.kind === 'backup'
        ? app.dispatch(restoreBackup(preview.backup, onProgress))
        : app.dispatch(importHistory(preview.table, preview.reading!.dateOrder, onProgress));
}

async function loadFile(text: string) {
    return savePreview(await app.dispatch(previewFile(createFile(text))));
}

async function backUpAndSwitchPhone() {
    const text = await readSharedText(shareBackup());
    await switchToNewPhone();
    return text;
}

describe('export', () => {
    test('with no sessions, nothing is shared', async () => {
        await expect(app.dispatch(exportCsv())).rejects.toMatchObject({ code: 'nothingToExport' });
        expect(app.phone.files.state.shared).toEqual([]);
    });

    test('rows are oldest first, across months', async () => {
        await storeSessions(
            [40, 2, 1].map(day => buildSession({ id: `day${day}`, actualStart: Date.UTC(2026, 0, day, 12) })),
        );
        expect((await readSharedText(exportCsv())).match(/^day\d+/gm)).toEqual(['day1', 'day2', 'day40']);
    });

    test('export, Delete all data and import give back every column', async () => {
        const property = fc.asyncProperty(historyArbitrary, async sessions => {
            await switchToNewPhone();
            await storeSessions(sessions);
            const text = await readSharedText(exportCsv());
            await app.dispatch(deleteAllData());
            await loadFile(text);
            const expected = sessions.map(session => ({
                ...session,
                name: 'Dusklatch',
                origin: 'imported',
                pauses: [],
                hadSelection: false,
            }));
            expect(await app.listStoredSessions()).toEqual(expected);
        });
        await fc.assert(property, PROPERTY_PARAMETERS);
    });
});

describe('backup and restore', () => {
    test('backup, Delete all data and restore give back the same records', async () => {
        const routineArbitrary = fc.record({
            id: fc.uuid(),
            enabled: fc.boolean(),
            windDownMin: fc.nat(120),
            repeatDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
            tagId: fc.constantFrom(null, TEST_TAG_IDS.a),
        });
        const settingsArbitrary = fc.record({ theme: fc.constantFrom('dark', 'light'), weekStart: fc.nat(6) });
        const property = fc.asyncProperty(
            historyArbitrary,
            fc.array(routineArbitrary, { maxLength: 2 }),
            settingsArbitrary,
            async (sessions, routineFields, settingsFields) => {
                await switchToNewPhone();
                await storeSessions(sessions);
                await app.dispatch(saveTag(TEST_TAG_IDS.a, 'Kitchen'));
                await app.dispatch(updateSettings(settingsFields));
                await Promise.all(routineFields.map(fields => app.addRoutine({ ...fields, selectionToken: null })));
                const { routines, tags, settings } = app.state.records;

                const text = await readSharedText(shareBackup());
                await app.dispatch(deleteAllData());
                await loadFile(text);
                await app.relaunch();

                expect(app.state.records).toMatchObject({ routines, tags, settings });
                expect(await app.listStoredSessions()).toEqual(sessions);
            },
        );
        await fc.assert(property, PROPERTY_PARAMETERS);
    });

    test('a version 1 backup restores whole', async () => {
        const text = readFixture('backup-v1.json');
        await loadFile(text);
        const { settings, tags, routines, sessions } = JSON.parse(text);
        expect(JSON.parse(await readSharedText(shareBackup()))).toMatchObject({ settings, tags, routines, sessions });
    });

    test('a routine restored on a phone that stood idle for months runs that night', async () => {
        await app.addRoutine();
        const text = await backUpAndSwitchPhone();
        await app.reopenAt('2027-06-01T20:00');
        await loadFile(text);
        await app.reopenAt('2027-06-02T08:00');
        expect(await app.listStoredSpans()).toEqual(['night 06-01T23:00 to 06-02T07:00']);
    });

    test('a backup holds no selection token, of a routine or of a session', async () => {
        await app.addRoutine();
        await app.passTimeUntil('2027-01-12T08:00');
        expect(JSON.parse(await readSharedText(shareBackup()))).toMatchObject({
            routines: [{ selectionToken: null }],
            sessions: [{ shieldApplied: true, rules: { selectionToken: null } }],
        });
    });

    test('a backup holds nothing about health', async () => {
        await app.dispatch(updateSettings({ healthConnected: true }));
        await app.dispatch(commit({ health: [] }));
        expect(await readSharedText(shareBackup())).not.toMatch(/health/i);
    });

    test('a token written into the file is not restored', async () => {
        await app.addRoutine();
        await loadFile((await backUpAndSwitchPhone()).replace('"selectionToken":null', '"selectionToken":"other"'));
        expect(app.state.records.routines).toMatchObject([{ selectionToken: null }]);
    });

    test('a routine does not keep a tag that is neither in the backup nor on the phone', async () => {
        await app.addRoutine(TAG_A_RULES);
        await app.dispatch(commit({ tags: [] }));
        await loadFile(await backUpAndSwitchPhone());
        expect(app.state.records.routines).toMatchObject([{ tagId: null, tagRequiredFor: [] }]);
    });

    test("a record that is on the phone keeps the phone's version", async () => {
        const { id } = await app.addRoutine();
        await storeSessions([buildSession({ note: 'before' })]);
        const text = await readSharedText(shareBackup());
        await app.dispatch(updateRoutine(id, { name: 'after' }));
        await storeSessions([buildSession({ note: 'after' })]);

        expect(await loadFile(text)).toMatchObject({ existingCount: 2 });
        expect(app.state.records.routines).toMatchObject([{ name: 'after' }]);
        expect(await app.listStoredSessions()).toMatchObject([{ note: 'after' }]);
    });

    test('a routine restored inside its window waits for its next start', async () => {
        await app.addRoutine();
        const text = await backUpAndSwitchPhone();
        await app.passTimeUntil('2027-01-11T23:30');
        await loadFile(text);
        expect(app.live).toBeNull();
        await app.reopenAt('2027-01-13T08:00');
        expect(await app.listStoredSpans()).toEqual(['night 01-12T23:00 to 01-13T07:00']);
    });

    test('a backup with a looser routine, and the live session as finished, changes neither', async () => {
        await app.addRoutine({ protectionOn: false });
        await storeSessions([buildSession({ id: 'LIVE_ID' })]);
        const text = await backUpAndSwitchPhone();
        const sessionId = await app.startRoutine(TAG_A_RULES);
        const liveBefore = app.live;

        await loadFile(text.replace('LIVE_ID', sessionId));
        expect(app.live).toEqual(liveBefore);
        expect(app.isShielded).toBe(true);
        expect(await app.listStoredSessions()).toEqual([]);
    });

    test('a routine that would preempt the live session is added switched off', async () => {
        await app.dispatch(saveTag(TEST_TAG_IDS.a, 'Kitchen'));
        await app.addRoutine(TAG_A_RULES);
        const text = await backUpAndSwitchPhone();
        const sessionId = await app.startRoutine(buildTimerFields(300));

        expect(await loadFile(text)).toMatchObject({ switchedOffNames: ['night'] });
        await app.passTimeUntil('2027-01-11T23:30');
        expect(app.live).toMatchObject({ id: sessionId });
    });

    test('a damaged record is counted, and the others are restored', async () => {
        await storeSessions([buildSession({ id: 'damaged', moodRating: 1 }), buildSession({ id: 'intact' })]);
        const text = (await backUpAndSwitchPhone()).replace('"moodRating":1', '"moodRating":9');
        const preview = await app.dispatch(previewFile(createFile(text)));
        expect(preview).toMatchObject({ backup: { damagedCount: 1 }, plan: { sessions: [{ id: 'intact' }] } });
    });

    test.each([
        ['damagedBackup', (text: string) => text.slice(0, -20)],
        ['newerBackup', (text: string) => text.replace('"version":1', '"version":2')],
    ])('a file refused as %s writes nothing', async (problem, editText) => {
        await storeSessions([buildSession()]);
        const text = editText(await backUpAndSwitchPhone());
        const { writeCount } = app.phone.storage;
        await expect(loadFile(text)).rejects.toMatchObject({ problem });
        expect(app.phone.storage.writeCount).toBe(writeCount);
    });
});

describe.each([
    ['restore', shareBackup],
    ['import', exportCsv],
])('the write of a %s', (_name, share) => {
    let preview: FilePreview;

    beforeEach(async () => {
        await storeSessions(
            [1, 2, 3].map(month => buildSession({ id: `m${month}`, actualStart: Date.UTC(2026, month, 9) })),
        );
        const text = await readSharedText(share());
        await switchToNewPhone();
        await storeSessions([buildSession()]);
        preview = await app.dispatch(previewFile(createFile(text)));
    });

    test('is one write for all months, so that it cannot stop half-way', async () => {
        const { writeCount } = app.phone.storage;
        await savePreview(preview);
        expect(app.phone.storage.writeCount).toBe(writeCount + 1);
        expect(await app.listStoredSessions()).toHaveLength(4);
    });

    test('changes nothing when it fails', async () => {
        app.phone.storage.setState({ failWrites: true });
        await expect(savePreview(preview)).rejects.toMatchObject({ code: 'saveFailed' });
        app.phone.storage.setState({ failWrites: false });
        await app.dispatch(updateSettings({ theme: 'light' }));
        expect(await app.listStoredSessions()).toEqual([buildSession()]);
    });

    test('changes nothing when it is cancelled', async () => {
        const cancel = () => Promise.reject(new ActionError('cancelled'));
        await expect(savePreview(preview, cancel)).rejects.toMatchObject({ code: 'cancelled' });
        expect(await app.listStoredSessions()).toEqual([buildSession()]);
    });
});

describe('previewFile', () => {
    test('refuses a file over the size limit without reading it', async () => {
        const file = { name: 'film.mov', sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
        await expect(app.dispatch(previewFile(file))).rejects.toMatchObject({ problem: 'tooLarge' });
        expect(file.readBytes).not.toHaveBeenCalled();
    });

    test('reports progress that never goes back', async () => {
        const onProgress = jest.fn();
        await app.dispatch(previewFile(createFile(readFixture('foqos.csv')), onProgress));
        const fractions = onProgress.mock.calls.flat();
        expect(fractions.length).toBeGreaterThan(2);
        expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    });
});
