import React from 'react';
import FoldingSection from '../../components/FoldingSection';
import SwitchRow from '../../components/SwitchRow';
import { useDevice } from '../../context/DeviceContext';
import { useFormField } from './formHooks';

const DESCRIPTIONS = {
    ios: 'Shows the time left once you have opened Dusklatch. iOS removes it after 8 hours.',
    android: 'Shows the time left in a notification once you have opened Dusklatch.',
};

const LockScreenSection: React.FC = () => {
    const { platform } = useDevice().system;
    const [isOn, setIsOn] = useFormField('liveActivity');
    return (
        <FoldingSection icon="lockScreen" title="Lock screen" summary={isOn ? 'Shows the time left' : 'Off'}>
            <SwitchRow label="Live activity" description={DESCRIPTIONS[platform]} isOn={isOn} onChange={setIsOn} />
        </FoldingSection>
    );
};

export default LockScreenSection;
