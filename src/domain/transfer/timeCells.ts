import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS, SECOND_MS } from '../time/units';
import { resolveLocalDateTime, type TimeZone, toLocalDateTime } from '../time/zone';
import { type DateOrder, parseDateReadings } from './dateCells';
import { parseNumber } from './numberCells';

export interface CellTime {
    instant: Instant;
    offsetMin: number;
    /** The time as written, read as if it were UTC. It does not depend on the phone's zone. */
    writtenMs: number;
}

export interface TimeContext {
    /** Applies where the file gives no offset. */
    zone: TimeZone;
    /** Applies to a date that is valid in both orders. */
    dateOrder: DateOrder;
}

const DATE_AND_CLOCK = /^(.{6,32}?)(?:T|,? +(?:at )?)(\d\d?:\d\d.{0,32})$/i;
const CLOCK = /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))? ?(?:([ap])\.?m\.?)? ?(.*)$/i;
const OFFSET = /^(?:UTC|GMT)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;
const UTC_MARK = /^(Z|UTC|GMT)$/i;

/** Fewer than nine decimals cannot hold a Unix time to the second. */
const ROUNDED_UNIX_MS = /^\d([.,]\d{1,8})?e\+?12$/i;

const PLAUSIBLE_TIMES = { min: Date.UTC(1990, 0), max: Date.UTC(2200, 0) };
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

function isPlausible(timeMs: number): boolean {
    return timeMs >= PLAUSIBLE_TIMES.min && timeMs < PLAUSIBLE_TIMES.max;
}

function resolveInZone(writtenMs: number, zone: TimeZone): CellTime {
    const instant = resolveLocalDateTime(toLocalDateTime(writtenMs, 0), zone) + (writtenMs % MINUTE_MS);
    return { instant, offsetMin: zone(instant), writtenMs };
}

/** A time in UTC says nothing of where the user was, so it is shown in the phone's zone. */
function resolveUtc(instant: Instant, zone: TimeZone): CellTime {
    return { instant, offsetMin: zone(instant), writtenMs: instant };
}

export function resolveAtOffset(writtenMs: number, offsetMin: number): CellTime {
    return { instant: writtenMs - offsetMin * MINUTE_MS, offsetMin, writtenMs };
}

/** Reads Unix milliseconds, or a spreadsheet's serial day number. Their plausible ranges do not overlap. */
function parseNumericTime(value: number, zone: TimeZone): CellTime | null {
    if (isPlausible(value)) {
        return resolveUtc(Math.round(value), zone);
    }
    const writtenMs = SPREADSHEET_EPOCH_MS + Math.round((value * DAY_MS) / SECOND_MS) * SECOND_MS;
    return isPlausible(writtenMs) ? resolveInZone(writtenMs, zone) : null;
}

function parseClock(text: string): { sinceMidnightMs: number; offsetText: string } | null {
    const [match, hours, minutes, seconds = '0', meridiem, offsetText = ''] = CLOCK.exec(text) ?? [];
    if (!match || (meridiem && Number(hours) > 12)) {
        return null;
    }
    const hour = meridiem ? (Number(hours) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
    const secondsMs = Math.round(Number(seconds.replace(',', '.')) * SECOND_MS);
    return { sinceMidnightMs: hour * HOUR_MS + Number(minutes) * MINUTE_MS + secondsMs, offsetText };
}

function parseOffsetMin(text: string): number | null {
    const [match, sign, hours, minutes = '0'] = OFFSET.exec(text) ?? [];
    if (!match) {
        return null;
    }
    const magnitude = Number(hours) * 60 + Number(minutes);
    return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}

/** Both parts are empty when `text` is not a date followed by a time of day. */
export function splitDateAndClock(text: string): { dateText: string; clockText: string } {
    const [, dateText = '', clockText = ''] = DATE_AND_CLOCK.exec(text) ?? [];
    return { dateText, clockText };
}

/** Whether a spreadsheet has shortened Unix milliseconds, as in "1.60832E+12". */
export function isRoundedTime(text: string): boolean {
    return ROUNDED_UNIX_MS.test(text);
}

/** Reads a date and time in any of the spellings that apps and spreadsheets write. */
export function parseTime(text: string, { zone, dateOrder }: TimeContext): CellTime | null {
    const value = parseNumber(text);
    if (value !== null) {
        return isRoundedTime(text) ? null : parseNumericTime(value, zone);
    }
    const { dateText, clockText } = splitDateAndClock(text);
    const readings = parseDateReadings(dateText);
    const midnightMs = readings[dateOrder] ?? readings.dayFirst ?? readings.monthFirst;
    const clock = parseClock(clockText);
    if (midnightMs === null || !isPlausible(midnightMs) || clock === null) {
        return null;
    }
    const writtenMs = midnightMs + clock.sinceMidnightMs;
    if (clock.offsetText === '') {
        return resolveInZone(writtenMs, zone);
    }
    if (UTC_MARK.test(clock.offsetText)) {
        return resolveUtc(writtenMs, zone);
    }
    const offsetMin = parseOffsetMin(clock.offsetText);
    return offsetMin === null ? null : resolveAtOffset(writtenMs, offsetMin);
}
