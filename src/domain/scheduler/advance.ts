import type { AuthorizationState } from '../guard/authorization';
import type { GuardEvent } from '../guard/events';
import type { Occurrence } from '../routines/occurrences';
import type { Routine } from '../routines/routine';
import { type FinishedSession, getGuardKey, getSessionRef, type LiveSession } from '../sessions/session';
import { createLiveSession } from '../sessions/start';
import { getOwnEnd } from '../sessions/timing';
import { advancePhase, applyClockJump, finishSession, recordGuardEvent } from '../sessions/transitions';
import { type ClockReading, hasRebooted, measureClockJump } from '../time/clockReading';
import { HOUR_MS, type Instant } from '../time/units';
import type { TimeZone } from '../time/zone';
import { markTaken, reconcileCursors } from './cursors';
import { listDueOccurrences } from './dueOccurrences';
import { OccurrenceQueue } from './OccurrenceQueue';
import type { SchedulerState } from './schedulerState';

/** With nothing live, `checkedAt` alone is rewritten at most this often. */
const IDLE_CHECKPOINT_MS = HOUR_MS;

export interface SchedulerContext {
    routines: readonly Routine[];
    clock: ClockReading;
    zone: TimeZone;
    authorization: AuthorizationState;
    createId: () => string;
}

export interface SchedulerUpdate {
    /** The same object as before when there is nothing to save. */
    state: SchedulerState;
    finished: FinishedSession[];
}

export interface AdvanceResult extends SchedulerUpdate {
    /** Events about sessions that had finished before this call. */
    lateEvents: GuardEvent[];
}

/** The working copy that one call of `advanceScheduler` mutates. */
interface Replay extends Pick<SchedulerState, 'live' | 'anchor' | 'checkedAt' | 'checkedOffsetMin'> {
    context: SchedulerContext;
    queue: OccurrenceQueue;
    hasZoneChanged: boolean;
    /** The key of the window that the guard was still following at the reading being replayed. */
    followedKey: string | null;
    lastTakenByRoutine: Map<string, Occurrence>;
    finishedByGuardKey: Map<string, FinishedSession>;
    lateEvents: GuardEvent[];
}

/**
 * Applies everything that came due up to `context.clock`, each transition at its own due time.
 * Every guard event is also a clock reading, so jumps and travel are seen in the order in which they happened.
 */
export function advanceScheduler(
    state: SchedulerState,
    events: readonly GuardEvent[],
    context: SchedulerContext,
): AdvanceResult {
    const { routines, clock, zone } = context;
    const now = clock.wallMs;
    const newEvents = dropAppliedEvents(events, state.appliedEventIds);
    const cursors = reconcileCursors(state.cursors, routines, now, zone);
    const replay: Replay = {
        live: state.live,
        anchor: state.anchor,
        checkedAt: state.checkedAt,
        checkedOffsetMin: state.checkedOffsetMin,
        context,
        queue: new OccurrenceQueue(listDueOccurrences({ ...state, cursors }, routines, newEvents, now, zone)),
        hasZoneChanged:
            zone(state.checkedAt) !== state.checkedOffsetMin ||
            newEvents.some(event => zone(event.clock.wallMs) !== event.utcOffsetMin),
        followedKey: null,
        lastTakenByRoutine: new Map(),
        finishedByGuardKey: new Map(),
        lateEvents: [],
    };

    for (const event of newEvents) {
        replay.followedKey = event.type === 'lifted' ? null : event.key;
        if (!isBeforeAnchor(event.clock, replay.anchor)) {
            observeClock(replay, event.clock, event.utcOffsetMin);
        }
        applyEvent(replay, event);
    }
    replay.followedKey = null;
    observeClock(replay, clock, zone(now));
    // After the clock was set back, an occurrence that holds now may still be waiting.
    replay.checkedAt = now;
    runUntil(replay, now);

    const finished = [...replay.finishedByGuardKey.values()];
    const latest = finished[finished.length - 1];
    const next: SchedulerState = {
        live: replay.live && recordMissingAccess(replay.live, context),
        anchor: replay.live && (replay.anchor ?? clock),
        checkedAt: now,
        checkedOffsetMin: zone(now),
        cursors: [...replay.lastTakenByRoutine.values()].reduce(markTaken, cursors),
        appliedEventIds: newEvents.length > 0 ? events.map(event => event.id) : state.appliedEventIds,
        lastFinished: latest ? getSessionRef(latest) : state.lastFinished,
        reviewPending: latest ? latest.state === 'completed' : state.reviewPending,
    };
    return { state: latest || needsSaving(state, next) ? next : state, finished, lateEvents: replay.lateEvents };
}

function needsSaving(previous: SchedulerState, next: SchedulerState): boolean {
    const sinceCheckMs = next.checkedAt - previous.checkedAt;
    const isCheckpointDue =
        sinceCheckMs < 0 ||
        next.checkedOffsetMin !== previous.checkedOffsetMin ||
        (next.live === null && sinceCheckMs >= IDLE_CHECKPOINT_MS);
    const fields = ['live', 'anchor', 'cursors', 'appliedEventIds'] as const;
    return (isCheckpointDue && next.cursors.length > 0) || fields.some(field => next[field] !== previous[field]);
}

function dropAppliedEvents(events: readonly GuardEvent[], appliedIds: readonly string[]): GuardEvent[] {
    const eventsById = new Map(events.map(event => [event.id, event]));
    appliedIds.forEach(id => eventsById.delete(id));
    return [...eventsById.values()];
}

function isBeforeAnchor(reading: ClockReading, anchor: ClockReading | null): boolean {
    return anchor !== null && reading.bootId === anchor.bootId && reading.uptimeMs < anchor.uptimeMs;
}

function observeClock(replay: Replay, reading: ClockReading, offsetMin: number): void {
    const jumpMs = replay.anchor ? measureClockJump(replay.anchor, reading) : 0;
    if (jumpMs !== 0) {
        advanceLiveSession(replay, reading.wallMs - jumpMs);
        replay.live &&= applyClockJump(replay.live, jumpMs, reading.wallMs);
        replay.checkedAt = replay.live ? reading.wallMs : replay.checkedAt + jumpMs;
    }
    runUntil(replay, reading.wallMs);
    if (replay.live && (replay.anchor === null || jumpMs !== 0 || hasRebooted(replay.anchor, reading))) {
        replay.anchor = reading;
    }
    replay.checkedAt = Math.max(replay.checkedAt, reading.wallMs);
    replay.checkedOffsetMin = offsetMin;
}

function runUntil(replay: Replay, now: Instant): void {
    advanceLiveSession(replay, now);
    while (replay.live === null) {
        const occurrence = replay.queue.takeNext(replay.checkedAt, now);
        if (occurrence === null) {
            return;
        }
        replay.lastTakenByRoutine.set(occurrence.routine.id, occurrence);
        replay.live = createLiveSession({
            id: replay.context.createId(),
            origin: 'schedule',
            routine: occurrence.routine,
            occurrence,
            at: Math.max(occurrence.start, replay.checkedAt),
            zone: occurrence.zone,
            authorization: replay.context.authorization,
        });
        advanceLiveSession(replay, now);
    }
}

function advanceLiveSession(replay: Replay, now: Instant): void {
    const { live, queue } = replay;
    if (live === null) {
        return;
    }
    const end = queue.applyPreemption(live.rules, getEarliestPreemption(replay, live, now), getOwnEnd(live));
    if (end.at > now) {
        replay.live = advancePhase(live, now);
        return;
    }
    const endOffsetMin = estimateEndOffset(replay, live, end.at);
    replay.finishedByGuardKey.set(getGuardKey(live), finishSession(advancePhase(live, end.at), end, endOffsetMin));
    replay.live = null;
    replay.anchor = null;
    replay.checkedAt = end.at;
}

/** Travel moves a preempting schedule but not a pinned window, so the session lasts as long as the guard followed it. */
function getEarliestPreemption(
    { anchor, checkedAt, followedKey, hasZoneChanged }: Replay,
    live: LiveSession,
    now: Instant,
): Instant {
    if (!hasZoneChanged || anchor === null) {
        return checkedAt;
    }
    return followedKey === getGuardKey(live) ? Infinity : Math.max(checkedAt, now);
}

/** When the phone changed zone at an unknown time, assumes that it did so after the session. */
function estimateEndOffset(
    { anchor, checkedAt, checkedOffsetMin, context }: Replay,
    live: LiveSession,
    end: Instant,
): number {
    const [knownAt, knownOffsetMin] = anchor ? [checkedAt, checkedOffsetMin] : [live.actualStart, live.startOffsetMin];
    return context.zone(knownAt) === knownOffsetMin ? context.zone(end) : knownOffsetMin;
}

function applyEvent(replay: Replay, event: GuardEvent): void {
    const finished = replay.finishedByGuardKey.get(event.key);
    if (replay.live && getGuardKey(replay.live) === event.key) {
        replay.live = recordGuardEvent(replay.live, event.type, event.clock.wallMs);
    } else if (finished) {
        replay.finishedByGuardKey.set(event.key, recordGuardEvent(finished, event.type, event.clock.wallMs));
    } else {
        replay.lateEvents.push(event);
    }
}

/** The guard logs lost access only while its shield is up, so a loss during a pause is recorded here. */
function recordMissingAccess(live: LiveSession, { authorization, clock }: SchedulerContext): LiveSession {
    const lastEntry = live.guardLog[live.guardLog.length - 1];
    const isRecorded = lastEntry ? lastEntry.type === 'accessLost' : live.authStateAtStart !== 'authorized';
    return authorization === 'authorized' || !live.rules.protectionOn || isRecorded
        ? live
        : recordGuardEvent(live, 'accessLost', clock.wallMs);
}
