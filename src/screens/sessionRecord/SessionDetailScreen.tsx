import React from 'react';
import DeferredMount from '../../components/DeferredMount';
import PillButton from '../../components/PillButton';
import ScreenShell from '../../components/ScreenShell';
import { useShowToast } from '../../context/ToastContext';
import { type FinishedSession, getSessionRef } from '../../domain/sessions/session';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { deleteSession, restoreSession } from '../../store/actions/historyActions';
import type { RootScreenProps } from '../../types/navigation';
import CalendarButton from './CalendarButton';
import JournalCard from './JournalCard';
import ProtectionRecordCard from './ProtectionRecordCard';
import SessionLoader from './SessionLoader';
import SleepCheckInCard from './SleepCheckInCard';
import SummaryCard from './SummaryCard';
import { useJournalDraft } from './useJournalDraft';

const TITLE = 'Session';

const SessionDetail: React.FC<{ session: FinishedSession }> = ({ session }) => {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const showToast = useShowToast();
    const draft = useJournalDraft(session);

    const saveChanges = async (): Promise<void> => {
        await draft.saveDraft();
        showToast({ message: 'Saved' });
    };

    const deleteWithUndo = async (): Promise<void> => {
        const deleted = await dispatch(deleteSession(getSessionRef(session)));
        draft.allowLeaving();
        navigation.goBack();
        showToast({
            message: 'Session deleted',
            action: { label: 'Undo', onPress: () => dispatch(restoreSession(deleted)) },
        });
    };

    return (
        <ScreenShell
            title={TITLE}
            onBack={navigation.goBack}
            footer={draft.isEdited && <PillButton variant="primary" label="Save" onPress={saveChanges} />}>
            <SummaryCard session={session} />
            <ProtectionRecordCard session={session} />
            <DeferredMount>
                <JournalCard draft={draft} />
                <SleepCheckInCard session={session} />
                <CalendarButton session={session} />
                <PillButton variant="dangerLink" icon="delete" label="Delete session" onPress={deleteWithUndo} />
            </DeferredMount>
        </ScreenShell>
    );
};

const SessionDetailScreen: React.FC<RootScreenProps<'SessionDetail'>> = ({ route }) => (
    <SessionLoader title={TITLE} sessionRef={route.params}>
        {session => <SessionDetail key={session.id} session={session} />}
    </SessionLoader>
);

export default SessionDetailScreen;
