import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import type { LoadState } from '../../types/loadState';

export interface RefreshedLoad<Value> extends LoadState {
    /** Null unless `status` is `ready`. */
    value: Value | null;
}

interface Outcome<Value> extends Omit<RefreshedLoad<Value>, 'retry'> {
    load: () => Promise<Value>;
}

/**
 * Calls `load` when it changes, when the screen gains focus, and when the app returns to the screen. The last outcome
 * of the same `load` stays until the next one arrives. `load` must be memoised.
 */
export function useRefreshedLoad<Value>(load: () => Promise<Value>): RefreshedLoad<Value> {
    const { system } = useDevice();
    const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
    const latestRequest = useRef<Promise<Outcome<Value>> | null>(null);

    const refresh = useCallback(async () => {
        const request = load().then(
            (value): Outcome<Value> => ({ load, status: 'ready', value }),
            (): Outcome<Value> => ({ load, status: 'failed', value: null }),
        );
        latestRequest.current = request;
        const result = await request;
        if (latestRequest.current === request) {
            setOutcome(result);
        }
    }, [load]);

    useFocusEffect(
        useCallback(() => {
            refresh();
            return system.addForegroundListener(refresh);
        }, [refresh, system]),
    );

    const retry = (): void => {
        setOutcome(null);
        refresh();
    };
    return outcome?.load === load
        ? { status: outcome.status, value: outcome.value, retry }
        : { status: 'loading', value: null, retry };
}
