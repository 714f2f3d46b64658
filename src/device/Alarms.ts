import type { Instant } from '../domain/time/units';
import type { LocalDateTime } from '../domain/time/zone';
import type { Permission } from './Permission';

export interface Alarm {
    id: string;
    title: string;
    fireAt: Instant;
    /** Set for a future occurrence, which follows the wall clock. Null for the live session, which is elapsed time. */
    localTime: LocalDateTime | null;
}

/** Alarms that ring through silent mode. The permission is `unavailable` where the system has none. */
export interface Alarms extends Permission {
    /** Replaces all pending alarms. One that is due or ringing is left to ring. */
    setAlarms(alarms: Alarm[]): Promise<void>;
}
