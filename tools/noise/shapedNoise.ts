import FFT from 'fft.js';
import { LOOP_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './format';
import type { RandomSource } from './random';

const CROSSFADE_SAMPLE_COUNT = 2 * SAMPLE_RATE_HZ;
const FFT_SIZE = 2 ** Math.ceil(Math.log2(LOOP_SAMPLE_COUNT + CROSSFADE_SAMPLE_COUNT));

/** Returns the relative amplitude at `frequencyHz`. */
export type FrequencyResponse = (frequencyHz: number) => number;

/** The magnitude of a second-order Butterworth high-pass filter. */
export function getHighPassGain(frequencyHz: number, cutoffHz: number): number {
    return 1 / Math.hypot(1, (cutoffHz / frequencyHz) ** 2);
}

/** Synthesises a seamless loop of noise with the spectrum of `response` and an RMS amplitude of 1. */
export function synthesizeNoise(response: FrequencyResponse, random: RandomSource): Float64Array {
    const fft = new FFT(FFT_SIZE);
    const spectrum: number[] = fft.createComplexArray();
    for (let binIndex = 1; binIndex < FFT_SIZE / 2; binIndex++) {
        const amplitude = response((binIndex * SAMPLE_RATE_HZ) / FFT_SIZE);
        const phase = random(0, 2 * Math.PI);
        spectrum[2 * binIndex] = amplitude * Math.cos(phase);
        spectrum[2 * binIndex + 1] = amplitude * Math.sin(phase);
    }
    fft.completeSpectrum(spectrum);

    const signal: number[] = fft.createComplexArray();
    fft.inverseTransform(signal, spectrum);
    return normalizeRms(crossfadeToLoop(fft.fromComplexArray(signal, new Float64Array(FFT_SIZE))));
}

/** Fades the samples after the loop's end into its start, so that the last sample leads on to the first. */
function crossfadeToLoop(samples: Float64Array): Float64Array {
    const loop = samples.slice(0, LOOP_SAMPLE_COUNT);
    for (let index = 0; index < CROSSFADE_SAMPLE_COUNT; index++) {
        // Sine and cosine gains keep the power of two uncorrelated signals constant.
        const angle = (Math.PI / 2) * (index / CROSSFADE_SAMPLE_COUNT);
        loop[index] = samples[index]! * Math.sin(angle) + samples[LOOP_SAMPLE_COUNT + index]! * Math.cos(angle);
    }
    return loop;
}

export function normalizeRms(samples: Float64Array): Float64Array {
    const rms = Math.sqrt(samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length);
    return samples.map(sample => sample / rms);
}
