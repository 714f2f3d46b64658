import React from 'react';
import type { PreviewProps } from '../phone/preview';
import SwitchRow, { type SwitchRowProps } from '../SwitchRow';
import Section from './Section';

export type FaultName =
    | 'Storage reads fail'
    | 'Storage writes fail'
    | 'Shield calls fail'
    | 'Guard wake-ups are lost'
    | 'No writable calendar';

const FaultsSection: React.FC<PreviewProps> = ({ preview }) => {
    const { calendar, guard, storage } = preview.phone;
    const faults: Record<FaultName, Omit<SwitchRowProps, 'label'>> = {
        'Storage reads fail': {
            isOn: storage.state.failReads,
            onChange: failReads => storage.setState({ failReads }),
        },
        'Storage writes fail': {
            isOn: storage.state.failWrites,
            onChange: failWrites => storage.setState({ failWrites }),
        },
        'Shield calls fail': {
            isOn: guard.state.failingMethods.length > 0,
            onChange: isOn => guard.setState({ failingMethods: isOn ? ['setPlan', 'applyShield'] : [] }),
        },
        'Guard wake-ups are lost': {
            isOn: !guard.native.state.areCallbacksEnabled,
            onChange: isOn => guard.setCallbacksEnabled(!isOn),
        },
        'No writable calendar': {
            isOn: !calendar.state.hasWritableCalendar,
            onChange: isOn => calendar.setState({ hasWritableCalendar: !isOn }),
        },
    };

    return (
        <Section title="Faults">
            {Object.entries(faults).map(([name, fault]) => (
                <SwitchRow key={name} label={name} {...fault} />
            ))}
        </Section>
    );
};

export default FaultsSection;
