import type { Motion } from '../../src/device/Motion';
import { containsInstant, hasOverlap, type Interval } from '../../src/domain/time/interval';
import type { Instant } from '../../src/domain/time/units';
import { PermissionGated } from './PermissionStandIn';
import type { PhoneContext } from './PhoneContext';

interface MotionState {
    movements: Instant[];
    /** The spans for which the app asked for a recording. */
    recordings: Interval[];
}

export class MotionStandIn extends PermissionGated<MotionState> implements Motion {
    constructor(private readonly context: PhoneContext) {
        super({ movements: [], recordings: [] });
    }

    get isRecording(): boolean {
        return this.state.recordings.some(recording => containsInstant(recording, this.context.clock.now));
    }

    /** iOS keeps a motion history. Android measures only while recording. */
    private get hasHistory(): boolean {
        return this.context.platform === 'ios';
    }

    async start(until: Instant) {
        if (this.permission.isGranted) {
            this.endRecording();
            this.setState({ recordings: [...this.state.recordings, { start: this.context.clock.now, end: until }] });
        }
    }

    stop(intervals: Interval[]) {
        this.endRecording();
        return this.countMovements(intervals);
    }

    async countMovements(intervals: Interval[]) {
        const { movements, recordings } = this.state;
        const wasRecorded = intervals.some(interval => recordings.some(recording => hasOverlap(recording, interval)));
        if (!this.permission.isGranted || !(this.hasHistory || wasRecorded)) {
            return null;
        }
        return movements.filter(instant => intervals.some(interval => containsInstant(interval, instant))).length;
    }

    movePhone(): void {
        if (this.hasHistory || this.isRecording) {
            this.setState({ movements: [...this.state.movements, this.context.clock.now] });
        }
    }

    private endRecording(): void {
        const { now } = this.context.clock;
        this.setState({
            recordings: this.state.recordings.map(({ start, end }) => ({ start, end: Math.min(end, now) })),
        });
    }
}
