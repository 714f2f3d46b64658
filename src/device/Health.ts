import type { HealthSamples } from '../domain/health/samples';
import type { Interval } from '../domain/time/interval';

/** Read-only access to HealthKit or Health Connect. */
export interface Health {
    isAvailable(): Promise<boolean>;
    /** Resolves whatever the user answers. A refused type reads as empty. */
    requestAccess(): Promise<void>;
    readSamples(interval: Interval): Promise<HealthSamples>;
}
