export interface SelectionCounts {
    apps: number;
    categories: number;
    websites: number;
}

export type SelectionProblem = 'selectionEmpty' | 'selectionTooLarge';

/** `limitPerKind` is null on a system that has no limit. */
export function findSelectionProblem(counts: SelectionCounts, limitPerKind: number | null): SelectionProblem | null {
    const largestCount = Math.max(counts.apps, counts.categories, counts.websites);
    if (largestCount === 0) {
        return 'selectionEmpty';
    }
    return limitPerKind !== null && largestCount > limitPerKind ? 'selectionTooLarge' : null;
}
