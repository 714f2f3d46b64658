import type { Clock } from '../../device/Clock';

/** A sound that repeats until it is released. It starts at volume 0. */
export interface Loop {
    setVolume(volume: number): void;
    release(): void;
}

export interface FadingLoop {
    /** Resolves when the fade has finished, or was cut short by another fade or by `release`. */
    fadeTo(targetVolume: number, durationMs: number): Promise<void>;
    release(): void;
}

const STEP_MS = 25;

export function createFadingLoop(loop: Loop, clock: Clock): FadingLoop {
    let volume = 0;
    let cancelStep: (() => void) | undefined;
    let resolveFade: (() => void) | undefined;

    function endFade(): void {
        cancelStep?.();
        resolveFade?.();
    }

    function stepTowards(targetVolume: number, remainingStepCount: number): void {
        volume = remainingStepCount > 1 ? volume + (targetVolume - volume) / remainingStepCount : targetVolume;
        loop.setVolume(volume);
        if (volume === targetVolume) {
            endFade();
        } else {
            cancelStep = clock.setTimer(STEP_MS, () => stepTowards(targetVolume, remainingStepCount - 1));
        }
    }

    return {
        fadeTo(targetVolume, durationMs) {
            endFade();
            return new Promise(resolve => {
                resolveFade = resolve;
                stepTowards(targetVolume, Math.ceil(durationMs / STEP_MS));
            });
        },
        release() {
            endFade();
            loop.release();
        },
    };
}
