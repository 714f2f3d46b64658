import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FORMAT_VERSION } from '../../src/store/persistence/codec';
import { Repository } from '../../src/store/persistence/Repository';
import { ignoreError } from '../../src/utils/taskQueue';
import { MemoryStorage } from '../doubles/MemoryStorage';
import { launchTestApp } from '../support/TestApp';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_value, index) => index + 1);

function mapValues(record, convert) {
    return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

function readFixture(version) {
    return JSON.parse(readFileSync(path.join(__dirname, `../fixtures/storage/format-${version}.json`), 'utf8'));
}

describe.each(VERSIONS)('data stored in format %i', version => {
    const fixture = readFixture(version);
    let storage: MemoryStorage;

    beforeEach(async () => {
        storage = new MemoryStorage();
        await storage.setMany(mapValues(fixture, JSON.stringify));
    });

    test('keeps every field when it is loaded and saved again', async () => {
        const source = new Repository(storage, ignoreError);
        const months = await Promise.all((await source.listMonths()).map(month => source.loadMonth(month)));
        const copy = new MemoryStorage();
        await new Repository(copy, ignoreError).save({
            ...(await source.loadCore()),
            health: await source.loadHealth(),
            sessions: months.flat(),
        });

        const saved = mapValues(await copy.getMany(await copy.getAllKeys()), JSON.parse);
        expect(saved).toMatchObject({ ...fixture, format: FORMAT_VERSION });
    });

    test('launches with its live session', async () => {
        const app = await launchTestApp({ storageBackend: storage, now: Date.parse(fixture.scheduler.checkedAt) });
        expect(app.live).toMatchObject({ id: fixture.scheduler.live.id, state: 'paused' });
        expect(app.state.app.setAsideCount).toBe(0);
    });
});

test('a routine stored without its optional fields opens with them switched off', async () => {
    const defaults = {
        enabled: true,
        skipDate: null,
        override: null,
        awayUntil: null,
        rota: null,
        shieldInWindDown: false,
        spareTagIds: [],
        emergencyExit: false,
        pauseLengthMin: null,
        pauseLimit: null,
        noiseFadeMin: null,
        endAlert: 'none',
    };
    const [routine] = readFixture(1).routines;
    const storage = new MemoryStorage();
    await storage.setMany({
        routines: JSON.stringify([routine], (key, value) => (key in defaults ? undefined : value)),
    });
    const { routines } = await new Repository(storage, ignoreError).loadCore();
    expect(routines).toMatchObject([{ name: routine.name, ...defaults }]);
});
