import React from 'react';
import PillButton from '../../components/PillButton';
import { useShowToast } from '../../context/ToastContext';
import { type FinishedSession, getSessionRef } from '../../domain/sessions/session';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAskPermission } from '../../hooks/useAskPermission';
import { addToCalendar } from '../../store/actions/historyActions';

interface CalendarButtonProps {
    session: FinishedSession;
}

/** Stays tappable after the event was added, to say so. */
const CalendarButton: React.FC<CalendarButtonProps> = ({ session }) => {
    const dispatch = useAppDispatch();
    const askPermission = useAskPermission();
    const showToast = useShowToast();

    const addEvent = async (): Promise<void> => {
        if (session.calendarEventId !== null || (await askPermission('calendar'))) {
            await dispatch(addToCalendar(getSessionRef(session)));
            showToast({ message: 'Added to your calendar' });
        }
    };

    return (
        session.state === 'completed' && (
            <PillButton
                icon={session.calendarEventId === null ? 'calendar' : 'check'}
                label="Add to calendar"
                onPress={addEvent}
            />
        )
    );
};

export default CalendarButton;
