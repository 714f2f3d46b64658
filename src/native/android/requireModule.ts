/** Android-only specs export null on iOS, so that importing them is safe there. */
export function requireModule<Module>(nativeModule: Module | null | undefined, specName: string): Module {
    if (!nativeModule) {
        throw new Error(`The native module for ${specName} is not registered`);
    }
    return nativeModule;
}
