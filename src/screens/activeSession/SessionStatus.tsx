import React from 'react';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import PillButton from '../../components/PillButton';
import ShieldChip from '../../components/ShieldChip';
import { SHIELD_STATUS_LABELS } from '../../constants/sessionText';
import type { LiveSession } from '../../domain/sessions/session';
import { getOwnEnd, getPauseDeadline, getUnlockDeadline } from '../../domain/sessions/timing';
import type { Instant } from '../../domain/time/units';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppChooser } from '../../hooks/useAppChooser';
import { useAskPermission } from '../../hooks/useAskPermission';
import { useInstantFormatter } from '../../hooks/useTime';
import { refreshApp } from '../../store/actions/lifecycleActions';
import { selectShieldStatus } from '../../store/selectors';

interface SessionStatusProps {
    session: LiveSession;
}

/** Lists what happens next, soonest first. */
function listDeadlines(session: LiveSession, now: Instant): [string, Instant | null][] {
    const end = getOwnEnd(session);
    return [
        ['Starts at', session.state === 'windDown' ? session.actualStart : null],
        ['Resumes at', getPauseDeadline(session)],
        ['Shield returns at', getUnlockDeadline(session, now)],
        ['Ends at', end.reason === 'pauseTimeout' ? null : end.at],
    ];
}

/** The shield's state, what happens next, and a fix when the shield should be up and is not. */
const SessionStatus: React.FC<SessionStatusProps> = ({ session }) => {
    const dispatch = useAppDispatch();
    const askPermission = useAskPermission();
    const { chooseApps } = useAppChooser();
    const { formatClockTime } = useInstantFormatter();
    const status = useAppSelector(selectShieldStatus);
    const now = useAppSelector(state => state.device.syncedAt);
    useAnnouncement(status && status !== 'checking' ? SHIELD_STATUS_LABELS[status] : undefined);
    const deadlines = listDeadlines(session, now).flatMap(([label, at]) =>
        at === null || at > getOwnEnd(session).at ? [] : `${label} ${formatClockTime(at)}`,
    );
    return (
        <Column centered>
            <ShieldChip />
            <AppText color="secondary" centered>
                {deadlines.join(' · ') || 'The timer waits until you resume'}
            </AppText>
            {status === 'noAccess' && (
                <PillButton variant="link" label="Allow access" onPress={() => askPermission('screenTime')} />
            )}
            {(status === 'noSelection' || status === 'selectionLost') && (
                <PillButton
                    variant="link"
                    label="Choose apps"
                    onPress={() => chooseApps({ routineId: session.routineId, currentToken: null })}
                />
            )}
            {(status === 'failed' || status === 'liftFailed') && (
                <PillButton variant="link" label="Try again" onPress={() => dispatch(refreshApp())} />
            )}
            {session.clockJumps.length > 0 && (
                <InlineNotice text="The phone's clock was changed. The time left stays the same." />
            )}
        </Column>
    );
};

export default SessionStatus;
