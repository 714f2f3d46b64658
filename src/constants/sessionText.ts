import type { StretchCause, StretchKind } from '../domain/guard/protectionRecord';
import type { ShieldStatus } from '../domain/guard/shieldStatus';
import type { EndReason, FinishedSession, LiveSession } from '../domain/sessions/session';
import { getSessionZone, isUnattended } from '../domain/sessions/sleep';
import type { Formatter } from '../domain/time/format';
import type { Interval } from '../domain/time/interval';
import type { TimeZone } from '../domain/time/zone';

export const EMERGENCY_EXIT_SENTENCE = 'I cannot reach my tag, and this matters more than finishing my session';

export const PHASE_LABELS: Record<LiveSession['state'], string> = {
    windDown: 'Wind-down',
    active: 'Active',
    paused: 'Paused',
};

export const COUNTDOWN_CAPTIONS: Record<LiveSession['state'], string> = {
    windDown: 'until the start',
    active: 'remaining',
    paused: 'remaining',
};

export const SHIELD_STATUS_LABELS: Record<ShieldStatus, string> = {
    on: 'Shield on',
    checking: 'Checking protection…',
    noAccess: 'Protection off: access not granted',
    noSelection: 'Protection off: no apps chosen',
    selectionLost: 'Protection off: the chosen apps were lost',
    failed: "Protection off: the shield didn't start",
    liftFailed: "The shield didn't lift",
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

export function formatStopsFirst(sessionName: string): string {
    return `${sessionName} is running, and will be stopped first.`;
}

/** "23:00–07:00", in the local times at which the session happened. */
export function formatSessionSpan(
    session: FinishedSession,
    span: Interval,
    currentZone: TimeZone,
    formatter: Formatter,
): string {
    const zone = getSessionZone(session, currentZone);
    return `${formatter.formatTime(span.start, zone(span.start))}–${formatter.formatTime(span.end, zone(span.end))}`;
}

export function formatMood(rating: number): string {
    return `Mood ${rating} of 5`;
}

/** What sets a session apart from one that the user started and finished. */
export function listSessionMarks(session: FinishedSession): string[] {
    const marks: [string, boolean][] = [
        ['Abandoned', session.state === 'abandoned'],
        ['Emergency exit', session.endReason === 'emergencyExit'],
        ['Ran on schedule', isUnattended(session)],
        ['Corrected', session.sleepReport?.kind === 'corrected'],
        ['Not slept', session.sleepReport?.kind === 'notSlept'],
        ['Added by you', session.origin === 'added'],
        ['Imported', session.origin === 'imported'],
    ];
    return marks.filter(([, applies]) => applies).map(([mark]) => mark);
}
