import type * as HealthConnect from 'react-native-health-connect';
import * as v from 'valibot';
import type { Health } from '../../device/Health';
import { instantSchema } from '../../domain/fieldSchemas';
import type { VitalKind, VitalSample } from '../../domain/health/samples';
import type { Interval } from '../../domain/time/interval';
import { toIsoString } from '../../domain/time/units';
import { parseValidItems } from '../validation';
import { parseSleepSessions } from './sleepSessions';

type NativeRecord = Record<string, unknown>;

interface VitalType {
    kind: VitalKind;
    recordType: HealthConnect.RecordType;
    /** The record's field that holds the value, already in the unit of `kind`. */
    valueField: string;
}

const VITAL_TYPES: VitalType[] = [
    { kind: 'restingHr', recordType: 'RestingHeartRate', valueField: 'beatsPerMinute' },
    { kind: 'hrvRmssdMs', recordType: 'HeartRateVariabilityRmssd', valueField: 'heartRateVariabilityMillis' },
    { kind: 'spo2Pct', recordType: 'OxygenSaturation', valueField: 'percentage' },
    { kind: 'respRate', recordType: 'RespiratoryRate', valueField: 'rate' },
];

const RECORD_TYPES = ['SleepSession' as const, ...VITAL_TYPES.map(({ recordType }) => recordType)];

/** A page holds 1,000 records, so this covers one record a minute for 30 days. */
export const MAX_PAGE_COUNT = 50;

const measurementSchema = v.object({ at: instantSchema, value: v.pipe(v.number(), v.finite()) });

export function createHealthConnect(healthConnect: typeof HealthConnect): Health {
    async function readAllPages(
        recordType: HealthConnect.RecordType,
        { start, end }: Interval,
    ): Promise<NativeRecord[]> {
        const pages: NativeRecord[][] = [];
        let pageToken: string | undefined;
        do {
            const page = await healthConnect.readRecords(recordType, {
                timeRangeFilter: { operator: 'between', startTime: toIsoString(start), endTime: toIsoString(end) },
                // Newest first, so that the page limit drops the oldest records.
                ascendingOrder: false,
                pageToken,
            });
            pages.push(page.records);
            // The last page's token is null, or an empty string before Android 14.
            pageToken = page.pageToken;
        } while (pageToken && pages.length < MAX_PAGE_COUNT);
        return pages.flat();
    }

    return {
        isAvailable: async () =>
            (await healthConnect.getSdkStatus()) === healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE,
        async requestAccess() {
            await healthConnect.initialize();
            await healthConnect.requestPermission(RECORD_TYPES.map(recordType => ({ accessType: 'read', recordType })));
        },
        async readSamples(interval) {
            await healthConnect.initialize();
            const grantedTypes = (await healthConnect.getGrantedPermissions()).map(({ recordType }) => recordType);
            // The user can grant each type separately, and a read of a refused type rejects.
            const readIfGranted = async (recordType: HealthConnect.RecordType): Promise<NativeRecord[]> =>
                grantedTypes.includes(recordType) ? readAllPages(recordType, interval) : [];

            const [sleepRecords, vitalsByType] = await Promise.all([
                readIfGranted('SleepSession'),
                Promise.all(VITAL_TYPES.map(async type => parseVitals(type, await readIfGranted(type.recordType)))),
            ]);
            return { sleep: parseSleepSessions(sleepRecords), vitals: vitalsByType.flat() };
        },
    };
}

function parseVitals({ kind, valueField }: VitalType, records: NativeRecord[]): VitalSample[] {
    const measurements = records.map(record => ({ at: record.time, value: record[valueField] }));
    return parseValidItems(measurementSchema, measurements).map(measurement => ({ kind, ...measurement }));
}
