import React, { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { REPORT_DAY_COUNTS } from '../../src/device/ActivityReport';
import type {
    ActivityReportViewProps,
    BackdropProps,
    DateTimePickerProps,
    DeviceViews,
} from '../../src/device/DeviceViews';
import { formatMinutes } from '../../src/domain/time/format';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme';
import type { Preview, PreviewProps } from '../phone/preview';
import FormSheet from './FormSheet';

const Backdrop: React.FC<BackdropProps> = ({ colorScheme, style }) => (
    <View style={style}>
        <div className="backdrop" data-scheme={colorScheme} />
    </View>
);

/** Opens a system sheet, which lies above the app's own dialogs. */
const DateTimePicker: React.FC<DateTimePickerProps & PreviewProps> = props => {
    const { preview, visible, mode, title, value } = props;
    const onConfirm = useEffectEvent(props.onConfirm);
    const onCancel = useEffectEvent(props.onCancel);

    useEffect(() => {
        if (!visible) {
            return;
        }
        return preview.shell.openDialog(
            <FormSheet
                title={title}
                submitLabel="Confirm"
                onSubmit={data => onConfirm(String(data.get('value')))}
                onCancel={() => onCancel()}>
                <input
                    className="date-time"
                    aria-label={mode === 'time' ? 'Time' : 'Date'}
                    name="value"
                    type={mode}
                    defaultValue={value}
                    required
                />
            </FormSheet>,
        );
    }, [preview, visible, mode, title, value]);

    return null;
};

const ActivityReportView: React.FC<ActivityReportViewProps & PreviewProps> = ({
    preview,
    interval,
    colorScheme,
    style,
}) => {
    const { notifications, pickups, minutesByApp } = preview.phone.activityReport.state.dailyUsage;
    const dayCount = REPORT_DAY_COUNTS[interval];
    const rows = [
        ['Pickups', pickups * dayCount],
        ['Notifications', notifications * dayCount],
        ...Object.entries(minutesByApp).map(([name, minutes]) => [name, formatMinutes(minutes * dayCount)]),
    ];
    return (
        <View style={[style, { backgroundColor: (colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE).colors.card }]}>
            <ul className="system-report" aria-label="System activity report" data-scheme={colorScheme}>
                {rows.map(([label, figure]) => (
                    <li key={label}>
                        {label} <strong>{figure}</strong>
                    </li>
                ))}
            </ul>
        </View>
    );
};

export function createDeviceViews(preview: Preview): DeviceViews {
    return {
        Backdrop,
        DateTimePicker: props => <DateTimePicker {...props} preview={preview} />,
        ActivityReportView:
            preview.phone.system.platform === 'ios'
                ? props => <ActivityReportView {...props} preview={preview} />
                : null,
    };
}
