/** Awaited between batches of work, so that the caller can yield to the UI, or reject to cancel. `fraction` is 0 to 1. */
export type ReportProgress = (fraction: number) => Promise<void> | void;

const BATCH_SIZE = 100;

export function ignoreProgress(): void {}

/** Maps the progress of one stage onto the range `from` to `to` of the whole job. */
export function scaleProgress(onProgress: ReportProgress, from: number, to: number): ReportProgress {
    return fraction => onProgress(from + fraction * (to - from));
}

export async function forEachBatch<Item>(
    items: readonly Item[],
    onProgress: ReportProgress,
    handleBatch: (batch: Item[]) => void,
): Promise<void> {
    for (let index = 0; index < items.length; index += BATCH_SIZE) {
        await onProgress(index / items.length);
        handleBatch(items.slice(index, index + BATCH_SIZE));
    }
}

export function forEachItem<Item>(
    items: readonly Item[],
    onProgress: ReportProgress,
    handleItem: (item: Item) => void,
): Promise<void> {
    return forEachBatch(items, onProgress, batch => batch.forEach(item => handleItem(item)));
}
