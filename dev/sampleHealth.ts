import type { HealthSamples, SleepSample, SleepStage, VitalSample } from '../src/domain/health/samples';
import { shiftDate } from '../src/domain/time/calendar';
import type { Interval } from '../src/domain/time/interval';
import { type Instant, MINUTE_MS } from '../src/domain/time/units';
import { resolveLocalDateTime, type TimeZone, toLocalDate } from '../src/domain/time/zone';
import type { Platform } from '../test/doubles/PhoneContext';

const NIGHT_COUNT = 30;
const STAGES: SleepStage[] = ['core', 'deep', 'core', 'rem', 'core', 'deep', 'core', 'rem'];
const AWAKE_MS = 15 * MINUTE_MS;

/** Returns a repeatable whole number from `-amplitude` to `amplitude`. */
function getVariation(seed: number, amplitude: number): number {
    return Math.round(Math.sin(seed * 2.4) * amplitude);
}

/** A watch's stages, and a second app's record of the same sleep. Their sum is twice the true figure. */
function createStageSamples(inBed: Interval): SleepSample[] {
    const asleep = { start: inBed.start + AWAKE_MS, end: inBed.end - AWAKE_MS };
    const stageMs = (asleep.end - asleep.start) / STAGES.length;
    return [
        ...STAGES.map((stage, index) => {
            const start = asleep.start + index * stageMs;
            return { stage, start, end: start + stageMs };
        }),
        { stage: 'awake', start: asleep.end, end: inBed.end },
        { stage: 'asleep', ...asleep },
    ];
}

function createVitalSamples(at: Instant, seed: number, platform: Platform): VitalSample[] {
    return [
        { kind: 'restingHr', at, value: 58 + getVariation(seed, 3) },
        { kind: platform === 'ios' ? 'hrvSdnnMs' : 'hrvRmssdMs', at, value: 52 + getVariation(seed + 1, 9) },
        { kind: 'spo2Pct', at, value: 97 + getVariation(seed + 2, 1) },
        { kind: 'respRate', at, value: 14.5 + getVariation(seed + 3, 8) / 10 },
    ];
}

/** Creates the nights that ended before `now`. Every fourth night has an in-bed sample only, as without a watch. */
export function createSampleHealth(now: Instant, zone: TimeZone, platform: Platform): HealthSamples {
    const today = toLocalDate(now, zone(now));
    const samples: HealthSamples = { sleep: [], vitals: [] };

    for (let daysAgo = 1; daysAgo <= NIGHT_COUNT; daysAgo++) {
        const usualBedtime = resolveLocalDateTime(`${shiftDate(today, -daysAgo)}T23:00`, zone);
        const start = usualBedtime + getVariation(daysAgo, 30) * MINUTE_MS;
        const inBed = { start, end: start + (470 + getVariation(daysAgo * 2, 40)) * MINUTE_MS };
        if (inBed.end > now) {
            continue;
        }
        samples.sleep.push({ stage: 'inBed', ...inBed });
        if (daysAgo % 4 !== 0) {
            samples.sleep.push(...createStageSamples(inBed));
            samples.vitals.push(...createVitalSamples(inBed.end, daysAgo, platform));
        }
    }
    return samples;
}
