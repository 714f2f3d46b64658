import { type Instant, SECOND_MS } from './units';

/** The wall clock and the monotonic clock, read together. */
export interface ClockReading {
    wallMs: Instant;
    /** Time since boot, including device sleep. */
    uptimeMs: number;
    /** Changes on every boot. */
    bootId: string;
}

/** Smaller differences are network time corrections. They accumulate against the anchor until they reach this. */
const JUMP_THRESHOLD_MS = 10 * SECOND_MS;

export function hasRebooted(anchor: ClockReading, reading: ClockReading): boolean {
    return reading.bootId !== anchor.bootId || reading.uptimeMs < anchor.uptimeMs;
}

/** Returns how far the wall clock was moved since `anchor`, positive for forward. Returns 0 after a reboot. */
export function measureClockJump(anchor: ClockReading, reading: ClockReading): number {
    const jumpMs = reading.wallMs - anchor.wallMs - (reading.uptimeMs - anchor.uptimeMs);
    return hasRebooted(anchor, reading) || Math.abs(jumpMs) < JUMP_THRESHOLD_MS ? 0 : jumpMs;
}
