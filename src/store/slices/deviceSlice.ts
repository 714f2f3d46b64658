import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NfcState } from '../../device/TagReader';
import type { AccessProblem, AuthorizationState } from '../../domain/guard/authorization';
import type { SelectionCounts } from '../../domain/guard/selection';
import type { ShieldConfirmation } from '../../domain/guard/shieldStatus';
import type { RegionalSettings } from '../../domain/time/format';
import type { Instant } from '../../domain/time/units';

export const PERMISSION_NAMES = ['screenTime', 'notifications', 'alarms', 'usage', 'calendar', 'motion'] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** A permission, or the NFC state, is null until it has been read. */
export interface DeviceState extends Record<PermissionName, AuthorizationState | null>, RegionalSettings {
    /** When time last moved the sessions on. Screens use it as "now", as it changes at every boundary. */
    syncedAt: Instant;
    accessProblem: AccessProblem | null;
    shieldConfirmation: ShieldConfirmation | null;
    hasGuardFailed: boolean;
    haveAlertsFailed: boolean;
    nfc: NfcState | null;
    isReminderTimingExact: boolean;
    /** Null for a token whose selection this phone does not hold. */
    countsByToken: Record<string, SelectionCounts | null>;
}

const initialState: DeviceState = {
    screenTime: null,
    notifications: null,
    alarms: null,
    usage: null,
    calendar: null,
    motion: null,
    locale: 'en',
    uses24HourClock: true,
    syncedAt: 0,
    accessProblem: null,
    shieldConfirmation: null,
    hasGuardFailed: false,
    haveAlertsFailed: false,
    nfc: null,
    isReminderTimingExact: true,
    countsByToken: {},
};

/** What the phone last reported. */
export const deviceSlice = createSlice({
    name: 'device',
    initialState,
    reducers: {
        deviceStateRead(state, { payload }: PayloadAction<Partial<DeviceState>>) {
            Object.assign(state, payload);
        },
        selectionsCounted(state, { payload }: PayloadAction<DeviceState['countsByToken']>) {
            Object.assign(state.countsByToken, payload);
        },
    },
});

export const { deviceStateRead, selectionsCounted } = deviceSlice.actions;
