import React, { useState } from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import PickerField from '../../components/PickerField';
import PillButton from '../../components/PillButton';
import type { Routine } from '../../domain/routines/routine';
import { shiftDate } from '../../domain/time/calendar';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useFormatter, useToday } from '../../hooks/useTime';
import { updateRoutine } from '../../store/actions/routineActions';

const DEFAULT_AWAY_DAYS = 7;

interface AwayCardProps {
    routine: Routine;
}

const AwayCard: React.FC<AwayCardProps> = ({ routine: { id, awayUntil } }) => {
    const dispatch = useAppDispatch();
    const { formatDate } = useFormatter();
    const today = useToday();
    const [returnDate, setReturnDate] = useState(() => shiftDate(today, DEFAULT_AWAY_DAYS));
    const error = returnDate > today ? undefined : 'Choose a date after today';
    return (
        <BorderedCard icon="away" title="Away">
            {awayUntil !== null && awayUntil > today ? (
                <>
                    <AppText color="secondary">This routine resumes on {formatDate(awayUntil)}.</AppText>
                    <PillButton label="I'm back" onPress={() => dispatch(updateRoutine(id, { awayUntil: null }))} />
                </>
            ) : (
                <>
                    <PickerField
                        mode="date"
                        label="Resume on"
                        value={returnDate}
                        onChange={setReturnDate}
                        error={error}
                    />
                    <PillButton
                        label="Set away"
                        disabled={error !== undefined}
                        onPress={() => dispatch(updateRoutine(id, { awayUntil: returnDate }))}
                    />
                </>
            )}
        </BorderedCard>
    );
};

export default AwayCard;
