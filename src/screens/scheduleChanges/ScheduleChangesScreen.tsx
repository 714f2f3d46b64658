import React from 'react';
import AppText from '../../components/AppText';
import CenteredMessage from '../../components/CenteredMessage';
import Column from '../../components/Column';
import ScreenShell from '../../components/ScreenShell';
import { useInstantFormatter } from '../../hooks/useTime';
import { useUpcomingRoutines } from '../../hooks/useUpcomingRoutines';
import type { RootScreenProps } from '../../types/navigation';
import AwayCard from './AwayCard';
import OtherTimesCard from './OtherTimesCard';
import SkipCard from './SkipCard';

/** Bends one schedule for a while, without editing the routine. Every change is saved at once. */
const ScheduleChangesScreen: React.FC<RootScreenProps<'ScheduleChanges'>> = ({ navigation, route }) => {
    const { formatDayAndTime } = useInstantFormatter();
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
