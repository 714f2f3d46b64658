import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import CaptionedTitle from '../../components/CaptionedTitle';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import LineIcon from '../../components/LineIcon';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import SwitchTrack from '../../components/SwitchTrack';
import TouchTarget from '../../components/TouchTarget';
import { formatTiming } from '../../constants/routineText';
import type { Routine } from '../../domain/routines/routine';
import type { LocalDate } from '../../domain/time/calendar';
import type { Instant } from '../../domain/time/units';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useActionLabel } from '../../hooks/useActionLabel';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatter, useInstantFormatter, useToday } from '../../hooks/useTime';
import { updateRoutine } from '../../store/actions/routineActions';
import { selectLiveSession } from '../../store/selectors';
import { space } from '../../theme';
import { useStartRoutine } from './useStartRoutine';

interface RoutineCardProps {
    routine: Routine;
    nextStart: Instant | null;
    nextDate: LocalDate | null;
}

/** Says why the next start is not the usual one. */
function findScheduleChange(
    { awayUntil, skipDate, override }: Routine,
    today: LocalDate,
    nextDate: LocalDate,
): string | null {
    if (awayUntil !== null && awayUntil > today) {
        return 'Away until then';
    }
    if (override?.date === nextDate) {
        return 'Other times, once';
    }
    return skipDate !== null && skipDate >= today && skipDate < nextDate ? 'Skipping one' : null;
}

const RoutineCard: React.FC<RoutineCardProps> = ({ routine, nextStart, nextDate }) => {
    const { id: routineId, name, enabled } = routine;
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const startRoutine = useStartRoutine();
    const formatter = useFormatter();
    const { formatDayAndTime } = useInstantFormatter();
    const today = useToday();
    const weekStart = useAppSelector(state => state.records.settings.weekStart);
    const phase = useAppSelector(state => {
        const live = selectLiveSession(state);
        return live?.routineId === routineId ? live.state : null;
    });
    const startLabel = useActionLabel()(routine, 'start');
    const change = nextDate === null ? null : findScheduleChange(routine, today, nextDate);

    return (
        <BorderedCard style={styles.card}>
            <Row wrap>
                <TouchTarget
                    accessibilityHint="Edits the routine"
                    onPress={() => navigation.navigate('RoutineEditor', { routineId })}
                    style={styles.main}>
                    <LineIcon name={routine.type} color={enabled ? 'accent' : 'secondary'} />
                    <CaptionedTitle
                        variant="heading"
                        title={name}
                        caption={formatTiming(routine, weekStart, formatter)}
                    />
                </TouchTarget>
                {phase === 'active' || phase === 'paused' ? (
                    <StatusChip label="Running" color="accent" />
                ) : (
                    <PillButton
                        variant="primary"
                        label={startLabel}
                        spokenLabel={`${startLabel} ${name}`}
                        onPress={() => startRoutine(routine)}
                    />
                )}
            </Row>
            {routine.mode === 'schedule' && (
                <>
                    <Divider />
                    <Row wrap>
                        <Column gap="none" style={styles.next}>
                            <AppText color={enabled ? 'text' : 'secondary'}>
                                {nextStart === null
                                    ? 'Switched off'
                                    : `${phase ? 'Then' : 'Next'}: ${formatDayAndTime(nextStart)}`}
                            </AppText>
                            {change !== null && (
                                <AppText variant="caption" color="secondary">
                                    {change}
                                </AppText>
                            )}
                        </Column>
                        <Row>
                            {enabled && (
                                <PillButton
                                    variant="link"
                                    label="Adjust"
                                    spokenLabel={`Adjust ${name}`}
                                    onPress={() => navigation.navigate('ScheduleChanges', { routineId })}
                                />
                            )}
                            <TouchTarget
                                role="switch"
                                aria-label={`${name} schedule`}
                                aria-checked={enabled}
                                onPress={() => dispatch(updateRoutine(routineId, { enabled: !enabled }))}>
                                <SwitchTrack isOn={enabled} />
                            </TouchTarget>
                        </Row>
                    </Row>
                </>
            )}
        </BorderedCard>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: space.sm },
    main: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        flexGrow: 1,
        flexBasis: '55%',
        paddingVertical: space.xs,
    },
    next: { flexGrow: 1, flexBasis: '50%' },
});

export default React.memo(RoutineCard);
