import type { StretchCause, StretchKind } from '../domain/guard/protectionRecord';
import type { ShieldStatus } from '../domain/guard/shieldStatus';
import type { EndReason, LiveSession } from '../domain/sessions/session';

export const EMERGENCY_EXIT_SENTENCE = 'I cannot reach my tag, and this matters more than finishing my session';

export const PHASE_LABELS: Record<LiveSession['state'], string> = {
    windDown: 'Wind-down',
    active: 'Active',
    paused: 'Paused',
};

export const SHIELD_STATUS_LABELS: Record<ShieldStatus, string> = {
    on: 'Shield on',
    checking: 'Checking protection…',
    noAccess: 'Protection off: access not granted',
    noSelection: 'Protection off: no apps chosen',
    selectionLost: 'Protection off: the chosen apps were lost',
    failed: "Protection off: the shield didn't start",
    notProtected: 'No protection chosen',
    windDown: 'Shield starts after wind-down',
    paused: 'Shield off while paused',
    unlocked: 'Shield off while unlocked',
};

export const END_REASON_LABELS: Record<EndReason, string> = {
    elapsed: 'Ran to its end',
    stopped: 'You stopped it',
    preempted: 'Another routine took over',
    pauseTimeout: 'Left paused',
    emergencyExit: 'Emergency exit',
};

export const STRETCH_KIND_LABELS: Record<StretchKind, string> = {
    shielded: 'Shielded',
    paused: 'Paused',
    unlocked: 'Unlocked',
    unprotected: 'Unprotected',
    unconfirmed: 'Unconfirmed',
};

export const STRETCH_CAUSE_TEXT: Record<StretchCause, string> = {
    confirmed: 'Confirmed by your phone',
    paused: 'You paused the session',
    unlocked: 'You unlocked your apps',
    notProtected: 'Protection was not switched on',
    noSelection: 'No apps were chosen',
    noAccess: 'Access was not granted',
    endedEarly: 'The session ended early',
    noEvidence: 'Your phone reported nothing for this time',
    guardStopped: 'The guard stopped at some point, and restarted',
};
