import Sound from 'react-native-sound';
import type { NoisePlayback } from '../../device/NoisePlayer';
import type { Loop } from './fadingLoop';

const LOOP_INDEFINITELY = -1;

/** Plays a file of src/assets/sounds, which the Xcode and Gradle builds bundle as native resources. */
export function startSoundLoop(sound: NoisePlayback['sound'], onFailure: () => void): Promise<Loop> {
    const fileName = `noise_${sound}.wav`;
    return new Promise((resolve, reject) => {
        const player = new Sound(fileName, Sound.MAIN_BUNDLE, error => {
            if (error) {
                reject(new Error(`Cannot load ${fileName}: ${JSON.stringify(error)}`));
                return;
            }
            // The library does not pass these settings to the native player until the file has loaded.
            resolve(player.setVolume(0).setNumberOfLoops(LOOP_INDEFINITELY).play(onFailure));
        });
    });
}
