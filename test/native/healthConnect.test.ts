import type * as HealthConnect from 'react-native-health-connect';
import { DAY_MS, toIsoString } from '../../src/domain/time/units';
import { createHealthConnect, MAX_PAGE_COUNT } from '../../src/native/health/healthConnect';
import { createModuleStub, NOW } from './support';

const INTERVAL = { start: NOW - DAY_MS, end: NOW };
const TIME = toIsoString(NOW);

function createFixture(grantedType: string) {
    const readPage = jest.fn();
    const library = {
        initialize: jest.fn(),
        requestPermission: jest.fn(),
        getGrantedPermissions: async () => [{ accessType: 'read', recordType: grantedType }],
        async readRecords(recordType: string, { pageToken }: HealthConnect.ReadRecordsOptions) {
            if (recordType !== grantedType) {
                throw new Error(`No permission to read ${recordType}`);
            }
            return readPage(pageToken);
        },
    };
    return { library, readPage, health: createHealthConnect(createModuleStub<typeof HealthConnect>(library)) };
}

describe('createHealthConnect', () => {
    it('requests read access to five types', async () => {
        const { health, library } = createFixture('SleepSession');

        await health.requestAccess();

        expect(library.requestPermission).toHaveBeenCalledWith(
            Array(5).fill({ accessType: 'read', recordType: expect.any(String) }),
        );
    });

    it.each([
        ['RestingHeartRate', { beatsPerMinute: 54 }, 'restingHr', 54],
        ['HeartRateVariabilityRmssd', { heartRateVariabilityMillis: 48 }, 'hrvRmssdMs', 48],
        ['OxygenSaturation', { percentage: 97 }, 'spo2Pct', 97],
        ['RespiratoryRate', { rate: 14.5 }, 'respRate', 14.5],
    ])('reads %s when it is the only granted type', async (recordType, fields, kind, value) => {
        const { health, readPage } = createFixture(recordType);
        readPage.mockReturnValue({ records: [{ time: TIME, ...fields }] });

        expect(await health.readSamples(INTERVAL)).toEqual({ sleep: [], vitals: [{ kind, at: NOW, value }] });
    });

    it.each(['2027-01-08T22:00:00Z', '2027-01-08T22:00:00.000123456Z'])('parses the time %s', async time => {
        const { health, readPage } = createFixture('RespiratoryRate');
        readPage.mockReturnValue({ records: [{ time, rate: 14 }] });

        expect((await health.readSamples(INTERVAL)).vitals).toMatchObject([{ at: NOW }]);
    });

    it('drops a malformed record', async () => {
        const { health, readPage } = createFixture('RespiratoryRate');
        readPage.mockReturnValue({ records: [{ time: TIME }, { time: TIME, rate: 14 }] });

        expect((await health.readSamples(INTERVAL)).vitals).toMatchObject([{ value: 14 }]);
    });

    it.each([null, ''])('follows page tokens until one is %j', async lastToken => {
        const { health, readPage } = createFixture('RespiratoryRate');
        readPage.mockImplementation((pageToken?: string) =>
            pageToken === 'page-2'
                ? { records: [{ time: TIME, rate: 15 }], pageToken: lastToken }
                : { records: [{ time: TIME, rate: 14 }], pageToken: 'page-2' },
        );

        expect((await health.readSamples(INTERVAL)).vitals).toMatchObject([{ value: 14 }, { value: 15 }]);
    });

    it('stops at the page limit when the tokens never end', async () => {
        const { health, readPage } = createFixture('SleepSession');
        readPage.mockReturnValue({ records: [], pageToken: 'next' });

        await health.readSamples(INTERVAL);

        expect(readPage).toHaveBeenCalledTimes(MAX_PAGE_COUNT);
    });
});
