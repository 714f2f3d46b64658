import React, { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import AppMark from '../components/AppMark';
import AppText from '../components/AppText';
import Column from '../components/Column';
import LineIcon, { type LineIconName } from '../components/LineIcon';
import PillButton from '../components/PillButton';
import Row from '../components/Row';
import ScreenShell from '../components/ScreenShell';
import { LOCAL_FIRST_PROMISE, NOT_MEDICAL, PURPOSE } from '../constants/aboutText';
import { PERMISSION_TEXT } from '../constants/permissionText';
import { usePalette } from '../context/PaletteContext';
import { useAppDispatch } from '../hooks/storeHooks';
import { requestPermission } from '../store/actions/permissionActions';
import { updateSettings } from '../store/actions/settingsActions';
import { radius, space } from '../theme';

interface Pane {
    /** Null for the app's mark. */
    icon: LineIconName | null;
    title: string;
    body: string;
}

const INTRO_PANES: Pane[] = [
    { icon: null, ...PURPOSE },
    { icon: 'lockScreen', ...LOCAL_FIRST_PROMISE },
    { icon: 'health', ...NOT_MEDICAL },
];

const NOTIFICATION_PANE: Pane = {
    icon: 'bell',
    title: 'Get a nudge at bedtime',
    body: PERMISSION_TEXT.notifications.reason,
};

const OnboardingScreen: React.FC = () => {
    const dispatch = useAppDispatch();
    const { colors } = usePalette();
    const [paneIndex, setPaneIndex] = useState(0);
    const pane = INTRO_PANES[paneIndex] ?? NOTIFICATION_PANE;

    useEffect(() => {
        if (Platform.OS !== 'android' || paneIndex === 0) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            setPaneIndex(paneIndex - 1);
            return true;
        });
        return () => subscription.remove();
    }, [paneIndex]);

    const finishOnboarding = (): Promise<void> => dispatch(updateSettings({ onboardingDone: true }));
    const allowNotifications = (): Promise<void> => dispatch(requestPermission('notifications')).then(finishOnboarding);

    const footer =
        pane === NOTIFICATION_PANE ? (
            <Row wrap>
                <PillButton grow label="Skip" onPress={finishOnboarding} />
                <PillButton grow variant="primary" label="Allow notifications" onPress={allowNotifications} />
            </Row>
        ) : (
            <PillButton variant="primary" label="Continue" onPress={() => setPaneIndex(paneIndex + 1)} />
        );

    return (
        <ScreenShell
            title="Dusklatch"
            onBack={paneIndex > 0 ? () => setPaneIndex(paneIndex - 1) : undefined}
            footer={footer}>
            <Column centered gap="lg" aria-live="polite" style={styles.pane}>
                <View style={[styles.badge, { backgroundColor: colors.card, borderColor: colors.border }]}>
                    {pane.icon ? <LineIcon name={pane.icon} color="accent" size={64} /> : <AppMark size={84} />}
                </View>
                <AppText variant="title" role="heading" centered>
                    {pane.title}
                </AppText>
                <AppText color="secondary" centered>
                    {pane.body}
                </AppText>
            </Column>
            <Row
                accessible
                role="img"
                aria-label={`Step ${paneIndex + 1} of ${INTRO_PANES.length + 1}`}
                style={styles.dots}>
                {[...INTRO_PANES, NOTIFICATION_PANE].map(other => (
                    <View
                        key={other.title}
                        style={[styles.dot, { backgroundColor: other === pane ? colors.accent : colors.border }]}
                    />
                ))}
            </Row>
        </ScreenShell>
    );
};

const styles = StyleSheet.create({
    pane: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
    badge: {
        width: 148,
        height: 148,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radius.pill,
    },
    dots: { alignSelf: 'center' },
    dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});

export default OnboardingScreen;
