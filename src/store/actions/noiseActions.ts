import type { NoisePlayback } from '../../device/NoisePlayer';
import type { SessionRules } from '../../domain/routines/routine';
import { SECOND_MS } from '../../domain/time/units';
import type { AppThunk, SyncThunk } from '../createStore';
import { enqueueEffects, runAction } from '../runAction';
import { sendIfChanged } from '../runtime';
import { appStateChanged } from '../slices/appSlice';
import { syncNoise } from '../sync/syncSessionOutputs';
import { changeLiveSession } from './sessionActions';

export const NOISE_PREVIEW_MS = 10 * SECOND_MS;

export function setNoisePlaying(sessionId: string, isPlaying: boolean): AppThunk {
    return runAction(async (dispatch, getState) => {
        dispatch(appStateChanged({ noise: isPlaying ? { sessionId, startedAt: getState().device.syncedAt } : null }));
    });
}

/** Changes the noise of this session only. */
export function changeSessionNoise(
    sessionId: string,
    noise: Partial<Pick<SessionRules, 'noiseSound' | 'noiseVolume'>>,
): AppThunk {
    return changeLiveSession(sessionId, { apply: session => ({ ...session, rules: { ...session.rules, ...noise } }) });
}

export function startNoisePreview(preview: Omit<NoisePlayback, 'stopAt'>): SyncThunk {
    return enqueueEffects((_dispatch, _getState, runtime) => {
        const { noise, clock } = runtime.device;
        const playback = { ...preview, stopAt: clock.getReading().wallMs + NOISE_PREVIEW_MS };
        return sendIfChanged(runtime, 'noise', playback, () => noise.play(playback));
    });
}

/** Returns the player to the live session's noise, or to silence. */
export function stopNoisePreview(): SyncThunk {
    return enqueueEffects(syncNoise());
}
