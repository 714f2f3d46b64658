import type { PermissionStandIn } from '../../test/doubles/PermissionStandIn';
import type { TestPhone } from '../../test/doubles/testPhone';

export type PermissionName =
    'Screen time' | 'Usage access' | 'Notifications' | 'Alarms' | 'Calendar' | 'Health' | 'Motion';

export function listPermissions(phone: TestPhone): [PermissionName, PermissionStandIn][] {
    const permissions: [PermissionName, PermissionStandIn][] = [
        ['Screen time', phone.guard.permission],
        ['Usage access', phone.activityReport.permission],
        ['Notifications', phone.reminders.permission],
        ['Alarms', phone.alarms.permission],
        ['Calendar', phone.calendar.permission],
        ['Health', phone.health.permission],
        ['Motion', phone.motion.permission],
    ];
    // On iOS the activity report is covered by screen-time access.
    return permissions.filter(([name]) => name !== 'Usage access' || phone.system.platform === 'android');
}
