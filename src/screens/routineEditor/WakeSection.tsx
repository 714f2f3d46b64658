import React from 'react';
import ChoiceGroup from '../../components/ChoiceGroup';
import FoldingSection from '../../components/FoldingSection';
import InlineNotice from '../../components/InlineNotice';
import { END_ALERT_LABELS } from '../../constants/labels';
import type { EndAlert } from '../../domain/routines/routine';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormField } from './formHooks';

const EXPLANATIONS: Record<EndAlert, string> = {
    none: 'The session ends without a sound.',
    notification: "A notification arrives at the end. It won't sound while the phone is silent.",
    alarm: 'An alarm rings at the end, even while the phone is silent.',
};

const WakeSection: React.FC = () => {
    const [endAlert, setEndAlert] = useFormField('endAlert');
    const hasAlarms = useAppSelector(state => state.device.alarms !== 'unavailable');
    const isOnlyNotification = endAlert === 'alarm' && !hasAlarms;
    return (
        <FoldingSection
            icon="alarm"
            title="At the end"
            summary={END_ALERT_LABELS[isOnlyNotification ? 'notification' : endAlert]}>
            <ChoiceGroup label="At the end" options={END_ALERT_LABELS} value={endAlert} onChange={setEndAlert} />
            {isOnlyNotification ? (
                <InlineNotice
                    isWarning
                    text="This phone doesn't let apps ring alarms, so it is only a notification. Set an alarm in the Clock app too."
                />
            ) : (
                <InlineNotice text={EXPLANATIONS[endAlert]} />
            )}
        </FoldingSection>
    );
};

export default WakeSection;
