import React, { type ReactElement } from 'react';
import CrashBoundary from '../components/CrashBoundary';
import CrashScreen from '../screens/CrashScreen';

/** Confines a render error to the screen that threw it. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
    return <CrashBoundary renderFallback={retry => <CrashScreen onRetry={retry} />}>{children}</CrashBoundary>;
}
