import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implements `device/LiveActivity`. `contentJson` is a `LiveActivityContent`. */
export interface Spec extends TurboModule {
    startActivity(contentJson: string): Promise<void>;
    updateActivity(contentJson: string): Promise<void>;
    endActivity(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DusklatchLiveActivity');
