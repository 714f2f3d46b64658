import type { Alarm, Alarms } from '../../src/device/Alarms';
import { resolveLocalDateTime } from '../../src/domain/time/zone';
import type { ClockStandIn } from './ClockStandIn';
import { PermissionGated } from './PermissionStandIn';

interface AlarmsState {
    /** Sorted by `fireAt`. */
    pending: Alarm[];
    /** Alarms that fired and were not dismissed. */
    ringing: Alarm[];
}

export class AlarmsStandIn extends PermissionGated<AlarmsState> implements Alarms {
    constructor(private readonly clock: ClockStandIn) {
        super({ pending: [], ringing: [] });
        clock.addSystemTask({ getDueAt: () => this.state.pending[0]?.fireAt ?? null, run: () => this.fireNext() });
        clock.adjustments.addListener(() => this.setPending(this.state.pending));
    }

    async setAlarms(alarms: Alarm[]) {
        this.clock.runSystemTasks();
        this.setPending(this.permission.isGranted ? alarms.filter(alarm => alarm.fireAt > this.clock.now) : []);
    }

    dismissRinging(): void {
        this.setState({ ringing: [] });
    }

    private setPending(alarms: Alarm[]): void {
        const zone = this.clock.getZone();
        const resolved = alarms.map(alarm =>
            alarm.localTime === null ? alarm : { ...alarm, fireAt: resolveLocalDateTime(alarm.localTime, zone) },
        );
        this.setState({ pending: resolved.sort((a, b) => a.fireAt - b.fireAt) });
    }

    private fireNext(): void {
        const { pending, ringing } = this.state;
        const fired = this.permission.isGranted ? pending.slice(0, 1) : [];
        this.setState({ pending: pending.slice(1), ringing: ringing.concat(fired) });
    }
}
