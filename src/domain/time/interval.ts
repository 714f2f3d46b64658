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

/** Returns the sorted union of `intervals`. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
    const merged: Interval[] = [];
    for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
        const last = merged[merged.length - 1];
        if (last && start <= last.end) {
            last.end = Math.max(last.end, end);
        } else {
            merged.push({ start, end });
        }
    }
    return merged;
}
