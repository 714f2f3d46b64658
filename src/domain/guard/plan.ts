import type { ClockReading } from '../time/clockReading';
import type { Instant } from '../time/units';
import type { LocalDateTime, TimeOfDay } from '../time/zone';

/** iOS allows 20 activities. Four are reserved: both ends of the pinned window, a backstop and the access probe. */
export const MAX_DAILY_WAKE_UPS = 16;

interface GuardWindow<Time> {
    key: string;
    /** The selection to shield. */
    token: string;
    /** The routine's name, shown on the shield. */
    title: string;
    from: Time;
    until: Time;
}

/** A future window. It follows the phone's zone until the guard enters it. */
export type ScheduledWindow = GuardWindow<LocalDateTime>;

/**
 * A window fixed to instants. No scheduled window is entered before it ends.
 * A session that shields nothing has `from` equal to `until`, and its `token` may be empty.
 */
export interface PinnedWindow extends GuardWindow<Instant> {
    /** The reading against which clock jumps are measured. */
    anchor: ClockReading;
}

/** A daily interval at both ends of which the system wakes the guard. */
export interface WakeUp {
    start: TimeOfDay;
    end: TimeOfDay;
}

export interface GuardPlan {
    live: PinnedWindow | null;
    /** Sorted by `from`. */
    scheduled: ScheduledWindow[];
    wakeUps: WakeUp[];
}

export const EMPTY_PLAN: GuardPlan = { live: null, scheduled: [], wakeUps: [] };
