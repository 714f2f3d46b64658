import React, { type ReactNode, useState } from 'react';
import CenteredMessage from '../../components/CenteredMessage';
import PendingContent from '../../components/PendingContent';
import ScreenShell from '../../components/ScreenShell';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import type { FinishedSession, SessionRef } from '../../domain/sessions/session';
import { useMonthSessions } from '../../hooks/useMonthSessions';
import { useRootNavigation } from '../../hooks/useRootNavigation';

interface SessionLoaderProps {
    /** The title of the screen that is waiting for the session. */
    title: string;
    sessionRef: SessionRef;
    children: (session: FinishedSession) => ReactNode;
}

const SessionLoader: React.FC<SessionLoaderProps> = ({ title, sessionRef, children }) => {
    const navigation = useRootNavigation();
    const load = useMonthSessions([sessionRef.month]);
    const stored = load.sessions.find(({ id }) => id === sessionRef.id);
    // A deleted session stays on its screen while that slides away.
    const [session, setSession] = useState(stored);
    if (stored && stored !== session) {
        setSession(stored);
    }
    if (session?.id === sessionRef.id) {
        return children(session);
    }
    return (
        <ScreenShell title={title} onBack={navigation.goBack}>
            {load.status === 'ready' ? (
                <CenteredMessage
                    icon="history"
                    title={ERROR_MESSAGES.sessionMissing}
                    message="Your other sessions are in History."
                />
            ) : (
                <PendingContent load={load} subject="the session" />
            )}
        </ScreenShell>
    );
};

export default SessionLoader;
