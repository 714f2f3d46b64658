import type { Routine } from '../domain/routines/routine';
import type { Instant } from '../domain/time/units';
import type { Permission } from './Permission';

export interface ReminderOccurrence {
    /** Stable across reschedules. */
    id: string;
    /** Must be in the future. */
    fireAt: Instant;
    body: string;
}

export interface LocalNotification extends ReminderOccurrence {
    title: string;
}

export type ScheduleResult = 'scheduled' | 'denied';

export interface Reminders extends Permission {
    /** Schedules one notification per occurrence, titled with the routine's name. */
    schedule(routine: Pick<Routine, 'name'>, occurrences: ReminderOccurrence[]): Promise<ScheduleResult>;
    /** Schedules notifications that are not reminders: the end of a session, the expiry of the plan. */
    scheduleNotices(notices: LocalNotification[]): Promise<ScheduleResult>;
    /** Cancels all pending reminders and notices. */
    cancelAll(): Promise<void>;
    /** False when the system may deliver late, as Android does without the exact-alarm grant. */
    isTimingExact(): Promise<boolean>;
}
