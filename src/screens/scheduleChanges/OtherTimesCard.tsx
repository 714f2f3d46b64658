import React, { useState } from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import PickerField from '../../components/PickerField';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import type { Occurrence } from '../../domain/routines/occurrences';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useFormatter } from '../../hooks/useTime';
import { overrideOccurrence } from '../../store/actions/routineActions';

interface OtherTimesCardProps {
    next: Occurrence;
}

const OtherTimesCard: React.FC<OtherTimesCardProps> = ({ next: { routine, date } }) => {
    const dispatch = useAppDispatch();
    const { formatDate } = useFormatter();
    const saved = routine.override?.date === date ? routine.override : routine;
    const [startTime, setStartTime] = useState(saved.startTime);
    const [endTime, setEndTime] = useState(saved.endTime);
    const isEdited = startTime !== saved.startTime || endTime !== saved.endTime;
    return (
        <BorderedCard icon="clock" title="Other times, once">
            <AppText color="secondary">For {formatDate(date)} only.</AppText>
            <Row wrap>
                <PickerField mode="time" label="Start time" value={startTime} onChange={setStartTime} />
                <PickerField mode="time" label="End time" value={endTime} onChange={setEndTime} />
            </Row>
            {saved === routine || isEdited ? (
                <PillButton
                    label="Use these times"
                    variant={isEdited ? 'primary' : 'outline'}
                    disabled={!isEdited}
                    onPress={() => dispatch(overrideOccurrence(routine.id, date, { startTime, endTime }))}
                />
            ) : (
                <PillButton
                    label="Use the usual times"
                    onPress={() => dispatch(overrideOccurrence(routine.id, date, null))}
                />
            )}
        </BorderedCard>
    );
};

export default OtherTimesCard;
