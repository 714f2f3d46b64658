import React from 'react';
import BorderedCard from '../components/BorderedCard';
import CenteredMessage from '../components/CenteredMessage';
import PillButton from '../components/PillButton';
import ScreenShell from '../components/ScreenShell';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useActionLabel } from '../hooks/useActionLabel';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { stopSession } from '../store/actions/sessionActions';
import { selectLiveSession } from '../store/selectors';

interface CrashScreenProps {
    onRetry: () => void;
}

/** Replaces a screen that threw. It offers Stop itself, since that screen may be the one that had it. */
const CrashScreen: React.FC<CrashScreenProps> = ({ onRetry }) => {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const getActionLabel = useActionLabel();
    const session = useAppSelector(selectLiveSession);
    return (
        <ScreenShell title="Dusklatch" onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            <CenteredMessage
                icon="warning"
                title="This screen stopped working"
                message="Your routines and history are safe.">
                <PillButton variant="primary" label="Try again" onPress={onRetry} />
            </CenteredMessage>
            {session && (
                <BorderedCard title={`${session.name} is still running`}>
                    <PillButton
                        label={getActionLabel(session.rules, 'stop')}
                        onPress={() => dispatch(stopSession(session.id))}
                    />
                </BorderedCard>
            )}
        </ScreenShell>
    );
};

export default CrashScreen;
