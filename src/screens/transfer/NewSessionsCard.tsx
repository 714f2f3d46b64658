import React, { Fragment, useMemo } from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import Divider from '../../components/Divider';
import SessionHeadline from '../../components/SessionHeadline';
import { formatTotal } from '../../constants/transferText';
import { type FinishedSession, getSessionMonth } from '../../domain/sessions/session';
import { useFormatter } from '../../hooks/useTime';

const SAMPLE_SIZE = 3;

interface NewSessionsCardProps {
    sessions: FinishedSession[];
}

/** The latest of `sessions` as History will show them, so that the user can check how the file was read. */
const NewSessionsCard: React.FC<NewSessionsCardProps> = ({ sessions }) => {
    const { formatMonth } = useFormatter();
    const newestFirst = useMemo(
        () => [...sessions].sort((first, second) => second.actualStart - first.actualStart),
        [sessions],
    );
    const newest = newestFirst[0];
    const oldest = newestFirst[newestFirst.length - 1];
    if (!newest || !oldest) {
        return null;
    }
    const monthLabels = new Set([oldest, newest].map(session => formatMonth(getSessionMonth(session))));
    return (
        <BorderedCard>
            <AppText variant="captionStrong" color="secondary" role="heading">
                {[...monthLabels].join(' to ')}
            </AppText>
            {newestFirst.slice(0, SAMPLE_SIZE).map(session => (
                <Fragment key={session.id}>
                    <Divider />
                    <SessionHeadline session={session}>
                        {session.note !== '' && <AppText numberOfLines={2}>{session.note}</AppText>}
                    </SessionHeadline>
                </Fragment>
            ))}
            {sessions.length > SAMPLE_SIZE && (
                <>
                    <Divider />
                    <AppText variant="caption" color="secondary" centered>
                        and {formatTotal(sessions.length - SAMPLE_SIZE)} earlier
                    </AppText>
                </>
            )}
        </BorderedCard>
    );
};

export default NewSessionsCard;
