import type { Calendar, CalendarSession } from '../../src/device/Calendar';
import { PermissionGated } from './PermissionStandIn';

interface CalendarState {
    /** Each event holds every field that the app passed, so a test can see one that should have been left out. */
    events: (CalendarSession & { id: string })[];
    hasWritableCalendar: boolean;
}

export class CalendarStandIn extends PermissionGated<CalendarState> implements Calendar {
    constructor() {
        super({ events: [], hasWritableCalendar: true });
    }

    async addEvent(session: CalendarSession) {
        if (!this.permission.isGranted) {
            throw new Error(`Cannot add an event while calendar permission is "${this.permission.state.value}"`);
        }
        if (!this.state.hasWritableCalendar) {
            return null;
        }
        const id = `calendar-event-${this.state.events.length + 1}`;
        this.setState({ events: [...this.state.events, { ...session, id }] });
        return id;
    }
}
