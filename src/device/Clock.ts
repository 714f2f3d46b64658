import type { ClockReading } from '../domain/time/clockReading';
import type { TimeZone } from '../domain/time/zone';

export interface Clock {
    /** Both times are whole milliseconds. */
    getReading(): ClockReading;
    /** Returns the phone's current zone. The same function is returned until the zone changes. */
    getZone(): TimeZone;
    /** Calls `callback` once after `delayMs` of elapsed time. Returns a cancel function. */
    setTimer(delayMs: number, callback: () => void): () => void;
}
