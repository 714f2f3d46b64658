import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppMark from '../components/AppMark';
import CenteredMessage from '../components/CenteredMessage';
import PillButton from '../components/PillButton';
import ScreenShell from '../components/ScreenShell';
import { usePalette } from '../context/PaletteContext';
import { useShowToast } from '../context/ToastContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useDialogs } from '../hooks/useDialogs';
import { launchApp, turnProtectionOff } from '../store/actions/lifecycleActions';

const FAILURE_TEXT = {
    readFailed: {
        title: "Couldn't read your data",
        message: 'Nothing has been changed or lost. Try again, or restart the phone.',
    },
    newerFormat: {
        title: 'Your data is from a newer version',
        message: 'Update Dusklatch to open it. Nothing has been changed or lost.',
    },
};

/** Shown until the stored records have been read. */
const LaunchScreen: React.FC = () => {
    const dispatch = useAppDispatch();
    const showToast = useShowToast();
    const { askConfirmation } = useDialogs();
    const { colors } = usePalette();
    const loadStatus = useAppSelector(state => state.app.loadStatus);

    const confirmTurnOff = async (): Promise<void> => {
        const isConfirmed = await askConfirmation({
            title: 'Turn protection off?',
            consequence: 'No app will be shielded until Dusklatch can read your data again.',
            confirmLabel: 'Turn off',
        });
        if (isConfirmed) {
            await dispatch(turnProtectionOff());
            showToast({ message: 'Protection is off' });
        }
    };

    if (loadStatus === 'loading' || loadStatus === 'ready') {
        return (
            <View
                role="progressbar"
                aria-label="Loading Dusklatch"
                style={[styles.splash, { backgroundColor: colors.background }]}>
                <AppMark size={96} />
            </View>
        );
    }
    return (
        <ScreenShell title="Dusklatch">
            <CenteredMessage icon="warning" {...FAILURE_TEXT[loadStatus]}>
                <PillButton variant="primary" label="Retry" onPress={() => dispatch(launchApp())} />
                <PillButton variant="dangerLink" label="Turn protection off" onPress={confirmTurnOff} />
            </CenteredMessage>
        </ScreenShell>
    );
};

const styles = StyleSheet.create({
    splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default LaunchScreen;
