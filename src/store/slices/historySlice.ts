import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { FinishedSession } from '../../domain/sessions/session';
import type { Month } from '../../domain/time/calendar';
import { listMonthChanges } from '../persistence/changes';
import { allDataDeleted, changesApplied } from './events';

export interface HistoryState {
    /** Only the months that a screen has asked for. */
    sessionsByMonth: Record<Month, FinishedSession[]>;
    /** Increases whenever any session changes, loaded or not. */
    revision: number;
}

const initialState: HistoryState = { sessionsByMonth: {}, revision: 0 };

export const historySlice = createSlice({
    name: 'history',
    initialState,
    reducers: {
        monthsLoaded(state, { payload }: PayloadAction<HistoryState['sessionsByMonth']>) {
            Object.assign(state.sessionsByMonth, payload);
        },
        routineDetached(state, { payload: routineId }: PayloadAction<string>) {
            for (const [month, sessions] of Object.entries(original(state.sessionsByMonth) ?? {})) {
                state.sessionsByMonth[month] = sessions.map(session =>
                    session.routineId === routineId ? { ...session, routineId: null } : session,
                );
            }
        },
    },
    extraReducers: builder =>
        builder
            .addCase(changesApplied, (state, { payload }) => {
                for (const { month, removedIds, added } of listMonthChanges(payload)) {
                    const loaded = original(state.sessionsByMonth)?.[month];
                    if (loaded) {
                        state.sessionsByMonth[month] = [...loaded.filter(({ id }) => !removedIds.has(id)), ...added];
                    }
                    state.revision += 1;
                }
            })
            .addCase(allDataDeleted, () => initialState),
});

export const { monthsLoaded, routineDetached } = historySlice.actions;
