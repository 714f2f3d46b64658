import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { NOISE_SOUNDS } from '../../src/domain/routines/routine';
import { SAMPLE_RATE_HZ } from '../../tools/noise/format';
import { measureLoudnessDb } from '../../tools/noise/loudness';
import { measureSpectrum } from '../../tools/noise/spectrum';
import { encodeWav } from '../../tools/noise/wav';
import { SOUND_DIRECTORY } from '../../tools/paths';

const SOUNDS = NOISE_SOUNDS.filter(sound => sound !== 'none');
const OCTAVE_STARTS_HZ = [150, 300, 600, 1200, 2400, 4800];

function getSoundPath(sound: string) {
    return path.join(SOUND_DIRECTORY, `noise_${sound}.wav`);
}

function readSamples(sound: string) {
    const wav = new WaveFile(readFileSync(getSoundPath(sound)));
    return wav.getSamples().map(sample => sample / 32768);
}

const LOOPS = {
    white: readSamples('white'),
    pink: readSamples('pink'),
    brown: readSamples('brown'),
    rain: readSamples('rain'),
};

function measureRms(samples: Float64Array) {
    return Math.sqrt(samples.reduce((total, sample) => total + sample * sample, 0) / samples.length);
}

/** Gaussian noise has a kurtosis of 3. Impulses raise it. */
function measureKurtosis(samples: Float64Array) {
    return measureRms(samples.map(sample => sample * sample)) ** 2 / measureRms(samples) ** 4;
}

/** Returns the change in power density from each octave to the next, in decibels. */
function measureOctaveSlopesDb(samples: Float64Array) {
    const spectrum = measureSpectrum(samples);
    const levelsDb = OCTAVE_STARTS_HZ.map(startHz => {
        const bins = spectrum.filter(({ frequencyHz }) => frequencyHz >= startHz && frequencyHz < 2 * startHz);
        return 10 * Math.log10(bins.reduce((total, { power }) => total + power, 0) / bins.length);
    });
    return levelsDb.slice(1).map((levelDb, index) => levelDb - levelsDb[index]!);
}

function synthesizeSine(frequencyHz: number) {
    return Float64Array.from({ length: SAMPLE_RATE_HZ }, (_, index) =>
        Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
    );
}

describe.each(SOUNDS)('the committed %s loop', sound => {
    const samples = LOOPS[sound];

    it('is mono 16-bit PCM', () => {
        const { fmt } = new WaveFile(readFileSync(getSoundPath(sound)));

        expect(fmt).toMatchObject({ audioFormat: 1, numChannels: 1, bitsPerSample: 16, sampleRate: SAMPLE_RATE_HZ });
    });

    it('lasts at least 30 seconds', () => {
        expect(samples.length / SAMPLE_RATE_HZ).toBeGreaterThanOrEqual(30);
    });

    it('has no discontinuity at the seam', () => {
        const steps = samples.subarray(1).map((sample, index) => sample - samples[index]!);
        const seamStep = Math.abs(samples[0]! - samples.at(-1)!);

        expect(seamStep).toBeLessThan(3 * measureRms(steps));
    });

    it('keeps its level on both sides of the seam', () => {
        for (const second of [samples.subarray(0, SAMPLE_RATE_HZ), samples.subarray(-SAMPLE_RATE_HZ)]) {
            const differenceDb = 20 * Math.log10(measureRms(second) / measureRms(samples));

            expect(Math.abs(differenceDb)).toBeLessThan(1);
        }
    });
});

describe('the committed loops', () => {
    it.each([
        ['white', 0],
        ['pink', -3],
        ['brown', -6],
    ] as const)('%s has a slope of %d dB per octave', (sound, expectedSlopeDb) => {
        for (const slopeDb of measureOctaveSlopesDb(LOOPS[sound])) {
            expect(slopeDb).toBeCloseTo(expectedSlopeDb, 0);
        }
    });

    it('rain is flatter than pink noise in the bass and steeper in the treble', () => {
        const slopesDb = measureOctaveSlopesDb(LOOPS.rain);

        expect(slopesDb[0]).toBeGreaterThan(-3);
        expect(slopesDb.at(-1)).toBeLessThan(-3);
    });

    it('rain has impulses that steady noise lacks', () => {
        expect(measureKurtosis(LOOPS.rain)).toBeGreaterThan(measureKurtosis(LOOPS.pink) + 0.5);
    });

    it('match in loudness to within half a decibel', () => {
        const levelsDb = Object.values(LOOPS).map(measureLoudnessDb);

        expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.5);
    });

    it('total at most 6 MB', () => {
        const totalBytes = SOUNDS.reduce((total, sound) => total + statSync(getSoundPath(sound)).size, 0);

        expect(totalBytes).toBeLessThanOrEqual(6_000_000);
    });
});

describe('measureLoudnessDb', () => {
    it.each([
        [1000, -3],
        [100, -22.1],
    ])('measures a full-scale %d Hz sine at %d dB', (frequencyHz, expectedDb) => {
        expect(measureLoudnessDb(synthesizeSine(frequencyHz))).toBeCloseTo(expectedDb, 0);
    });
});

describe('encodeWav', () => {
    it('rejects a sample that would clip', () => {
        expect(() => encodeWav(Float64Array.of(0, -1.5))).toThrow('samples[1] is -1.5');
    });
});
