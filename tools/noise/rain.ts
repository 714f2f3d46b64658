import { LOOP_SAMPLE_COUNT, LOOP_SECONDS, SAMPLE_RATE_HZ } from './format';
import type { RandomSource } from './random';
import { type FrequencyResponse, getHighPassGain, normalizeRms, synthesizeNoise } from './shapedNoise';

type Bounds = [min: number, max: number];

/** A population of drops, each a damped oscillation at a random time. */
interface DropLayer {
    dropsPerSecond: number;
    frequencyHz: Bounds;
    /** The decay time constant, in cycles. Under one cycle is a tick; tens of cycles have a pitch. */
    decayCycles: Bounds;
    /** The relative rise in frequency per time constant. */
    frequencyRise: number;
    /** The RMS amplitude relative to the background. */
    level: number;
}

const DROP_LAYERS: DropLayer[] = [
    // Fine drops at a distance.
    { dropsPerSecond: 900, frequencyHz: [1500, 8000], decayCycles: [0.5, 2], frequencyRise: 0, level: 0.65 },
    // Nearby drops on leaves and pavement.
    { dropsPerSecond: 110, frequencyHz: [900, 5000], decayCycles: [0.6, 2.5], frequencyRise: 0, level: 0.6 },
    // Heavy drops on a roof.
    { dropsPerSecond: 30, frequencyHz: [220, 800], decayCycles: [0.8, 2], frequencyRise: 0, level: 0.4 },
    // Air bubbles in puddles, whose pitch rises as they near the surface.
    { dropsPerSecond: 9, frequencyHz: [1200, 4200], decayCycles: [9, 18], frequencyRise: 0.08, level: 0.16 },
];

/** Whole numbers of cycles per loop keep the modulation continuous at the seam. */
const GUSTS = [
    { cyclesPerLoop: 2, depth: 0.05 },
    { cyclesPerLoop: 5, depth: 0.04 },
    { cyclesPerLoop: 13, depth: 0.03 },
];

const DROP_AMPLITUDE: Bounds = [0.08, 1];

/** A drop has decayed by 60 dB after this many time constants. */
const TIME_CONSTANTS_PER_DROP = 7;

/** Drops too far away to tell apart merge into a hiss that the air has stripped of its treble. */
const getBackgroundGain: FrequencyResponse = frequencyHz =>
    getHighPassGain(frequencyHz, 150) / (frequencyHz ** 0.3 * Math.hypot(1, frequencyHz / 4000));

export function synthesizeRain(random: RandomSource): Float64Array {
    const mix = synthesizeNoise(getBackgroundGain, random);
    for (const layer of DROP_LAYERS) {
        synthesizeLayer(layer, random).forEach((sample, index) => {
            mix[index]! += layer.level * sample;
        });
    }
    return mix.map((sample, index) => sample * getGustGain(index / LOOP_SAMPLE_COUNT));
}

function synthesizeLayer(layer: DropLayer, random: RandomSource): Float64Array {
    const samples = new Float64Array(LOOP_SAMPLE_COUNT);
    for (let dropIndex = 0; dropIndex < layer.dropsPerSecond * LOOP_SECONDS; dropIndex++) {
        const startIndex = Math.floor(random(0, LOOP_SAMPLE_COUNT));
        synthesizeDrop(layer, random).forEach((sample, offset) => {
            // A drop that crosses the seam continues at the start of the loop.
            samples[(startIndex + offset) % LOOP_SAMPLE_COUNT]! += sample;
        });
    }
    return normalizeRms(samples);
}

function synthesizeDrop(layer: DropLayer, random: RandomSource): Float64Array {
    // A random polarity keeps the sum of the drops free of DC offset.
    const amplitude = Math.sign(random(-1, 1)) * sampleLogUniform(DROP_AMPLITUDE, random);
    const decayCycles = sampleLogUniform(layer.decayCycles, random);
    const samplesPerTimeConstant = (decayCycles / sampleLogUniform(layer.frequencyHz, random)) * SAMPLE_RATE_HZ;

    return Float64Array.from({ length: Math.ceil(TIME_CONSTANTS_PER_DROP * samplesPerTimeConstant) }, (_, index) => {
        const timeConstants = index / samplesPerTimeConstant;
        const cycles = decayCycles * (timeConstants + (layer.frequencyRise * timeConstants ** 2) / 2);
        return amplitude * Math.exp(-timeConstants) * Math.sin(2 * Math.PI * cycles);
    });
}

function sampleLogUniform([min, max]: Bounds, random: RandomSource): number {
    return Math.exp(random(Math.log(min), Math.log(max)));
}

function getGustGain(loopFraction: number): number {
    return GUSTS.reduce(
        (gain, { cyclesPerLoop, depth }) => gain + depth * Math.sin(2 * Math.PI * cyclesPerLoop * loopFraction),
        1,
    );
}
