import { getScheduleLengthMin } from '../routines/occurrences';
import type { LocalDate } from '../time/calendar';
import type { Interval } from '../time/interval';
import { DAY_MS, type Instant, MINUTE_MS } from '../time/units';
import { resolveLocalDateTime, type TimeOfDay, type TimeZone, toLocalDate, toTimeOfDay } from '../time/zone';
import type { FinishedSession } from './session';
import { getUnpausedMin } from './timing';

export interface Sleep extends Interval {
    asleepMin: number;
}

/** A sleep as the user enters it. It began at the last `startTime` before waking. */
export interface SleepTimes {
    wakeDate: LocalDate;
    startTime: TimeOfDay;
    endTime: TimeOfDay;
}

export type SleepProblem = 'sleepInFuture' | 'sleepTooFar' | 'sleepHasNoLength';

export function isSleepSession(session: FinishedSession): boolean {
    return session.type !== 'focus' && session.state === 'completed';
}

/** The sleep that a session adds to the figures. Corrected times replace both the session's times and its pauses. */
export function getSleep(session: FinishedSession): Sleep | null {
    const report = session.sleepReport;
    if (!isSleepSession(session) || report?.kind === 'notSlept') {
        return null;
    }
    if (report?.kind === 'corrected') {
        return { start: report.start, end: report.end, asleepMin: (report.end - report.start) / MINUTE_MS };
    }
    return { start: session.actualStart, end: session.end, asleepMin: getUnpausedMin(session) };
}

/** True for a session that ran on schedule, with no sign that the user took part. */
export function isUnattended(session: FinishedSession): boolean {
    return session.origin === 'schedule' && !session.attended && session.sleepReport === null;
}

/** The zone in which a session's times are entered: the phone's, unless the session happened in another. */
export function getSessionZone(session: FinishedSession, currentZone: TimeZone): TimeZone {
    const { actualStart, end, startOffsetMin, endOffsetMin } = session;
    if (currentZone(actualStart) === startOffsetMin && currentZone(end) === endOffsetMin) {
        return currentZone;
    }
    return instant => (instant < (actualStart + end) / 2 ? startOffsetMin : endOffsetMin);
}

export function toSleepTimes({ start, end }: Interval, zone: TimeZone): SleepTimes {
    return {
        wakeDate: toLocalDate(end, zone(end)),
        startTime: toTimeOfDay(start, zone(start)),
        endTime: toTimeOfDay(end, zone(end)),
    };
}

export function resolveSleepTimes(times: SleepTimes, zone: TimeZone): Interval {
    const localEnd = `${times.wakeDate}T${times.endTime}`;
    const lengthMin = times.startTime === times.endTime ? 0 : getScheduleLengthMin(times);
    return { start: resolveLocalDateTime(localEnd, zone, -lengthMin), end: resolveLocalDateTime(localEnd, zone) };
}

/** `sessionStart` is the start of the session being corrected, or the sleep's own start for a new one. */
export function findSleepProblem(sleep: Interval, sessionStart: Instant, now: Instant): SleepProblem | null {
    if (sleep.end <= sleep.start) {
        return 'sleepHasNoLength';
    }
    if (sleep.end > now) {
        return 'sleepInFuture';
    }
    return Math.abs(sleep.start - sessionStart) > DAY_MS ? 'sleepTooFar' : null;
}
