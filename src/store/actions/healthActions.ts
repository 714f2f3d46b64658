import { mergeHealthSamples } from '../../domain/health/mergeSamples';
import { getHealthReadWindow } from '../../domain/health/readWindow';
import { filterByDate } from '../../domain/insights/period';
import { commit } from '../commit';
import type { AppThunk, RootState } from '../createStore';
import { runExclusive } from '../runExclusive';
import { changesApplied } from '../slices/events';

function selectNeedsCacheLoad({ records }: RootState): boolean {
    return records.settings.healthConnected && records.health === null;
}

function loadHealthCache(): AppThunk {
    return async (dispatch, getState, { repository }) => {
        if (!selectNeedsCacheLoad(getState())) {
            return;
        }
        const health = await repository.loadHealth();
        if (selectNeedsCacheLoad(getState())) {
            dispatch(changesApplied({ health }));
        }
    };
}

/** Empties the cache in the same write. */
function setHealthConnected(healthConnected: boolean): AppThunk {
    return runExclusive((dispatch, getState) =>
        dispatch(commit({ settings: { ...getState().records.settings, healthConnected }, health: [] })),
    );
}

/** Shows the system's prompt, outside the action queue. A refusal also connects, as it cannot be detected. */
export function connectHealth(): AppThunk {
    return async (dispatch, _getState, { device }) => {
        await device.health.requestAccess();
        await dispatch(setHealthConnected(true));
    };
}

export function disconnectHealth(): AppThunk {
    return setHealthConnected(false);
}

/** Loads the cache, then replaces it with a new read. Rejects and keeps the cache when the read fails. */
export function refreshHealth(): AppThunk {
    return async (dispatch, getState, { device }) => {
        await dispatch(loadHealthCache());
        const { settings, health: cacheBeforeRead } = getState().records;
        if (!settings.healthConnected || !(await device.health.isAvailable())) {
            return;
        }

        const zone = device.clock.getZone();
        const { cachedDates, sampleInterval } = getHealthReadWindow(device.clock.getReading().wallMs, zone);
        const samples = await device.health.readSamples(sampleInterval);
        const health = filterByDate(mergeHealthSamples(samples, zone), cachedDates);

        await dispatch(
            runExclusive(async () => {
                // Disconnect and Delete all data replace the cache, which voids every read that began before them.
                const isCurrent = getState().records.health === cacheBeforeRead;
                if (isCurrent && JSON.stringify(health) !== JSON.stringify(cacheBeforeRead)) {
                    await dispatch(commit({ health }));
                }
            }),
        );
    };
}
