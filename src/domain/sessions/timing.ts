import { containsInstant, type Interval, sumIntervalMs } from '../time/interval';
import { type Instant, MINUTE_MS } from '../time/units';
import type { EndReason, FinishedSession, LiveSession, Pause, Session } from './session';

const PAUSE_TIMEOUT_MS = 960 * MINUTE_MS;

export interface SessionEnd {
    at: Instant;
    reason: EndReason;
}

export function findOpenPause(session: Session): Pause | undefined {
    return session.pauses.find(pause => pause.end === null);
}

export function listClosedPauses(session: Session): Interval[] {
    return session.pauses.flatMap(({ start, end }) => (end === null ? [] : [{ start, end }]));
}

/** When the open pause ends by itself. Null when there is none, or when pauses have no length. */
export function getPauseDeadline(session: LiveSession): Instant | null {
    const pause = findOpenPause(session);
    const { pauseLengthMin } = session.rules;
    return pause && pauseLengthMin !== null ? pause.start + pauseLengthMin * MINUTE_MS : null;
}

export function getUnlockDeadline(session: LiveSession, now: Instant): Instant | null {
    return session.unlocks.find(unlock => containsInstant(unlock, now))?.end ?? null;
}

/** A session that took no occurrence runs for a length, so pauses move its end. */
export function runsAsTimer(session: Session): boolean {
    return session.occurrenceKey === null;
}

/** The planned end, moved by the closed pauses of a timer. */
export function getExtendedEnd(session: Session): Instant {
    return session.plannedEnd + (runsAsTimer(session) ? sumIntervalMs(listClosedPauses(session)) : 0);
}

function getUninterruptedEnd(session: LiveSession): SessionEnd {
    const pause = runsAsTimer(session) ? findOpenPause(session) : undefined;
    if (!pause) {
        return { at: getExtendedEnd(session), reason: 'elapsed' };
    }
    const deadline = getPauseDeadline(session);
    return deadline === null
        ? { at: pause.start + PAUSE_TIMEOUT_MS, reason: 'pauseTimeout' }
        : { at: getExtendedEnd(session) + deadline - pause.start, reason: 'elapsed' };
}

/** When and why the session ends if neither the user nor another routine ends it. */
export function getOwnEnd(session: LiveSession): SessionEnd {
    const end = getUninterruptedEnd(session);
    const { emergencyExitAt } = session;
    return emergencyExitAt !== null && emergencyExitAt < end.at
        ? { at: emergencyExitAt, reason: 'emergencyExit' }
        : end;
}

/** When the current phase ends by itself. Null for a pause with no length. */
export function getPhaseEnd(session: LiveSession): Instant | null {
    switch (session.state) {
        case 'windDown':
            return session.actualStart;
        case 'paused':
            return getPauseDeadline(session);
        case 'active':
            return getOwnEnd(session).at;
    }
}

export interface Countdown {
    remainingMs: number;
    /** 0 to 1. */
    elapsedFraction: number;
}

/** Counts down to the start during wind-down, and to the end afterwards. A paused timer stands still. */
export function getCountdown(session: LiveSession, now: Instant): Countdown {
    const isWindDown = session.state === 'windDown';
    const totalMs = isWindDown ? session.rules.windDownMin * MINUTE_MS : session.plannedEnd - session.actualStart;
    const target = isWindDown ? session.actualStart : getExtendedEnd(session);
    const frozenAt = runsAsTimer(session) ? findOpenPause(session)?.start : undefined;
    const untilExitMs = isWindDown ? Infinity : (session.emergencyExitAt ?? Infinity) - now;
    const remainingMs = Math.max(0, Math.min(target - (frozenAt ?? now), untilExitMs));
    return { remainingMs, elapsedFraction: totalMs > remainingMs ? 1 - remainingMs / totalMs : 0 };
}

/** Includes pauses and excludes wind-down. */
export function getDurationMin(session: FinishedSession): number {
    return (session.end - session.actualStart) / MINUTE_MS;
}

export function getUnpausedMin(session: FinishedSession): number {
    return Math.max(0, getDurationMin(session) - session.pausedTotalSec / 60);
}

/** The parts of the session between its pauses. */
export function listActiveIntervals(session: FinishedSession): Interval[] {
    const pauses = listClosedPauses(session);
    return [session.actualStart, ...pauses.map(pause => pause.end)]
        .map((start, index) => ({ start, end: pauses[index]?.start ?? session.end }))
        .filter(({ start, end }) => end > start);
}
