import brownUrl from '../../src/assets/sounds/noise_brown.wav';
import pinkUrl from '../../src/assets/sounds/noise_pink.wav';
import rainUrl from '../../src/assets/sounds/noise_rain.wav';
import whiteUrl from '../../src/assets/sounds/noise_white.wav';
import type { NoisePlayback } from '../../src/device/NoisePlayer';
import type { NoiseStandIn } from '../../test/doubles/NoiseStandIn';

type Sound = NoisePlayback['sound'];

const SOUND_URLS: Record<Sound, string> = { white: whiteUrl, pink: pinkUrl, brown: brownUrl, rain: rainUrl };

const FADE_SECONDS = 1;

/** An exponential fade is within 1% of its target after five time constants. */
const FADE_TIME_CONSTANT = FADE_SECONDS / 5;

interface Loop {
    sound: Sound;
    fadeTo(volume: number): void;
    stop(): void;
}

/** Starts at zero volume. */
function startLoop(context: AudioContext, sound: Sound): Loop {
    const source = new AudioBufferSourceNode(context, { loop: true });
    const amplifier = new GainNode(context, { gain: 0 });
    source.connect(amplifier).connect(context.destination);

    const started = fetch(SOUND_URLS[sound]).then(async response => {
        source.buffer = await context.decodeAudioData(await response.arrayBuffer());
        source.start();
    });

    const fadeTo = (volume: number) => amplifier.gain.setTargetAtTime(volume, context.currentTime, FADE_TIME_CONSTANT);
    return {
        sound,
        fadeTo,
        stop() {
            fadeTo(0);
            started.then(() => source.stop(context.currentTime + FADE_SECONDS));
        },
    };
}

/** Plays through Web Audio whatever `noise` says is playing. */
export function connectSpeaker(noise: NoiseStandIn): void {
    let context: AudioContext | null = null;
    let loop: Loop | null = null;

    noise.changes.addListener(() => {
        const { playback } = noise.state;
        if (loop && loop.sound !== playback?.sound) {
            loop.stop();
            loop = null;
        }
        if (playback) {
            context ??= new AudioContext();
            loop ??= startLoop(context, playback.sound);
            loop.fadeTo(playback.volume);
        }
    });
    // After a reload the browser keeps audio suspended until the first click.
    window.addEventListener('click', () => context?.resume(), { capture: true });
}
