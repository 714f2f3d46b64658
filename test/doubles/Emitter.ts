export class Emitter {
    private readonly listeners = new Set<() => void>();

    /** Returns an unsubscribe function. */
    addListener(listener: () => void): () => void {
        this.listeners.add(listener);
        return () => {
            this.listeners.delete(listener);
        };
    }

    removeAllListeners(): void {
        this.listeners.clear();
    }

    emit(): void {
        this.listeners.forEach(listener => listener());
    }
}
