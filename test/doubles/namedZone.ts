import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '../../src/domain/time/units';
import type { TimeZone } from '../../src/domain/time/zone';

function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
    const cache = new Map<Key, Value>();
    return key => {
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(key);
            cache.set(key, value);
        }
        return value;
    };
}

/** Returns the zone of an IANA id. The same id always gives the same function. */
export const createNamedZone = memoize((zoneId: string): TimeZone => {
    if (Number.isNaN(tzOffset(zoneId, new Date(0)))) {
        throw new RangeError(`Unknown zoneId "${zoneId}"`);
    }
    const getOffset = memoize((epochMinute: number) => tzOffset(zoneId, new Date(epochMinute * MINUTE_MS)));

    // tzOffset formats a date through Intl, so only a day with a transition is looked up by the minute.
    return instant => {
        const dayStartMinute = Math.floor(instant / DAY_MS) * MINUTES_PER_DAY;
        const offsetMin = getOffset(dayStartMinute);
        const hasTransition = offsetMin !== getOffset(dayStartMinute + MINUTES_PER_DAY);
        return hasTransition ? getOffset(Math.floor(instant / MINUTE_MS)) : offsetMin;
    };
});
