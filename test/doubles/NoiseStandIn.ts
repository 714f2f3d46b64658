import type { NoisePlayback, NoisePlayer } from '../../src/device/NoisePlayer';
import type { ClockStandIn } from './ClockStandIn';
import { Emitter } from './Emitter';
import { StateHolder } from './StateHolder';

export class NoiseStandIn extends StateHolder<{ playback: NoisePlayback | null }> implements NoisePlayer {
    readonly interruptions = new Emitter();

    constructor(clock: ClockStandIn) {
        super({ playback: null });
        clock.addSystemTask({ getDueAt: () => this.state.playback?.stopAt ?? null, run: () => this.stop() });
    }

    async play(playback: NoisePlayback) {
        if (!(playback.volume >= 0 && playback.volume <= 1)) {
            throw new RangeError(`playback.volume must be from 0 to 1, got ${playback.volume}`);
        }
        this.setState({ playback });
    }

    async stop() {
        this.setState({ playback: null });
    }

    addInterruptionListener(listener: () => void) {
        return this.interruptions.addListener(listener);
    }

    /** Stops playback as unplugging headphones does. */
    interrupt(): void {
        if (this.state.playback) {
            this.stop();
            this.interruptions.emit();
        }
    }
}
