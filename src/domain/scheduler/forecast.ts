import { listOccurrences, type Occurrence, startsAutomatically } from '../routines/occurrences';
import type { Routine } from '../routines/routine';
import type { LiveSession } from '../sessions/session';
import { getOwnEnd, getPhaseEnd, getUnlockDeadline, type SessionEnd } from '../sessions/timing';
import { shiftDate } from '../time/calendar';
import type { Instant } from '../time/units';
import { getDayStart, type TimeZone, toLocalDate } from '../time/zone';
import { isPending } from './cursors';
import { OccurrenceQueue } from './OccurrenceQueue';
import { PLAN_HORIZON_MS, type SchedulerState } from './schedulerState';

/** An occurrence as it will run, once overlaps are settled. */
export interface Run {
    occurrence: Occurrence;
    /** When the previous session ends. */
    freeAt: Instant;
    end: SessionEnd;
}

/** What will happen up to `horizon` if the user does nothing. */
export interface Forecast {
    live: { session: LiveSession; end: SessionEnd } | null;
    runs: Run[];
    /** The occurrences that another session holds off until their end. */
    displaced: Occurrence[];
    /** Null when no routine starts by itself, so that nothing lies beyond the forecast. */
    horizon: Instant | null;
}

export function forecastSessions(state: SchedulerState, routines: readonly Routine[], zone: TimeZone): Forecast {
    const { checkedAt, cursors } = state;
    const horizon = checkedAt + PLAN_HORIZON_MS;
    const schedules = routines.filter(startsAutomatically);
    const occurrences = listOccurrences(schedules, { start: checkedAt, end: horizon }, zone);
    const pending = occurrences.filter(occurrence => isPending(occurrence, cursors));
    const queue = new OccurrenceQueue(pending);
    const live = state.live && {
        session: state.live,
        end: queue.applyPreemption(state.live.rules, checkedAt, getOwnEnd(state.live)),
    };

    const runs: Run[] = [];
    let freeAt = live?.end.at ?? checkedAt;
    for (let occurrence = queue.takeNext(freeAt, Infinity); occurrence; occurrence = queue.takeNext(freeAt, Infinity)) {
        const end = queue.applyPreemption(occurrence.routine, freeAt, { at: occurrence.end, reason: 'elapsed' });
        runs.push({ occurrence, freeAt, end });
        freeAt = end.at;
    }
    const running = new Set(runs.map(run => run.occurrence));
    const displaced = pending.filter(occurrence => !running.has(occurrence));
    return { live, runs, displaced, horizon: schedules.length > 0 ? horizon : null };
}

/** The next instant at which a session changes by itself, or the date does. */
export function findNextBoundary(
    live: LiveSession | null,
    routines: readonly Routine[],
    now: Instant,
    zone: TimeZone,
): Instant {
    const midnight = getDayStart(shiftDate(toLocalDate(now, zone(now)), 1), zone);
    const boundaries = [
        ...listOccurrences(routines, { start: now, end: midnight }, zone).flatMap(({ windDownStart, start, end }) => [
            windDownStart,
            start,
            end,
        ]),
        ...(live ? [getOwnEnd(live).at, getPhaseEnd(live), getUnlockDeadline(live, now)] : []),
    ];
    return boundaries.reduce<Instant>((next, at) => (at !== null && at > now ? Math.min(next, at) : next), midnight);
}
