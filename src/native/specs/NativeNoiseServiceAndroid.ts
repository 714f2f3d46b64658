import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** The foreground service that keeps noise playing in the background. It plays no audio itself. */
export interface Spec extends TurboModule {
    /** A repeated call moves the deadline. */
    startService(stopAtMs: number): Promise<void>;
    stopService(): Promise<void>;
    /** The service stopped without a call to `stopService`. */
    readonly onInterrupted: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('DusklatchNoiseServiceAndroid');
