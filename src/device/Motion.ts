import type { Interval } from '../domain/time/interval';
import type { Instant } from '../domain/time/units';
import type { Permission } from './Permission';

/** Counts phone movements. A count is null without permission, or when the intervals were not measured. */
export interface Motion extends Permission {
    /** Records until `until` on a system that keeps no motion history. A repeated call moves the deadline. */
    start(until: Instant): Promise<void>;
    /** Stops recording and counts the movements within `intervals`. */
    stop(intervals: Interval[]): Promise<number | null>;
    /** Counts without stopping. The system's history lags, so a later count can be higher. */
    countMovements(intervals: Interval[]): Promise<number | null>;
}
