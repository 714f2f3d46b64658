import type { GuardEvent } from '../guard/events';
import { type FinishedSession, getSessionRef, type LiveSession } from '../sessions/session';
import { recordGuardEvent } from '../sessions/transitions';
import { HOUR_MS } from '../time/units';
import { markTaken, reconcileCursors } from './cursors';
import { Replay } from './Replay';
import type { SchedulerContext, SchedulerState } from './schedulerState';

/** With nothing live, `checkedAt` alone is rewritten at most this often. */
const IDLE_CHECKPOINT_MS = HOUR_MS;

export interface SchedulerUpdate {
    /** The same object as before when there is nothing to save. */
    state: SchedulerState;
    finished: FinishedSession[];
}

export interface AdvanceResult extends SchedulerUpdate {
    /** Events about sessions that had finished before this call. */
    lateEvents: GuardEvent[];
}

/** Applies everything that came due up to `context.clock`, each transition at its own due time. */
export function advanceScheduler(
    state: SchedulerState,
    events: readonly GuardEvent[],
    context: SchedulerContext,
): AdvanceResult {
    const { routines, clock, zone } = context;
    const now = clock.wallMs;
    const newEvents = dropAppliedEvents(events, state.appliedEventIds);
    const replay = new Replay(state, newEvents, context);
    newEvents.forEach(event => replay.applyEvent(event));
    replay.advanceToPresent();

    const finished = [...replay.finishedByGuardKey.values()];
    const lastTakenByRoutine = new Map(replay.taken.map(occurrence => [occurrence.routine.id, occurrence]));
    const cursors = [...lastTakenByRoutine.values()].reduce(markTaken, state.cursors);
    const latest = finished[finished.length - 1];
    const next: SchedulerState = {
        live: replay.live && recordMissingAccess(replay.live, context),
        anchor: routines.length > 0 || replay.live ? replay.anchor : null,
        checkedAt: now,
        checkedOffsetMin: zone(now),
        cursors: reconcileCursors({ cursors, live: replay.live }, routines, now, zone),
        appliedEventIds: newEvents.length > 0 ? events.map(event => event.id) : state.appliedEventIds,
        lastFinished: latest ? getSessionRef(latest) : state.lastFinished,
        reviewPending: latest ? latest.state === 'completed' : state.reviewPending,
    };
    // Renewing an idle anchor keeps small clock corrections from adding up to a jump.
    const renewed = next.live === null && next.anchor ? { ...next, anchor: clock } : next;
    return { state: latest || needsSaving(state, next) ? renewed : state, finished, lateEvents: replay.lateEvents };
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

/** The guard logs lost access only while its shield is up, so a loss during a pause is recorded here. */
function recordMissingAccess(live: LiveSession, { authorization, clock }: SchedulerContext): LiveSession {
    const lastEntry = live.guardLog[live.guardLog.length - 1];
    const isRecorded = lastEntry ? lastEntry.type === 'accessLost' : live.authStateAtStart !== 'authorized';
    return authorization === 'authorized' || !live.rules.protectionOn || isRecorded
        ? live
        : recordGuardEvent(live, 'accessLost', clock.wallMs);
}
