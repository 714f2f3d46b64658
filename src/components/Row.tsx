import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gapStyles } from './gapStyles';

interface RowProps extends ViewProps {
    gap?: keyof typeof gapStyles;
    /** Moves what does not fit to the next line, as large text needs. */
    wrap?: boolean;
    /** Pushes the first and last child to the edges. */
    spread?: boolean;
}

const Row: React.FC<RowProps> = ({ gap = 'sm', wrap, spread, style, ...viewProps }) => (
    <View {...viewProps} style={[styles.row, gapStyles[gap], wrap && styles.wrap, spread && styles.spread, style]} />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    wrap: { flexWrap: 'wrap' },
    spread: { justifyContent: 'space-between' },
});

export default Row;
