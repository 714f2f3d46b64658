import type { Settings } from '../domain/settings/settings';
import type { RegionalSettings } from '../domain/time/format';

/** iOS has one settings page per app, so most values open the same page there. */
export type SettingsPage = 'app' | 'notifications' | 'screenTime' | 'usageAccess' | 'exactAlarms' | 'nfc' | 'health';

export interface System {
    readonly platform: 'ios' | 'android';

    getRegionalSettings(): RegionalSettings;
    isInForeground(): boolean;
    /** Calls `listener` each time the app becomes active. Returns an unsubscribe function. */
    addForegroundListener(listener: () => void): () => void;
    /** Makes the system bars and pickers match the app's theme. */
    setColorScheme(scheme: Settings['theme']): void;
    openSettings(page: SettingsPage): Promise<void>;
}
