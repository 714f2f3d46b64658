import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implements `device/AppCatalog`. Apps and selections cross the bridge as JSON. */
export interface Spec extends TurboModule {
    listApps(): Promise<string>;
    readSelection(token: string): Promise<string | null>;
    saveSelection(contentJson: string): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('DusklatchAppCatalogAndroid');
