import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The raw data behind `device/ActivityReport`. */
export interface Spec extends TurboModule {
    getPermissionState(): Promise<string>;
    requestPermission(): Promise<string>;
    /** Resolves with a JSON array of `UsageEvent`, oldest first. Rejects without usage access. */
    queryEvents(startMs: number, endMs: number): Promise<string>;
    /** Resolves with a JSON object from package name to label. Omits packages that have no launcher entry. */
    getAppLabels(packageNames: string[]): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('DusklatchUsageAndroid');
