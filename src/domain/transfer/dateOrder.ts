import type { LocalDate } from '../time/calendar';
import { toLocalDate } from '../time/zone';
import { type DateOrder, parseDateReadings } from './dateCells';
import type { HistoryTable } from './historyTable';
import { forEachItem, type ReportProgress } from './progress';
import { normalizeValue } from './RowReader';
import { splitDateAndClock } from './timeCells';

/** A date whose day and month only the user can tell apart. */
export interface AmbiguousDate {
    line: number;
    text: string;
    readings: Record<DateOrder, LocalDate>;
}

export type DateOrderResult =
    { dateOrder: DateOrder; ambiguousDate: null } | { dateOrder: null; ambiguousDate: AmbiguousDate };

/** One date such as 31/01 settles the order of a whole file, unless another date contradicts it. */
export async function inferDateOrder(
    { format, rows }: HistoryTable,
    onProgress: ReportProgress,
): Promise<DateOrderResult> {
    const provenOrders = new Set<DateOrder>();
    let ambiguousDate: AmbiguousDate | undefined;

    await forEachItem(rows, onProgress, ({ line, cells }) => {
        for (const column of format.timeColumns) {
            const text = splitDateAndClock(normalizeValue(cells[column] ?? '')).dateText;
            const { dayFirst, monthFirst } = parseDateReadings(text);
            if (dayFirst === monthFirst) {
                continue;
            }
            if (dayFirst === null || monthFirst === null) {
                provenOrders.add(dayFirst === null ? 'monthFirst' : 'dayFirst');
            } else {
                ambiguousDate ??= {
                    line,
                    text,
                    readings: { dayFirst: toLocalDate(dayFirst, 0), monthFirst: toLocalDate(monthFirst, 0) },
                };
            }
        }
    });

    if (ambiguousDate && provenOrders.size !== 1) {
        return { dateOrder: null, ambiguousDate };
    }
    return { dateOrder: provenOrders.has('monthFirst') ? 'monthFirst' : 'dayFirst', ambiguousDate: null };
}
