import type { NoiseSound } from '../domain/routines/routine';
import type { Instant } from '../domain/time/units';

export interface NoisePlayback {
    sound: Exclude<NoiseSound, 'none'>;
    /** 0 to 1. */
    volume: number;
    /** The player fades out by itself at this instant, also in the background. */
    stopAt: Instant;
}

export interface NoisePlayer {
    /** Fades the loop in. When `playback.sound` is already playing, changes only the volume and the deadline. */
    play(playback: NoisePlayback): Promise<void>;
    /** Starts the fade-out and resolves without waiting for it. */
    stop(): Promise<void>;
    /** Calls `listener` when the system stops playback, as on unplugging headphones. Returns an unsubscribe function. */
    addInterruptionListener(listener: () => void): () => void;
}
