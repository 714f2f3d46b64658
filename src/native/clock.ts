import * as v from 'valibot';
import type { Clock } from '../device/Clock';
import { clockReadingSchema, utcOffsetSchema } from '../domain/fieldSchemas';
import { DAY_MS } from '../domain/time/units';
import type { TimeZone } from '../domain/time/zone';
import type { Spec } from './specs/NativeSystemClock';

/** Reads the zone from native code, because Hermes keeps using the zone that it cached before a change. */
export function createClock(nativeClock: Spec): Clock {
    const readOffsetMin: TimeZone = instant => v.parse(utcOffsetSchema, nativeClock.getUtcOffsetMin(instant));
    let current: { zoneId: string; zone: TimeZone } | undefined;

    return {
        getReading: () =>
            v.parse(clockReadingSchema, {
                wallMs: Date.now(),
                uptimeMs: Math.round(nativeClock.getUptimeMs()),
                bootId: nativeClock.getBootId(),
            }),
        getZone() {
            const zoneId = nativeClock.getZoneId();
            if (current?.zoneId !== zoneId) {
                current = { zoneId, zone: cacheOffsetsByDay(readOffsetMin) };
            }
            return current.zone;
        },
        setTimer(delayMs, callback) {
            const timer = setTimeout(callback, delayMs);
            return () => clearTimeout(timer);
        },
    };
}

/** Compiling a plan looks up thousands of offsets. Only a day that contains a transition needs a call for each. */
function cacheOffsetsByDay(zone: TimeZone): TimeZone {
    const offsetsByDay = new Map<number, number>();

    function getOffsetAtDayStart(dayIndex: number): number {
        const offsetMin = offsetsByDay.get(dayIndex) ?? zone(dayIndex * DAY_MS);
        offsetsByDay.set(dayIndex, offsetMin);
        return offsetMin;
    }

    return instant => {
        const dayIndex = Math.floor(instant / DAY_MS);
        const offsetMin = getOffsetAtDayStart(dayIndex);
        return offsetMin === getOffsetAtDayStart(dayIndex + 1) ? offsetMin : zone(instant);
    };
}
