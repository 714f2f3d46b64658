import type { GuardEventType } from '../../src/domain/guard/events';
import type { GuardPlan, PinnedWindow } from '../../src/domain/guard/plan';
import { type ClockReading, hasRebooted, measureClockJump } from '../../src/domain/time/clockReading';
import { DAY_MS, type Instant } from '../../src/domain/time/units';
import { resolveLocalDateTime, type TimeZone, toLocalDateTime } from '../../src/domain/time/zone';

// The rule of the Swift and Kotlin guards, for the stand-in. test/vectors/guard.json holds all three to it.

export type GuardTrigger =
    /** Any system callback, timer or call from the app. */
    | 'wake'
    /** The guard's process started again, and enforced nothing while it was down. */
    | 'restart'
    /** The guard is being switched off right now, so its shield held until this instant. */
    | 'disconnect'
    | 'unlockPress'
    | 'removeShield';

export interface GuardState {
    pinned: PinnedWindow | null;
    /** Keys of windows that ended under this plan. They are not entered again when the clock or zone goes back. */
    finishedKeys: string[];
    /** The key of the window whose shield is up. */
    shieldedKey: string | null;
}

export interface GuardInput {
    trigger: GuardTrigger;
    clock: ClockReading;
    zone: TimeZone;
    hasAccess: boolean;
    hasSelection: (token: string) => boolean;
}

export interface GuardDecision {
    state: GuardState;
    events: { type: GuardEventType; key: string }[];
    /** When the decision next changes by itself. */
    nextBoundary: Instant | null;
}

export const INITIAL_GUARD_STATE: GuardState = { pinned: null, finishedKeys: [], shieldedKey: null };

export function installPlan(plan: GuardPlan, state: GuardState): GuardState {
    return { pinned: plan.live, finishedKeys: [], shieldedKey: state.shieldedKey };
}

export function evaluatePlan(plan: GuardPlan, state: GuardState, input: GuardInput): GuardDecision {
    const { trigger, clock, zone, hasAccess } = input;
    const now = clock.wallMs;
    const events: GuardDecision['events'] = [];
    let { pinned, finishedKeys, shieldedKey } = state;

    // Logged first, so that no later event counts as evidence that the shield was up in between.
    if (shieldedKey !== null && (trigger === 'restart' || !hasAccess)) {
        events.push({ type: hasAccess ? 'restarted' : 'accessLost', key: shieldedKey });
        shieldedKey = null;
    }

    if (pinned) {
        const jumpMs = measureClockJump(pinned.anchor, clock);
        if (jumpMs !== 0 || hasRebooted(pinned.anchor, clock)) {
            events.push({ type: 'clockChanged', key: pinned.key });
            pinned = { ...pinned, from: pinned.from + jumpMs, until: pinned.until + jumpMs, anchor: clock };
        }
        if (pinned.until <= now || (trigger === 'removeShield' && pinned.from <= now)) {
            finishedKeys = [...finishedKeys, pinned.key];
            pinned = null;
        }
    }

    const upcoming = pinned ?? findUpcomingWindow(plan, finishedKeys, clock, zone);
    const current = upcoming && upcoming.from <= now && trigger !== 'removeShield' ? upcoming : null;
    const canShield = current !== null && hasAccess && trigger !== 'disconnect' && input.hasSelection(current.token);
    const nextShieldedKey = canShield ? current.key : null;

    if (shieldedKey !== null && shieldedKey !== nextShieldedKey) {
        events.push({ type: 'lifted', key: shieldedKey });
        if (trigger === 'disconnect') {
            events.push({ type: 'accessLost', key: shieldedKey });
        }
    }
    if (nextShieldedKey !== null && nextShieldedKey !== shieldedKey) {
        events.push({ type: 'entered', key: nextShieldedKey });
    }
    if (nextShieldedKey !== null && trigger === 'unlockPress') {
        events.push({ type: 'unlockPressed', key: nextShieldedKey });
    }

    return {
        state: { pinned: current ?? pinned, finishedKeys, shieldedKey: nextShieldedKey },
        events,
        nextBoundary: upcoming && (upcoming.from > now ? upcoming.from : upcoming.until),
    };
}

/** Returns the first scheduled window that has not ended, resolved in `zone`. */
function findUpcomingWindow(
    plan: GuardPlan,
    finishedKeys: string[],
    clock: ClockReading,
    zone: TimeZone,
): PinnedWindow | null {
    // An earlier local time is past in every zone. Comparing strings keeps a 60-day advance quick.
    const earliestUntil = toLocalDateTime(clock.wallMs - DAY_MS, 0);
    for (const window of plan.scheduled) {
        if (window.until < earliestUntil) {
            continue;
        }
        const until = resolveLocalDateTime(window.until, zone);
        if (until > clock.wallMs && !finishedKeys.includes(window.key)) {
            return { ...window, from: resolveLocalDateTime(window.from, zone), until, anchor: clock };
        }
    }
    return null;
}
