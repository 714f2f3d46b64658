import { containsInstant, hasOverlap } from '../time/interval';
import { DAY_MS, type Instant } from '../time/units';
import type { TimeZone } from '../time/zone';
import { listOccurrences, type Occurrence } from './occurrences';
import type { Routine } from './routine';

const LOOKAHEAD_MS = 35 * DAY_MS;

/** A wind-down holds off a routine whose own wind-down begins during it. */
function isHeldOffByWindDown(waiting: Occurrence, live: Occurrence): boolean {
    return containsInstant({ start: live.windDownStart + 1, end: live.start }, waiting.windDownStart);
}

function hasConflict(first: Occurrence, second: Occurrence): boolean {
    return hasOverlap(first, second) || isHeldOffByWindDown(first, second) || isHeldOffByWindDown(second, first);
}

/** Returns the routines that would delay `routine`, or be delayed by it, in the coming weeks. */
export function findOverlappingRoutines(
    routine: Routine,
    routines: readonly Routine[],
    now: Instant,
    zone: TimeZone,
): Routine[] {
    const range = { start: now, end: now + LOOKAHEAD_MS };
    const ownOccurrences = listOccurrences([routine], range, zone);
    return routines.filter(
        other =>
            other.id !== routine.id &&
            listOccurrences([other], range, zone).some(theirs => ownOccurrences.some(own => hasConflict(own, theirs))),
    );
}
