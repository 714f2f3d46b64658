import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { MIN_TOUCH_TARGET, radius, space } from '../theme';

/** The outline that text inputs and picker fields share. */
export function useInputBoxStyle(hasError: boolean): StyleProp<ViewStyle> {
    const { colors } = usePalette();
    return [
        styles.box,
        { borderColor: hasError ? colors.caution : colors.outline, backgroundColor: colors.background },
    ];
}

const styles = StyleSheet.create({
    box: { minHeight: MIN_TOUCH_TARGET, padding: space.sm, borderWidth: 1, borderRadius: radius.md },
});
