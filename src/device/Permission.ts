import type { AuthorizationState } from '../domain/guard/authorization';

export interface Permission {
    permissionState(): Promise<AuthorizationState>;
    /** Shows the system prompt if the system still allows one, and resolves with the resulting state. */
    requestPermission(): Promise<AuthorizationState>;
}
