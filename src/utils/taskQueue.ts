/** Runs `task` after every task that was queued before it has settled. */
export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): TaskQueue {
    let tail: Promise<unknown> = Promise.resolve();
    return task => {
        const result = tail.then(task);
        tail = result.catch(ignoreError);
        return result;
    };
}

/** Marks a rejection as deliberately unhandled. */
export function ignoreError(): void {}
