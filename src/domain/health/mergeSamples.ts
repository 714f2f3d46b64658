import { groupBy } from '../../utils/arrays';
import { averageValues } from '../../utils/statistics';
import { getSleepDate } from '../insights/sleepDate';
import type { LocalDate } from '../time/calendar';
import { clusterIntervals, mergeIntervals, sumIntervalMs } from '../time/interval';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { type TimeZone, toLocalDate } from '../time/zone';
import type { HealthDaily } from './healthDaily';
import type { HealthSamples, SleepSample, SleepStage, VitalKind, VitalSample } from './samples';

/** Samples that are closer than this belong to one sleep, so midnight does not split a night. */
const SLEEP_GAP_MS = 2 * HOUR_MS;

const ASLEEP_STAGES: SleepStage[] = ['asleep', 'core', 'deep', 'rem'];

/** Takes the union, because samples overlap even within one source. */
function measureStageMinutes(samples: readonly SleepSample[], stages: readonly SleepStage[]): number | null {
    const matching = samples.filter(({ stage }) => stages.includes(stage));
    return matching.length === 0 ? null : sumIntervalMs(mergeIntervals(matching)) / MINUTE_MS;
}

function buildHealthDay(date: LocalDate, sleep: readonly SleepSample[], vitals: readonly VitalSample[]): HealthDaily {
    const averageVital = (kind: VitalKind): number | null =>
        averageValues(vitals.filter(sample => sample.kind === kind).map(({ value }) => value))?.mean ?? null;
    return {
        date,
        asleepMin: measureStageMinutes(sleep, ASLEEP_STAGES),
        inBedMin: measureStageMinutes(sleep, ['inBed']),
        restingHr: averageVital('restingHr'),
        hrvSdnnMs: averageVital('hrvSdnnMs'),
        hrvRmssdMs: averageVital('hrvRmssdMs'),
        spo2Pct: averageVital('spo2Pct'),
        respRate: averageVital('respRate'),
    };
}

/** Reduces raw samples to one record for each local date that has a valid sample, oldest first. */
export function mergeHealthSamples(samples: HealthSamples, zone: TimeZone): HealthDaily[] {
    const validSleep = samples.sleep.filter(({ start, end }) => end > start);
    const validVitals = samples.vitals.filter(({ value }) => Number.isFinite(value) && value > 0);
    const sleepsByDate = groupBy(clusterIntervals(validSleep, SLEEP_GAP_MS), sleep => getSleepDate(sleep, zone));
    const vitalsByDate = groupBy(validVitals, ({ at }) => toLocalDate(at, zone(at)));
    return [...new Set([...sleepsByDate.keys(), ...vitalsByDate.keys()])].sort().map(date => {
        const sleep = sleepsByDate.get(date)?.flatMap(({ items }) => items) ?? [];
        return buildHealthDay(date, sleep, vitalsByDate.get(date) ?? []);
    });
}
