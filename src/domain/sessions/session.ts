import type { AuthorizationState } from '../guard/authorization';
import type { GuardEventType } from '../guard/events';
import type { SessionRules, SessionType } from '../routines/routine';
import { getMonth, type Month } from '../time/calendar';
import type { Interval } from '../time/interval';
import type { Instant } from '../time/units';
import { toLocalDate } from '../time/zone';

/** A scheduled session has no record yet: it is an `Occurrence`. */
export const SESSION_STATES = ['windDown', 'active', 'paused', 'completed', 'abandoned'] as const;
export const SESSION_ORIGINS = ['manual', 'schedule', 'added', 'imported'] as const;
export const END_REASONS = ['elapsed', 'stopped', 'preempted', 'pauseTimeout', 'emergencyExit'] as const;

export const NOTE_LENGTH = { min: 0, max: 2000 };
export const MOOD_RATING = { min: 1, max: 5 };

export type SessionState = (typeof SESSION_STATES)[number];
export type SessionOrigin = (typeof SESSION_ORIGINS)[number];
export type EndReason = (typeof END_REASONS)[number];

export interface Pause<Time = Instant> {
    id: string;
    sessionId: string;
    start: Time;
    end: Time | null;
    viaTag: boolean;
}

export interface GuardLogEntry<Time = Instant> {
    type: GuardEventType;
    at: Time;
}

/** What the user said about the sleep. A corrected interval starts within one day of the session's start. */
export type SleepReport<Time = Instant> =
    { kind: 'confirmed' } | { kind: 'notSlept' } | { kind: 'corrected'; start: Time; end: Time };

/** `Time` is an `Instant` in memory and an ISO 8601 string in storage. */
export interface Session<Time = Instant> {
    id: string;
    routineId: string | null;
    /** The routine's name at the start, or the name of the app that the session was imported from. */
    name: string;
    type: SessionType;
    state: SessionState;
    origin: SessionOrigin;
    /** Null for a session that was added or imported. */
    rules: SessionRules | null;
    occurrenceKey: string | null;
    plannedStart: Time;
    /** Excludes the pauses that extend a timer. */
    plannedEnd: Time;
    /** During wind-down, the instant at which the session becomes active. */
    actualStart: Time;
    end: Time | null;
    startOffsetMin: number;
    endOffsetMin: number | null;
    endReason: EndReason | null;
    /** Whether the user acted on the session while it ran. */
    attended: boolean;
    startedByTag: boolean;
    pauses: Pause<Time>[];
    /** Closed pauses only. An imported session has totals and no `pauses`. */
    pausedTotalSec: number;
    pauseCount: number;
    unlocks: Interval<Time>[];
    unlockAttempts: number;
    emergencyExitAt: Time | null;
    authStateAtStart: AuthorizationState;
    /** Whether apps were chosen. A backup drops `rules.selectionToken`, so that cannot tell. */
    hadSelection: boolean;
    shieldApplied: boolean;
    guardLog: GuardLogEntry<Time>[];
    clockJumps: { at: Time; deltaMs: number }[];
    sleepReport: SleepReport<Time> | null;
    moodRating: number | null;
    note: string;
    calendarEventId: string | null;
    motionRestlessCount: number | null;
}

export interface LiveSession extends Session {
    state: 'windDown' | 'active' | 'paused';
    rules: SessionRules;
}

export interface FinishedSession extends Session {
    state: 'completed' | 'abandoned';
    end: Instant;
    endOffsetMin: number;
}

/** Locates a finished session in storage. */
export interface SessionRef {
    id: string;
    month: Month;
}

export function getSessionMonth(session: Session): Month {
    return getMonth(toLocalDate(session.actualStart, session.startOffsetMin));
}

export function getSessionRef(session: Session): SessionRef {
    return { id: session.id, month: getSessionMonth(session) };
}

/** The key of the session's guard window. The guard knows a scheduled session before it has an id. */
export function getGuardKey(session: Session): string {
    return session.origin === 'schedule' && session.occurrenceKey !== null ? session.occurrenceKey : session.id;
}

/** Applies `convert` to every instant in `session`. */
export function mapSessionInstants<Time>(session: Session, convert: (instant: Instant) => Time): Session<Time> {
    const convertNullable = (instant: Instant | null): Time | null => (instant === null ? null : convert(instant));
    const convertInterval = ({ start, end }: Interval): Interval<Time> => ({
        start: convert(start),
        end: convert(end),
    });
    const { sleepReport } = session;
    return {
        ...session,
        plannedStart: convert(session.plannedStart),
        plannedEnd: convert(session.plannedEnd),
        actualStart: convert(session.actualStart),
        end: convertNullable(session.end),
        emergencyExitAt: convertNullable(session.emergencyExitAt),
        pauses: session.pauses.map(pause => ({
            ...pause,
            start: convert(pause.start),
            end: convertNullable(pause.end),
        })),
        unlocks: session.unlocks.map(convertInterval),
        guardLog: session.guardLog.map(({ type, at }) => ({ type, at: convert(at) })),
        clockJumps: session.clockJumps.map(({ at, deltaMs }) => ({ at: convert(at), deltaMs })),
        sleepReport:
            sleepReport?.kind === 'corrected' ? { kind: 'corrected', ...convertInterval(sleepReport) } : sleepReport,
    };
}

type SessionIdentity = Pick<Session, 'id' | 'name' | 'type' | 'origin' | 'actualStart' | 'startOffsetMin'>;

/** Returns an active session with no rules and nothing recorded. */
export function createBlankSession(identity: SessionIdentity, plannedEnd: Instant): Session {
    return {
        id: identity.id,
        routineId: null,
        name: identity.name,
        type: identity.type,
        state: 'active',
        origin: identity.origin,
        rules: null,
        occurrenceKey: null,
        plannedStart: identity.actualStart,
        plannedEnd,
        actualStart: identity.actualStart,
        end: null,
        startOffsetMin: identity.startOffsetMin,
        endOffsetMin: null,
        endReason: null,
        attended: false,
        startedByTag: false,
        pauses: [],
        pausedTotalSec: 0,
        pauseCount: 0,
        unlocks: [],
        unlockAttempts: 0,
        emergencyExitAt: null,
        authStateAtStart: 'unavailable',
        hadSelection: false,
        shieldApplied: false,
        guardLog: [],
        clockJumps: [],
        sleepReport: null,
        moodRating: null,
        note: '',
        calendarEventId: null,
        motionRestlessCount: null,
    };
}

/** Builds a completed session that did not run on this phone: one that is added or imported. */
export function createFinishedSession(
    fields: SessionIdentity & Pick<FinishedSession, 'end' | 'endOffsetMin'> & Partial<FinishedSession>,
): FinishedSession {
    return { ...createBlankSession(fields, fields.end), state: 'completed', ...fields };
}
