import fc from 'fast-check';
import type { NoisePlayback } from '../../src/device/NoisePlayer';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import type { Loop } from '../../src/native/noise/fadingLoop';
import { createNoisePlayer, FADE_IN_MS, FADE_OUT_MS } from '../../src/native/noise/noisePlayer';
import { createFakeTimerClock, NOW } from './support';

const RAIN: NoisePlayback = { sound: 'rain', volume: 0.8, stopAt: NOW + HOUR_MS };
const LOAD_MS = 50;
const SETTLE_MS = 10 * SECOND_MS;

class RecordingLoop implements Loop {
    volume = 0;
    peakVolume = 0;
    isReleased = false;

    constructor(
        readonly sound: string,
        readonly reportFailure: () => void,
    ) {}

    setVolume(volume: number) {
        if (this.isReleased) {
            throw new Error(`setVolume(${volume}) was called on a released loop`);
        }
        this.volume = volume;
        this.peakVolume = Math.max(this.peakVolume, volume);
    }

    release() {
        this.isReleased = true;
    }
}

function createFixture() {
    const loops: RecordingLoop[] = [];
    const listOpenLoops = () => loops.filter(loop => !loop.isReleased);
    const session = {
        stopAt: null as number | null,
        interrupt: () => {},
        async activate(stopAt: number) {
            session.stopAt = stopAt;
        },
        async deactivate() {
            session.stopAt = null;
        },
        addInterruptionListener(listener: () => void) {
            session.interrupt = listener;
        },
    };
    const startLoop = jest.fn(async (sound: string, onFailure: () => void) => {
        if (listOpenLoops().length > 0) {
            throw new Error(`startLoop("${sound}") was called while another loop is open`);
        }
        const loop = new RecordingLoop(sound, onFailure);
        loops.push(loop);
        await new Promise(resolve => setTimeout(resolve, LOAD_MS));
        return loop;
    });
    const player = createNoisePlayer({ clock: createFakeTimerClock(), session, startLoop });
    const onInterrupted = jest.fn();
    player.addInterruptionListener(onInterrupted);
    return { player, session, startLoop, loops, listOpenLoops, onInterrupted };
}

async function createPlayingFixture() {
    const fixture = createFixture();
    await Promise.all([fixture.player.play(RAIN), jest.advanceTimersByTimeAsync(SETTLE_MS)]);
    return fixture;
}

describe('play', () => {
    it('fades in to the requested volume', async () => {
        const { player, loops } = createFixture();

        player.play(RAIN);
        await jest.advanceTimersByTimeAsync(LOAD_MS + FADE_IN_MS / 2);
        expect(loops[0]?.volume).toBeCloseTo(0.4, 1);

        await jest.advanceTimersByTimeAsync(FADE_IN_MS / 2);
        expect(loops[0]?.volume).toBe(0.8);
    });

    it('changes the volume of the playing sound without restarting it', async () => {
        const { player, loops } = await createPlayingFixture();

        await player.play({ ...RAIN, volume: 0.3 });
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(loops).toMatchObject([{ volume: 0.3, isReleased: false }]);
    });

    it('fades out the playing sound before it starts another', async () => {
        const { player, loops } = await createPlayingFixture();

        await Promise.all([player.play({ ...RAIN, sound: 'pink' }), jest.advanceTimersByTimeAsync(SETTLE_MS)]);

        expect(loops).toMatchObject([
            { sound: 'rain', volume: 0, isReleased: true },
            { sound: 'pink', volume: 0.8, isReleased: false },
        ]);
    });

    it('starts nothing when the deadline has passed', async () => {
        const { player, loops } = createFixture();

        await player.play({ ...RAIN, stopAt: NOW });
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(loops).toEqual([]);
    });

    it('rejects and deactivates the session when the sound cannot be loaded', async () => {
        const { player, session, startLoop } = createFixture();
        startLoop.mockRejectedValue(new Error('Resource not found'));

        await expect(player.play(RAIN)).rejects.toThrow('Resource not found');
        await jest.advanceTimersByTimeAsync(0);

        expect(session.stopAt).toBeNull();
    });
});

describe('the deadline', () => {
    it('fades out and releases the loop', async () => {
        const { loops, session } = await createPlayingFixture();

        await jest.advanceTimersByTimeAsync(HOUR_MS);

        expect(loops).toMatchObject([{ volume: 0, isReleased: true }]);
        expect(session.stopAt).toBeNull();
    });

    it('moves with a later call to play', async () => {
        const { player, loops, session } = await createPlayingFixture();
        const stopAt = RAIN.stopAt + MINUTE_MS;

        await player.play({ ...RAIN, stopAt });
        await jest.advanceTimersByTimeAsync(HOUR_MS);

        expect(loops).toMatchObject([{ volume: 0.8, isReleased: false }]);
        expect(session.stopAt).toBe(stopAt);
    });
});

describe('stop', () => {
    it('keeps the session active until the fade-out ends', async () => {
        const { player, loops, session } = await createPlayingFixture();

        await player.stop();
        await jest.advanceTimersByTimeAsync(FADE_OUT_MS / 2);
        expect(loops[0]?.volume).toBeCloseTo(0.4, 1);
        expect(session.stopAt).not.toBeNull();

        await jest.advanceTimersByTimeAsync(FADE_OUT_MS / 2);
        expect(session.stopAt).toBeNull();
    });

    it('releases a loop that was still loading, without making it audible', async () => {
        const { player, loops } = createFixture();
        player.play(RAIN);
        await jest.advanceTimersByTimeAsync(LOAD_MS / 2);

        await player.stop();
        await jest.advanceTimersByTimeAsync(LOAD_MS);

        expect(loops).toMatchObject([{ peakVolume: 0, isReleased: true }]);
    });
});

describe('an interruption', () => {
    it('releases the loop at once and notifies the listener', async () => {
        const { session, loops, onInterrupted } = await createPlayingFixture();

        session.interrupt();

        expect(loops).toMatchObject([{ isReleased: true }]);
        expect(onInterrupted).toHaveBeenCalledTimes(1);
    });

    it('is reported for a playback error', async () => {
        const { loops, onInterrupted } = await createPlayingFixture();

        loops[0]?.reportFailure();

        expect(onInterrupted).toHaveBeenCalledTimes(1);
    });

    it('ends a fade-out without timers and notifies no listener', async () => {
        const { player, session, onInterrupted } = await createPlayingFixture();
        await player.stop();
        await jest.advanceTimersByTimeAsync(0);

        session.interrupt();
        await jest.advanceTimersByTimeAsync(0);

        expect(session.stopAt).toBeNull();
        expect(onInterrupted).not.toHaveBeenCalled();
    });
});

describe('any rapid sequence of calls', () => {
    const steps = fc.array(
        fc.record({
            action: fc.constantFrom('rain', 'pink', 'stop', 'interrupt'),
            delayMs: fc.constantFrom(null, 0, LOAD_MS / 2, FADE_OUT_MS / 2, FADE_IN_MS),
        }),
        { minLength: 1 },
    );

    it('ends in the state of its last call', async () => {
        const property = fc.asyncProperty(steps, async sequence => {
            const { player, session, listOpenLoops } = createFixture();
            const actions = {
                rain: () => player.play(RAIN),
                pink: () => player.play({ ...RAIN, sound: 'pink' }),
                stop: () => player.stop(),
                interrupt: async () => session.interrupt(),
            };
            const calls: Promise<void>[] = [];
            for (const { action, delayMs } of sequence) {
                calls.push(actions[action]());
                if (delayMs !== null) {
                    await jest.advanceTimersByTimeAsync(delayMs);
                }
            }
            await Promise.all([...calls, jest.advanceTimersByTimeAsync(SETTLE_MS)]);

            const lastAction = sequence.at(-1)?.action;
            const isPlaying = lastAction === 'rain' || lastAction === 'pink';
            expect(listOpenLoops()).toMatchObject(isPlaying ? [{ sound: lastAction, volume: 0.8 }] : []);
            expect(session.stopAt).toBe(isPlaying ? RAIN.stopAt : null);
        });

        await fc.assert(property, { seed: 1 });
    });
});
