import React, { useCallback } from 'react';
import { StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../../device/DeviceViews';
import { DARK_PALETTE, fontSize, fontWeight, LIGHT_PALETTE, space } from '../../theme';
import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerValue';

const DateTimePicker: React.FC<DateTimePickerProps> = ({
    visible,
    mode,
    title,
    value,
    colorScheme,
    onConfirm,
    onCancel,
}) => {
    const isDark = colorScheme === 'dark';
    const color = (isDark ? DARK_PALETTE : LIGHT_PALETTE).colors.text;
    const renderHeader = useCallback(
        () => (
            <Text role="heading" style={[styles.title, { color }]}>
                {title}
            </Text>
        ),
        [color, title],
    );

    return (
        <DateTimePickerModal
            isVisible={visible}
            mode={mode}
            date={visible ? toPickerDate(mode, value) : undefined}
            timeZoneName={PICKER_TIME_ZONE}
            isDarkModeEnabled={isDark}
            themeVariant={colorScheme}
            customHeaderIOS={renderHeader}
            onConfirm={date => onConfirm(fromPickerDate(mode, date))}
            onCancel={onCancel}
        />
    );
};

const styles = StyleSheet.create({
    title: { paddingTop: space.md, textAlign: 'center', fontSize: fontSize.heading, fontWeight: fontWeight.semibold },
});

export default DateTimePicker;
