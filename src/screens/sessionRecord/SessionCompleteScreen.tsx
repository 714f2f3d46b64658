import React, { useEffect } from 'react';
import InlineNotice from '../../components/InlineNotice';
import PillButton from '../../components/PillButton';
import ScreenShell from '../../components/ScreenShell';
import type { FinishedSession } from '../../domain/sessions/session';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { markReviewOffered } from '../../store/actions/historyActions';
import type { RootScreenProps } from '../../types/navigation';
import CalendarButton from './CalendarButton';
import JournalCard from './JournalCard';
import SessionLoader from './SessionLoader';
import SleepCheckInCard from './SleepCheckInCard';
import SummaryCard from './SummaryCard';
import { useJournalDraft } from './useJournalDraft';

const TITLE = 'Session complete';

const SessionReview: React.FC<{ session: FinishedSession }> = ({ session }) => {
    const navigation = useRootNavigation();
    const draft = useJournalDraft(session);

    const saveAndLeave = async (): Promise<void> => {
        await draft.saveDraft();
        draft.allowLeaving();
        navigation.popTo('Tabs', { screen: 'History' });
    };

    return (
        <ScreenShell
            title={TITLE}
            onBack={navigation.goBack}
            footer={<PillButton variant="primary" label="Save" onPress={saveAndLeave} />}>
            <SummaryCard session={session} />
            {session.state === 'abandoned' && (
                <InlineNotice text="A session that is stopped before its first minute is up stays out of your sleep figures and your calendar." />
            )}
            {session.endReason !== 'stopped' && <SleepCheckInCard session={session} />}
            <JournalCard draft={draft} />
            <CalendarButton session={session} />
        </ScreenShell>
    );
};

/** Edits a session that is already saved, so leaving without Save loses nothing of it. */
const SessionCompleteScreen: React.FC<RootScreenProps<'SessionComplete'>> = ({ route }) => {
    const dispatch = useAppDispatch();
    const isPendingReview = useAppSelector(
        ({ records: { scheduler } }) => scheduler.reviewPending && scheduler.lastFinished?.id === route.params.id,
    );

    useEffect(() => {
        if (isPendingReview) {
            dispatch(markReviewOffered());
        }
    }, [dispatch, isPendingReview]);

    return (
        <SessionLoader title={TITLE} sessionRef={route.params}>
            {session => <SessionReview key={session.id} session={session} />}
        </SessionLoader>
    );
};

export default SessionCompleteScreen;
