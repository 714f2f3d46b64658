import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Settings } from '../domain/settings/settings';
import type { ReportInterval } from './ActivityReport';

export interface DateTimePickerProps {
    visible: boolean;
    mode: 'time' | 'date';
    /** The label of the field being edited. */
    title: string;
    /** `HH:mm` in time mode and `YYYY-MM-DD` in date mode. */
    value: string;
    colorScheme: Settings['theme'];
    onConfirm: (value: string) => void;
    onCancel: () => void;
}

export interface BackdropProps {
    colorScheme: Settings['theme'];
    style: StyleProp<ViewStyle>;
}

export interface ActivityReportViewProps {
    interval: ReportInterval;
    colorScheme: Settings['theme'];
    /** Must set a height: the system does not report the height of the content. */
    style: StyleProp<ViewStyle>;
}

/** Views that exist only on a phone. */
export interface DeviceViews {
    DateTimePicker: ComponentType<DateTimePickerProps>;
    /** Blurs whatever is behind it. */
    Backdrop: ComponentType<BackdropProps>;
    /** Null where `ActivityReport.report` gives figures. */
    ActivityReportView: ComponentType<ActivityReportViewProps> | null;
}
