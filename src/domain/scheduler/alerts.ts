import type { Occurrence } from '../routines/occurrences';
import type { EndAlert, Routine } from '../routines/routine';
import { getGuardKey } from '../sessions/session';
import { type Instant, MINUTE_MS } from '../time/units';
import type { TimeZone } from '../time/zone';
import { listNextOccurrences } from './cursors';
import type { Forecast } from './forecast';
import type { RoutineCursor } from './schedulerState';

// With the plan's expiry notice, these stay under the 64 pending notifications that iOS keeps.
const REMINDERS_PER_ROUTINE = 14;
const MAX_REMINDERS = 50;
const MAX_END_ALERTS = 12;

export interface Reminder {
    occurrence: Occurrence;
    fireAt: Instant;
}

export interface PlannedEndAlert {
    key: string;
    title: string;
    kind: EndAlert;
    fireAt: Instant;
    isLive: boolean;
}

/** Lists the future reminders, soonest first. */
export function listReminders(
    routines: readonly Routine[],
    cursors: readonly RoutineCursor[],
    now: Instant,
    zone: TimeZone,
): Reminder[] {
    return routines
        .flatMap(routine => {
            if (routine.reminderOffsetMin === null) {
                return [];
            }
            const leadMs = (routine.windDownMin + routine.reminderOffsetMin) * MINUTE_MS;
            return listNextOccurrences(
                routine,
                cursors,
                { after: now + leadMs, count: REMINDERS_PER_ROUTINE },
                zone,
            ).map(occurrence => ({ occurrence, fireAt: occurrence.start - leadMs }));
        })
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, MAX_REMINDERS);
}

/** Lists the alerts of the sessions that will run to their end, soonest first. */
export function listEndAlerts({ live, runs }: Forecast, now: Instant): PlannedEndAlert[] {
    const alerts: PlannedEndAlert[] = [];
    if (live?.end.reason === 'elapsed') {
        const { session, end } = live;
        alerts.push({
            key: getGuardKey(session),
            title: session.name,
            kind: session.rules.endAlert,
            fireAt: end.at,
            isLive: true,
        });
    }
    for (const {
        occurrence: { key, routine },
        end,
    } of runs) {
        if (end.reason === 'elapsed') {
            alerts.push({ key, title: routine.name, kind: routine.endAlert, fireAt: end.at, isLive: false });
        }
    }
    return alerts.filter(({ kind, fireAt }) => kind !== 'none' && fireAt > now).slice(0, MAX_END_ALERTS);
}
