import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeSelectionCounts = {
    apps: number;
    categories: number;
    websites: number;
};

/** Implements `device/ScreenGuard`. The plan and the events cross the bridge as JSON. */
export interface Spec extends TurboModule {
    getAuthorizationState(): Promise<string>;
    requestAuthorization(): Promise<string>;
    getAccessProblem(): Promise<string | null>;
    pickSelection(currentToken: string | null): Promise<string | null>;
    countSelection(token: string): Promise<NativeSelectionCounts | null>;
    forgetSelectionsExcept(tokens: string[]): Promise<void>;
    setPlan(planJson: string): Promise<void>;
    applyShield(token: string): Promise<void>;
    removeShield(): Promise<void>;
    readEvents(): Promise<string>;
    acknowledgeEvents(ids: string[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DusklatchScreenGuard');
