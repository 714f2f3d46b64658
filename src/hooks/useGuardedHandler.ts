import { useRef } from 'react';
import { useShowToast } from '../context/ToastContext';
import { getErrorMessage } from '../store/ActionError';

/** Wraps an event handler so that calls are ignored while its promise is pending, and a rejection is shown. */
export function useGuardedHandler<Args extends unknown[]>(
    handler: (...args: Args) => unknown,
): (...args: Args) => Promise<void> {
    const showToast = useShowToast();
    const isPending = useRef(false);
    return async (...args) => {
        if (isPending.current) {
            return;
        }
        isPending.current = true;
        try {
            await handler(...args);
        } catch (error) {
            const message = getErrorMessage(error);
            if (message !== null) {
                showToast({ message, isError: true });
            }
        } finally {
            isPending.current = false;
        }
    };
}
