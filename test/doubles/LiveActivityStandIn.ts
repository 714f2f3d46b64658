import type { LiveActivity, LiveActivityContent } from '../../src/device/LiveActivity';
import { StateHolder } from './StateHolder';

interface LiveActivityState {
    /** What the lock screen shows. */
    content: LiveActivityContent | null;
    failCalls: boolean;
}

export class LiveActivityStandIn extends StateHolder<LiveActivityState> implements LiveActivity {
    constructor() {
        super({ content: null, failCalls: false });
    }

    async start(content: LiveActivityContent) {
        this.setContent(content);
    }

    /** An update never starts an activity. */
    async update(content: LiveActivityContent) {
        this.setContent(this.state.content && content);
    }

    async end() {
        this.setContent(null);
    }

    private setContent(content: LiveActivityContent | null): void {
        if (this.state.failCalls) {
            throw new Error('Simulated live activity failure');
        }
        this.setState({ content });
    }
}
