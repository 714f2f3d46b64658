import React from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { space } from '../theme';
import type { LoadState } from '../types/loadState';
import CenteredMessage from './CenteredMessage';
import PillButton from './PillButton';

interface PendingContentProps {
    load: LoadState;
    /** What is being loaded, as in "your history". */
    subject: string;
}

/** Stands where content will be while it loads, or after it failed to load. */
const PendingContent: React.FC<PendingContentProps> = ({ load, subject }) => {
    const { colors } = usePalette();
    if (load.status !== 'failed') {
        return (
            <ActivityIndicator
                aria-label={`Loading ${subject}`}
                size="large"
                color={colors.accent}
                style={styles.spinner}
            />
        );
    }
    return (
        <CenteredMessage icon="warning" title={`Couldn't load ${subject}`} message="Nothing has been lost. Try again.">
            <PillButton label="Retry" onPress={load.retry} />
        </CenteredMessage>
    );
};

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: space.xl },
});

export default PendingContent;
