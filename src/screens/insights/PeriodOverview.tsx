import React, { type PropsWithChildren, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import PendingContent from '../../components/PendingContent';
import DeferredMount from '../../components/DeferredMount';
import PeriodCards from './PeriodCards';
import PeriodPicker, { type PeriodChoice } from './PeriodPicker';
import { usePeriodInsights } from './usePeriodInsights';

/** The period picker and its cards. `children` go below, once the first load can no longer push them down. */
const PeriodOverview: React.FC<PropsWithChildren> = ({ children }) => {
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
            {(insights !== null || !isLoading) && <DeferredMount>{children}</DeferredMount>}
        </Column>
    );
};

const styles = StyleSheet.create({
    stale: { opacity: 0.4 },
});

export default PeriodOverview;
