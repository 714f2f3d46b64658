import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { requiresTag } from '../tags/tagRules';
import { formatLocalDate, type LocalDate } from '../time/calendar';
import type { Interval } from '../time/interval';
import { DAY_MS, type Instant, MINUTE_MS, MINUTES_PER_DAY } from '../time/units';
import {
    type LocalDateTime,
    resolveLocalDateTime,
    type TimeOfDay,
    type TimeZone,
    toLocalDate,
    toMinuteOfDay,
} from '../time/zone';
import type { Routine } from './routine';

export interface Schedule extends Routine {
    startTime: TimeOfDay;
    endTime: TimeOfDay;
}

/** One run of a schedule, as planned. Its interval excludes wind-down. */
export interface Occurrence extends Interval {
    key: string;
    routine: Schedule;
    /** Ignores an override. */
    usualStart: LocalDateTime;
    /** The date of `usualStart`. */
    date: LocalDate;
    windDownStart: Instant;
    /** The zone in which the instants were resolved. */
    zone: TimeZone;
}

export interface UpcomingRoutine {
    routine: Routine;
    /** Null for a timer, and for a schedule that is switched off. */
    next: Occurrence | null;
}

export function isSchedule(routine: Routine): routine is Schedule {
    return routine.mode === 'schedule';
}

export function startsAutomatically(routine: Routine): boolean {
    return isSchedule(routine) && routine.enabled && !requiresTag(routine, 'start');
}

/** The wall-clock length. Equal times are 24 hours apart. */
export function getScheduleLengthMin({ startTime, endTime }: Pick<Schedule, 'startTime' | 'endTime'>): number {
    const differenceMin = toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
    return differenceMin > 0 ? differenceMin : differenceMin + MINUTES_PER_DAY;
}

/** Takes the shorter way round the clock: 01:00 in place of 23:00 is two hours later, not that morning. */
function getStartShiftMin(usualTime: TimeOfDay, otherTime: TimeOfDay): number {
    const laterByMin = getScheduleLengthMin({ startTime: usualTime, endTime: otherTime });
    return laterByMin <= MINUTES_PER_DAY / 2 ? laterByMin : laterByMin - MINUTES_PER_DAY;
}

/** Builds the occurrence of `date`, whether or not the schedule repeats on that date. */
export function createOccurrence(routine: Schedule, date: LocalDate, zone: TimeZone): Occurrence {
    const times = routine.override?.date === date ? routine.override : routine;
    const usualStart = `${date}T${routine.startTime}`;
    const shiftMin = times === routine ? 0 : getStartShiftMin(routine.startTime, times.startTime);
    const lengthMin = getScheduleLengthMin(times);
    const start = resolveLocalDateTime(usualStart, zone, shiftMin);
    const end = resolveLocalDateTime(usualStart, zone, shiftMin + lengthMin);
    return {
        key: `${routine.id}@${usualStart}`,
        usualStart,
        routine,
        date,
        windDownStart: start - routine.windDownMin * MINUTE_MS,
        start,
        // A start in a skipped hour moves forward, and can pass the end.
        end: end > start ? end : start + lengthMin * MINUTE_MS,
        zone,
    };
}

function repeatsOnDay({ rota, repeatDays }: Schedule, day: Date): boolean {
    if (rota === null) {
        return repeatDays.includes(day.getDay());
    }
    return differenceInCalendarDays(day, parseISO(rota.startDate)) % (rota.onDays + rota.offDays) < rota.onDays;
}

/** Yields the occurrences that end after `from`, in order. The sequence is infinite unless it is empty. */
export function* iterateOccurrences(routine: Routine, from: Instant, zone: TimeZone): Generator<Occurrence, void> {
    if (!isSchedule(routine) || !routine.enabled || (routine.rota === null && routine.repeatDays.length === 0)) {
        return;
    }
    const lowerBounds = [
        toLocalDate(from - DAY_MS, zone(from)),
        routine.awayUntil ?? '',
        routine.rota?.startDate ?? '',
    ];
    const firstDate = lowerBounds.reduce((latest, date) => (date > latest ? date : latest));
    for (let day = parseISO(`${firstDate}T12:00`); ; day = addDays(day, 1)) {
        if (repeatsOnDay(routine, day)) {
            const occurrence = createOccurrence(routine, formatLocalDate(day), zone);
            if (occurrence.end > from && occurrence.date !== routine.skipDate) {
                yield occurrence;
            }
        }
    }
}

/** Lists the occurrences that are live at some point of `range`, in the order in which their wind-downs begin. */
export function listOccurrences(routines: readonly Routine[], range: Interval, zone: TimeZone): Occurrence[] {
    const occurrences: Occurrence[] = [];
    for (const routine of routines) {
        for (const occurrence of iterateOccurrences(routine, range.start, zone)) {
            if (occurrence.windDownStart > range.end) {
                break;
            }
            occurrences.push(occurrence);
        }
    }
    return occurrences.sort(compareOccurrences);
}

export function compareOccurrences(first: Occurrence, second: Occurrence): number {
    return (
        first.windDownStart - second.windDownStart || first.start - second.start || (first.key < second.key ? -1 : 1)
    );
}
