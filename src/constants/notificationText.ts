import type { Occurrence } from '../domain/routines/occurrences';
import { requiresTag } from '../domain/tags/tagRules';
import type { Formatter } from '../domain/time/format';

export const SESSION_END_BODY = 'Your session has ended.';

export const PLAN_EXPIRY_NOTICE = {
    title: 'Open Dusklatch to keep your routines running',
    body: 'Your phone is about to run out of planned sessions. Opening the app plans the next ones.',
};

export function formatReminderBody({ routine, windDownStart, start, zone }: Occurrence, formatter: Formatter): string {
    const startText = formatter.formatTime(start, zone(start));
    if (requiresTag(routine, 'start')) {
        return `Due at ${startText}. Scan your tag to start.`;
    }
    return routine.windDownMin > 0
        ? `Wind down from ${formatter.formatTime(windDownStart, zone(windDownStart))}. Starts at ${startText}.`
        : `Starts at ${startText}.`;
}
