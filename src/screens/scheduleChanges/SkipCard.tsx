import React from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import PillButton from '../../components/PillButton';
import { createOccurrence, type Occurrence } from '../../domain/routines/occurrences';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useFormatter } from '../../hooks/useTime';
import { updateRoutine } from '../../store/actions/routineActions';

interface SkipCardProps {
    next: Occurrence;
}

const SkipCard: React.FC<SkipCardProps> = ({ next: { routine, date, zone } }) => {
    const dispatch = useAppDispatch();
    const { formatDate } = useFormatter();
    const now = useAppSelector(state => state.device.syncedAt);
    const skipped = routine.skipDate === null ? null : createOccurrence(routine, routine.skipDate, zone);
    const isSkipping = skipped !== null && skipped.start > now;
    return (
        <BorderedCard icon="skip" title="Skip once">
            <AppText color="secondary">
                {isSkipping
                    ? `${formatDate(skipped.date)} is skipped.`
                    : `No session and no reminder on ${formatDate(date)}.`}
            </AppText>
            <PillButton
                label={isSkipping ? 'Undo skip' : 'Skip the next one'}
                onPress={() => dispatch(updateRoutine(routine.id, { skipDate: isSkipping ? null : date }))}
            />
        </BorderedCard>
    );
};

export default SkipCard;
