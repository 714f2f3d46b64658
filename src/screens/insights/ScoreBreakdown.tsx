import React from 'react';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import InlineNotice from '../../components/InlineNotice';
import { explainTerm, formatTermPoints, NOT_APPLICABLE, TERM_LABELS } from '../../constants/insightsText';
import { type SleepIndex, TERM_NAMES } from '../../domain/insights/sleepIndex';
import Caption from './parts/Caption';

interface ScoreBreakdownProps {
    index: SleepIndex | null;
}

const ScoreBreakdown: React.FC<ScoreBreakdownProps> = ({ index }) => (
    <Column>
        <Column role="list" aria-label="How it's scored" gap="md">
            {TERM_NAMES.map(name => {
                const term = index?.[name];
                return (
                    <Column key={name} role="listitem" gap="xs">
                        <FactRow label={TERM_LABELS[name]} value={term ? formatTermPoints(term) : NOT_APPLICABLE} />
                        <Caption>{explainTerm(name, index)}</Caption>
                    </Column>
                );
            })}
        </Column>
        <Divider />
        {index && <FactRow label="Total, rounded" value={String(index.score)} />}
        <InlineNotice text="The index describes your record, not your health. Nap sessions are left out." />
    </Column>
);

export default ScoreBreakdown;
