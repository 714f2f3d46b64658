import React from 'react';
import AppText from '../../components/AppText';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import type { LiveSession } from '../../domain/sessions/session';
import { canPause, canUnlock, countPausesLeft } from '../../domain/sessions/transitions';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useActionLabel } from '../../hooks/useActionLabel';
import { pauseSession, resumeSession, stopSession, unlockSession } from '../../store/actions/sessionActions';
import { formatCount } from '../../utils/text';

interface SessionControlsProps {
    session: LiveSession;
}

const SessionControls: React.FC<SessionControlsProps> = ({ session }) => {
    const { id, rules, state } = session;
    const dispatch = useAppDispatch();
    const getActionLabel = useActionLabel();
    const isUnlockOffered = useAppSelector(({ device }) => canUnlock(session, device.syncedAt));
    const pausesLeft = countPausesLeft(session);
    return (
        <>
            {pausesLeft !== null && state !== 'windDown' && (
                <AppText variant="caption" color="secondary" centered>
                    {pausesLeft === 0 ? 'No pauses left' : `${formatCount(pausesLeft, 'pause')} left`}
                </AppText>
            )}
            <Row wrap>
                {isUnlockOffered && (
                    <PillButton
                        grow
                        label={getActionLabel(rules, 'unlock')}
                        onPress={() => dispatch(unlockSession(id))}
                    />
                )}
                {state === 'paused' && (
                    <PillButton grow variant="primary" label="Resume" onPress={() => dispatch(resumeSession(id))} />
                )}
                {state === 'active' && (
                    <PillButton
                        grow
                        label={getActionLabel(rules, 'pause')}
                        disabled={!canPause(session)}
                        onPress={() => dispatch(pauseSession(id))}
                    />
                )}
                <PillButton grow label={getActionLabel(rules, 'stop')} onPress={() => dispatch(stopSession(id))} />
            </Row>
        </>
    );
};

export default SessionControls;
