import React from 'react';
import { Repository } from '../../src/store/persistence/Repository';
import type { PreviewProps } from '../phone/preview';
import { createSampleHealth } from '../sampleHealth';
import { createSampleSessions } from '../sampleHistory';
import Section from './Section';
import SelectRow from './SelectRow';

const DataSection: React.FC<PreviewProps> = ({ preview }) => {
    const { activityReport, clock, guard, health, motion, noise, system } = preview.phone;
    const sampleCount = health.state.sleep.length + health.state.vitals.length;
    const loadSampleHealth = () => health.setState(createSampleHealth(clock.now, clock.getZone(), system.platform));
    const loadSampleHistory = async () => {
        const sessions = createSampleSessions({ count: 1000, now: clock.now, zone: clock.getZone() });
        preview.shell.closeDusklatch();
        await new Repository(preview.phone.storage.backend, () => {}).save({ sessions });
        preview.shell.openDusklatch();
    };
    const confirmErase = () => {
        // eslint-disable-next-line no-alert -- The panel is a web page, outside the phone's own dialogs.
        if (window.confirm('Erase all routines, history and permissions in this preview?')) {
            preview.erasePhone();
        }
    };

    return (
        <Section title="Data and sensors" status={`${sampleCount} health samples`}>
            <div className="buttons">
                <button onClick={() => preview.shell.changeSystemSetting(loadSampleHealth)}>Load health samples</button>
                <button onClick={loadSampleHistory}>Load sample history</button>
                <button onClick={() => motion.movePhone()}>Move the phone</button>
                <button onClick={() => preview.shell.changeSystemSetting(() => guard.selections.retainTokens([]))}>
                    Lose the chosen apps
                </button>
                <button disabled={!noise.state.playback} onClick={() => noise.interrupt()}>
                    Unplug headphones
                </button>
                <button className="destructive" onClick={confirmErase}>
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
