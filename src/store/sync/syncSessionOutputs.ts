import type { LiveActivityContent } from '../../device/LiveActivity';
import { getOwnEnd, getPhaseEnd } from '../../domain/sessions/timing';
import type { AppThunk } from '../createStore';
import { sendIfChanged } from '../runtime';
import { selectLiveSession, selectNoisePlayback } from '../selectors';

export function syncNoise(): AppThunk {
    return (_dispatch, getState, runtime) => {
        const { noise } = runtime.device;
        const playback = selectNoisePlayback(getState());
        return sendIfChanged(runtime, 'noise', playback, () => (playback ? noise.play(playback) : noise.stop()));
    };
}

export function syncLiveActivity(): AppThunk {
    return (_dispatch, getState, runtime) => {
        const { liveActivity } = runtime.device;
        const session = selectLiveSession(getState());
        if (!session?.rules.liveActivity) {
            return sendIfChanged(runtime, 'liveActivity', null, () => liveActivity.end());
        }
        const content: LiveActivityContent = {
            title: session.name,
            phase: session.state,
            start: session.actualStart,
            phaseEnd: getPhaseEnd(session),
            end: getOwnEnd(session).at,
        };
        const isShowing = (runtime.sentOutputs.liveActivity ?? 'null') !== 'null';
        return sendIfChanged(runtime, 'liveActivity', content, () =>
            isShowing ? liveActivity.update(content) : liveActivity.start(content),
        );
    };
}
