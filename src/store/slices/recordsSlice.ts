import { createSlice } from '@reduxjs/toolkit';
import type { HealthDaily } from '../../domain/health/healthDaily';
import { INITIAL_SCHEDULER_STATE } from '../../domain/scheduler/schedulerState';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import type { CoreRecords } from '../persistence/changes';
import { allDataDeleted, changesApplied } from './events';

export interface RecordsState extends CoreRecords {
    /** Null until Insights loads it. */
    health: HealthDaily[] | null;
}

const initialState: RecordsState = {
    settings: DEFAULT_SETTINGS,
    routines: [],
    tags: [],
    scheduler: INITIAL_SCHEDULER_STATE,
    health: null,
};

/** The stored records that are held whole. */
export const recordsSlice = createSlice({
    name: 'records',
    initialState,
    reducers: {},
    extraReducers: builder =>
        builder
            .addCase(changesApplied, (state, { payload }) => {
                const { sessions: _sessions, deletedSessions: _deletedSessions, ...records } = payload;
                Object.assign(state, records);
            })
            .addCase(allDataDeleted, () => initialState),
});
