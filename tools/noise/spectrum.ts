import FFT from 'fft.js';
import { SAMPLE_RATE_HZ } from './format';

const FRAME_SIZE = 8192;

/** The mean square of a Hann window. */
const WINDOW_POWER = 3 / 8;

export interface SpectrumBin {
    frequencyHz: number;
    power: number;
}

/** Estimates the power spectrum by Welch's method. The bins' powers add up to the mean square of `samples`. */
export function measureSpectrum(samples: Float64Array): SpectrumBin[] {
    const fft = new FFT(FRAME_SIZE);
    const transform: number[] = fft.createComplexArray();
    const bins = Array.from({ length: FRAME_SIZE / 2 }, (_, index) => ({
        frequencyHz: (index * SAMPLE_RATE_HZ) / FRAME_SIZE,
        power: 0,
    }));
    const hopSize = FRAME_SIZE / 2;
    const frameCount = Math.floor(samples.length / hopSize) - 1;
    const scale = 2 / (FRAME_SIZE ** 2 * WINDOW_POWER * frameCount);

    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        const start = frameIndex * hopSize;
        fft.realTransform(transform, applyHannWindow(samples.subarray(start, start + FRAME_SIZE)));
        bins.forEach((bin, index) => {
            bin.power += scale * (transform[2 * index]! ** 2 + transform[2 * index + 1]! ** 2);
        });
    }
    return bins;
}

function applyHannWindow(frame: Float64Array): Float64Array {
    return frame.map((sample, index) => sample * Math.sin((Math.PI * index) / frame.length) ** 2);
}
