import React from 'react';
import AppText from '../../components/AppText';
import type { LineIconName } from '../../components/LineIcon';
import RowGroup from '../../components/RowGroup';
import SettingRow from '../../components/SettingRow';
import { AUTHORIZATION_COLORS, AUTHORIZATION_LABELS } from '../../constants/labels';
import { ACCESS_PROBLEM_TEXT, PERMISSION_TEXT } from '../../constants/permissionText';
import { useDevice } from '../../context/DeviceContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAskPermission } from '../../hooks/useAskPermission';
import { PERMISSION_NAMES, type PermissionName } from '../../store/slices/deviceSlice';

const PERMISSION_ICONS: Record<PermissionName, LineIconName> = {
    screenTime: 'shield',
    notifications: 'bell',
    alarms: 'alarm',
    usage: 'insights',
    calendar: 'calendar',
    motion: 'motion',
};

const PermissionRow: React.FC<{ name: PermissionName }> = ({ name }) => {
    const askPermission = useAskPermission();
    const { system } = useDevice();
    const state = useAppSelector(({ device }) => device[name]) ?? 'checking';
    const problem = useAppSelector(({ device }) => (name === 'screenTime' ? device.accessProblem : null));
    const { label, effectWhenOff, settingsPage } = PERMISSION_TEXT[name];
    const canAsk = state === 'notDetermined' || (name === 'screenTime' && state !== 'authorized');
    const effect = state === 'denied' || state === 'unavailable' ? effectWhenOff : undefined;
    return (
        <SettingRow
            icon={PERMISSION_ICONS[name]}
            label={label}
            description={problem ? ACCESS_PROBLEM_TEXT[problem] : effect}
            onPress={() => (canAsk ? askPermission(name) : system.openSettings(settingsPage))}>
            <AppText variant="caption" color={AUTHORIZATION_COLORS[state]}>
                {AUTHORIZATION_LABELS[state]}
            </AppText>
        </SettingRow>
    );
};

const PermissionRows: React.FC = () => {
    const { system } = useDevice();
    const nfc = useAppSelector(state => state.device.nfc);
    const isReminderTimingExact = useAppSelector(state => state.device.isReminderTimingExact);
    const isHealthConnected = useAppSelector(state => state.records.settings.healthConnected);
    // On iOS, screen-time access covers the usage report.
    const names = PERMISSION_NAMES.filter(name => name !== 'usage' || system.platform === 'android');
    return (
        <RowGroup title="Permissions">
            {names.map(name => (
                <PermissionRow key={name} name={name} />
            ))}
            {!isReminderTimingExact && (
                <SettingRow
                    icon="clock"
                    label="Exact reminders"
                    description="Off, so reminders can arrive up to an hour late."
                    onPress={() => system.openSettings('exactAlarms')}
                />
            )}
            <SettingRow
                icon="health"
                label="Health access"
                description={
                    isHealthConnected
                        ? 'Read-only. Choose what to share in system settings.'
                        : 'Not connected. Connect it in Insights.'
                }
                onPress={() => system.openSettings('health')}
            />
            {(nfc === 'ready' || nfc === 'off') && (
                <SettingRow
                    icon="tag"
                    label="NFC"
                    description={nfc === 'ready' ? 'On' : "Off, so tags can't be scanned."}
                    onPress={() => system.openSettings('nfc')}
                />
            )}
        </RowGroup>
    );
};

export default PermissionRows;
