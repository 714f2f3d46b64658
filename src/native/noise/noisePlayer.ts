import type { Clock } from '../../device/Clock';
import type { NoisePlayback, NoisePlayer } from '../../device/NoisePlayer';
import type { Instant } from '../../domain/time/units';
import { createTaskQueue, ignoreError } from '../../utils/taskQueue';
import { createFadingLoop, type FadingLoop, type Loop } from './fadingLoop';

/** Keeps audio and JavaScript timers running in the background while it is active. */
export interface AudioSession {
    /** A repeated call moves the deadline. */
    activate(stopAt: Instant): Promise<void>;
    deactivate(): Promise<void>;
    addInterruptionListener(listener: () => void): void;
}

interface Dependencies {
    clock: Clock;
    session: AudioSession;
    /** `onFailure` reports an error that ends playback after a successful start. */
    startLoop(sound: NoisePlayback['sound'], onFailure: () => void): Promise<Loop>;
}

export const FADE_IN_MS = 1500;
export const FADE_OUT_MS = 600;
const VOLUME_CHANGE_MS = 150;

export function createNoisePlayer({ clock, session, startLoop }: Dependencies): NoisePlayer {
    // Calls only record `requested`. Queued tasks then apply the latest request, so two loops never overlap.
    const enqueue = createTaskQueue();
    const interruptionListeners = new Set<() => void>();
    let requested: NoisePlayback | null = null;
    let playing: { sound: NoisePlayback['sound']; loop: FadingLoop } | null = null;
    let cancelDeadline: (() => void) | undefined;

    function releaseLoop(): void {
        playing?.loop.release();
        playing = null;
    }

    async function applyRequest(): Promise<void> {
        if (playing && playing.sound !== requested?.sound) {
            await playing.loop.fadeTo(0, FADE_OUT_MS);
            releaseLoop();
        }
        await (requested ? applyPlayback(requested) : session.deactivate());
    }

    async function applyPlayback({ sound, stopAt }: NoisePlayback): Promise<void> {
        await session.activate(stopAt);
        const fadeMs = playing ? VOLUME_CHANGE_MS : FADE_IN_MS;
        playing ??= { sound, loop: createFadingLoop(await startLoop(sound, handleInterruption), clock) };
        // A loop that is no longer requested stays silent until the next task releases it.
        if (requested?.sound === sound) {
            playing.loop.fadeTo(requested.volume, fadeMs);
        }
    }

    function requestStop(): void {
        requested = null;
        cancelDeadline?.();
        enqueue(applyRequest).catch(ignoreError);
    }

    function handleInterruption(): void {
        const wasRequested = requested !== null;
        // No fade: timers may already be suspended.
        releaseLoop();
        requestStop();
        if (wasRequested) {
            interruptionListeners.forEach(listener => listener());
        }
    }

    session.addInterruptionListener(handleInterruption);

    return {
        async play(playback) {
            const remainingMs = playback.stopAt - clock.getReading().wallMs;
            if (remainingMs <= 0) {
                requestStop();
                return;
            }
            requested = playback;
            cancelDeadline?.();
            cancelDeadline = clock.setTimer(remainingMs, requestStop);
            try {
                await enqueue(applyRequest);
            } catch (error) {
                if (requested === playback) {
                    requestStop();
                }
                throw error;
            }
        },
        stop: async () => requestStop(),
        addInterruptionListener(listener) {
            interruptionListeners.add(listener);
            return () => interruptionListeners.delete(listener);
        },
    };
}
