import type { StateHolder } from '../../test/doubles/StateHolder';

const KEY_PREFIX = 'dusklatch-preview/';

/** Restores `holder` from localStorage, and saves it after every change. */
export function persistState(name: string, holder: StateHolder<object>): void {
    const key = KEY_PREFIX + name;
    let isSaveQueued = false;

    // A long advance changes the guard at each boundary, so saves are batched.
    holder.changes.addListener(() => {
        if (!isSaveQueued) {
            isSaveQueued = true;
            queueMicrotask(() => {
                isSaveQueued = false;
                localStorage.setItem(key, JSON.stringify(holder.state));
            });
        }
    });
    holder.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
}

export function erasePersistedState(): void {
    Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .forEach(key => localStorage.removeItem(key));
}
