import type { System } from '../../src/device/System';
import type { ClockStandIn } from './ClockStandIn';

export type Platform = System['platform'];

/** What the stand-ins of one phone share. */
export interface PhoneContext {
    platform: Platform;
    clock: ClockStandIn;
}
