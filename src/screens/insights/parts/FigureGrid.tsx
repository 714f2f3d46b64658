import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { NO_DATA } from '../../../constants/insightsText';
import { space } from '../../../theme';
import Caption from './Caption';

export interface Figure {
    label: string;
    /** Null shows `missingText`. */
    value: string | null;
    detail?: string;
}

interface FigureGridProps {
    /** Read by screen readers only. */
    label: string;
    figures: Figure[];
    missingText?: string;
}

/** Two figures a row, or one when large text needs the width. */
const FigureGrid: React.FC<FigureGridProps> = ({ label, figures, missingText = NO_DATA }) => (
    <View role="list" aria-label={label} style={styles.grid}>
        {figures.map(figure => (
            <View key={figure.label} accessible role="listitem" style={styles.cell}>
                <Caption>{figure.label}</Caption>
                <AppText variant="heading" color={figure.value === null ? 'secondary' : 'text'} style={styles.value}>
                    {figure.value ?? missingText}
                </AppText>
                {figure.detail !== undefined && <Caption>{figure.detail}</Caption>}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
    cell: { minWidth: '50%', maxWidth: '100%', paddingRight: space.xs },
    value: { fontVariant: ['tabular-nums'] },
});

export default FigureGrid;
