import type { Permission } from './Permission';

export const REPORT_DAY_COUNTS = { today: 1, week: 7, month: 30 } as const;

export type ReportInterval = keyof typeof REPORT_DAY_COUNTS;

export interface UsageFigures {
    kind: 'figures';
    /** Null when the system does not give the figure. */
    notifications: number | null;
    /** On Android, the number of times that the phone was unlocked. */
    pickups: number | null;
    /** Sorted by `minutes`, descending. */
    topApps: { name: string; minutes: number }[];
    /** How many days of the interval the figures cover. */
    coveredDayCount: number;
}

/** `systemView` means that only `DeviceViews.ActivityReportView` can show the figures. */
export type UsageReport = UsageFigures | { kind: 'systemView' };

/** Its permission is screen-time access on iOS and usage access on Android. */
export interface ActivityReport extends Permission {
    report(interval: ReportInterval): Promise<UsageReport>;
}
