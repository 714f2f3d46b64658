import React, { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Toast, ToastContext } from '../context/ToastContext';
import { space } from '../theme';
import AppText from './AppText';
import BorderedCard from './BorderedCard';
import LineIcon from './LineIcon';
import PillButton from './PillButton';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 10000;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 76;

/** Shows the latest short message above the screens. */
const ToastHost: React.FC<PropsWithChildren> = ({ children }) => {
    const [toast, setToast] = useState<Toast | null>(null);
    const { bottom } = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        // The keyboard would cover the message.
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => setToast(null), toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    const runAction = async (): Promise<void> => {
        await toast?.action?.onPress();
        setToast(null);
    };

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && (
                <View
                    role="alert"
                    style={[styles.position, !toast.action && styles.passThrough, { bottom: bottom + BOTTOM_OFFSET }]}>
                    <BorderedCard borderColor={toast.isError ? 'caution' : 'outline'} style={styles.card}>
                        <LineIcon
                            name={toast.isError ? 'warning' : 'check'}
                            color={toast.isError ? 'caution' : 'positive'}
                        />
                        <AppText variant="bodyStrong" style={styles.message}>
                            {toast.message}
                        </AppText>
                        {toast.action && <PillButton variant="link" label={toast.action.label} onPress={runAction} />}
                    </BorderedCard>
                </View>
            )}
        </ToastContext>
    );
};

const styles = StyleSheet.create({
    position: { position: 'absolute', left: space.md, right: space.md },
    passThrough: { pointerEvents: 'none' },
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, minHeight: 52 },
    message: { flex: 1, paddingVertical: space.xs },
});

export default ToastHost;
