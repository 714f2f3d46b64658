import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/device/KeyValueStorage';

/**
 * AsyncStorage's own browser build. A call never resolves if `getProcess` changes while it runs, because the code of
 * a closed app would otherwise carry on and set new timers.
 */
export function createBrowserStorage(getProcess: () => unknown): KeyValueStorage {
    const storage = createAsyncStorage('dusklatch');

    async function bindToProcess<Result>(call: Promise<Result>): Promise<Result> {
        const process = getProcess();
        const result = await call;
        return getProcess() === process ? result : new Promise<never>(() => {});
    }

    return {
        getMany: keys => bindToProcess(storage.getMany(keys)),
        setMany: entries => bindToProcess(storage.setMany(entries)),
        getAllKeys: () => bindToProcess(storage.getAllKeys()),
        clear: () => bindToProcess(storage.clear()),
    };
}
