import React, { useState } from 'react';
import ChoiceGroup from '../../components/ChoiceGroup';
import FieldFrame from '../../components/FieldFrame';
import { SESSION_TYPE_LABELS } from '../../constants/labels';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useToday, useZone } from '../../hooks/useTime';
import { addMissedSleep } from '../../store/actions/sleepActions';
import SleepForm from './SleepForm';

const { focus: _focus, ...SLEEP_TYPE_LABELS } = SESSION_TYPE_LABELS;

const AddSleepScreen: React.FC = () => {
    const dispatch = useAppDispatch();
    const zone = useZone();
    const initialTimes = { wakeDate: useToday(), startTime: '23:00', endTime: '07:00' };
    const [type, setType] = useState<keyof typeof SLEEP_TYPE_LABELS>('night');
    return (
        <SleepForm
            title="Add a sleep"
            initialTimes={initialTimes}
            zone={zone}
            onSave={times => dispatch(addMissedSleep(type, times))}>
            <FieldFrame label="Type">
                <ChoiceGroup label="Type" options={SLEEP_TYPE_LABELS} value={type} onChange={setType} />
            </FieldFrame>
        </SleepForm>
    );
};

export default AddSleepScreen;
