import type { SessionRules } from '../routines/routine';
import { getGuardKey, type LiveSession } from '../sessions/session';
import { getPauseDeadline, getUnlockDeadline } from '../sessions/timing';
import type { Instant } from '../time/units';
import type { AuthorizationState } from './authorization';

/** The start of a shield that is already up. No clock that is set back can precede it. */
export const ALREADY_STARTED: Instant = 0;

/** The guard's answer to the latest `applyShield`, or to a `removeShield` that failed. */
export interface ShieldConfirmation {
    guardKey: string;
    result: 'on' | 'failed' | 'selectionLost' | 'liftFailed';
}

export type ShieldStatus =
    | ShieldConfirmation['result']
    | 'notProtected'
    | 'checking'
    | 'noAccess'
    | 'noSelection'
    | 'windDown'
    | 'paused'
    | 'unlocked';

export function getShieldToken(rules: SessionRules): string | null {
    return rules.protectionOn ? rules.selectionToken : null;
}

/** When the session's shield next goes up by itself. Null when it does not. */
export function getShieldStart(session: LiveSession, now: Instant): Instant | null {
    if (getShieldToken(session.rules) === null) {
        return null;
    }
    switch (session.state) {
        case 'windDown':
            return session.rules.shieldInWindDown ? ALREADY_STARTED : session.actualStart;
        case 'paused':
            return getPauseDeadline(session);
        case 'active':
            return getUnlockDeadline(session, now) ?? ALREADY_STARTED;
    }
}

/** Returns 'on' only when the guard has confirmed this session's shield. `authorization` is null until it is read. */
export function getShieldStatus(
    session: LiveSession,
    authorization: AuthorizationState | null,
    confirmation: ShieldConfirmation | null,
    now: Instant,
): ShieldStatus {
    if (!session.rules.protectionOn) {
        return 'notProtected';
    }
    if (authorization !== 'authorized') {
        return authorization === null ? 'checking' : 'noAccess';
    }
    if (session.rules.selectionToken === null) {
        return 'noSelection';
    }
    if (getShieldStart(session, now) !== ALREADY_STARTED && confirmation?.result !== 'liftFailed') {
        return session.state === 'active' ? 'unlocked' : session.state;
    }
    return confirmation?.guardKey === getGuardKey(session) ? confirmation.result : 'checking';
}
