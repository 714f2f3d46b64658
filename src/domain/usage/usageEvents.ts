import * as v from 'valibot';
import { type Interval, mergeIntervals } from '../time/interval';
import type { Instant } from '../time/units';

export const USAGE_EVENT_TYPES = [
    'resumed',
    'paused',
    'stopped',
    'unlocked',
    'screenOff',
    'shutdown',
    'startup',
] as const;

export const usageEventsSchema = v.array(
    v.object({
        type: v.picklist(USAGE_EVENT_TYPES),
        timestamp: v.number(),
        packageName: v.string(),
        /** The activity's class. Null for an event of the whole phone. */
        className: v.nullable(v.string()),
    }),
);

export type UsageEvent = v.InferOutput<typeof usageEventsSchema>[number];

/** Returns the disjoint foreground intervals of each package. `events` is sorted, oldest first. */
export function listForegroundIntervals(events: readonly UsageEvent[], now: Instant): Map<string, Interval[]> {
    const intervalsByPackage = new Map<string, Interval[]>();
    const resumeEvents = new Map<string, UsageEvent>();
    const pausedActivities = new Set<string>();

    const closeInterval = (activity: string, end: Instant): void => {
        const resumeEvent = resumeEvents.get(activity);
        if (resumeEvent && resumeEvent.timestamp < end) {
            const intervals = intervalsByPackage.get(resumeEvent.packageName) ?? [];
            intervals.push({ start: resumeEvent.timestamp, end });
            intervalsByPackage.set(resumeEvent.packageName, intervals);
        }
        resumeEvents.delete(activity);
    };
    const closeAllIntervals = (end: Instant): void =>
        [...resumeEvents.keys()].forEach(activity => closeInterval(activity, end));

    for (const event of events) {
        const activity = `${event.packageName}/${event.className}`;
        switch (event.type) {
            case 'resumed':
                closeInterval(activity, event.timestamp);
                resumeEvents.set(activity, event);
                break;
            case 'paused':
                closeInterval(activity, event.timestamp);
                pausedActivities.add(activity);
                break;
            case 'stopped':
                // A stop after a pause belongs to the paused instance, not to a newer one of the same class.
                if (!pausedActivities.has(activity)) {
                    closeInterval(activity, event.timestamp);
                }
                pausedActivities.delete(activity);
                break;
            case 'screenOff':
            case 'shutdown':
                closeAllIntervals(event.timestamp);
                break;
            case 'startup':
                // The phone lost power at an unknown time, so open intervals have no usable end.
                resumeEvents.clear();
                break;
        }
    }
    closeAllIntervals(now);

    return new Map([...intervalsByPackage].map(([packageName, intervals]) => [packageName, mergeIntervals(intervals)]));
}
