import type { HealthSamples } from '../../src/domain/health/samples';
import { connectHealth, disconnectHealth, refreshHealth } from '../../src/store/actions/healthActions';
import { deleteAllData, updateSettings } from '../../src/store/actions/settingsActions';
import { createBuilders } from '../domain/insights/builders';
import { launchTestApp, type TestApp, waitUntilIdle } from '../support/TestApp';

const { buildInterval } = createBuilders();
const SAMPLES: HealthSamples = {
    sleep: [{ stage: 'asleep', ...buildInterval('2027-01-10T23:00', '2027-01-11T06:00') }],
    vitals: [],
};
const EXPECTED_CACHE = [{ date: '2027-01-11', asleepMin: 420 }];

let app: TestApp;

async function readStoredCache() {
    const { health } = await app.phone.storage.backend.getMany(['health']);
    return JSON.parse(health ?? '[]');
}

/** Starts a refresh whose read stays pending until the returned function is called. */
async function startSlowRefresh() {
    let resolveRead: (samples: HealthSamples) => void;
    jest.spyOn(app.phone.health, 'readSamples').mockImplementationOnce(
        () => new Promise(resolve => (resolveRead = resolve)),
    );
    const refresh = app.dispatch(refreshHealth());
    await waitUntilIdle();
    return () => {
        resolveRead(SAMPLES);
        return refresh;
    };
}

beforeEach(async () => {
    app = await launchTestApp();
    app.phone.health.setState(SAMPLES);
});

test('nothing is read before Connect', async () => {
    const readSamples = jest.spyOn(app.phone.health, 'readSamples');
    await app.dispatch(refreshHealth());
    expect(readSamples).not.toHaveBeenCalled();
});

test('denied access connects with an empty cache', async () => {
    app.phone.health.permission.prompt.enqueue('denied');
    await app.dispatch(connectHealth());
    await app.dispatch(refreshHealth());
    expect(app.state.records).toMatchObject({ settings: { healthConnected: true }, health: [] });
});

test('a failed access request does not connect', async () => {
    app.phone.health.permission.prompt.enqueue(new Error('Simulated prompt failure'));
    await expect(app.dispatch(connectHealth())).rejects.toThrow('Simulated prompt failure');
    expect(app.state.records.settings.healthConnected).toBe(false);
});

describe('after Connect', () => {
    beforeEach(() => app.dispatch(connectHealth()));

    test('a refresh stores 30 days, with the whole of the first night', async () => {
        app.phone.health.setState({
            sleep: [
                { stage: 'asleep', ...buildInterval('2026-12-11T23:00', '2026-12-12T07:00') },
                { stage: 'core', ...buildInterval('2026-12-12T22:00', '2026-12-12T23:00') },
                { stage: 'deep', ...buildInterval('2026-12-12T23:00', '2026-12-13T06:00') },
                ...SAMPLES.sleep,
            ],
        });
        await app.dispatch(refreshHealth());
        expect(await readStoredCache()).toMatchObject([{ date: '2026-12-13', asleepMin: 480 }, ...EXPECTED_CACHE]);
    });

    test.each([
        ['Disconnect', [disconnectHealth]],
        ['Disconnect and a new Connect', [disconnectHealth, connectHealth]],
        ['Delete all data', [deleteAllData]],
    ])('a read that finishes after %s stores nothing', async (_description, actions) => {
        const finishRead = await startSlowRefresh();
        for (const createAction of actions) {
            await app.dispatch(createAction());
        }
        await finishRead();
        expect(await readStoredCache()).toEqual([]);
        expect(app.state.records.health ?? []).toEqual([]);
    });

    test('a read that finishes after an unrelated setting changed is stored', async () => {
        const finishRead = await startSlowRefresh();
        await app.dispatch(updateSettings({ theme: 'light' }));
        await finishRead();
        expect(await readStoredCache()).toMatchObject(EXPECTED_CACHE);
    });

    describe('and a refresh', () => {
        beforeEach(() => app.dispatch(refreshHealth()));

        test('an unchanged read writes nothing', async () => {
            const { writeCount } = app.phone.storage;
            await app.dispatch(refreshHealth());
            expect(app.phone.storage.writeCount).toBe(writeCount);
        });

        test('a failed read after a relaunch still shows the cache', async () => {
            await app.relaunch();
            app.phone.health.setState({ failReads: true });
            await expect(app.dispatch(refreshHealth())).rejects.toThrow('Simulated health read failure');
            expect(app.state.records.health).toMatchObject(EXPECTED_CACHE);
        });

        test('withdrawn access empties the cache', async () => {
            app.phone.health.permission.set('denied');
            await app.dispatch(refreshHealth());
            expect(await readStoredCache()).toEqual([]);
        });

        test('Disconnect clears the cache', async () => {
            await app.dispatch(disconnectHealth());
            expect(app.state.records).toMatchObject({ settings: { healthConnected: false }, health: [] });
            expect(await readStoredCache()).toEqual([]);
        });
    });
});
