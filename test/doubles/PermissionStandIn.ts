import type { Permission } from '../../src/device/Permission';
import type { AuthorizationState } from '../../src/domain/guard/authorization';
import { Prompt } from './Prompt';
import { StateHolder } from './StateHolder';

export class PermissionStandIn extends StateHolder<{ value: AuthorizationState }> {
    /** The user allows, unless another answer is queued. */
    readonly prompt = new Prompt<AuthorizationState>(() => 'authorized');

    constructor(private readonly options = { promptsAfterDenial: false }) {
        super({ value: 'notDetermined' });
    }

    get isGranted(): boolean {
        return this.state.value === 'authorized';
    }

    /** Changes the permission, as in system settings. */
    set(value: AuthorizationState): void {
        if (value !== this.state.value) {
            this.setState({ value });
        }
    }

    async request(): Promise<AuthorizationState> {
        const { value } = this.state;
        if (value === 'notDetermined' || (value === 'denied' && this.options.promptsAfterDenial)) {
            this.set(await this.prompt.show());
        }
        return this.state.value;
    }
}

/** The base of a stand-in whose interface extends `Permission`. */
export class PermissionGated<State extends object> extends StateHolder<State> implements Permission {
    constructor(
        initialState: State,
        readonly permission = new PermissionStandIn(),
    ) {
        super(initialState);
    }

    async permissionState() {
        return this.permission.state.value;
    }

    requestPermission() {
        return this.permission.request();
    }
}
