import React from 'react';
import ChoiceGroup from '../../components/ChoiceGroup';
import FoldingSection from '../../components/FoldingSection';
import PickerField from '../../components/PickerField';
import Row from '../../components/Row';
import { MODE_LABELS } from '../../constants/labels';
import { formatTiming } from '../../constants/routineText';
import type { Routine } from '../../domain/routines/routine';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatter } from '../../hooks/useTime';
import { useFieldError, useFormField } from './formHooks';
import FormInput from './FormInput';
import RepeatFields from './RepeatFields';
import SchedulePreview from './SchedulePreview';
import { useDraftTiming } from './useDraftTiming';

interface TimingSectionProps {
    original: Routine;
}

const TimingSection: React.FC<TimingSectionProps> = ({ original }) => {
    const [mode, setMode] = useFormField('mode');
    const [startTime, setStartTime] = useFormField('startTime');
    const [endTime, setEndTime] = useFormField('endTime');
    const error = useFieldError('durationMin', 'repeatDays', 'rotaOnDays', 'rotaOffDays');
    const formatter = useFormatter();
    const weekStart = useAppSelector(state => state.records.settings.weekStart);
    const draft = useDraftTiming(original);
    return (
        <FoldingSection
            icon="clock"
            title="When"
            summary={draft ? formatTiming(draft, weekStart, formatter) : 'Incomplete'}
            hasError={error !== undefined}
            startsOpen>
            <ChoiceGroup label="Mode" options={MODE_LABELS} value={mode} onChange={setMode} />
            {mode === 'timer' ? (
                <FormInput name="durationMin" label="Duration" hint="In minutes. A timer runs when you start it." />
            ) : (
                <>
                    <Row wrap>
                        <PickerField mode="time" label="Start time" value={startTime} onChange={setStartTime} />
                        <PickerField mode="time" label="End time" value={endTime} onChange={setEndTime} />
                    </Row>
                    <RepeatFields />
                    {draft && <SchedulePreview draft={draft} />}
                </>
            )}
        </FoldingSection>
    );
};

export default TimingSection;
