import React, { useSyncExternalStore } from 'react';
import type { SettingsPage } from '../../src/device/System';
import type { TestPhone } from '../../test/doubles/testPhone';
import { listPermissions, type PermissionName } from '../phone/permissions';
import type { PreviewProps } from '../phone/preview';
import SwitchRow, { type SwitchRowProps } from '../SwitchRow';
import SystemDialog from './SystemDialog';

interface SettingsAppProps extends PreviewProps {
    page: SettingsPage;
    onBack: () => void;
}

interface Setting extends SwitchRowProps {
    label: PermissionName | 'NFC' | 'Exact timing';
}

/** A page with no `labels` lists every setting. */
const PAGES: Record<SettingsPage, { title: string; labels?: Setting['label'][] }> = {
    app: { title: 'Dusklatch' },
    notifications: { title: 'App notifications', labels: ['Notifications'] },
    screenTime: { title: 'Accessibility', labels: ['Screen time'] },
    usageAccess: { title: 'Special app access', labels: ['Usage access'] },
    exactAlarms: { title: 'Alarms and reminders', labels: ['Alarms', 'Exact timing'] },
    nfc: { title: 'Connections', labels: ['NFC'] },
    health: { title: 'Health Connect', labels: ['Health'] },
};

function listSettings(phone: TestPhone): Setting[] {
    const { reminders, system, tagReader } = phone;
    const settings = listPermissions(phone)
        .filter(([, permission]) => permission.state.value !== 'unavailable')
        .map<Setting>(([label, permission]) => ({
            label,
            isOn: permission.isGranted,
            onChange: isOn => permission.set(isOn ? 'authorized' : 'denied'),
        }));
    if (system.platform === 'android') {
        settings.push({
            label: 'Exact timing',
            isOn: reminders.state.isTimingExact,
            onChange: isTimingExact => reminders.setState({ isTimingExact }),
        });
    }
    if (tagReader.state.nfcState !== 'unsupported') {
        settings.push({
            label: 'NFC',
            isOn: tagReader.state.nfcState === 'ready',
            onChange: isOn => tagReader.setState({ nfcState: isOn ? 'ready' : 'off' }),
        });
    }
    return settings;
}

const SettingsApp: React.FC<SettingsAppProps> = ({ preview, page, onBack }) => {
    // The shell holds this element unchanged, so it does not render again with its parent.
    useSyncExternalStore(preview.subscribe, preview.getRevision);
    const { title, labels } = PAGES[preview.phone.system.platform === 'ios' ? 'app' : page];
    const settings = listSettings(preview.phone).filter(({ label }) => labels?.includes(label) ?? true);

    return (
        <SystemDialog name="System settings" variant="page" onDismiss={onBack}>
            <div className="toolbar">
                <button onClick={onBack}>Back to Dusklatch</button>
            </div>
            <div className="sheet-body">
                <h2 className="large-title">{title}</h2>
                <fieldset>
                    <legend>Allow Dusklatch to use</legend>
                    <div className="rows">
                        {settings.map(setting => (
                            <SwitchRow key={setting.label} {...setting} />
                        ))}
                        {settings.length === 0 && <p className="row">Not available on this phone</p>}
                    </div>
                </fieldset>
            </div>
        </SystemDialog>
    );
};

export default SettingsApp;
