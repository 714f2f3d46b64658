import { AppRegistry } from 'react-native';
import type { Instant } from '../../domain/time/units';
import NativeNoiseServiceAndroid, { type Spec } from '../specs/NativeNoiseServiceAndroid';
import { requireModule } from './requireModule';

const TIMER_TASK_KEY = 'DusklatchNoiseTimers';

// React Native suspends timers in the background unless a headless task is running. NoiseService.kt starts and
// finishes this task, so its promise never settles.
AppRegistry.registerHeadlessTask(TIMER_TASK_KEY, () => () => new Promise(() => {}));

function getNativeService(): Spec {
    return requireModule(NativeNoiseServiceAndroid, 'NativeNoiseServiceAndroid');
}

/**
 * Starts the foreground service, or moves its deadline. The service holds audio focus, so the player must not request
 * it. Rejects, or reports an interruption, when the system refuses a start from the background.
 */
export async function startNoiseService(stopAt: Instant): Promise<void> {
    await getNativeService().startService(stopAt);
}

/** Call after the fade-out: background timers stop with the service. */
export async function stopNoiseService(): Promise<void> {
    await getNativeService().stopService();
}

/**
 * Calls `listener` when the service stops itself: shortly after `stopAt`, on audio focus loss, on unplugged headphones
 * or from its notification. The listener must stop playback without timers. Returns an unsubscribe function.
 */
export function addNoiseInterruptionListener(listener: () => void): () => void {
    const subscription = getNativeService().onInterrupted(listener);
    return () => subscription.remove();
}
