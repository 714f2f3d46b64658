import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../context/DeviceContext';
import { usePalette } from '../context/PaletteContext';
import type { DateTimePickerProps } from '../device/DeviceViews';
import { useInputBoxStyle } from '../hooks/useInputBoxStyle';
import { useFormatter } from '../hooks/useTime';
import AppText from './AppText';
import FieldFrame, { type FieldText } from './FieldFrame';
import LineIcon from './LineIcon';
import Row from './Row';
import TouchTarget from './TouchTarget';

interface PickerFieldProps extends FieldText, Pick<DateTimePickerProps, 'mode' | 'value'> {
    onChange: (value: string) => void;
}

/** A time or a date, chosen with the system's picker. */
const PickerField: React.FC<PickerFieldProps> = ({ mode, value, onChange, ...fieldText }) => {
    const { DateTimePicker } = useDevice().views;
    const { scheme } = usePalette();
    const formatter = useFormatter();
    const boxStyle = useInputBoxStyle(fieldText.error !== undefined);
    const [isOpen, setIsOpen] = useState(false);
    const valueText = mode === 'time' ? formatter.formatTimeOfDay(value) : formatter.formatDate(value, 'full');

    const confirmValue = (picked: string): void => {
        setIsOpen(false);
        onChange(picked);
    };

    return (
        <View style={mode === 'time' && styles.shareRow}>
            <FieldFrame {...fieldText}>
                <TouchTarget
                    aria-label={`${fieldText.label}, ${valueText}`}
                    onPress={() => setIsOpen(true)}
                    style={boxStyle}>
                    <Row spread>
                        <AppText variant="heading">{valueText}</AppText>
                        <LineIcon name={mode === 'time' ? 'clock' : 'calendar'} color="secondary" size={18} />
                    </Row>
                </TouchTarget>
            </FieldFrame>
            <DateTimePicker
                visible={isOpen}
                mode={mode}
                title={fieldText.label}
                value={value}
                colorScheme={scheme}
                onConfirm={confirmValue}
                onCancel={() => setIsOpen(false)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    shareRow: { flexGrow: 1, minWidth: '45%' },
});

export default PickerField;
