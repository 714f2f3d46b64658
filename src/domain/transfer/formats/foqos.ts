import type { Interval } from '../../time/interval';
import { SECOND_MS } from '../../time/units';
import type { RowReader } from '../RowReader';
import type { ImportFormat } from './importFormat';

/** Returns the part of the break that lies within `session`. A break with no end lasted until the session's. */
function readBreakSec(row: RowReader, session: Interval): number {
    if (!row.hasValue('break_start_time')) {
        return 0;
    }
    const start = Math.max(session.start, row.readTime('break_start_time').instant);
    const end = row.hasValue('break_end_time') ? row.readTime('break_end_time').instant : session.end;
    return Math.max(0, Math.floor((Math.min(session.end, end) - start) / SECOND_MS));
}

export const foqosFormat: ImportFormat = {
    appName: 'Foqos',
    requiredColumns: ['profile_name', 'start_time', 'end_time'],
    optionalColumns: ['break_start_time', 'break_end_time'],
    timeColumns: ['start_time', 'end_time'],
    readRow: row => {
        const start = row.readTime('start_time');
        const end = row.readTime('end_time');
        const pausedTotalSec = readBreakSec(row, { start: start.instant, end: end.instant });
        const pauseCount = pausedTotalSec > 0 ? 1 : 0;
        return {
            start,
            end,
            fields: { type: 'focus', pausedTotalSec, pauseCount, note: row.readText('profile_name') },
        };
    },
};
