export const AUTHORIZATION_STATES = ['authorized', 'notDetermined', 'denied', 'unavailable'] as const;

/** The state of any system permission. */
export type AuthorizationState = (typeof AUTHORIZATION_STATES)[number];

export const ACCESS_PROBLEMS = [
    // iOS: the errors of a Family Controls request.
    'passcodeRequired',
    'invalidAccount',
    'conflictingApp',
    'restricted',
    'networkRequired',
    // Android: why the accessibility service is not connected.
    'serviceNotRunning',
    'advancedProtection',
] as const;

/** A known cause of missing screen-time access. */
export type AccessProblem = (typeof ACCESS_PROBLEMS)[number];
