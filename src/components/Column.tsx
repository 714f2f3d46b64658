import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface ColumnProps extends ViewProps {
    gap?: keyof typeof space | 'none';
    centered?: boolean;
    /** Takes the free width of the row that it is in. */
    fill?: boolean;
}

const Column: React.FC<ColumnProps> = ({ gap = 'sm', centered, fill, style, ...viewProps }) => (
    <View
        {...viewProps}
        style={[gap !== 'none' && { gap: space[gap] }, centered && styles.centered, fill && styles.fill, style]}
    />
);

const styles = StyleSheet.create({
    centered: { alignItems: 'center' },
    fill: { flex: 1 },
});

export default Column;
