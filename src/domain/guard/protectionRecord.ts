import type { FinishedSession } from '../sessions/session';
import { getExtendedEnd, listClosedPauses } from '../sessions/timing';
import { containsInstant, type Interval, sumIntervalMs } from '../time/interval';
import { SECOND_MS } from '../time/units';
import type { GuardEventType } from './events';

export const STRETCH_KINDS = {
    confirmed: 'shielded',
    paused: 'paused',
    unlocked: 'unlocked',
    notProtected: 'unprotected',
    noSelection: 'unprotected',
    noAccess: 'unprotected',
    endedEarly: 'unprotected',
    noEvidence: 'unconfirmed',
    guardStopped: 'unconfirmed',
} as const;

export type StretchCause = keyof typeof STRETCH_KINDS;
export type StretchKind = (typeof STRETCH_KINDS)[StretchCause];

export interface Stretch extends Interval {
    cause: StretchCause;
}

export interface ProtectionTotals {
    shieldedMs: number;
    /** Planned time that is known to have been shielded or not. */
    knownMs: number;
    unconfirmedMs: number;
}

/** The guard confirms a shield a moment after it was due. Such a gap is left out of the record. */
const CONFIRMATION_LATENCY_MS = 5 * SECOND_MS;

const CAUSE_AFTER_EVENT: Partial<Record<GuardEventType, StretchCause>> = {
    entered: 'confirmed',
    lifted: 'noEvidence',
    restarted: 'noEvidence',
    accessLost: 'noAccess',
};

/** These events show that the shield came down at an unknown time, so they confirm nothing before them. */
const CAUSE_BEFORE_INTERRUPTION: Partial<Record<GuardEventType, StretchCause>> = {
    entered: 'noEvidence',
    restarted: 'guardStopped',
    accessLost: 'noEvidence',
};

function getInitialCause({ authStateAtStart, hadSelection }: FinishedSession): StretchCause {
    if (authStateAtStart !== 'authorized') {
        return 'noAccess';
    }
    return hadSelection ? 'noEvidence' : 'noSelection';
}

/** Covers all time. A stretch is confirmed only between two events that both saw the shield up. */
function interpretGuardLog(session: FinishedSession): Stretch[] {
    const stretches: Stretch[] = [];
    let start = -Infinity;
    let cause = getInitialCause(session);
    for (const { type, at } of session.guardLog) {
        const end = Math.max(start, at);
        stretches.push({
            start,
            end,
            cause: cause === 'confirmed' ? (CAUSE_BEFORE_INTERRUPTION[type] ?? cause) : cause,
        });
        start = end;
        cause = CAUSE_AFTER_EVENT[type] ?? cause;
    }
    return [...stretches, { start, end: Infinity, cause: cause === 'confirmed' ? 'noEvidence' : cause }];
}

/** Overlapping stretches. Where two overlap, the earlier in the list applies. */
function listLayers(session: FinishedSession): Stretch[] {
    const always = { start: -Infinity, end: Infinity };
    return [
        { start: session.end, end: Infinity, cause: 'endedEarly' },
        ...listClosedPauses(session).map((pause): Stretch => ({ ...pause, cause: 'paused' })),
        ...session.unlocks.map((unlock): Stretch => ({ ...unlock, cause: 'unlocked' })),
        ...(session.rules?.protectionOn ? [] : [{ ...always, cause: 'notProtected' } as const]),
        ...interpretGuardLog(session),
    ];
}

/** Divides the session's planned time into consecutive stretches. Empty for a session that did not run here. */
export function buildProtectionTimeline(session: FinishedSession): Stretch[] {
    if (session.rules === null) {
        return [];
    }
    const wasCutShort =
        session.state === 'completed' && (session.endReason === 'stopped' || session.endReason === 'emergencyExit');
    const plannedEnd = wasCutShort ? Math.max(session.end, getExtendedEnd(session)) : session.end;
    const layers = listLayers(session);
    const edges = [...new Set([plannedEnd, ...layers.flatMap(({ start, end }) => [start, end])])]
        .filter(edge => edge > session.actualStart && edge <= plannedEnd)
        .sort((first, second) => first - second);

    const timeline: Stretch[] = [];
    for (const end of edges) {
        const previous = timeline[timeline.length - 1];
        const start = previous?.end ?? session.actualStart;
        const cause = layers.find(layer => containsInstant(layer, start))?.cause ?? 'noEvidence';
        if (previous?.cause === cause) {
            previous.end = end;
        } else {
            timeline.push({ start, end, cause });
        }
    }
    return timeline.filter(({ start, end, cause }) => cause !== 'noEvidence' || end - start >= CONFIRMATION_LATENCY_MS);
}

/** Sums the completed sessions that asked for protection. The protected share is `shieldedMs / knownMs`. */
export function sumProtection(sessions: readonly FinishedSession[]): ProtectionTotals {
    const counted = sessions
        .filter(session => session.state === 'completed' && session.rules?.protectionOn)
        .sort((first, second) => first.actualStart - second.actualStart);
    // Time given up by an early stop is planned time of the next session from that one's start.
    const stretches = counted.flatMap((session, index) => {
        const nextStart = counted[index + 1]?.actualStart ?? Infinity;
        return buildProtectionTimeline(session).map(stretch =>
            stretch.cause === 'endedEarly'
                ? { ...stretch, end: Math.max(stretch.start, Math.min(stretch.end, nextStart)) }
                : stretch,
        );
    });
    const sumKind = (kind: StretchKind): number =>
        sumIntervalMs(stretches.filter(({ cause }) => STRETCH_KINDS[cause] === kind));
    const unconfirmedMs = sumKind('unconfirmed');
    return { shieldedMs: sumKind('shielded'), knownMs: sumIntervalMs(stretches) - unconfirmedMs, unconfirmedMs };
}
