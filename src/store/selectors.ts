import { createSelector } from '@reduxjs/toolkit';
import type { NoisePlayback } from '../device/NoisePlayer';
import type { DeviceReadiness } from '../domain/guard/readiness';
import { getShieldStatus, type ShieldStatus } from '../domain/guard/shieldStatus';
import type { Routine } from '../domain/routines/routine';
import type { LiveSession } from '../domain/sessions/session';
import { getOwnEnd } from '../domain/sessions/timing';
import { createFormatter } from '../domain/time/format';
import { MINUTE_MS } from '../domain/time/units';
import { ActionError } from './ActionError';
import type { RootState } from './createStore';

export function selectLiveSession(state: RootState): LiveSession | null {
    return state.records.scheduler.live;
}

/** Throws `routineMissing` when the routine has been deleted. */
export function requireRoutine(state: RootState, routineId: string): Routine {
    const routine = state.records.routines.find(({ id }) => id === routineId);
    if (!routine) {
        throw new ActionError('routineMissing');
    }
    return routine;
}

export function selectShieldStatus(state: RootState): ShieldStatus | null {
    const session = selectLiveSession(state);
    const { screenTime, shieldConfirmation, syncedAt } = state.device;
    return session && getShieldStatus(session, screenTime, shieldConfirmation, syncedAt);
}

export function selectHasNfc(state: RootState): boolean {
    return state.device.nfc !== 'unsupported';
}

export function selectMeasuresMotion(state: RootState): boolean {
    return state.records.settings.motionEnabled && state.device.motion === 'authorized';
}

export function selectHeldTokens(state: RootState): string[] {
    const tokens = [...state.records.routines, selectLiveSession(state)?.rules].flatMap(
        rules => rules?.selectionToken ?? [],
    );
    return [...new Set(tokens)];
}

/** What should be audible now. */
export function selectNoisePlayback(state: RootState): NoisePlayback | null {
    const session = selectLiveSession(state);
    const { noise } = state.app;
    if (session?.state !== 'active' || noise?.sessionId !== session.id || session.rules.noiseSound === 'none') {
        return null;
    }
    const { noiseSound, noiseVolume, noiseFadeMin } = session.rules;
    const stopAt = Math.min(getOwnEnd(session).at, noise.startedAt + (noiseFadeMin ?? Infinity) * MINUTE_MS);
    return stopAt > state.device.syncedAt ? { sound: noiseSound, volume: noiseVolume, stopAt } : null;
}

export const selectFormatter = createSelector(
    [(state: RootState) => state.device.locale, (state: RootState) => state.device.uses24HourClock],
    (locale, uses24HourClock) => createFormatter({ locale, uses24HourClock }),
);

export const selectDeviceReadiness = createSelector(
    [(state: RootState) => state.device],
    (device): DeviceReadiness => ({
        ...device,
        isNfcOff: device.nfc === 'off',
        lostTokens: Object.keys(device.countsByToken).filter(token => device.countsByToken[token] === null),
    }),
);
