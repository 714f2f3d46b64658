import { useIsFocused } from '@react-navigation/native';
import React, { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import ScreenShell from '../../components/ScreenShell';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../types/navigation';
import CountdownRing from './CountdownRing';
import NoiseControls from './NoiseControls';
import SessionControls from './SessionControls';
import SessionStatus from './SessionStatus';
import TagHelp from './TagHelp';

const ActiveSessionScreen: React.FC<RootScreenProps<'ActiveSession'>> = ({ navigation }) => {
    const { live: session, lastFinished, reviewPending } = useAppSelector(state => state.records.scheduler);
    const isFocused = useIsFocused();
    const shownSessionId = useRef(session?.id);

    useEffect(() => {
        // A schedule that follows on by itself takes over this screen. After Stop, the summary comes first.
        const wasStopped = lastFinished?.id === shownSessionId.current && !reviewPending;
        if (session && !wasStopped) {
            shownSessionId.current = session.id;
        } else if (isFocused && lastFinished) {
            navigation.replace('SessionComplete', lastFinished);
        }
    }, [navigation, isFocused, session, lastFinished, reviewPending]);

    return (
        <ScreenShell
            title={session?.name ?? 'Session'}
            onBack={navigation.goBack}
            footer={session && <SessionControls session={session} />}>
            {session && (
                <>
                    <Column centered gap="md" style={styles.clock}>
                        <CountdownRing session={session} />
                        <SessionStatus session={session} />
                    </Column>
                    <TagHelp session={session} />
                    <NoiseControls sessionId={session.id} rules={session.rules} canPlay={session.state === 'active'} />
                </>
            )}
        </ScreenShell>
    );
};

const styles = StyleSheet.create({
    clock: { flexGrow: 1, justifyContent: 'center' },
});

export default ActiveSessionScreen;
