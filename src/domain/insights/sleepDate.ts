import { type LocalDate, shiftDate } from '../time/calendar';
import type { Interval } from '../time/interval';
import { type TimeOfDay, type TimeZone, toLocalDate, toLocalDateTime } from '../time/zone';

const EVENING_START: TimeOfDay = '18:00';

/** The local date on which a sleep ends, or the next one when it lies wholly between 18:00 and midnight. */
export function getSleepDate({ start, end }: Interval, zone: TimeZone): LocalDate {
    const endDate = toLocalDate(end, zone(end));
    const startsThatEvening = toLocalDateTime(start, zone(start)) >= `${endDate}T${EVENING_START}`;
    return startsThatEvening ? shiftDate(endDate, 1) : endDate;
}
