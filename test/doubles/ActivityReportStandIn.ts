import {
    type ActivityReport,
    REPORT_DAY_COUNTS,
    type ReportInterval,
    type UsageReport,
} from '../../src/device/ActivityReport';
import { PermissionGated, PermissionStandIn } from './PermissionStandIn';
import type { Platform } from './PhoneContext';

export type ReportOutcome = UsageReport['kind'] | 'failure';

interface ActivityReportState {
    outcome: ReportOutcome;
    /** A report multiplies these by the days of its interval. */
    dailyUsage: { notifications: number; pickups: number; minutesByApp: Record<string, number> };
}

const INITIAL_STATE: ActivityReportState = {
    outcome: 'figures',
    dailyUsage: { notifications: 84, pickups: 47, minutesByApp: { Clipstream: 72, Chirp: 48, Mailroom: 21 } },
};

export class ActivityReportStandIn extends PermissionGated<ActivityReportState> implements ActivityReport {
    constructor(
        private readonly platform: Platform,
        screenTimePermission: PermissionStandIn,
    ) {
        const usageAccess = new PermissionStandIn({ promptsAfterDenial: true });
        super(INITIAL_STATE, platform === 'ios' ? screenTimePermission : usageAccess);
    }

    async report(interval: ReportInterval): Promise<UsageReport> {
        const { outcome, dailyUsage } = this.state;
        if (outcome === 'failure' || !this.permission.isGranted) {
            throw new Error(`No report with outcome "${outcome}" and permission "${this.permission.state.value}"`);
        }
        if (outcome === 'systemView') {
            return { kind: 'systemView' };
        }
        const dayCount = REPORT_DAY_COUNTS[interval];
        return {
            kind: 'figures',
            notifications: this.platform === 'ios' ? dailyUsage.notifications * dayCount : null,
            pickups: dailyUsage.pickups * dayCount,
            topApps: Object.entries(dailyUsage.minutesByApp)
                .map(([name, minutes]) => ({ name, minutes: minutes * dayCount }))
                .sort((a, b) => b.minutes - a.minutes),
            coveredDayCount: dayCount,
        };
    }
}
