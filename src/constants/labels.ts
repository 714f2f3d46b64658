import type { AppCategory } from '../device/AppCatalog';
import type { AuthorizationState } from '../domain/guard/authorization';
import type { EndAlert, NoiseSound, RoutineMode, SessionType, TagAction } from '../domain/routines/routine';
import type { TextColor } from '../theme';

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
    night: 'Night',
    nap: 'Nap',
    flexible: 'Flexible',
    focus: 'Focus',
};

export const MODE_LABELS: Record<RoutineMode, string> = { schedule: 'Schedule', timer: 'Timer' };

export const NOISE_LABELS: Record<NoiseSound, string> = {
    none: 'None',
    white: 'White',
    pink: 'Pink',
    brown: 'Brown',
    rain: 'Rain',
};

export const TAG_ACTION_LABELS: Record<TagAction, string> = {
    start: 'Start',
    stop: 'Stop',
    pause: 'Pause',
    unlock: 'Unlock',
};

export const END_ALERT_LABELS: Record<EndAlert, string> = {
    none: 'Silent',
    notification: 'Notification',
    alarm: 'Alarm',
};

export const AUTHORIZATION_LABELS: Record<AuthorizationState | 'checking', string> = {
    authorized: 'Authorized',
    notDetermined: 'Not determined',
    denied: 'Denied',
    unavailable: 'Unavailable',
    checking: 'Checking…',
};

/** Indexed by the rating minus one. */
export const MOOD_LABELS = ['Rough', 'Poor', 'Okay', 'Good', 'Great'];

export const NOT_MEDICAL_NOTICE =
    'Dusklatch is not a medical device. It gives no diagnosis, treatment or emergency service. If your sleep or health worries you, talk to a doctor.';

export const AUTHORIZATION_COLORS: Record<keyof typeof AUTHORIZATION_LABELS, TextColor> = {
    authorized: 'positive',
    notDetermined: 'secondary',
    denied: 'caution',
    unavailable: 'secondary',
    checking: 'secondary',
};

export const APP_CATEGORY_LABELS: Record<AppCategory, string> = {
    social: 'Social and messaging',
    video: 'Video',
    game: 'Games',
    news: 'News',
    audio: 'Music and audio',
    image: 'Photos',
    maps: 'Maps and travel',
    productivity: 'Productivity',
    uncategorised: 'Uncategorised',
};
