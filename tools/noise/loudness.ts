import { measureSpectrum } from './spectrum';

/** Leaves headroom for brown noise, which needs the largest amplitude to sound equally loud. */
const TARGET_LOUDNESS_DB = -25;

/** The unnormalised A-weighting curve of IEC 61672, which approximates hearing at low levels. */
function getAWeightingResponse(frequencyHz: number): number {
    const squared = frequencyHz ** 2;
    return (
        (12194 ** 2 * squared ** 2) /
        ((squared + 20.6 ** 2) * Math.sqrt((squared + 107.7 ** 2) * (squared + 737.9 ** 2)) * (squared + 12194 ** 2))
    );
}

/** Returns the A-weighted RMS level in decibels relative to full scale. */
export function measureLoudnessDb(samples: Float64Array): number {
    const weightedPower = measureSpectrum(samples).reduce(
        (total, { frequencyHz, power }) => total + power * getAWeightingResponse(frequencyHz) ** 2,
        0,
    );
    return 10 * Math.log10(weightedPower / getAWeightingResponse(1000) ** 2);
}

export function normalizeLoudness(samples: Float64Array): Float64Array {
    const gain = 10 ** ((TARGET_LOUDNESS_DB - measureLoudnessDb(samples)) / 20);
    return samples.map(sample => sample * gain);
}
