import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implements `device/Motion`. */
export interface Spec extends TurboModule {
    getPermissionState(): Promise<string>;
    requestPermission(): Promise<string>;
    startRecording(untilMs: number): Promise<void>;
    stopRecording(): Promise<void>;
    countMovements(startMs: number, endMs: number): Promise<number | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DusklatchMotion');
