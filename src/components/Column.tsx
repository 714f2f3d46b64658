import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gapStyles } from './gapStyles';

interface ColumnProps extends ViewProps {
    gap?: keyof typeof gapStyles;
    centered?: boolean;
    /** Takes the free width of the row that it is in. */
    fill?: boolean;
}

const Column: React.FC<ColumnProps> = ({ gap = 'sm', centered, fill, style, ...viewProps }) => (
    <View {...viewProps} style={[gapStyles[gap], centered && styles.centered, fill && styles.fill, style]} />
);

const styles = StyleSheet.create({
    centered: { alignItems: 'center' },
    fill: { flex: 1 },
});

export default Column;
