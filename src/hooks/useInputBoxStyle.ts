import type { ViewStyle } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { MIN_TOUCH_TARGET, radius, space } from '../theme';

/** The outline that text inputs and picker fields share. */
export function useInputBoxStyle(hasError: boolean): ViewStyle {
    const { colors } = usePalette();
    return {
        minHeight: MIN_TOUCH_TARGET,
        padding: space.sm,
        borderWidth: 1,
        borderRadius: radius.md,
        borderColor: hasError ? colors.caution : colors.outline,
        backgroundColor: colors.background,
    };
}
