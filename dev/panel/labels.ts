import type { Platform } from '../../test/doubles/PhoneContext';
import type { TEST_TAG_TEXTS } from '../testTags';

// The browser tests find the panel's buttons by these labels.

export const PLATFORM_LABELS: Record<Platform, string> = { ios: 'iPhone', android: 'Android' };

export type TagName = keyof typeof TEST_TAG_TEXTS | 'unreadable';

export const TAG_LABELS: Record<TagName, string> = {
    a: 'Tag A',
    b: 'Tag B',
    forged: 'Forged tag',
    blank: 'Blank tag',
    unreadable: 'Unreadable tag',
};

/** Ascending. */
export const TIME_STEPS = [
    { label: '+1 min', minutes: 1 },
    { label: '+5 min', minutes: 5 },
    { label: '+30 min', minutes: 30 },
    { label: '+1 hour', minutes: 60 },
    { label: '+1 day', minutes: 24 * 60 },
    { label: '+1 week', minutes: 7 * 24 * 60 },
];
