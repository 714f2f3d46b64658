import * as v from 'valibot';
import type { Clock } from '../../device/Clock';
import { SECOND_MS } from '../../domain/time/units';

/** Activating the audio session can itself change the route. */
const ROUTE_SETTLING_MS = 2 * SECOND_MS;

const playChangeSchema = v.object({ playerKey: v.number(), isPlaying: v.boolean() });

/**
 * Returns a predicate for the `onPlayChange` events of react-native-sound on iOS that mean an interruption.
 * The library resumes after every route change, so unplugging headphones would move the noise to the speaker.
 * The only sign of that is a second start event for the same player.
 */
export function createInterruptionFilter(clock: Clock): (event: unknown) => boolean {
    let lastStart: { playerKey: number; uptimeMs: number } | undefined;

    return event => {
        if (!v.is(playChangeSchema, event)) {
            return false;
        }
        const { uptimeMs } = clock.getReading();
        if (lastStart?.playerKey !== event.playerKey) {
            lastStart = { playerKey: event.playerKey, uptimeMs };
        }
        return !event.isPlaying || uptimeMs - lastStart.uptimeMs > ROUTE_SETTLING_MS;
    };
}
