import type { Occurrence, UpcomingRoutine } from '../routines/occurrences';
import type { Routine } from '../routines/routine';
import { OccurrenceQueue } from '../scheduler/OccurrenceQueue';
import type { LiveSession } from '../sessions/session';
import { getOwnEnd } from '../sessions/timing';
import type { AuthorizationState } from './authorization';
import { getShieldToken } from './shieldStatus';

export type ReadinessProblem =
    | 'noAccess'
    | 'noSelection'
    | 'selectionLost'
    | 'guardFailed'
    | 'notificationsOff'
    | 'alarmsOff'
    | 'nfcOff'
    | 'heldOff'
    | 'alertsFailed'
    | 'timingInexact';

export interface ReadinessIssue {
    problem: ReadinessProblem;
    /** The first routine that the problem affects. */
    routine: Routine;
}

/** A permission is null until it has been read. */
export interface DeviceReadiness {
    screenTime: AuthorizationState | null;
    notifications: AuthorizationState | null;
    alarms: AuthorizationState | null;
    isNfcOff: boolean;
    hasGuardFailed: boolean;
    haveAlertsFailed: boolean;
    isReminderTimingExact: boolean;
    lostTokens: readonly string[];
}

export function needsNotifications(routine: Routine): boolean {
    return routine.reminderOffsetMin !== null || routine.endAlert !== 'none';
}

function isMissing(permission: AuthorizationState | null): boolean {
    return permission !== null && permission !== 'authorized';
}

const CHECKS: [ReadinessProblem, (routine: Routine, device: DeviceReadiness) => boolean][] = [
    ['noAccess', (routine, device) => routine.protectionOn && isMissing(device.screenTime)],
    ['noSelection', routine => routine.protectionOn && routine.selectionToken === null],
    [
        'selectionLost',
        (routine, device) => routine.protectionOn && device.lostTokens.includes(routine.selectionToken ?? ''),
    ],
    ['guardFailed', (_routine, device) => device.hasGuardFailed],
    ['notificationsOff', (routine, device) => needsNotifications(routine) && isMissing(device.notifications)],
    [
        'alarmsOff',
        (routine, { alarms }) => routine.endAlert === 'alarm' && alarms !== 'unavailable' && isMissing(alarms),
    ],
    ['alertsFailed', (routine, device) => needsNotifications(routine) && device.haveAlertsFailed],
    ['timingInexact', (routine, device) => needsNotifications(routine) && !device.isReminderTimingExact],
    ['nfcOff', (routine, device) => routine.tagId !== null && device.isNfcOff],
];

/** Whether `live` makes `next` wait with the shield down, or keeps it from running at all. */
function isHeldOff(next: Occurrence, live: LiveSession): boolean {
    const liveEnd = new OccurrenceQueue([next]).applyPreemption(live.rules, live.actualStart, getOwnEnd(live)).at;
    const isShielding = getShieldToken(live.rules) !== null && live.state !== 'paused';
    return (
        live.routineId !== next.routine.id &&
        (liveEnd >= next.end || (liveEnd > next.start && next.routine.protectionOn && !isShielding))
    );
}

/** Lists what would stop a session from protecting or reminding. */
export function listReadinessIssues(
    upcoming: readonly UpcomingRoutine[],
    live: LiveSession | null,
    device: DeviceReadiness,
): ReadinessIssue[] {
    const getNextStart = ({ next }: UpcomingRoutine): number => next?.start ?? Number.MAX_SAFE_INTEGER;
    const soonestFirst = [...upcoming].sort((first, second) => getNextStart(first) - getNextStart(second));
    const findIssue = (
        problem: ReadinessProblem,
        isAffected: (candidate: UpcomingRoutine) => boolean,
    ): ReadinessIssue[] =>
        soonestFirst
            .filter(isAffected)
            .slice(0, 1)
            .map(({ routine }) => ({ problem, routine }));
    return [
        ...findIssue('heldOff', ({ next }) => next !== null && live !== null && isHeldOff(next, live)),
        // A failed guard call can also leave up the shield of a routine that is switched off.
        ...CHECKS.flatMap(([problem, isAffected]) =>
            findIssue(
                problem,
                ({ routine }) => (routine.enabled || problem === 'guardFailed') && isAffected(routine, device),
            ),
        ),
    ];
}
