import React from 'react';
import type { AccessProblem, AuthorizationState } from '../../src/domain/guard/authorization';
import type { Platform } from '../../test/doubles/PhoneContext';
import { listPermissions } from '../phone/permissions';
import type { PreviewProps } from '../phone/preview';
import SwitchRow from '../SwitchRow';
import Section from './Section';
import SelectRow from './SelectRow';

const STATE_LABELS: Record<AuthorizationState, string> = {
    notDetermined: 'Not asked yet',
    authorized: 'Allowed',
    denied: 'Refused',
    unavailable: 'Not on this phone',
};

const PROBLEM_LABELS: Record<Platform, Partial<Record<AccessProblem, string>>> = {
    ios: {
        passcodeRequired: 'No passcode',
        invalidAccount: 'No valid account',
        conflictingApp: 'Another app has it',
        restricted: 'Restricted',
        networkRequired: 'Offline',
    },
    android: { serviceNotRunning: 'Service stopped', advancedProtection: 'Advanced Protection' },
};

const PermissionsSection: React.FC<PreviewProps> = ({ preview: { phone, shell } }) => {
    const { guard, reminders, system } = phone;
    return (
        <Section title="Permissions">
            {listPermissions(phone).map(([name, permission]) => (
                <SelectRow
                    key={name}
                    label={name}
                    value={permission.state.value}
                    options={STATE_LABELS}
                    onChange={value => shell.changeSystemSetting(() => permission.set(value))}
                />
            ))}
            <SelectRow<AccessProblem | 'none'>
                label="Access problem"
                value={guard.state.accessProblem ?? 'none'}
                options={{ none: 'No problem', ...PROBLEM_LABELS[system.platform] }}
                onChange={value =>
                    shell.changeSystemSetting(() => guard.setState({ accessProblem: value === 'none' ? null : value }))
                }
            />
            {system.platform === 'android' && (
                <SwitchRow
                    label="Exact timing"
                    isOn={reminders.state.isTimingExact}
                    onChange={isTimingExact => shell.changeSystemSetting(() => reminders.setState({ isTimingExact }))}
                />
            )}
        </Section>
    );
};

export default PermissionsSection;
