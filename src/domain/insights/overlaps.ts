import { clusterIntervals, type Interval, mergeIntervals, sumIntervalMs } from '../time/interval';

export interface TimedRecord extends Interval {
    /** The length without pauses. Above 0. */
    minutes: number;
}

export function compareLongestFirst(first: TimedRecord, second: TimedRecord): number {
    return second.minutes - first.minutes || first.start - second.start || first.end - second.end;
}

/**
 * Gives each record a `countedMin`, so that time which several records cover is counted once, for the record that
 * `comparePriority` sorts first. An imported record has no pause times, so pauses are spread evenly.
 */
export function discountOverlaps<Item extends TimedRecord>(
    records: readonly Item[],
    comparePriority: (first: Item, second: Item) => number = compareLongestFirst,
): (Item & { countedMin: number })[] {
    return clusterIntervals(records, 0).flatMap(({ items }) => {
        let covered: Interval[] = [];
        return items.sort(comparePriority).map(record => {
            const coveredBeforeMs = sumIntervalMs(covered);
            covered = mergeIntervals([...covered, record]);
            const uncoveredFraction = (sumIntervalMs(covered) - coveredBeforeMs) / (record.end - record.start);
            return { ...record, countedMin: record.minutes * uncoveredFraction };
        });
    });
}
