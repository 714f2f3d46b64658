import React from 'react';
import { INSTALLED_APPS } from '../../test/doubles/installedApps';
import { SAMPLE_WEBSITES } from '../system/ActivityPicker';
import InputForm from './InputForm';
import type { PanelProps } from './Panel';
import Section from './Section';

const SUGGESTIONS = [...INSTALLED_APPS.map(app => app.label), ...SAMPLE_WEBSITES];

const AppsSection: React.FC<PanelProps> = ({ preview: { shell }, onRevealPhone }) => {
    const { screen, process } = shell.state;
    const isInFront = screen.kind === 'dusklatch';
    const runningStatus = isInFront ? 'Dusklatch is open' : 'Dusklatch is in the background';
    const actions = [
        { label: 'Open Dusklatch', isDisabled: isInFront, run: () => shell.openDusklatch() },
        { label: 'Close Dusklatch', isDisabled: !process, run: () => shell.closeDusklatch() },
        { label: 'Home screen', run: () => shell.showScreen({ kind: 'home' }) },
        { label: 'Lock screen', run: () => shell.showScreen({ kind: 'lock' }) },
        { label: 'Reboot', run: () => shell.reboot() },
    ];

    return (
        <Section title="Apps" status={process ? runningStatus : 'Dusklatch is closed'}>
            <div className="buttons">
                {actions.map(({ label, isDisabled, run }) => (
                    <button
                        key={label}
                        disabled={isDisabled}
                        onClick={() => {
                            run();
                            onRevealPhone();
                        }}>
                        {label}
                    </button>
                ))}
            </div>
            <InputForm
                label="Another app or website"
                type="text"
                defaultValue="Chirp"
                suggestions={SUGGESTIONS}
                submitLabel="Open"
                onSubmit={name => {
                    shell.openOtherApp(name.trim());
                    onRevealPhone();
                }}
            />
        </Section>
    );
};

export default AppsSection;
