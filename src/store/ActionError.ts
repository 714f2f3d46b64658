import { ERROR_MESSAGES } from '../constants/errorMessages';

/** `cancelled` means that the user backed out, and has no message. */
export type ActionErrorCode = keyof typeof ERROR_MESSAGES | 'cancelled';

/** An expected refusal or failure of an action. */
export class ActionError extends Error {
    readonly code: ActionErrorCode;

    constructor(code: ActionErrorCode) {
        super(`Action failed with code ${code}`);
        this.code = code;
    }
}

/** Returns the text to show for any rejection, or null when the user cancelled. */
export function getErrorMessage(error: unknown): string | null {
    const code = error instanceof ActionError ? error.code : 'unexpected';
    return code === 'cancelled' ? null : ERROR_MESSAGES[code];
}
