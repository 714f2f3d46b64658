import type { GuardEvent } from '../../src/domain/guard/events';
import { EMPTY_PLAN, type GuardPlan, type PinnedWindow } from '../../src/domain/guard/plan';
import { findSelectionProblem } from '../../src/domain/guard/selection';
import type { Instant } from '../../src/domain/time/units';
import type { PermissionStandIn } from './PermissionStandIn';
import type { PhoneContext } from './PhoneContext';
import {
    evaluatePlan,
    type GuardDecision,
    type GuardState,
    type GuardTrigger,
    INITIAL_GUARD_STATE,
    installPlan,
} from './planFollower';
import type { SelectionStore } from './SelectionStore';
import { StateHolder } from './StateHolder';

const IOS_SELECTION_LIMIT = 50;

interface NativeGuardState {
    plan: GuardPlan;
    follower: GuardState;
    /** The window whose shield the system is showing. It can be down before `follower` has found out. */
    shield: PinnedWindow | null;
    nextBoundary: Instant | null;
    /** Unacknowledged events. */
    events: GuardEvent[];
    eventCount: number;
    areCallbacksEnabled: boolean;
}

/** The part of the guard that runs without the app: the iOS extensions, or the Android service. */
export class NativeGuard extends StateHolder<NativeGuardState> {
    readonly selectionLimit: number | null;

    constructor(
        private readonly context: PhoneContext,
        private readonly permission: PermissionStandIn,
        private readonly selections: SelectionStore,
    ) {
        super({
            plan: EMPTY_PLAN,
            follower: INITIAL_GUARD_STATE,
            shield: null,
            nextBoundary: null,
            events: [],
            eventCount: 0,
            areCallbacksEnabled: true,
        });
        const { clock, platform } = context;
        this.selectionLimit = platform === 'ios' ? IOS_SELECTION_LIMIT : null;

        clock.addSystemTask({ getDueAt: () => this.state.nextBoundary, run: () => this.deliverCallback() });
        clock.adjustments.addListener(() => this.deliverCallback());
        // iOS keeps a shield up through a reboot. Android's goes down with its service.
        clock.reboots.addListener(() => (platform === 'ios' ? this.deliverCallback() : this.evaluate('restart')));
        permission.changes.addListener(() => this.handleAccessChange());
    }

    setPlan(plan: GuardPlan): void {
        this.setState({ plan, follower: installPlan(plan, this.state.follower) });
        this.evaluate('wake');
    }

    evaluate(trigger: GuardTrigger): void {
        const clock = this.context.clock.getReading();
        const utcOffsetMin = this.context.clock.getZone()(clock.wallMs);
        const { state: follower, events, nextBoundary } = this.decide(trigger, clock);
        const { eventCount } = this.state;
        const logged = events.map((event, index) => ({
            ...event,
            id: `event-${eventCount + index}`,
            clock,
            utcOffsetMin,
            until: follower.pinned?.key === event.key ? follower.pinned.until : null,
        }));
        this.setState({
            follower,
            shield: follower.shieldedKey === null ? null : follower.pinned,
            nextBoundary,
            events: this.state.events.concat(logged),
            eventCount: eventCount + logged.length,
        });
    }

    private decide(trigger: GuardTrigger, clock = this.context.clock.getReading()): GuardDecision {
        return evaluatePlan(this.state.plan, this.state.follower, {
            trigger,
            clock,
            zone: this.context.clock.getZone(),
            // A service that is being switched off has access until that call returns.
            hasAccess: this.permission.isGranted || trigger === 'disconnect',
            hasSelection: token => {
                const counts = this.selections.countItems(token);
                return counts !== null && findSelectionProblem(counts, this.selectionLimit) === null;
            },
        });
    }

    private deliverCallback(): void {
        if (this.state.areCallbacksEnabled) {
            this.evaluate('wake');
        } else {
            // This callback is lost, but the system still has the later ones registered.
            this.setState({ nextBoundary: this.decide('wake').nextBoundary });
        }
    }

    private handleAccessChange(): void {
        const { isGranted } = this.permission;
        if (this.context.platform === 'android') {
            this.evaluate(isGranted ? 'restart' : 'disconnect');
        } else if (!isGranted) {
            // iOS drops the shield and tells nobody.
            this.setState({ shield: null });
        }
    }
}
