import type { LocalNotification, ReminderOccurrence, Reminders, ScheduleResult } from '../../src/device/Reminders';
import { toIsoString } from '../../src/domain/time/units';
import type { ClockStandIn } from './ClockStandIn';
import { PermissionGated } from './PermissionStandIn';

const MAX_PENDING_NOTIFICATIONS = 64;

interface RemindersState {
    /** Sorted by `fireAt`. */
    pending: LocalNotification[];
    delivered: LocalNotification[];
    isTimingExact: boolean;
}

export class RemindersStandIn extends PermissionGated<RemindersState> implements Reminders {
    constructor(private readonly clock: ClockStandIn) {
        super({ pending: [], delivered: [], isTimingExact: true });
        clock.addSystemTask({ getDueAt: () => this.state.pending[0]?.fireAt ?? null, run: () => this.fireNext() });
    }

    schedule({ name }: { name: string }, occurrences: ReminderOccurrence[]) {
        return this.scheduleNotices(occurrences.map(occurrence => ({ ...occurrence, title: name })));
    }

    async scheduleNotices(notices: LocalNotification[]): Promise<ScheduleResult> {
        if (!this.permission.isGranted) {
            return 'denied';
        }
        const past = notices.find(notice => notice.fireAt <= this.clock.now);
        if (past) {
            throw new RangeError(`fireAt of "${past.id}" must be in the future, got ${toIsoString(past.fireAt)}`);
        }
        const pendingById = new Map([...this.state.pending, ...notices].map(notice => [notice.id, notice]));
        if (pendingById.size > MAX_PENDING_NOTIFICATIONS) {
            throw new RangeError(
                `${pendingById.size} pending notifications; the limit is ${MAX_PENDING_NOTIFICATIONS}`,
            );
        }
        this.setState({ pending: [...pendingById.values()].sort((a, b) => a.fireAt - b.fireAt) });
        return 'scheduled';
    }

    async cancelAll() {
        this.clock.runSystemTasks();
        this.setState({ pending: [] });
    }

    async isTimingExact() {
        return this.state.isTimingExact;
    }

    /** Fires the soonest pending notification. Without permission the system drops it. */
    fireNext(): void {
        const [next, ...pending] = this.state.pending;
        const shown = next && this.permission.isGranted ? [next] : [];
        this.setState({ pending, delivered: this.state.delivered.concat(shown) });
    }
}
