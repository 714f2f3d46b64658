import React from 'react';
import CenteredMessage from '../../components/CenteredMessage';
import PillButton from '../../components/PillButton';
import RoundButton from '../../components/RoundButton';
import RowGroup from '../../components/RowGroup';
import ScreenShell from '../../components/ScreenShell';
import SettingRow from '../../components/SettingRow';
import type { TemplateName } from '../../domain/routines/templates';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useUpcomingRoutines } from '../../hooks/useUpcomingRoutines';
import { selectLiveSession } from '../../store/selectors';
import AccessStatusRow from './AccessStatusRow';
import LiveSessionCard from './LiveSessionCard';
import ReadinessCard from './ReadinessCard';
import RoutineCard from './RoutineCard';

const HomeScreen: React.FC = () => {
    const navigation = useRootNavigation();
    const upcoming = useUpcomingRoutines();
    const liveSession = useAppSelector(selectLiveSession);
    const createRoutine = (template?: TemplateName): void => navigation.navigate('RoutineEditor', { template });

    return (
        <ScreenShell
            title="Dusklatch"
            actions={<RoundButton icon="add" label="New routine" color="accent" onPress={createRoutine} />}>
            <AccessStatusRow />
            {liveSession && <LiveSessionCard session={liveSession} />}
            <ReadinessCard upcoming={upcoming} />
            {upcoming.map(({ routine, next }) => (
                <RoutineCard
                    key={routine.id}
                    routine={routine}
                    nextStart={next?.start ?? null}
                    nextDate={next?.date ?? null}
                />
            ))}
            {upcoming.length === 0 && (
                <>
                    <CenteredMessage
                        icon="night"
                        title="No routines yet"
                        message="A routine says when to rest or focus, and which apps to shield meanwhile.">
                        <PillButton variant="primary" icon="add" label="Create" onPress={createRoutine} />
                    </CenteredMessage>
                    <RowGroup title="Or start from">
                        <SettingRow
                            icon="night"
                            label="A night"
                            description="Eight hours, with wind-down"
                            onPress={() => createRoutine('night')}
                        />
                        <SettingRow
                            icon="nap"
                            label="A 20-minute nap"
                            description="Wakes you at the end"
                            onPress={() => createRoutine('nap')}
                        />
                        <SettingRow
                            icon="focus"
                            label="A 50-minute focus"
                            description="One stretch of work"
                            onPress={() => createRoutine('focus')}
                        />
                    </RowGroup>
                </>
            )}
        </ScreenShell>
    );
};

export default HomeScreen;
