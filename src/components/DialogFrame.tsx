import React, { type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../context/DeviceContext';
import { usePalette } from '../context/PaletteContext';
import { radius, space } from '../theme';
import AppText from './AppText';
import BorderedCard from './BorderedCard';

interface DialogFrameProps extends PropsWithChildren {
    title: string;
    isVisible: boolean;
    onRequestClose: () => void;
    /** Called on iOS only. */
    onDismiss?: () => void;
}

const DialogFrame: React.FC<DialogFrameProps> = ({ title, isVisible, onRequestClose, onDismiss, children }) => {
    const { Backdrop } = useDevice().views;
    const { colors, scheme } = usePalette();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Modal
            aria-label={title}
            visible={isVisible}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onRequestClose}
            onDismiss={onDismiss}>
            <Backdrop colorScheme={scheme} style={StyleSheet.absoluteFill} />
            <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.scrim }]}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    style={{ marginTop: top, marginBottom: bottom }}
                    contentContainerStyle={styles.center}>
                    <BorderedCard style={styles.card}>
                        <AppText variant="heading" role="heading" centered>
                            {title}
                        </AppText>
                        {children}
                    </BorderedCard>
                </ScrollView>
            </KeyboardAvoidingView>
        </Modal>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
    card: { width: '100%', maxWidth: 360, borderRadius: radius.lg, padding: space.lg, gap: space.md },
});

export default DialogFrame;
