import React, { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import PendingContent from '../../components/PendingContent';
import PillButton from '../../components/PillButton';
import { NO_DATA, REPORT_INTERVAL_LABELS } from '../../constants/insightsText';
import { useDevice } from '../../context/DeviceContext';
import type { ReportInterval } from '../../device/ActivityReport';
import SystemReport from './SystemReport';
import UsageFigureList from './UsageFigureList';
import { useRefreshedLoad } from './useRefreshedLoad';

const ScreenTimeReport: React.FC = () => {
    const [reportInterval, setReportInterval] = useState<ReportInterval>('today');
    return (
        <>
            <ChoiceGroup
                label="Report interval"
                options={REPORT_INTERVAL_LABELS}
                value={reportInterval}
                onChange={setReportInterval}
            />
            <ReportContent interval={reportInterval} />
        </>
    );
};

interface ReportContentProps {
    interval: ReportInterval;
}

const ReportContent: React.FC<ReportContentProps> = ({ interval }) => {
    const { activityReport } = useDevice();
    const { value: report, ...load } = useRefreshedLoad(
        useCallback(() => activityReport.report(interval), [activityReport, interval]),
    );

    if (load.status === 'loading') {
        return (
            <View style={styles.pending}>
                <PendingContent load={load} subject="your screen time" />
            </View>
        );
    }
    if (report?.kind === 'figures' && report.coveredDayCount > 0) {
        return <UsageFigureList interval={interval} figures={report} />;
    }
    // Reload passes through the loading state, which also remounts a system view that has turned blank.
    return (
        <>
            {report?.kind === 'systemView' ? (
                <SystemReport interval={interval} />
            ) : (
                <Column accessible gap="none">
                    <AppText variant="heading">{NO_DATA}</AppText>
                    <AppText color="secondary">Your phone gave no figures for this interval.</AppText>
                </Column>
            )}
            <PillButton label="Reload" onPress={load.retry} />
        </>
    );
};

const styles = StyleSheet.create({
    // About as tall as a report, so that the screen does not jump when the interval changes.
    pending: { height: 240 },
});

export default ScreenTimeReport;
