import React from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { NOT_AVAILABLE } from '../../constants/insightsText';
import { useDevice } from '../../context/DeviceContext';
import { usePalette } from '../../context/PaletteContext';
import { REPORT_DAY_COUNTS, type ReportInterval } from '../../device/ActivityReport';
import Caption from './parts/Caption';

/** At the default text size. The system does not report the height of its content. */
const REPORT_HEIGHT = 320;

interface SystemReportProps {
    interval: ReportInterval;
}

/** Hosts the report that the system draws. It signals neither loading nor failure, so a placeholder lies behind it. */
const SystemReport: React.FC<SystemReportProps> = ({ interval }) => {
    const { ActivityReportView } = useDevice().views;
    const { scheme } = usePalette();
    if (ActivityReportView === null) {
        return <AppText variant="heading">{NOT_AVAILABLE}</AppText>;
    }
    const coverage = interval === 'today' ? 'today' : `up to ${REPORT_DAY_COUNTS[interval]} days`;
    return (
        <Column>
            <View style={[styles.frame, { height: REPORT_HEIGHT * Math.max(1, PixelRatio.getFontScale()) }]}>
                <AppText aria-hidden color="secondary" centered>
                    Waiting for your phone's report…
                </AppText>
                <ActivityReportView interval={interval} colorScheme={scheme} style={StyleSheet.absoluteFill} />
            </View>
            <Caption>Your phone draws this report for {coverage}. Dusklatch can't read its figures.</Caption>
        </Column>
    );
};

const styles = StyleSheet.create({
    frame: { justifyContent: 'center' },
});

export default SystemReport;
