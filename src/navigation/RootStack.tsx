import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useMemo } from 'react';
import { usePalette } from '../context/PaletteContext';
import { useAppSelector } from '../hooks/storeHooks';
import AboutScreen from '../screens/AboutScreen';
import AccessConsentScreen from '../screens/AccessConsentScreen';
import ActiveSessionScreen from '../screens/activeSession/ActiveSessionScreen';
import AppPickerScreen from '../screens/appPicker/AppPickerScreen';
import LaunchScreen from '../screens/LaunchScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import RoutineEditorScreen from '../screens/routineEditor/RoutineEditorScreen';
import ScheduleChangesScreen from '../screens/scheduleChanges/ScheduleChangesScreen';
import AddSleepScreen from '../screens/sessionRecord/AddSleepScreen';
import CorrectSleepScreen from '../screens/sessionRecord/CorrectSleepScreen';
import SessionCompleteScreen from '../screens/sessionRecord/SessionCompleteScreen';
import SessionDetailScreen from '../screens/sessionRecord/SessionDetailScreen';
import TagsScreen from '../screens/TagsScreen';
import ImportScreen from '../screens/transfer/ImportScreen';
import type { Palette } from '../theme';
import type { RootRoutes } from '../types/navigation';
import MainTabs from './MainTabs';
import { renderScreenLayout } from './renderScreenLayout';

const Stack = createNativeStackNavigator<RootRoutes>();

function createNavigationTheme({ scheme, colors }: Palette): Theme {
    return {
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...colors, primary: colors.accent, notification: colors.caution },
    };
}

const RootStack: React.FC = () => {
    const palette = usePalette();
    const theme = useMemo(() => createNavigationTheme(palette), [palette]);
    const isReady = useAppSelector(state => state.app.loadStatus === 'ready');
    const isOnboardingDone = useAppSelector(state => state.records.settings.onboardingDone);
    if (!isReady) {
        return <LaunchScreen />;
    }
    return (
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
                {isOnboardingDone ? (
                    <>
                        <Stack.Screen name="Tabs" component={MainTabs} />
                        <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
                        <Stack.Screen name="ScheduleChanges" component={ScheduleChangesScreen} />
                        <Stack.Screen name="AccessConsent" component={AccessConsentScreen} />
                        <Stack.Screen name="AppPicker" component={AppPickerScreen} />
                        <Stack.Screen name="ActiveSession" component={ActiveSessionScreen} />
                        <Stack.Screen name="SessionComplete" component={SessionCompleteScreen} />
                        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
                        <Stack.Screen name="CorrectSleep" component={CorrectSleepScreen} />
                        <Stack.Screen name="AddSleep" component={AddSleepScreen} />
                        <Stack.Screen name="Tags" component={TagsScreen} />
                        <Stack.Screen name="Import" component={ImportScreen} />
                        <Stack.Screen name="About" component={AboutScreen} />
                    </>
                ) : (
                    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default RootStack;
