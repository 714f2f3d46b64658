import { groupBy } from '../../utils/arrays';
import { sumValues } from '../../utils/statistics';
import type { HealthDaily } from '../health/healthDaily';
import type { FinishedSession } from '../sessions/session';
import { getSessionZone, getSleep, isUnattended } from '../sessions/sleep';
import type { LocalDate } from '../time/calendar';
import type { TimeZone } from '../time/zone';
import { getClockMinute } from './clockMinutes';
import { compareLongestFirst, discountOverlaps, type TimedRecord } from './overlaps';
import { getSleepDate } from './sleepDate';

export const SLEEP_TYPES = ['night', 'flexible', 'nap'] as const;

export type SleepType = (typeof SLEEP_TYPES)[number];

/** A date with a sleep session, health sleep, or both. Naps count only in `sessionMin`. */
export interface SleepDay {
    date: LocalDate;
    sessionMin: Record<SleepType, number>;
    health: { asleepMin: number; inBedMin: number | null } | null;
    /** Health sleep if the day has any, and otherwise its sessions. */
    asleepMin: number | null;
    /** The wall-clock times of the longest session sleep, in minutes after midnight. */
    times: { bedtimeMinute: number; wakeMinute: number } | null;
    /** The rating of the longest session sleep that has one. */
    moodRating: number | null;
    /** True when `asleepMin` rests only on sessions that ran on schedule. */
    isUnattended: boolean;
}

interface SessionSleep extends TimedRecord {
    session: FinishedSession;
    zone: TimeZone;
}

function toSessionSleep(session: FinishedSession, currentZone: TimeZone): SessionSleep | null {
    const sleep = getSleep(session);
    if (sleep === null || sleep.asleepMin <= 0) {
        return null;
    }
    const { start, end, asleepMin } = sleep;
    return { start, end, minutes: asleepMin, session, zone: getSessionZone(session, currentZone) };
}

function isNap({ session }: SessionSleep): boolean {
    return session.type === 'nap';
}

/** A nap never takes time from a night that it overlaps. */
function compareSleepPriority(first: SessionSleep, second: SessionSleep): number {
    return Number(isNap(first)) - Number(isNap(second)) || compareLongestFirst(first, second);
}

function buildSleepDay(
    date: LocalDate,
    sleeps: readonly (SessionSleep & { countedMin: number })[],
    health: SleepDay['health'],
): SleepDay {
    const sumType = (type: SleepType): number =>
        sumValues(sleeps.filter(({ session }) => session.type === type).map(({ countedMin }) => countedMin));
    const sessionMin = { night: sumType('night'), flexible: sumType('flexible'), nap: sumType('nap') };
    const mainSleeps = sleeps.filter(sleep => !isNap(sleep)).sort(compareLongestFirst);
    const [longest = null] = mainSleeps;
    return {
        date,
        sessionMin,
        health,
        asleepMin: health?.asleepMin ?? (sessionMin.night + sessionMin.flexible || null),
        times: longest && {
            bedtimeMinute: getClockMinute(longest.start, longest.zone),
            wakeMinute: getClockMinute(longest.end, longest.zone),
        },
        moodRating: mainSleeps.find(({ session }) => session.moodRating !== null)?.session.moodRating ?? null,
        isUnattended: health === null && longest !== null && mainSleeps.every(({ session }) => isUnattended(session)),
    };
}

/** Lists the dates that have any sleep, oldest first. */
export function listSleepDays(
    sessions: readonly FinishedSession[],
    healthDays: readonly HealthDaily[],
    currentZone: TimeZone,
): SleepDay[] {
    const sleeps = sessions.flatMap(session => toSessionSleep(session, currentZone) ?? []);
    const sleepsByDate = groupBy(discountOverlaps(sleeps, compareSleepPriority), sleep =>
        getSleepDate(sleep, sleep.zone),
    );
    const healthByDate = new Map(
        healthDays.map(({ date, asleepMin, inBedMin }) => [date, asleepMin ? { asleepMin, inBedMin } : null]),
    );
    return [...new Set([...sleepsByDate.keys(), ...healthByDate.keys()])]
        .sort()
        .map(date => buildSleepDay(date, sleepsByDate.get(date) ?? [], healthByDate.get(date) ?? null))
        .filter(day => day.asleepMin !== null || day.sessionMin.nap > 0);
}
