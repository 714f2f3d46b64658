import type { AccessProblem, AuthorizationState } from '../domain/guard/authorization';
import type { GuardEvent } from '../domain/guard/events';
import type { GuardPlan } from '../domain/guard/plan';
import type { SelectionCounts } from '../domain/guard/selection';

/** Shields apps by following a plan, whether or not JavaScript is running. */
export interface ScreenGuard {
    /** The most items of each kind in a selection, or null for no limit. */
    readonly selectionLimit: number | null;

    /** Resolves with a settled value, never with the provisional first reading of a new process. */
    authorizationState(): Promise<AuthorizationState>;
    /** Resolves when the user has answered, or has returned from system settings. */
    requestAuthorization(): Promise<AuthorizationState>;
    getAccessProblem(): Promise<AccessProblem | null>;

    /** Opens the system picker on the selection of `currentToken`. Resolves with a new token, or null on cancel. */
    pickSelection(currentToken: string | null): Promise<string | null>;
    /** Resolves with null when this phone holds no usable selection for `token`. */
    countSelection(token: string): Promise<SelectionCounts | null>;
    forgetSelectionsExcept(tokens: string[]): Promise<void>;

    /** Stores `plan`, registers its wake-ups and makes the shield match it. Succeeds without access. */
    setPlan(plan: GuardPlan): Promise<void>;
    /** Evaluates the plan. Rejects unless the shield of `token` is then up. */
    applyShield(token: string): Promise<void>;
    /** Lowers the shield, and ends the pinned window if that holds now. */
    removeShield(): Promise<void>;

    /** Evaluates the plan, then resolves with all unacknowledged events in the order in which they were logged. */
    readEvents(): Promise<GuardEvent[]>;
    acknowledgeEvents(ids: string[]): Promise<void>;
}
