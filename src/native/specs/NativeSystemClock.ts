import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Synchronous clock values that JavaScript cannot read. */
export interface Spec extends TurboModule {
    /** Time since boot, including device sleep. */
    getUptimeMs(): number;
    /** The same value that the guard writes to its events. */
    getBootId(): string;
    getZoneId(): string;
    /** The current zone's offset at `epochMs`, in minutes east of UTC. */
    getUtcOffsetMin(epochMs: number): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DusklatchSystemClock');
