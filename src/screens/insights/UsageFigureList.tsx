import React from 'react';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import { NO_DATA, NOT_AVAILABLE } from '../../constants/insightsText';
import { useDevice } from '../../context/DeviceContext';
import { REPORT_DAY_COUNTS, type ReportInterval, type UsageFigures } from '../../device/ActivityReport';
import { formatMinutes } from '../../domain/time/format';
import FigureGrid from './parts/FigureGrid';
import MeterList from './parts/MeterList';

interface UsageFigureListProps {
    interval: ReportInterval;
    figures: UsageFigures;
}

const UsageFigureList: React.FC<UsageFigureListProps> = ({ interval, figures }) => {
    const { platform } = useDevice().system;
    const { pickups, notifications, topApps, coveredDayCount } = figures;
    const dayCount = REPORT_DAY_COUNTS[interval];
    const counts = [
        { label: platform === 'android' ? 'Unlocks' : 'Pickups', value: pickups?.toString() ?? null },
        { label: 'Notifications', value: notifications?.toString() ?? null },
    ];
    const longestMin = Math.max(1, ...topApps.map(({ minutes }) => minutes));
    const meters = topApps.map(({ name, minutes }) => ({
        label: name,
        value: formatMinutes(minutes),
        fraction: minutes / longestMin,
    }));
    return (
        <>
            <FigureGrid label="Phone use" figures={counts} missingText={NOT_AVAILABLE} />
            <Column>
                <AppText variant="bodyStrong" role="heading">
                    Top apps
                </AppText>
                {meters.length > 0 ? (
                    <MeterList label="Top apps" meters={meters} />
                ) : (
                    <AppText color="secondary">{NO_DATA}</AppText>
                )}
            </Column>
            {coveredDayCount < dayCount && (
                <InlineNotice
                    text={`Covers ${coveredDayCount} of ${dayCount} days. Your phone keeps its figures for only a few days, and Dusklatch saves them each time you open this report.`}
                />
            )}
        </>
    );
};

export default UsageFigureList;
