import type { ActivityReport } from '../../device/ActivityReport';
import type { ScreenGuard } from '../../device/ScreenGuard';

/** iOS keeps usage figures inside the report extension, which needs the same authorization as the guard. */
export function createSystemActivityReport(guard: ScreenGuard): ActivityReport {
    return {
        permissionState: () => guard.authorizationState(),
        requestPermission: () => guard.requestAuthorization(),
        report: async () => ({ kind: 'systemView' }),
    };
}
