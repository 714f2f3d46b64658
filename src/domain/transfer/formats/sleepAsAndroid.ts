import { MINUTE_MS, MINUTES_PER_DAY } from '../../time/units';
import type { RowReader } from '../RowReader';
import { type CellTime, resolveAtOffset } from '../timeCells';
import { type ImportFormat, readStarRating } from './importFormat';

const OFFSET_STEP_MIN = 15;
const MAX_OFFSET_MIN = 14 * 60;
const CLOCK_CHANGES_MIN = [0, 60, -60];

/** `From` and `To` drop their seconds, and `Hours` has two decimals. */
const LENGTH_TOLERANCE_MIN = 2;

/** A `LenAdjust` that marks a record entered by hand, not a minute awake. */
const MANUAL_RECORD = -1;

const ESCAPED_NEWLINE = /(^| )\\n( |$)/g;

/** Hermes has no named zones, so `Tz` is not read. The offset is the gap between `From` (local) and `Id` (UTC). */
function readStart(row: RowReader): CellTime {
    const from = row.readTime('From');
    const instant = row.findTime('Id')?.instant;
    if (instant === undefined) {
        return from;
    }
    const offsetMin = Math.floor(from.writtenMs / MINUTE_MS) - Math.floor(instant / MINUTE_MS);
    const isOffset = offsetMin % OFFSET_STEP_MIN === 0 && Math.abs(offsetMin) <= MAX_OFFSET_MIN;
    return isOffset ? { ...from, instant, offsetMin } : from;
}

/** The clocks changed during the sleep if its length on the wall clock is an hour off `Hours`. */
function readEnd(row: RowReader, start: CellTime): CellTime {
    const { writtenMs } = row.readTime('To');
    const wallClockMin = (writtenMs - start.writtenMs) / MINUTE_MS;
    if (wallClockMin === 0) {
        return start;
    }
    const hours = row.readNumber('Hours', { min: 0, max: Infinity });
    const excessMin = hours === null ? 0 : wallClockMin - hours * 60;
    const changeMin = CLOCK_CHANGES_MIN.find(minutes => Math.abs(excessMin - minutes) <= LENGTH_TOLERANCE_MIN) ?? 0;
    return resolveAtOffset(writtenMs, start.offsetMin + changeMin);
}

function readAwakeSec(row: RowReader): number {
    const adjustmentMin = row.readNumber('LenAdjust', { min: -MINUTES_PER_DAY, max: MINUTES_PER_DAY }) ?? 0;
    return adjustmentMin < MANUAL_RECORD ? Math.round(-adjustmentMin * 60) : 0;
}

function readComment(row: RowReader): string {
    // Two escapes in a row can share the space between them.
    const comment = row.readText('Comment').replace(/\\n (?=\\n( |$))/g, '$& ');
    return comment.replace(ESCAPED_NEWLINE, '\n').trim();
}

export const sleepAsAndroidFormat: ImportFormat = {
    appName: 'Sleep as Android',
    requiredColumns: ['Id', 'Tz', 'From', 'To'],
    optionalColumns: ['Hours', 'Rating', 'Comment', 'LenAdjust'],
    timeColumns: ['From', 'To'],
    // A line of noise levels.
    isContinuation: cells => !cells.Id && !cells.From && !cells.To,
    readRow: row => {
        const start = readStart(row);
        return {
            start,
            end: readEnd(row, start),
            fields: {
                pausedTotalSec: readAwakeSec(row),
                moodRating: readStarRating(row, 'Rating'),
                note: readComment(row),
            },
        };
    },
};
