import type { Alarms } from '../device/Alarms';
import { createPermission } from './permission';
import type { Spec } from './specs/NativeAlarms';

export function createAlarms(nativeAlarms: Spec): Alarms {
    return {
        ...createPermission(nativeAlarms),
        setAlarms: alarms => nativeAlarms.setAlarms(JSON.stringify(alarms)),
    };
}
