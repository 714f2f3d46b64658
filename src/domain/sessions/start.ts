import * as v from 'valibot';
import type { AuthorizationState } from '../guard/authorization';
import { createOccurrence, getScheduleLengthMin, isSchedule, type Occurrence } from '../routines/occurrences';
import { type Routine, type SessionRules, sessionRulesSchema } from '../routines/routine';
import { shiftDate } from '../time/calendar';
import { HOUR_MS, type Instant, MINUTE_MS } from '../time/units';
import { type TimeZone, toLocalDate } from '../time/zone';
import { createBlankSession, type LiveSession } from './session';

const EARLY_START_WINDOW_MS = 3 * HOUR_MS;

export interface SessionStart {
    id: string;
    origin: 'manual' | 'schedule';
    routine: Routine;
    /** Null for a session that runs for the routine's own length. */
    occurrence: Occurrence | null;
    at: Instant;
    zone: TimeZone;
    authorization: AuthorizationState;
}

// Catching up starts hundreds of sessions from the same few routines.
const rulesCache = new WeakMap<Routine, SessionRules>();

function getSessionRules(routine: Routine): SessionRules {
    const rules = rulesCache.get(routine) ?? v.parse(sessionRulesSchema, routine);
    rulesCache.set(routine, rules);
    return rules;
}

export function getRoutineLengthMin(routine: Routine): number {
    return isSchedule(routine) ? getScheduleLengthMin(routine) : (routine.durationMin ?? 0);
}

/** A scheduled session begins in wind-down, and a manual one is active at once. */
export function createLiveSession({
    id,
    origin,
    routine,
    occurrence,
    at,
    zone,
    authorization,
}: SessionStart): LiveSession {
    const identity = { id, origin, name: routine.name, type: routine.type, actualStart: at, startOffsetMin: zone(at) };
    return {
        ...createBlankSession(identity, occurrence?.end ?? at + getRoutineLengthMin(routine) * MINUTE_MS),
        state: origin === 'schedule' ? 'windDown' : 'active',
        routineId: routine.id,
        rules: getSessionRules(routine),
        occurrenceKey: occurrence?.key ?? null,
        plannedStart: occurrence?.start ?? at,
        authStateAtStart: authorization,
        hadSelection: routine.selectionToken !== null,
    };
}

/** Lists the occurrences that a start by hand at `now` could take, on any weekday, earliest first. */
export function listStartableOccurrences(routine: Routine, now: Instant, zone: TimeZone): Occurrence[] {
    if (!isSchedule(routine)) {
        return [];
    }
    const today = toLocalDate(now, zone(now));
    return [-1, 0, 1]
        .map(dayCount => createOccurrence(routine, shiftDate(today, dayCount), zone))
        .filter(({ start, end }) => start - EARLY_START_WINDOW_MS <= now && now < end);
}
