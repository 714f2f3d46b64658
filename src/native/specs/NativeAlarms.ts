import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implements `device/Alarms`. `alarmsJson` is an array of `Alarm`. */
export interface Spec extends TurboModule {
    getPermissionState(): Promise<string>;
    requestPermission(): Promise<string>;
    setAlarms(alarmsJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DusklatchAlarms');
