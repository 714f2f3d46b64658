import React from 'react';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import PendingContent from '../../components/PendingContent';
import PillButton from '../../components/PillButton';
import { HEALTH_MEASURE_TEXT, HEALTH_SOURCE_NAMES } from '../../constants/insightsText';
import { useDevice } from '../../context/DeviceContext';
import type { System } from '../../device/System';
import { getWeeklyAverage, type HealthMeasure } from '../../domain/health/weeklyAverage';
import { useAppSelector } from '../../hooks/storeHooks';
import { useToday } from '../../hooks/useTime';
import type { LoadState } from '../../types/loadState';
import { formatCount } from '../../utils/text';
import FigureGrid, { type Figure } from './parts/FigureGrid';

/** The two systems measure heart rate variability by methods that cannot be compared. */
function listMeasures(platform: System['platform']): HealthMeasure[] {
    return [
        'asleepMin',
        'inBedMin',
        'restingHr',
        platform === 'ios' ? 'hrvSdnnMs' : 'hrvRmssdMs',
        'spo2Pct',
        'respRate',
    ];
}

export interface HealthAveragesProps {
    /** The state of the latest read. The cached figures show whatever it is. */
    load: LoadState;
}

const HealthAverages: React.FC<HealthAveragesProps> = ({ load }) => {
    const { system } = useDevice();
    const today = useToday();
    const healthDays = useAppSelector(state => state.records.health) ?? [];
    if (load.status === 'loading' && healthDays.length === 0) {
        return <PendingContent load={load} subject="your health figures" />;
    }

    const sourceName = HEALTH_SOURCE_NAMES[system.platform];
    const figures = listMeasures(system.platform).map((measure): Figure => {
        const { label, formatValue } = HEALTH_MEASURE_TEXT[measure];
        const average = getWeeklyAverage(healthDays, measure, today);
        return average
            ? { label, value: formatValue(average.mean), detail: formatCount(average.count, 'day') }
            : { label, value: null };
    });
    return (
        <Column gap="md">
            <AppText color="secondary">7-day averages from {sourceName}</AppText>
            <FigureGrid label="Health averages" figures={figures} />
            {load.status === 'failed' && (
                <Column>
                    <InlineNotice
                        isWarning
                        text={`Couldn't update from ${sourceName}. Any figures shown are from an earlier read.`}
                    />
                    <PillButton label="Retry" spokenLabel="Retry reading health data" onPress={load.retry} />
                </Column>
            )}
            {load.status === 'ready' && healthDays.length === 0 && (
                <Column>
                    <AppText color="secondary">Nothing is recorded, or Dusklatch isn't allowed to read it.</AppText>
                    <PillButton label="Check access" onPress={() => system.openSettings('health')} />
                </Column>
            )}
        </Column>
    );
};

export default HealthAverages;
