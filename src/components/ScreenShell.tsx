import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import React, { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../context/PaletteContext';
import { space } from '../theme';
import AppText from './AppText';
import Divider from './Divider';
import RoundButton from './RoundButton';
import StorageBanner from './StorageBanner';
import type { PressHandler } from './TouchTarget';

/** The header does not scroll, so its title stops growing before it crowds out the content. */
const MAX_TITLE_SCALE = 1.3;

interface ScreenShellProps extends PropsWithChildren {
    title: string;
    /** Shows a Back button. */
    onBack?: PressHandler;
    /** Shown to the right of the title. */
    actions?: ReactNode;
    /** Stays below the content and above the keyboard. */
    footer?: ReactNode;
    /** False for a screen that brings its own virtualised list. */
    scrolls?: boolean;
}

const ScreenShell: React.FC<ScreenShellProps> = ({ title, onBack, actions, footer, scrolls = true, children }) => {
    const { colors } = usePalette();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const safePadding = {
        paddingTop: top,
        paddingRight: right,
        paddingBottom: hasTabBar ? 0 : bottom,
        paddingLeft: left,
    };
    return (
        <View style={[styles.fill, safePadding, { backgroundColor: colors.background }]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={[styles.header, !onBack && styles.headerWithoutBack]}>
                    {onBack && <RoundButton icon="back" label="Back" onPress={onBack} />}
                    <AppText
                        variant="title"
                        role="heading"
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAX_TITLE_SCALE}
                        style={styles.fill}>
                        {title}
                    </AppText>
                    {actions}
                </View>
                <Divider />
                <StorageBanner />
                {scrolls ? (
                    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                {footer ? <View style={[styles.footer, { borderTopColor: colors.border }]}>{footer}</View> : null}
            </KeyboardAvoidingView>
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: space.xxl, padding: space.xs },
    headerWithoutBack: { paddingLeft: space.md },
    content: { flexGrow: 1, padding: space.md, gap: space.md },
    footer: { borderTopWidth: 1, paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
});

export default ScreenShell;
