import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { radius } from '../theme';
import LineIcon from './LineIcon';
import SettingRow, { type RowText } from './SettingRow';
import type { PressHandler } from './TouchTarget';

interface CheckboxRowProps extends RowText {
    isChecked: boolean;
    onPress: PressHandler;
    leading?: ReactNode;
}

const CheckboxRow: React.FC<CheckboxRowProps> = props => {
    const { colors } = usePalette();
    const colorStyle = props.isChecked
        ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
        : { borderColor: colors.outline };
    const box = (
        <View style={[styles.box, colorStyle]}>
            {props.isChecked && <LineIcon name="check" color="onFill" size={18} />}
        </View>
    );
    return <SettingRow {...props} role="checkbox" trailing={box} />;
};

const styles = StyleSheet.create({
    box: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: radius.sm,
    },
});

export default CheckboxRow;
