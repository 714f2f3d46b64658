import React from 'react';
import type { ActivityReportViewProps } from '../../device/DeviceViews';
import NativeActivityReportView from '../specs/ActivityReportViewNativeComponent';

const ActivityReportView: React.FC<ActivityReportViewProps> = ({ interval, colorScheme, style }) => (
    <NativeActivityReportView interval={interval} colorScheme={colorScheme} style={style} />
);

export default ActivityReportView;
