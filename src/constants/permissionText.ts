import type { SettingsPage } from '../device/System';
import type { AccessProblem } from '../domain/guard/authorization';
import type { ReadinessProblem } from '../domain/guard/readiness';
import type { PermissionName } from '../store/slices/deviceSlice';

interface PermissionText {
    label: string;
    /** Shown before the system's prompt. */
    reason: string;
    /** What does not work without it. */
    effectWhenOff: string;
    settingsPage: SettingsPage;
}

export const PERMISSION_TEXT: Record<PermissionName, PermissionText> = {
    screenTime: {
        label: 'Screen-time access',
        reason: 'It lets Dusklatch shield the apps and websites that you choose. Your choice stays on this phone.',
        effectWhenOff: 'Sessions run, but no app is shielded.',
        settingsPage: 'screenTime',
    },
    notifications: {
        label: 'Notifications',
        reason: 'Dusklatch reminds you to wind down and tells you when a session ends. The reminders come from this phone, not from a server.',
        effectWhenOff: 'Reminders are off because notifications are not allowed.',
        settingsPage: 'notifications',
    },
    alarms: {
        label: 'Alarms',
        reason: 'An alarm wakes you at the end of a session, even when the phone is silent.',
        effectWhenOff: 'A session can end with a notification, but not with an alarm.',
        settingsPage: 'exactAlarms',
    },
    usage: {
        label: 'Usage access',
        reason: 'It lets Insights show how often you pick up your phone and which apps you use most. The figures stay on this phone.',
        effectWhenOff: 'Insights has no screen-time report.',
        settingsPage: 'usageAccess',
    },
    calendar: {
        label: 'Calendar access',
        reason: "Dusklatch adds the session's name and times to your calendar. Your note and mood are never included.",
        effectWhenOff: "Sessions can't be added to your calendar.",
        settingsPage: 'app',
    },
    motion: {
        label: 'Motion access',
        reason: 'Dusklatch counts how often the phone moves during a night session. The count stays on this phone.',
        effectWhenOff: 'Phone movements are not counted.',
        settingsPage: 'app',
    },
};

export const ACCESS_PROBLEM_TEXT: Record<AccessProblem, string> = {
    passcodeRequired: 'Set a passcode for this phone, then try again.',
    invalidAccount: 'Sign in to iCloud on this phone, then try again.',
    conflictingApp: 'Another app already manages Screen Time on this phone.',
    restricted: 'A restriction on this phone prevents screen-time access.',
    networkRequired: 'Your phone needs a connection to grant this access. Connect, then try again.',
    serviceNotRunning: 'Dusklatch is switched on in Accessibility settings but is not running. Switch it off and on.',
    advancedProtection: "Advanced Protection is on, so Android doesn't allow Dusklatch to shield apps.",
};

export const NO_ACCESS_WARNING = 'Without screen-time access, no app will be shielded.';

export const READINESS_TEXT: Record<ReadinessProblem, { formatProblem: (routineName: string) => string; fix: string }> =
    {
        noAccess: { formatProblem: () => NO_ACCESS_WARNING, fix: 'Allow access' },
        noSelection: { formatProblem: name => `${name} has no apps to shield.`, fix: 'Choose apps' },
        selectionLost: {
            formatProblem: name => `This phone no longer has the apps chosen for ${name}.`,
            fix: 'Choose apps again',
        },
        guardFailed: { formatProblem: () => "Your phone didn't accept the shield's schedule.", fix: 'Try again' },
        notificationsOff: {
            formatProblem: () => "Notifications are off, so you won't be reminded.",
            fix: 'Allow notifications',
        },
        alarmsOff: { formatProblem: name => `The alarm for ${name} can't ring.`, fix: 'Allow alarms' },
        heldOff: {
            formatProblem: name => `${name} can't start until the current session ends.`,
            fix: 'Open the session',
        },
        alertsFailed: {
            formatProblem: () => "Your phone didn't accept a reminder or an alarm.",
            fix: 'Schedule them again',
        },
        timingInexact: { formatProblem: () => 'Reminders can arrive up to an hour late.', fix: 'Allow exact timing' },
        nfcOff: { formatProblem: () => "NFC is off, so your tag can't be scanned.", fix: 'Switch on NFC' },
    };
