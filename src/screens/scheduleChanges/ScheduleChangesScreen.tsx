import React from 'react';
import AppText from '../../components/AppText';
import CenteredMessage from '../../components/CenteredMessage';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import ScreenShell from '../../components/ScreenShell';
import { useAppSelector } from '../../hooks/storeHooks';
import { useInstantFormatter } from '../../hooks/useTime';
import { useUpcomingRoutines } from '../../hooks/useUpcomingRoutines';
import { selectLiveSession } from '../../store/selectors';
import type { RootScreenProps } from '../../types/navigation';
import AwayCard from './AwayCard';
import OtherTimesCard from './OtherTimesCard';
import SkipCard from './SkipCard';

/** Bends one schedule for a while, without editing the routine. Every change is saved at once. */
const ScheduleChangesScreen: React.FC<RootScreenProps<'ScheduleChanges'>> = ({ navigation, route }) => {
    const { formatDayAndTime } = useInstantFormatter();
    const isLive = useAppSelector(state => selectLiveSession(state)?.routineId === route.params.routineId);
    const next = useUpcomingRoutines().find(({ routine }) => routine.id === route.params.routineId)?.next;
    return (
        <ScreenShell title="Adjust schedule" onBack={navigation.goBack}>
            {next ? (
                <>
                    <Column gap="none" aria-live="polite">
                        <AppText variant="heading" color="accent">
                            {next.routine.name}
                        </AppText>
                        <AppText>Next: {formatDayAndTime(next.start)}</AppText>
                    </Column>
                    {isLive && (
                        <InlineNotice
                            isWarning
                            text="A session of this routine has already begun, and only Stop ends it. These changes apply to the next one."
                        />
                    )}
                    <SkipCard next={next} />
                    <OtherTimesCard key={`${next.start}-${next.end}`} next={next} />
                    <AwayCard routine={next.routine} />
                </>
            ) : (
                <CenteredMessage
                    icon="adjust"
                    title="Nothing is scheduled"
                    message="Switch this routine on from Home to adjust it."
                />
            )}
        </ScreenShell>
    );
};

export default ScheduleChangesScreen;
