import notifee from '@notifee/react-native';
import { Appearance, AppState, Linking, StatusBar } from 'react-native';
import { getSdkStatus, openHealthConnectSettings, SdkAvailabilityStatus } from 'react-native-health-connect';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { SettingsPage, System } from '../device/System';

type SettingsOpeners = Partial<Record<SettingsPage, () => Promise<void>>>;

const DEFAULT_LOCALE = 'en-US';

const SETTINGS_OPENERS: Record<System['platform'], SettingsOpeners> = {
    ios: {
        health: () => Linking.openURL('x-apple-health://'),
    },
    android: {
        notifications: () => notifee.openNotificationSettings(),
        exactAlarms: () => notifee.openAlarmPermissionSettings(),
        screenTime: () => Linking.sendIntent('android.settings.ACCESSIBILITY_SETTINGS'),
        usageAccess: () => Linking.sendIntent('android.settings.USAGE_ACCESS_SETTINGS'),
        nfc: () => Linking.sendIntent('android.settings.NFC_SETTINGS'),
        health: openHealthConnect,
    },
};

export function createSystem(platform: System['platform']): System {
    return {
        platform,
        getRegionalSettings: () => ({
            locale: getLocales()[0]?.languageTag ?? DEFAULT_LOCALE,
            uses24HourClock: uses24HourClock(),
        }),
        // iOS reports `inactive` while a system sheet, such as the tag scanner, covers the app.
        isInForeground: () => AppState.currentState !== 'background',
        addForegroundListener(listener) {
            const subscription = AppState.addEventListener('change', state => {
                if (state === 'active') {
                    listener();
                }
            });
            return () => subscription.remove();
        },
        setColorScheme(scheme) {
            Appearance.setColorScheme(scheme);
            // On iOS the status bar follows the appearance by itself.
            if (platform === 'android') {
                StatusBar.setBarStyle(scheme === 'dark' ? 'light-content' : 'dark-content');
            }
        },
        openSettings(page) {
            const openPage = SETTINGS_OPENERS[platform][page];
            // Not every phone has every settings page.
            return openPage ? openPage().catch(openAppSettings) : openAppSettings();
        },
    };
}

function openAppSettings(): Promise<void> {
    return Linking.openSettings();
}

async function openHealthConnect(): Promise<void> {
    // Without Health Connect, the library's call throws in native code and crashes the app.
    const isAvailable = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
    return isAvailable ? openHealthConnectSettings() : openAppSettings();
}
