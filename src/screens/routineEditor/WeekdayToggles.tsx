import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import TouchTarget from '../../components/TouchTarget';
import { usePalette } from '../../context/PaletteContext';
import { listWeekdays } from '../../domain/time/calendar';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatter } from '../../hooks/useTime';
import { radius, space } from '../../theme';
import { toggleItem } from '../../utils/arrays';
import { useFormField } from './formHooks';

const DIAMETER = 40;

/** A circle does not grow with its text. */
const MAX_TEXT_SCALE = 1.5;

const WeekdayToggles: React.FC = () => {
    const { colors } = usePalette();
    const { formatWeekday } = useFormatter();
    const weekStart = useAppSelector(state => state.records.settings.weekStart);
    const [repeatDays, setRepeatDays] = useFormField('repeatDays');
    const onStyle = { backgroundColor: colors.positiveFill, borderColor: colors.positiveFill };
    const weekdays = listWeekdays(weekStart);

    const renderToggle = (weekday: number): ReactNode => {
        const isOn = repeatDays.includes(weekday);
        return (
            <TouchTarget
                key={weekday}
                role="checkbox"
                aria-label={formatWeekday(weekday, 'weekdayLong')}
                aria-checked={isOn}
                onPress={() => setRepeatDays(toggleItem(repeatDays, weekday).sort())}
                style={styles.target}>
                <View style={[styles.circle, isOn ? onStyle : { borderColor: colors.outline }]}>
                    <AppText
                        variant="bodyStrong"
                        color={isOn ? 'onFill' : 'secondary'}
                        maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                        {formatWeekday(weekday, 'weekdayNarrow')}
                    </AppText>
                </View>
            </TouchTarget>
        );
    };

    // Seven targets do not fit a narrow phone, where the two halves wrap as four and three.
    return (
        <View role="group" aria-label="Repeat days" style={styles.week}>
            {[weekdays.slice(0, 4), weekdays.slice(4)].map(half => (
                <View key={half.length} style={[styles.half, { flexGrow: half.length }]}>
                    {half.map(renderToggle)}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
    half: { flexDirection: 'row', justifyContent: 'space-around' },
    target: { alignItems: 'center' },
    circle: {
        width: DIAMETER,
        height: DIAMETER,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radius.pill,
    },
});

export default WeekdayToggles;
