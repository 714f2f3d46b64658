import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '../../domain/time/units';
import { allDataDeleted } from './events';

export interface AppState {
    loadStatus: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
    hasUnsavedChanges: boolean;
    /** Invalid stored records that the user has yet to be told about. */
    setAsideCount: number;
    /** The shield's unlock button was just pressed, so Active Session should open. */
    isHandoverPending: boolean;
    isScanning: boolean;
    /** The session whose noise is switched on, and when its fade-out time began. */
    noise: { sessionId: string; startedAt: Instant } | null;
}

const initialState: AppState = {
    loadStatus: 'loading',
    hasUnsavedChanges: false,
    setAsideCount: 0,
    isHandoverPending: false,
    isScanning: false,
    noise: null,
};

/** State that lasts as long as the process. */
export const appSlice = createSlice({
    name: 'app',
    initialState,
    reducers: {
        appStateChanged(state, { payload }: PayloadAction<Partial<AppState>>) {
            Object.assign(state, payload);
        },
        recordsSetAside(state, { payload: recordCount }: PayloadAction<number>) {
            state.setAsideCount += recordCount;
        },
    },
    extraReducers: builder =>
        builder.addCase(allDataDeleted, (): AppState => ({ ...initialState, loadStatus: 'ready' })),
});

export const { appStateChanged, recordsSetAside } = appSlice.actions;
