import { sumValues } from '../../utils/statistics';
import type { FinishedSession } from '../sessions/session';
import { getUnpausedMin } from '../sessions/timing';
import type { LocalDate } from '../time/calendar';
import { toLocalDate } from '../time/zone';
import { discountOverlaps } from './overlaps';

export interface FocusRecord {
    /** The local date on which the session started. */
    date: LocalDate;
    /** Excludes pauses, and time that a longer focus session also covers. */
    countedMin: number;
}

export function listFocusRecords(sessions: readonly FinishedSession[]): FocusRecord[] {
    const records = sessions
        .filter(({ type, state }) => type === 'focus' && state === 'completed')
        .map(session => ({
            date: toLocalDate(session.actualStart, session.startOffsetMin),
            start: session.actualStart,
            end: session.end,
            minutes: getUnpausedMin(session),
        }));
    return discountOverlaps(records.filter(({ minutes }) => minutes > 0));
}

export function sumFocusMinutes(records: readonly FocusRecord[]): number {
    return sumValues(records.map(({ countedMin }) => countedMin));
}
