import type { GuardEventType } from '../guard/events';
import { sumIntervalMs } from '../time/interval';
import { type Instant, MINUTE_MS, SECOND_MS } from '../time/units';
import { type FinishedSession, type LiveSession, mapSessionInstants, type Session } from './session';
import { findOpenPause, getPauseDeadline, getUnlockDeadline, listClosedPauses, type SessionEnd } from './timing';

export const UNLOCK_MIN = 5;
export const EMERGENCY_EXIT_DELAY_MIN = 10;

export const ABANDON_LIMIT_MS = 60 * SECOND_MS;

/** Keeps recorded instants in order when the clock was set back. */
function clampToRecordedTime(session: Session, now: Instant): Instant {
    const lastPause = session.pauses[session.pauses.length - 1];
    return Math.max(now, lastPause?.end ?? lastPause?.start ?? session.actualStart);
}

/** Null when the number of pauses is unlimited. */
export function countPausesLeft({ rules, pauseCount }: LiveSession): number | null {
    return rules.pauseLimit === null ? null : rules.pauseLimit - pauseCount;
}

export function canPause(session: LiveSession): boolean {
    return session.state === 'active' && countPausesLeft(session) !== 0;
}

export function canUnlock(session: LiveSession, now: Instant): boolean {
    const { protectionOn, selectionToken, tagRequiredFor } = session.rules;
    const isOffered = protectionOn && selectionToken !== null && tagRequiredFor.includes('unlock');
    return isOffered && session.state === 'active' && getUnlockDeadline(session, now) === null;
}

/** Also ends a running unlock, so that the shield returns on resume. */
export function openPause(session: LiveSession, now: Instant, pause: { id: string; viaTag: boolean }): LiveSession {
    return {
        ...session,
        state: 'paused',
        pauses: [
            ...session.pauses,
            { ...pause, sessionId: session.id, start: clampToRecordedTime(session, now), end: null },
        ],
        pauseCount: session.pauseCount + 1,
        unlocks: session.unlocks.map(({ start, end }) => ({ start, end: Math.max(start, Math.min(end, now)) })),
    };
}

export function closePause(session: LiveSession, now: Instant): LiveSession {
    if (session.state !== 'paused') {
        return session;
    }
    const end = clampToRecordedTime(session, now);
    const closed = { ...session, pauses: session.pauses.map(pause => ({ ...pause, end: pause.end ?? end })) };
    return {
        ...closed,
        state: 'active',
        pausedTotalSec: Math.floor(sumIntervalMs(listClosedPauses(closed)) / SECOND_MS),
    };
}

export function beginUnlock(session: LiveSession, now: Instant): LiveSession {
    return { ...session, unlocks: [...session.unlocks, { start: now, end: now + UNLOCK_MIN * MINUTE_MS }] };
}

export function beginEmergencyExit(session: LiveSession, now: Instant): LiveSession {
    return { ...session, emergencyExitAt: session.emergencyExitAt ?? now + EMERGENCY_EXIT_DELAY_MIN * MINUTE_MS };
}

/** Applies the phase change that is due by `now`, at its own due time. */
export function advancePhase(session: LiveSession, now: Instant): LiveSession {
    if (session.state === 'windDown' && session.actualStart <= now) {
        return { ...session, state: 'active' };
    }
    const deadline = session.state === 'paused' ? getPauseDeadline(session) : null;
    return deadline !== null && deadline <= now ? closePause(session, deadline) : session;
}

function shiftSession<Shifted extends Session>(session: Shifted, deltaMs: number): Shifted {
    return deltaMs === 0 ? session : { ...session, ...mapSessionInstants(session, instant => instant + deltaMs) };
}

function sumClockJumpsMs(session: Session): number {
    return session.clockJumps.reduce((totalMs, jump) => totalMs + jump.deltaMs, 0);
}

/** Moves the whole session with the clock, which keeps its time left. `finishSession` moves it back. */
export function applyClockJump(session: LiveSession, deltaMs: number, now: Instant): LiveSession {
    const shifted = shiftSession(session, deltaMs);
    return { ...shifted, clockJumps: [...shifted.clockJumps, { at: now, deltaMs }] };
}

export function finishSession(session: LiveSession, { at, reason }: SessionEnd, offsetMin: number): FinishedSession {
    const pause = findOpenPause(session);
    const end = reason === 'pauseTimeout' && pause ? pause.start : clampToRecordedTime(session, at);
    const neverBegan = session.state === 'windDown';
    const isAbandoned = neverBegan || (reason === 'stopped' && end - session.actualStart <= ABANDON_LIMIT_MS);
    const finished: FinishedSession = {
        ...closePause(session, end),
        state: isAbandoned ? 'abandoned' : 'completed',
        actualStart: neverBegan ? at : session.actualStart,
        end: neverBegan ? at : end,
        endOffsetMin: offsetMin,
        endReason: reason,
    };
    return shiftSession(finished, -sumClockJumpsMs(session));
}

export function recordGuardEvent<Recorded extends Session>(
    session: Recorded,
    type: GuardEventType,
    wallMs: Instant,
): Recorded {
    const at = session.end === null ? wallMs : wallMs - sumClockJumpsMs(session);
    return {
        ...session,
        guardLog: [...session.guardLog, { type, at }],
        shieldApplied: session.shieldApplied || type === 'entered',
        unlockAttempts: session.unlockAttempts + (type === 'unlockPressed' ? 1 : 0),
    };
}
