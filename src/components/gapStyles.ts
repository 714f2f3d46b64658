import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const gapStyles = StyleSheet.create({
    none: { gap: 0 },
    xs: { gap: space.xs },
    sm: { gap: space.sm },
    md: { gap: space.md },
    lg: { gap: space.lg },
    xl: { gap: space.xl },
});
