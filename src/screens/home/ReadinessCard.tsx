import React from 'react';
import { shallowEqual } from 'react-redux';
import BorderedCard from '../../components/BorderedCard';
import LineIcon from '../../components/LineIcon';
import SettingRow from '../../components/SettingRow';
import { READINESS_TEXT } from '../../constants/permissionText';
import { useDevice } from '../../context/DeviceContext';
import { listReadinessIssues, type ReadinessIssue, type ReadinessProblem } from '../../domain/guard/readiness';
import type { UpcomingRoutine } from '../../domain/routines/occurrences';
import type { Routine } from '../../domain/routines/routine';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppChooser } from '../../hooks/useAppChooser';
import { useAskPermission } from '../../hooks/useAskPermission';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { refreshApp } from '../../store/actions/lifecycleActions';
import { selectDeviceReadiness, selectLiveSession } from '../../store/selectors';

interface ReadinessCardProps {
    upcoming: UpcomingRoutine[];
}

function haveSameIssues(first: ReadinessIssue[], second: ReadinessIssue[]): boolean {
    return first.length === second.length && first.every((issue, index) => shallowEqual(issue, second[index]));
}

/** Names what would stop the next session from protecting or reminding. Shows nothing when all is well. */
const ReadinessCard: React.FC<ReadinessCardProps> = ({ upcoming }) => {
    const dispatch = useAppDispatch();
    const askPermission = useAskPermission();
    const { chooseApps } = useAppChooser();
    const { system } = useDevice();

    const navigation = useRootNavigation();
    const issues = useAppSelector(
        state => listReadinessIssues(upcoming, selectLiveSession(state), selectDeviceReadiness(state)),
        haveSameIssues,
    );
    if (issues.length === 0) {
        return null;
    }

    const chooseRoutineApps = ({ id }: Routine): Promise<void> => chooseApps({ routineId: id, currentToken: null });
    const fixes: Record<ReadinessProblem, (routine: Routine) => unknown> = {
        noAccess: () => askPermission('screenTime', { isExplained: true }),
        noSelection: chooseRoutineApps,
        selectionLost: chooseRoutineApps,
        guardFailed: () => dispatch(refreshApp()),
        notificationsOff: () => askPermission('notifications', { isExplained: true }),
        alarmsOff: () => askPermission('alarms', { isExplained: true }),
        heldOff: () => navigation.navigate('ActiveSession'),
        alertsFailed: () => dispatch(refreshApp()),
        timingInexact: () => system.openSettings('exactAlarms'),
        nfcOff: () => system.openSettings('nfc'),
    };
    return (
        <BorderedCard title="Before your next session" borderColor="caution">
            {issues.map(({ problem, routine }) => (
                <SettingRow
                    key={problem}
                    color="accent"
                    label={READINESS_TEXT[problem].fix}
                    description={READINESS_TEXT[problem].formatProblem(routine.name)}
                    leading={<LineIcon name="warning" color="caution" />}
                    onPress={() => fixes[problem](routine)}
                />
            ))}
        </BorderedCard>
    );
};

export default ReadinessCard;
