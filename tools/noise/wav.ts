import { WaveFile } from 'wavefile';
import { SAMPLE_RATE_HZ } from './format';

/** Encodes `samples`, each from -1 to 1, as mono 16-bit PCM. Compressed formats add padding that breaks a loop. */
export function encodeWav(samples: Float64Array): Uint8Array {
    const clippedIndex = samples.findIndex(sample => Math.abs(sample) > 1);
    if (clippedIndex !== -1) {
        throw new RangeError(`samples[${clippedIndex}] is ${samples[clippedIndex]}, outside the range -1 to 1`);
    }
    const wav = new WaveFile();
    wav.fromScratch(1, SAMPLE_RATE_HZ, '64', samples);
    wav.toBitDepth('16');
    return wav.toBuffer();
}
