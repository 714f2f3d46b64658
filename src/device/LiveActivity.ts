import type { LiveSession } from '../domain/sessions/session';
import type { Instant } from '../domain/time/units';

/** Says nothing about the shield, because the lock screen cannot be updated while the app is closed. */
export interface LiveActivityContent {
    title: string;
    phase: LiveSession['state'];
    /** When the session became, or becomes, active. */
    start: Instant;
    /** When the phase ends by itself. Null for a pause with no length. */
    phaseEnd: Instant | null;
    /** When the session ends if the user does nothing. */
    end: Instant;
}

export interface LiveActivity {
    /** Replaces any activity that is showing. */
    start(content: LiveActivityContent): Promise<void>;
    update(content: LiveActivityContent): Promise<void>;
    /** Ends every activity, including one left by an earlier process. */
    end(): Promise<void>;
}
