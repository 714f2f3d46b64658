import React from 'react';
import type { PreviewProps } from '../phone/preview';
import { createSampleHealth } from '../sampleHealth';
import Section from './Section';
import SelectRow from './SelectRow';

const DataSection: React.FC<PreviewProps> = ({ preview }) => {
    const { activityReport, clock, health, motion, noise, system } = preview.phone;
    const sampleCount = health.state.sleep.length + health.state.vitals.length;
    const loadSampleHealth = () => health.setState(createSampleHealth(clock.now, clock.getZone(), system.platform));

    return (
        <Section title="Data and sensors" status={`${sampleCount} health samples`}>
            <div className="buttons">
                <button onClick={() => preview.shell.changeSystemSetting(loadSampleHealth)}>Load health samples</button>
                <button onClick={() => motion.movePhone()}>Move the phone</button>
                <button disabled={!noise.state.playback} onClick={() => noise.interrupt()}>
                    Unplug headphones
                </button>
                <button className="destructive" onClick={preview.erasePhone}>
                    Erase the phone
                </button>
            </div>
            <SelectRow
                label="Activity report"
                value={activityReport.state.outcome}
                options={{
                    figures: 'Gives figures',
                    ...(system.platform === 'ios' && { systemView: 'System draws it' }),
                    failure: 'Fails',
                }}
                onChange={outcome => preview.shell.changeSystemSetting(() => activityReport.setState({ outcome }))}
            />
        </Section>
    );
};

export default DataSection;
