import type { Routine } from '../routines/routine';
import type { AuthorizationState } from './authorization';

export type ReadinessProblem =
    'noAccess' | 'noSelection' | 'selectionLost' | 'guardFailed' | 'notificationsOff' | 'alarmsOff' | 'nfcOff';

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
    ['guardFailed', (routine, device) => routine.protectionOn && device.hasGuardFailed],
    ['notificationsOff', (routine, device) => needsNotifications(routine) && isMissing(device.notifications)],
    [
        'alarmsOff',
        (routine, { alarms }) => routine.endAlert === 'alarm' && alarms !== 'unavailable' && isMissing(alarms),
    ],
    ['nfcOff', (routine, device) => routine.tagId !== null && device.isNfcOff],
];

/** Lists what would stop a session from protecting or reminding. `routines` is ordered by next start. */
export function listReadinessIssues(routines: readonly Routine[], device: DeviceReadiness): ReadinessIssue[] {
    return CHECKS.flatMap(([problem, isAffected]) => {
        const routine = routines.find(candidate => candidate.enabled && isAffected(candidate, device));
        return routine ? [{ problem, routine }] : [];
    });
}
