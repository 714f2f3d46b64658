import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implements `device/Calendar`. */
export interface Spec extends TurboModule {
    getPermissionState(): Promise<string>;
    requestPermission(): Promise<string>;
    addEvent(title: string, startMs: number, endMs: number): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DusklatchCalendar');
