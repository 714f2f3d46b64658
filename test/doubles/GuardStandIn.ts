import type { SelectionContent } from '../../src/device/AppCatalog';
import type { ScreenGuard } from '../../src/device/ScreenGuard';
import type { AccessProblem } from '../../src/domain/guard/authorization';
import { type GuardPlan, MAX_DAILY_WAKE_UPS, type PinnedWindow } from '../../src/domain/guard/plan';
import { NativeGuard } from './NativeGuard';
import { PermissionStandIn } from './PermissionStandIn';
import type { PhoneContext } from './PhoneContext';
import { Prompt } from './Prompt';
import { createSelection, type PickedItems, SelectionStore } from './SelectionStore';
import { StateHolder } from './StateHolder';

export type GuardMethod = Exclude<keyof ScreenGuard, 'selectionLimit'>;

interface GuardStandInState {
    /** Reported while access is missing. It also makes a request for access fail. */
    accessProblem: AccessProblem | null;
    /** These reject and change nothing. */
    failingMethods: GuardMethod[];
}

export class GuardStandIn extends StateHolder<GuardStandInState> implements ScreenGuard {
    readonly permission = new PermissionStandIn({ promptsAfterDenial: true });
    readonly selections = new SelectionStore();
    /** Opens on the current selection. The user cancels, unless a pick is queued. */
    readonly picker = new Prompt<SelectionContent | null, SelectionContent | null>(() => null);
    readonly native: NativeGuard;
    /** Every call from the app, oldest first. */
    readonly calls: GuardMethod[] = [];

    constructor(private readonly context: PhoneContext) {
        super({ accessProblem: null, failingMethods: [] });
        this.native = new NativeGuard(context, this.permission, this.selections);
    }

    get selectionLimit() {
        return this.native.selectionLimit;
    }

    async authorizationState() {
        this.beginCall('authorizationState');
        return this.permission.state.value;
    }

    async requestAuthorization() {
        this.beginCall('requestAuthorization');
        return this.state.accessProblem ? this.permission.state.value : this.permission.request();
    }

    async getAccessProblem() {
        this.beginCall('getAccessProblem');
        return this.permission.isGranted ? null : this.state.accessProblem;
    }

    async pickSelection(currentToken: string | null) {
        this.beginCall('pickSelection');
        if (this.context.platform !== 'ios' || !this.permission.isGranted) {
            throw new Error('pickSelection needs platform "ios" and authorization "authorized"');
        }
        const content = await this.picker.show(currentToken === null ? null : this.selections.read(currentToken));
        return content && this.selections.save(content);
    }

    async countSelection(token: string) {
        this.beginCall('countSelection');
        return this.selections.countItems(token);
    }

    async forgetSelectionsExcept(tokens: string[]) {
        this.beginCall('forgetSelectionsExcept');
        this.selections.retainTokens(tokens);
    }

    async setPlan(plan: GuardPlan) {
        this.beginCall('setPlan');
        if (plan.wakeUps.length > MAX_DAILY_WAKE_UPS) {
            throw new RangeError(`plan.wakeUps has ${plan.wakeUps.length} entries; the limit is ${MAX_DAILY_WAKE_UPS}`);
        }
        this.native.setPlan(plan);
    }

    async applyShield(token: string) {
        this.beginCall('applyShield');
        this.native.evaluate('wake');
        if (this.shield?.token !== token) {
            throw new Error(`The shield of token "${token}" is not up`);
        }
    }

    async removeShield() {
        this.beginCall('removeShield');
        this.native.evaluate('removeShield');
    }

    async readEvents() {
        this.beginCall('readEvents');
        this.native.evaluate('wake');
        return [...this.native.state.events];
    }

    async acknowledgeEvents(ids: string[]) {
        this.beginCall('acknowledgeEvents');
        const acknowledgedIds = new Set(ids);
        this.native.setState({ events: this.native.state.events.filter(event => !acknowledgedIds.has(event.id)) });
    }

    get plan(): GuardPlan {
        return this.native.state.plan;
    }

    /** The window that is shielded now. Reading it does not wake the guard. */
    get shield(): PinnedWindow | null {
        const { shield } = this.native.state;
        return shield && this.selections.read(shield.token) ? shield : null;
    }

    queuePick(items: PickedItems): void {
        this.picker.enqueue(createSelection(items));
    }

    /** Stores a selection without a picker, and returns its token. */
    addSelection(items: PickedItems): string {
        return this.selections.save(createSelection(items));
    }

    /** Invalidates `token`, as a restore onto another phone does. */
    loseSelection(token: string): void {
        this.selections.retainTokens(this.selections.tokens.filter(other => other !== token));
    }

    /** Opens an app by label, or a website by host. Returns true if the shield covers it. */
    openApp(name: string): boolean {
        // Android's service evaluates the plan on every window event.
        if (this.context.platform === 'android') {
            this.native.evaluate('wake');
        }
        return this.isShielded(name);
    }

    /** Like `openApp`, but never wakes the guard. */
    isShielded(name: string): boolean {
        return this.shield !== null && this.selections.includesItem(this.shield.token, name);
    }

    /** Does nothing while no shield, and so no button, is showing. */
    pressUnlock(): void {
        if (this.shield) {
            this.native.evaluate('unlockPress');
        }
    }

    /** While disabled, the system's callbacks are lost. */
    setCallbacksEnabled(areCallbacksEnabled: boolean): void {
        this.native.setState({ areCallbacksEnabled });
    }

    /** Delivers a late, repeated or spurious callback. */
    fireCallback(): void {
        this.native.evaluate('wake');
    }

    restart(): void {
        this.native.evaluate('restart');
    }

    private beginCall(method: GuardMethod): void {
        // With a running time source, a boundary may have passed since the clock last caught up.
        this.context.clock.runSystemTasks();
        this.calls.push(method);
        if (this.state.failingMethods.includes(method)) {
            throw new Error(`Simulated failure of ScreenGuard.${method}`);
        }
    }
}
