import type { GuardEvent } from '../guard/events';
import type { Occurrence } from '../routines/occurrences';
import { type FinishedSession, getGuardKey, type LiveSession } from '../sessions/session';
import { createLiveSession } from '../sessions/start';
import { getOwnEnd, type SessionEnd } from '../sessions/timing';
import { advancePhase, applyClockJump, finishSession, recordGuardEvent } from '../sessions/transitions';
import { requiresTag } from '../tags/tagRules';
import { type ClockReading, hasRebooted, measureClockJump } from '../time/clockReading';
import type { Instant } from '../time/units';
import { listDueOccurrences } from './dueOccurrences';
import { OccurrenceQueue } from './OccurrenceQueue';
import type { SchedulerContext, SchedulerState } from './schedulerState';

/**
 * Steps through the time since the last check, one clock reading at a time. Every guard event is such a reading, so
 * clock jumps and travel are seen in the order in which they happened. It lives for one call of `advanceScheduler`.
 */
export class Replay {
    live: LiveSession | null;
    anchor: ClockReading | null;
    readonly taken: Occurrence[] = [];
    /** In the order in which the sessions finished. */
    readonly finishedByGuardKey = new Map<string, FinishedSession>();
    readonly lateEvents: GuardEvent[] = [];

    private checkedAt: Instant;
    private checkedOffsetMin: number;
    /** Whether a reading was taken while `live` was live. Otherwise it is known only from the schedule. */
    private isLiveObserved: boolean;
    /** The key of the window that the guard was following at the reading being replayed. */
    private followedKey: string | null = null;
    private readonly context: SchedulerContext;
    private readonly queue: OccurrenceQueue;
    /** Travel and clock jumps change how schedules overlap, so the guard's events then decide what was live. */
    private readonly hasLocalTimeMoved: boolean;

    constructor(state: SchedulerState, events: readonly GuardEvent[], context: SchedulerContext) {
        const { routines, clock, zone } = context;
        this.live = state.live;
        this.anchor = state.anchor;
        this.checkedAt = state.checkedAt;
        this.checkedOffsetMin = state.checkedOffsetMin;
        this.isLiveObserved = state.live !== null;
        this.context = context;
        this.queue = new OccurrenceQueue(listDueOccurrences(state, routines, events, clock.wallMs, zone));
        this.hasLocalTimeMoved =
            zone(state.checkedAt) !== state.checkedOffsetMin ||
            events.some(event => event.type === 'clockChanged' || zone(event.clock.wallMs) !== event.utcOffsetMin);
    }

    applyEvent(event: GuardEvent): void {
        const { type, key, clock } = event;
        const isBeforeAnchor = clock.bootId === this.anchor?.bootId && clock.uptimeMs < this.anchor.uptimeMs;
        if (!isBeforeAnchor) {
            this.followedKey = type === 'lifted' ? null : key;
            this.observeClock(clock, event.utcOffsetMin);
        }

        const finished = this.finishedByGuardKey.get(key);
        if (this.live && getGuardKey(this.live) === key) {
            this.live = recordGuardEvent(this.live, type, clock.wallMs);
        } else if (finished) {
            this.finishedByGuardKey.set(key, recordGuardEvent(finished, type, clock.wallMs));
        } else {
            this.lateEvents.push(event);
        }
    }

    advanceToPresent(): void {
        const { clock, zone } = this.context;
        this.followedKey = null;
        this.observeClock(clock, zone(clock.wallMs));
    }

    private observeClock(reading: ClockReading, offsetMin: number): void {
        const now = reading.wallMs;
        const jumpMs = this.anchor ? measureClockJump(this.anchor, reading) : 0;
        if (jumpMs !== 0) {
            this.applyJump(jumpMs, now);
        }
        // The clock can also have gone back across a reboot, where no jump is measured.
        this.checkedAt = Math.min(this.checkedAt, now);
        this.runUntil(now);
        if (this.hasLocalTimeMoved) {
            this.beginFollowedOccurrence(now);
        }
        const isFirstReadingOfLive = this.live !== null && !this.isLiveObserved;
        if (this.anchor === null || isFirstReadingOfLive || jumpMs !== 0 || hasRebooted(this.anchor, reading)) {
            this.anchor = reading;
        }
        this.isLiveObserved = this.live !== null;
        this.checkedAt = now;
        this.checkedOffsetMin = offsetMin;
    }

    /** The time that the clock skipped never passed, so no occurrence runs in it. */
    private applyJump(jumpMs: number, now: Instant): void {
        // A guard that entered a window after the jump has followed the new clock, and so does the replay.
        if (this.isLiveObserved || this.followedKey !== null) {
            this.advanceLiveSession(now - jumpMs);
        } else {
            this.runUntil(now - jumpMs);
        }
        this.live &&= applyClockJump(this.live, jumpMs, now);
        this.checkedAt = this.live ? now : this.checkedAt + jumpMs;
    }

    private runUntil(now: Instant): void {
        this.advanceLiveSession(now);
        while (this.live === null) {
            const occurrence = this.queue.takeNext(this.checkedAt, now);
            if (occurrence === null) {
                return;
            }
            this.beginOccurrence(occurrence, now);
        }
    }

    private beginFollowedOccurrence(now: Instant): void {
        const { live, followedKey } = this;
        const lastTaken = this.taken[this.taken.length - 1];
        const isLiveAssumed = live !== null && lastTaken !== undefined && live.guardLog.length === 0;
        const canTakeOver = live === null || isLiveAssumed || !requiresTag(live.rules, 'stop');
        const occurrence = followedKey !== null && canTakeOver ? this.queue.takeByKey(followedKey) : null;
        if (occurrence === null) {
            return;
        }
        if (isLiveAssumed) {
            // This replay began it from the schedule alone, and the guard shows that it has yet to run.
            this.taken.pop();
            this.queue.restoreOccurrence(lastTaken);
        } else if (live) {
            this.finishLiveSession(live, { at: now, reason: 'preempted' });
        }
        this.beginOccurrence(occurrence, now);
    }

    private beginOccurrence(occurrence: Occurrence, now: Instant): void {
        const { routine, start, zone } = occurrence;
        const { createId, authorization } = this.context;
        const at = Math.max(start, this.checkedAt);
        this.taken.push(occurrence);
        this.live = createLiveSession({
            id: createId(),
            origin: 'schedule',
            routine,
            occurrence,
            at,
            zone,
            authorization,
        });
        this.advanceLiveSession(now);
    }

    private advanceLiveSession(now: Instant): void {
        const { live } = this;
        if (live === null) {
            return;
        }
        const end = this.queue.applyPreemption(live.rules, this.getEarliestPreemption(live, now), getOwnEnd(live));
        if (end.at > now) {
            this.live = advancePhase(live, now);
        } else {
            this.finishLiveSession(live, end);
        }
    }

    private finishLiveSession(live: LiveSession, end: SessionEnd): void {
        const finished = finishSession(advancePhase(live, end.at), end, this.estimateEndOffset(live, end.at));
        this.finishedByGuardKey.set(getGuardKey(live), finished);
        this.live = null;
        this.isLiveObserved = false;
        this.checkedAt = end.at;
    }

    private getEarliestPreemption(live: LiveSession, now: Instant): Instant {
        if (this.hasLocalTimeMoved && this.followedKey === getGuardKey(live)) {
            return Infinity;
        }
        return this.hasLocalTimeMoved && this.isLiveObserved ? now : this.checkedAt;
    }

    /** When the phone changed zone at an unknown time, assumes that it did so after the session. */
    private estimateEndOffset(live: LiveSession, end: Instant): number {
        const { zone } = this.context;
        const [knownAt, knownOffsetMin] = this.isLiveObserved
            ? [this.checkedAt, this.checkedOffsetMin]
            : [live.actualStart, live.startOffsetMin];
        return zone(knownAt) === knownOffsetMin ? zone(end) : knownOffsetMin;
    }
}
