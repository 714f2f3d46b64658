import React from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import { formatSessionSpan } from '../../constants/sessionText';
import { type FinishedSession, getSessionRef, type SleepReport } from '../../domain/sessions/session';
import { isSleepSession } from '../../domain/sessions/sleep';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatter, useZone } from '../../hooks/useTime';
import { updateSession } from '../../store/actions/historyActions';

interface SleepCheckInCardProps {
    session: FinishedSession;
}

const REPORT_TEXT: Record<SleepReport['kind'] | 'unanswered', (sessionTimes: string) => string> = {
    unanswered: times => `Did you sleep ${times}?`,
    confirmed: times => `You slept ${times}.`,
    corrected: times => `Your sleep figures use the corrected times. The session itself ran ${times}.`,
    notSlept: () => "You didn't sleep then, so this session is left out of your sleep figures.",
};

const SleepCheckInCard: React.FC<SleepCheckInCardProps> = ({ session }) => {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const formatter = useFormatter();
    const zone = useZone();
    if (!isSleepSession(session)) {
        return null;
    }

    const ref = getSessionRef(session);
    // An added or imported sleep is already the user's own word.
    const kind = session.sleepReport?.kind ?? (session.rules ? 'unanswered' : 'confirmed');
    const sessionTimes = formatSessionSpan(session, { start: session.actualStart, end: session.end }, zone, formatter);
    const reportSleep = (sleepReport: SleepReport): Promise<void> => dispatch(updateSession(ref, { sleepReport }));
    return (
        <BorderedCard icon="sun" title="Check-in">
            <AppText aria-live="polite">{REPORT_TEXT[kind](sessionTimes)}</AppText>
            {kind !== 'confirmed' && (
                <PillButton
                    variant={kind === 'unanswered' ? 'primary' : 'outline'}
                    label={kind === 'unanswered' ? 'Yes, I slept' : `I slept ${sessionTimes}`}
                    onPress={() => reportSleep({ kind: 'confirmed' })}
                />
            )}
            <Row wrap>
                <PillButton grow label="Correct times" onPress={() => navigation.navigate('CorrectSleep', ref)} />
                {kind !== 'notSlept' && (
                    <PillButton grow label="I didn't sleep" onPress={() => reportSleep({ kind: 'notSlept' })} />
                )}
            </Row>
        </BorderedCard>
    );
};

export default React.memo(SleepCheckInCard);
