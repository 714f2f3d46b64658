import { DeviceEventEmitter } from 'react-native';
import Sound from 'react-native-sound';
import type { Clock } from '../../device/Clock';
import { addNoiseInterruptionListener, startNoiseService, stopNoiseService } from '../android/noiseService';
import { createInterruptionFilter } from './interruptionFilter';
import type { AudioSession } from './noisePlayer';

export function createIosAudioSession(clock: Clock): AudioSession {
    return {
        // The library activates the session on play. With mixing on, it can fail to set the category.
        activate: async () => Sound.setCategory('Playback', false),
        deactivate: async () => Sound.setActive(false),
        addInterruptionListener(listener) {
            const isInterruption = createInterruptionFilter(clock);
            DeviceEventEmitter.addListener('onPlayChange', (event: unknown) => {
                if (isInterruption(event)) {
                    listener();
                }
            });
        },
    };
}

export function createAndroidAudioSession(): AudioSession {
    return {
        activate(stopAt) {
            // Mixing keeps the library from requesting audio focus, which the service holds.
            Sound.setCategory('Playback', true);
            return startNoiseService(stopAt);
        },
        deactivate: stopNoiseService,
        addInterruptionListener: addNoiseInterruptionListener,
    };
}
