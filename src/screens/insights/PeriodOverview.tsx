import React, { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import PendingContent from '../../components/PendingContent';
import PeriodCards from './PeriodCards';
import PeriodPicker, { type PeriodChoice } from './PeriodPicker';
import { usePeriodInsights } from './usePeriodInsights';

/** The period picker, and everything that follows it. */
const PeriodOverview: React.FC = () => {
    const [choice, setChoice] = useState<PeriodChoice>({ kind: 'week', offset: 0 });
    // The picker shows a tap before the figures are computed.
    const { kind, offset } = useDeferredValue(choice);
    const { insights, ...load } = usePeriodInsights(kind, offset);
    const isLoading = load.status === 'loading';
    return (
        <Column>
            <PeriodPicker choice={choice} onChange={setChoice} />
            {insights === null || load.status === 'failed' ? (
                <PendingContent load={load} subject="your insights" />
            ) : (
                <Column aria-busy={isLoading} style={isLoading && styles.stale}>
                    <PeriodCards {...insights} />
                </Column>
            )}
        </Column>
    );
};

const styles = StyleSheet.create({
    stale: { opacity: 0.4 },
});

export default PeriodOverview;
