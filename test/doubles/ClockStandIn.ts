import type { Clock } from '../../src/device/Clock';
import type { ClockReading } from '../../src/domain/time/clockReading';
import { HOUR_MS, type Instant } from '../../src/domain/time/units';
import { type LocalDateTime, resolveLocalDateTime } from '../../src/domain/time/zone';
import { Emitter } from './Emitter';
import { createNamedZone } from './namedZone';
import { StateHolder } from './StateHolder';

/** Work that the system does on time, whether or not the app is running. */
export interface SystemTask {
    getDueAt(): Instant | null;
    /** Must clear the due time, or move it past the present. */
    run(): void;
}

interface ClockState {
    /** Both offsets are relative to the time source. */
    wallOffsetMs: number;
    uptimeOffsetMs: number;
    bootCount: number;
    zoneId: string;
}

interface AppTimer {
    dueUptimeMs: number;
    callback: () => void;
}

const INITIAL_UPTIME_MS = HOUR_MS;

export function resolveTime(time: Instant | LocalDateTime, zoneId: string): Instant {
    return typeof time === 'number' ? time : resolveLocalDateTime(time, createNamedZone(zoneId));
}

export class ClockStandIn extends StateHolder<ClockState> implements Clock {
    /** Emits after the wall clock or the zone was changed. */
    readonly adjustments = new Emitter();
    readonly reboots = new Emitter();
    private readonly systemTasks: SystemTask[] = [];
    private readonly timers = new Set<AppTimer>();
    /** The time that the running system task sees. */
    private taskTime: Instant | null = null;

    /** `readTimeSource` is a constant in tests and `Date.now` in the preview. */
    constructor(
        private readonly readTimeSource: () => Instant,
        zoneId: string,
    ) {
        super({ wallOffsetMs: 0, uptimeOffsetMs: INITIAL_UPTIME_MS - readTimeSource(), bootCount: 1, zoneId });
    }

    get now(): Instant {
        return this.taskTime ?? this.readTimeSource() + this.state.wallOffsetMs;
    }

    get timerCount(): number {
        return this.timers.size;
    }

    getReading(): ClockReading {
        const { wallOffsetMs, uptimeOffsetMs, bootCount } = this.state;
        const wallMs = this.now;
        return { wallMs, uptimeMs: wallMs - wallOffsetMs + uptimeOffsetMs, bootId: `boot-${bootCount}` };
    }

    getZone() {
        return createNamedZone(this.state.zoneId);
    }

    setTimer(delayMs: number, callback: () => void) {
        const timer = { dueUptimeMs: this.getReading().uptimeMs + delayMs, callback };
        this.timers.add(timer);
        return () => {
            this.timers.delete(timer);
        };
    }

    clearTimers(): void {
        this.timers.clear();
    }

    addSystemTask(task: SystemTask): void {
        this.systemTasks.push(task);
    }

    /** Lets time pass. System tasks run at their due times, and the app's due timers fire once at the end. */
    advanceBy(durationMs: number): void {
        if (!Number.isInteger(durationMs) || durationMs < 0) {
            throw new RangeError(`durationMs must be a non-negative integer, got ${durationMs}`);
        }
        const { wallOffsetMs, uptimeOffsetMs } = this.state;
        this.setState({ wallOffsetMs: wallOffsetMs + durationMs, uptimeOffsetMs: uptimeOffsetMs + durationMs });
        this.runDueWork();
    }

    advanceTo(time: Instant | LocalDateTime): void {
        this.advanceBy(resolveTime(time, this.state.zoneId) - this.now);
    }

    /** Moves the wall clock and leaves uptime alone, which the app and the guard see as a jump. */
    setWallClock(time: Instant | LocalDateTime): void {
        this.adjust({ wallOffsetMs: resolveTime(time, this.state.zoneId) - this.readTimeSource() });
    }

    setZone(zoneId: string): void {
        this.adjust({ zoneId });
    }

    reboot(): void {
        this.runSystemTasks();
        this.setState({ uptimeOffsetMs: -this.readTimeSource(), bootCount: this.state.bootCount + 1 });
        this.reboots.emit();
    }

    /** Catches up with the time source: system tasks first, then the app's timers. */
    runDueWork(): void {
        this.runSystemTasks();
        const { uptimeMs } = this.getReading();
        const dueTimers = [...this.timers].filter(timer => timer.dueUptimeMs <= uptimeMs);
        for (const timer of dueTimers.sort((a, b) => a.dueUptimeMs - b.dueUptimeMs)) {
            // An earlier callback may have cancelled this timer.
            if (this.timers.delete(timer)) {
                timer.callback();
            }
        }
    }

    /** Runs each overdue system task as of its due time, or as of `notBefore` if that is later. */
    runSystemTasks(notBefore: Instant = -Infinity): void {
        const { now } = this;
        for (const task of this.systemTasks) {
            for (let dueAt = task.getDueAt(); dueAt !== null && dueAt <= now; dueAt = task.getDueAt()) {
                this.taskTime = Math.max(dueAt, notBefore);
                task.run();
                this.taskTime = null;
            }
        }
    }

    private adjust(patch: Partial<ClockState>): void {
        this.runSystemTasks();
        this.setState(patch);
        this.adjustments.emit();
        // The skipped time never passed, so what fell due in it happens now.
        this.runSystemTasks(this.now);
    }
}
