import {
    combineSlices,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import type { DeviceServices } from '../device/Device';
import { Repository } from './persistence/Repository';
import { createRuntime, type Runtime } from './runtime';
import { appSlice, recordsSetAside } from './slices/appSlice';
import { deviceSlice } from './slices/deviceSlice';
import { historySlice } from './slices/historySlice';
import { recordsSlice } from './slices/recordsSlice';

const rootReducer = combineSlices(appSlice, deviceSlice, historySlice, recordsSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type SyncThunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = SyncThunk<Promise<Result>>;

export function createAppStore(device: DeviceServices): AppStore {
    const repository = new Repository(device.storage, recordCount => store.dispatch(recordsSetAside(recordCount)));
    const extraArgument = createRuntime(device, repository);
    const store: AppStore = configureStore({
        reducer: rootReducer,
        // Both development checks walk every loaded session on every action.
        middleware: getDefault =>
            getDefault({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    });
    return store;
}
