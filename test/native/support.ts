import type { Clock } from '../../src/device/Clock';
import { createClock } from '../../src/native/clock';

export const NOW = Date.parse('2027-01-08T22:00:00.000Z');

/** Returns the real clock adapter, running on Jest's fake timers from `NOW`. */
export function createFakeTimerClock(): Clock {
    jest.useFakeTimers({ now: NOW });
    return createClock({
        getUptimeMs: () => Date.now() - NOW,
        getBootId: () => 'boot-1',
        getZoneId: () => 'UTC',
        getUtcOffsetMin: () => 0,
    });
}

/** Types the members that a test needs as the whole module. */
export function createModuleStub<Module>(members: Partial<Record<keyof Module, unknown>>): Module {
    return members as Module;
}
