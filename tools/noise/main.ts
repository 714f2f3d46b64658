import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { NoisePlayback } from '../../src/device/NoisePlayer';
import { SOUND_DIRECTORY } from '../paths';
import { normalizeLoudness } from './loudness';
import { synthesizeRain } from './rain';
import { createRandomSource, type RandomSource } from './random';
import { getHighPassGain, synthesizeNoise } from './shapedNoise';
import { encodeWav } from './wav';

const SEED = 1;

/** Lower frequencies would use up headroom without being heard. */
const LOW_CUTOFF_HZ = 50;

type Synthesizer = (random: RandomSource) => Float64Array;

/** The power of the noise is proportional to 1 / frequency ^ `exponent`. */
function createPowerLawSynthesizer(exponent: number): Synthesizer {
    const getGain = (frequencyHz: number) =>
        getHighPassGain(frequencyHz, LOW_CUTOFF_HZ) / frequencyHz ** (exponent / 2);
    return random => synthesizeNoise(getGain, random);
}

const SYNTHESIZERS: Record<NoisePlayback['sound'], Synthesizer> = {
    white: createPowerLawSynthesizer(0),
    pink: createPowerLawSynthesizer(1),
    brown: createPowerLawSynthesizer(2),
    rain: synthesizeRain,
};

for (const [sound, synthesize] of Object.entries(SYNTHESIZERS)) {
    const fileName = `noise_${sound}.wav`;
    const bytes = encodeWav(normalizeLoudness(synthesize(createRandomSource(SEED))));
    writeFileSync(path.join(SOUND_DIRECTORY, fileName), bytes);
    process.stdout.write(`${fileName}: ${bytes.length} bytes\n`);
}
