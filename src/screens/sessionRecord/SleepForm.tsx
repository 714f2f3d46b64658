import React, { type PropsWithChildren, useState } from 'react';
import BorderedCard from '../../components/BorderedCard';
import PickerField from '../../components/PickerField';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import ScreenShell from '../../components/ScreenShell';
import { resolveSleepTimes, type SleepTimes } from '../../domain/sessions/sleep';
import { formatMinutes } from '../../domain/time/format';
import { MINUTE_MS } from '../../domain/time/units';
import type { TimeZone } from '../../domain/time/zone';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getErrorMessage } from '../../store/ActionError';

interface SleepFormProps extends PropsWithChildren {
    title: string;
    initialTimes: SleepTimes;
    zone: TimeZone;
    /** A rejection is shown below the fields, which keep their values. */
    onSave: (times: SleepTimes) => Promise<void>;
}

const SleepForm: React.FC<SleepFormProps> = ({ title, initialTimes, zone, onSave, children }) => {
    const navigation = useRootNavigation();
    const [editedTimes, setEditedTimes] = useState<SleepTimes | null>(null);
    const [error, setError] = useState<string>();
    const allowLeaving = useDiscardPrompt(editedTimes !== null);
    const times = editedTimes ?? initialTimes;
    const sleep = resolveSleepTimes(times, zone);

    const updateTimes = (fields: Partial<SleepTimes>): void => {
        setEditedTimes({ ...times, ...fields });
        setError(undefined);
    };

    const saveAndLeave = async (): Promise<void> => {
        try {
            await onSave(times);
            allowLeaving();
            navigation.goBack();
        } catch (reason) {
            setError(getErrorMessage(reason) ?? undefined);
        }
    };

    return (
        <ScreenShell
            title={title}
            onBack={navigation.goBack}
            footer={<PillButton variant="primary" label="Save" onPress={saveAndLeave} />}>
            {children}
            <BorderedCard
                icon="night"
                title={`${formatMinutes(Math.max(0, sleep.end - sleep.start) / MINUTE_MS)} of sleep`}>
                <Row wrap>
                    <PickerField
                        mode="time"
                        label="Fell asleep"
                        value={times.startTime}
                        onChange={startTime => updateTimes({ startTime })}
                    />
                    <PickerField
                        mode="time"
                        label="Woke up"
                        value={times.endTime}
                        onChange={endTime => updateTimes({ endTime })}
                    />
                </Row>
                <PickerField
                    mode="date"
                    label="Day you woke"
                    value={times.wakeDate}
                    onChange={wakeDate => updateTimes({ wakeDate })}
                    error={error}
                />
            </BorderedCard>
        </ScreenShell>
    );
};

export default SleepForm;
