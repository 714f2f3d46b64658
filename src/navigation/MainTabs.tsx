import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import React from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LineIcon, { type LineIconName } from '../components/LineIcon';
import { usePalette } from '../context/PaletteContext';
import HistoryScreen from '../screens/history/HistoryScreen';
import HomeScreen from '../screens/home/HomeScreen';
import InsightsScreen from '../screens/insights/InsightsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { fontSize, fontWeight, space } from '../theme';
import type { TabRoutes } from '../types/navigation';
import { renderScreenLayout } from './renderScreenLayout';
import SessionRedirects from './SessionRedirects';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(icon: LineIconName): BottomTabNavigationOptions {
    return { tabBarIcon: ({ focused }) => <LineIcon name={icon} color={focused ? 'accent' : 'secondary'} size={24} /> };
}

const MainTabs: React.FC = () => {
    const { colors } = usePalette();
    const { bottom } = useSafeAreaInsets();
    const screenOptions: BottomTabNavigationOptions = {
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        // Four labels cannot grow on a narrow phone. iOS shows them in its large content viewer.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: space.xxl + bottom },
    };
    return (
        <>
            <Tabs.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
                <Tabs.Screen name="Home" component={HomeScreen} options={createTabOptions('home')} />
                <Tabs.Screen name="History" component={HistoryScreen} options={createTabOptions('history')} />
                <Tabs.Screen name="Insights" component={InsightsScreen} options={createTabOptions('insights')} />
                <Tabs.Screen name="Settings" component={SettingsScreen} options={createTabOptions('settings')} />
            </Tabs.Navigator>
            <SessionRedirects />
        </>
    );
};

const styles = StyleSheet.create({
    label: { fontFamily: 'System', fontSize: fontSize.caption, fontWeight: fontWeight.semibold },
});

export default MainTabs;
