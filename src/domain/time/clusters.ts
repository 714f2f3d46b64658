import type { Interval } from './interval';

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
