import type { FinishedSession } from '../domain/sessions/session';
import type { Permission } from './Permission';

/** Calendars sync off the phone, so an adapter never receives the note or the mood. */
export type CalendarSession = Pick<FinishedSession, 'name' | 'actualStart' | 'end'>;

export interface Calendar extends Permission {
    /** Resolves with the event's id, or with null when the phone has no writable calendar. */
    addEvent(session: CalendarSession): Promise<string | null>;
}
