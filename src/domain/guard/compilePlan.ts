import type { Forecast, Run } from '../scheduler/forecast';
import { getGuardKey } from '../sessions/session';
import type { ClockReading } from '../time/clockReading';
import type { Instant } from '../time/units';
import { resolveLocalDateTime, type TimeZone, toLocalDateTime } from '../time/zone';
import { type GuardPlan, MAX_DAILY_WAKE_UPS, type PinnedWindow, type ScheduledWindow, type WakeUp } from './plan';
import { getShieldStart, getShieldToken } from './shieldStatus';

export interface CompiledPlan {
    plan: GuardPlan;
    /** True when the plan stops before the horizon, at the first window that has no wake-up left. */
    isTruncated: boolean;
    /** When the guard runs out of windows unless the app is opened. Null when nothing is scheduled. */
    expiresAt: Instant | null;
}

/** `anchor` is the reading that the live session's instants are relative to. */
export function compilePlan(forecast: Forecast, anchor: ClockReading, now: Instant, zone: TimeZone): CompiledPlan {
    const scheduled: ScheduledWindow[] = [];
    const wakeUps = new Map<string, WakeUp>();
    let truncatedAt: Instant | null = null;

    for (const run of forecast.runs) {
        // The pinned window holds the first run off, and keeps doing so after a clock jump or travel.
        const window = compileRun(run, run === forecast.runs[0] ? -Infinity : run.freeAt, zone);
        if (window === null) {
            continue;
        }
        const wakeUp = { start: window.from.slice(11), end: window.until.slice(11) };
        const wakeUpKey = wakeUp.start + wakeUp.end;
        if (!wakeUps.has(wakeUpKey) && wakeUps.size === MAX_DAILY_WAKE_UPS) {
            truncatedAt = run.occurrence.windDownStart;
            break;
        }
        wakeUps.set(wakeUpKey, wakeUp);
        scheduled.push(window);
    }

    return {
        plan: { live: compileLiveWindow(forecast, anchor, now), scheduled, wakeUps: [...wakeUps.values()] },
        isTruncated: truncatedAt !== null,
        expiresAt: truncatedAt ?? forecast.horizon,
    };
}

function compileLiveWindow({ live }: Forecast, anchor: ClockReading, now: Instant): PinnedWindow | null {
    if (live === null) {
        return null;
    }
    const { session, end } = live;
    return {
        key: getGuardKey(session),
        token: getShieldToken(session.rules) ?? '',
        title: session.name,
        from: Math.min(getShieldStart(session, now) ?? end.at, end.at),
        until: end.at,
        anchor,
    };
}

function compileRun({ occurrence, end }: Run, notBefore: Instant, zone: TimeZone): ScheduledWindow | null {
    const { routine, key } = occurrence;
    const token = getShieldToken(routine);
    if (token === null) {
        return null;
    }
    const windDownStart = Math.max(occurrence.windDownStart, notBefore);
    const from =
        routine.shieldInWindDown && !isRepeatedLocalTime(windDownStart, zone)
            ? windDownStart
            : Math.max(occurrence.start, notBefore);
    return {
        key,
        token,
        title: routine.name,
        from: toLocalDateTime(from, zone(from)),
        until: toLocalDateTime(end.at, zone(end.at)),
    };
}

/** A local time cannot name the second pass through a repeated hour: the guard would shield an hour early. */
function isRepeatedLocalTime(instant: Instant, zone: TimeZone): boolean {
    return resolveLocalDateTime(toLocalDateTime(instant, zone(instant)), zone) !== instant;
}
