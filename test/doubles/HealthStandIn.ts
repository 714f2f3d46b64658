import type { Health } from '../../src/device/Health';
import type { HealthSamples } from '../../src/domain/health/samples';
import { containsInstant, hasOverlap, type Interval } from '../../src/domain/time/interval';
import { PermissionStandIn } from './PermissionStandIn';
import { StateHolder } from './StateHolder';

export class HealthStandIn extends StateHolder<HealthSamples & { failReads: boolean }> implements Health {
    readonly permission = new PermissionStandIn();

    constructor() {
        super({ sleep: [], vitals: [], failReads: false });
    }

    async isAvailable() {
        return this.permission.state.value !== 'unavailable';
    }

    async requestAccess() {
        await this.permission.request();
    }

    async readSamples(interval: Interval): Promise<HealthSamples> {
        if (this.state.failReads) {
            throw new Error('Simulated health read failure');
        }
        if (!this.permission.isGranted) {
            return { sleep: [], vitals: [] };
        }
        return {
            sleep: this.state.sleep.filter(sample => hasOverlap(sample, interval)),
            vitals: this.state.vitals.filter(sample => containsInstant(interval, sample.at)),
        };
    }
}
