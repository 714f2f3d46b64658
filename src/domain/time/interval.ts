import type { Instant } from './units';

/** A half-open span: it includes `start` and excludes `end`. */
export interface Interval<Time = Instant> {
    start: Time;
    end: Time;
}

export function containsInstant(interval: Interval, instant: Instant): boolean {
    return interval.start <= instant && instant < interval.end;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
    return first.start < second.end && second.start < first.end;
}

export function sumIntervalMs(intervals: readonly Interval[]): number {
    return intervals.reduce((totalMs, { start, end }) => totalMs + end - start, 0);
}

export interface Cluster<Item> extends Interval {
    items: Item[];
}

/** Groups the intervals that are less than `gapMs` apart. With a `gapMs` of 0, it groups those that overlap. */
export function clusterIntervals<Item extends Interval>(items: readonly Item[], gapMs: number): Cluster<Item>[] {
    const clusters: Cluster<Item>[] = [];
    for (const item of [...items].sort((first, second) => first.start - second.start)) {
        const cluster = clusters[clusters.length - 1];
        if (cluster && item.start - cluster.end < gapMs) {
            cluster.end = Math.max(cluster.end, item.end);
            cluster.items.push(item);
        } else {
            clusters.push({ start: item.start, end: item.end, items: [item] });
        }
    }
    return clusters;
}

/** Returns the sorted union of `intervals`. Intervals that touch are joined. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
    return clusterIntervals(intervals, 1).map(({ start, end }) => ({ start, end }));
}
