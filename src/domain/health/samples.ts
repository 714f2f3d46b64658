import type { Interval } from '../time/interval';
import type { Instant } from '../time/units';

/** `core` is also Health Connect's light sleep. `asleep` is sleep of an unspecified stage. */
export type SleepStage = 'inBed' | 'awake' | 'asleep' | 'core' | 'deep' | 'rem';

/** Heart and respiratory rates are per minute. The other names end in their unit. */
export type VitalKind = 'restingHr' | 'hrvSdnnMs' | 'hrvRmssdMs' | 'spo2Pct' | 'respRate';

export interface SleepSample extends Interval {
    stage: SleepStage;
}

export interface VitalSample {
    kind: VitalKind;
    at: Instant;
    value: number;
}

/** Raw samples from every source: unsorted, and possibly overlapping. */
export interface HealthSamples {
    sleep: SleepSample[];
    vitals: VitalSample[];
}
