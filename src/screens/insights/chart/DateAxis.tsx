import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { PeriodKind } from '../../../domain/insights/period';
import { getWeekday, type LocalDate } from '../../../domain/time/calendar';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useFormatter } from '../../../hooks/useTime';
import AxisLabel, { AXIS_LABEL_HEIGHT } from './AxisLabel';
import type { ChartColumn } from './chartModel';

const LABEL_WIDTH = 40;
const MIN_WIDTH_FOR_SHORT_WEEKDAY = 36;

interface DateAxisProps {
    periodKind: PeriodKind;
    columns: ChartColumn[];
    columnWidth: number;
    selectedIndex: number;
}

/** Labels every day of a week, the first day of each calendar week of a month, and every month of a year. */
const DateAxis: React.FC<DateAxisProps> = ({ periodKind, columns, columnWidth, selectedIndex }) => {
    const { formatDate } = useFormatter();
    const weekStart = useAppSelector(state => state.records.settings.weekStart);
    const formatLabel = (date: LocalDate): string | null => {
        switch (periodKind) {
            case 'week':
                return formatDate(date, columnWidth < MIN_WIDTH_FOR_SHORT_WEEKDAY ? 'weekdayNarrow' : 'weekdayShort');
            case 'month':
                return getWeekday(date) === weekStart ? String(Number(date.slice(-2))) : null;
            case 'year':
                return formatDate(date, 'monthNarrow');
        }
    };
    return (
        <View style={styles.axis}>
            {columns.map(({ range }, index) => {
                const text = formatLabel(range.first);
                const left = (index + 0.5) * columnWidth - LABEL_WIDTH / 2;
                return text === null ? null : (
                    <AxisLabel
                        key={index}
                        text={text}
                        isSelected={index === selectedIndex}
                        style={[styles.label, { left }]}
                    />
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    axis: { height: AXIS_LABEL_HEIGHT },
    label: { position: 'absolute', width: LABEL_WIDTH },
});

export default DateAxis;
