import type { Occurrence } from '../routines/occurrences';
import type { EndAlert, Routine } from '../routines/routine';
import { getGuardKey } from '../sessions/session';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '../time/units';
import type { TimeZone } from '../time/zone';
import { listNextOccurrences } from './cursors';
import type { Forecast } from './forecast';
import type { RoutineCursor } from './schedulerState';

// With the plan's expiry notice, these stay under the 64 pending notifications that iOS keeps.
const REMINDERS_PER_ROUTINE = 14;
const MAX_REMINDERS = 50;
const MAX_END_NOTICES = 12;

const MAX_ALARMS = 30;

/** The first that is still ahead applies. */
const EXPIRY_NOTICE_LEADS_MS = [3 * DAY_MS, HOUR_MS];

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

export interface AlertPlan {
    /** Also for a session with an alarm, in case the alarm cannot ring. */
    endNotices: PlannedEndAlert[];
    alarms: PlannedEndAlert[];
    /** When to ask the user to open the app, before the guard's windows, the alarms or the end notices run out. */
    expiryNoticeAt: Instant | null;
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

function createEndAlert({ key, routine }: Occurrence, fireAt: Instant): PlannedEndAlert {
    return { key, title: routine.name, kind: routine.endAlert, fireAt, isLive: false };
}

function listLiveEndAlerts({ live, runs: [nextRun] }: Forecast): PlannedEndAlert[] {
    if (live === null || live.end.reason === 'pauseTimeout' || live.end.reason === 'emergencyExit') {
        return [];
    }
    const { session, end } = live;
    const continuesOnSchedule =
        nextRun?.occurrence.routine.id === session.routineId && nextRun.occurrence.start < end.at;
    return continuesOnSchedule
        ? []
        : [
              {
                  key: getGuardKey(session),
                  title: session.name,
                  kind: session.rules.endAlert,
                  fireAt: end.at,
                  isLive: true,
              },
          ];
}

/** Soonest first. An alarm rings even when its session never gets to run, as the user relies on it to wake. */
function listEndAlerts(forecast: Forecast, now: Instant): PlannedEndAlert[] {
    return [
        ...listLiveEndAlerts(forecast),
        ...forecast.runs.map(({ occurrence, end }) => createEndAlert(occurrence, end.at)),
        ...forecast.displaced
            .map(occurrence => createEndAlert(occurrence, occurrence.end))
            .filter(({ kind }) => kind === 'alarm'),
    ]
        .filter(({ kind, fireAt }) => kind !== 'none' && fireAt > now)
        .sort((first, second) => first.fireAt - second.fireAt);
}

/** `planExpiresAt` is when the guard runs out of windows. */
export function planAlerts(forecast: Forecast, planExpiresAt: Instant | null, now: Instant): AlertPlan {
    const endAlerts = listEndAlerts(forecast, now);
    const alarms = endAlerts.filter(({ kind }) => kind === 'alarm');
    const expiresAt = Math.min(planExpiresAt ?? -Infinity, alarms[MAX_ALARMS]?.fireAt ?? Infinity);
    const noticeAt = EXPIRY_NOTICE_LEADS_MS.map(leadMs => expiresAt - leadMs).find(instant => instant > now);
    const firstSilentEnd =
        endAlerts.slice(MAX_END_NOTICES).find(({ kind }) => kind === 'notification')?.fireAt ?? Infinity;
    return {
        endNotices: endAlerts.slice(0, MAX_END_NOTICES),
        alarms: alarms.slice(0, MAX_ALARMS),
        expiryNoticeAt: noticeAt === undefined ? null : Math.min(noticeAt, firstSilentEnd - HOUR_MS),
    };
}
