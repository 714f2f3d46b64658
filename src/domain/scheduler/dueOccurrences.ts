import type { GuardEvent } from '../guard/events';
import {
    compareOccurrences,
    createOccurrence,
    listOccurrences,
    type Occurrence,
    startsAutomatically,
} from '../routines/occurrences';
import type { Routine } from '../routines/routine';
import { HOUR_MS, type Instant } from '../time/units';
import type { TimeZone } from '../time/zone';
import { isPending, isTaken } from './cursors';
import { PLAN_HORIZON_MS, type SchedulerState } from './schedulerState';

/** Covers the largest difference between two UTC offsets, and the queue's lookahead past a wind-down. */
const MARGIN_MS = 26 * HOUR_MS;

/** Lists the occurrences that catching up may start: those of the last plan, and those that hold now. */
export function listDueOccurrences(
    { checkedAt, cursors }: SchedulerState,
    routines: readonly Routine[],
    events: readonly GuardEvent[],
    now: Instant,
    zone: TimeZone,
): Occurrence[] {
    const schedules = routines.filter(startsAutomatically);
    const horizon = checkedAt + PLAN_HORIZON_MS;
    const firstEventByKey = new Map<string, GuardEvent>();
    let latestWallMs = now;
    for (const event of events) {
        firstEventByKey.set(event.key, firstEventByKey.get(event.key) ?? event);
        latestWallMs = Math.max(latestWallMs, event.clock.wallMs);
    }

    const range = { start: Math.min(checkedAt, now) - MARGIN_MS, end: Math.min(latestWallMs + MARGIN_MS, horizon) };
    const due: Occurrence[] = [];
    for (const occurrence of listOccurrences(schedules, range, zone)) {
        const event = firstEventByKey.get(occurrence.key);
        // Travel east can move a start to before its routine was saved. It still counts if the guard entered it.
        if (event ? !isTaken(occurrence, cursors) : isPending(occurrence, cursors)) {
            due.push(event ? resolveInEventZone(occurrence, event) : occurrence);
        }
    }
    for (const occurrence of now > horizon ? listOccurrences(schedules, { start: now, end: now }, zone) : []) {
        if (occurrence.windDownStart > horizon && isPending(occurrence, cursors)) {
            due.push({ ...occurrence, start: Math.max(occurrence.start, now) });
        }
    }
    return due.sort(compareOccurrences);
}

/** An offset says nothing about daylight saving later that night, so the end is the one that the guard pinned. */
function resolveInEventZone(occurrence: Occurrence, { clock, utcOffsetMin, until }: GuardEvent): Occurrence {
    if (occurrence.zone(clock.wallMs) === utcOffsetMin) {
        return until && until > occurrence.end ? { ...occurrence, end: until } : occurrence;
    }
    const resolved = createOccurrence(occurrence.routine, occurrence.date, () => utcOffsetMin);
    return { ...resolved, end: until ?? resolved.end };
}
