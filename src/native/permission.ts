import * as v from 'valibot';
import type { Permission } from '../device/Permission';
import { AUTHORIZATION_STATES } from '../domain/guard/authorization';

interface NativePermission {
    getPermissionState(): Promise<string>;
    requestPermission(): Promise<string>;
}

export const authorizationStateSchema = v.picklist(AUTHORIZATION_STATES);

export function createPermission(nativeModule: NativePermission): Permission {
    return {
        permissionState: async () => v.parse(authorizationStateSchema, await nativeModule.getPermissionState()),
        requestPermission: async () => v.parse(authorizationStateSchema, await nativeModule.requestPermission()),
    };
}
