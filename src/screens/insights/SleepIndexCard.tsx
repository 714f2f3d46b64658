import React from 'react';
import { StyleSheet } from 'react-native';
import BorderedCard from '../../components/BorderedCard';
import InlineNotice from '../../components/InlineNotice';
import Row from '../../components/Row';
import { formatUnattendedNotice, NOT_APPLICABLE, TERM_LABELS } from '../../constants/insightsText';
import type { SleepDay } from '../../domain/insights/sleepDays';
import { computeSleepIndex, MAX_SCORE, TERM_NAMES } from '../../domain/insights/sleepIndex';
import { space } from '../../theme';
import Disclosure from './parts/Disclosure';
import MeterList, { type Meter } from './parts/MeterList';
import ScoreBreakdown from './ScoreBreakdown';
import ScoreRing from './ScoreRing';

interface SleepIndexCardProps {
    /** The days of one week. */
    sleepDays: SleepDay[];
}

const SleepIndexCard: React.FC<SleepIndexCardProps> = ({ sleepDays }) => {
    const index = computeSleepIndex(sleepDays);
    const meters = TERM_NAMES.map((name): Meter => {
        const term = index?.[name];
        return {
            label: TERM_LABELS[name],
            value: term ? String(Math.round(term.value)) : NOT_APPLICABLE,
            fraction: (term?.value ?? 0) / MAX_SCORE,
        };
    });
    return (
        <BorderedCard icon="score" title="Sleep record index">
            <Row wrap gap="lg" style={styles.score}>
                <ScoreRing index={index} />
                <MeterList label="Parts of the score" meters={meters} style={styles.terms} />
            </Row>
            {index && index.unattendedNightCount > 0 && <InlineNotice text={formatUnattendedNotice(index)} />}
            <Disclosure label="How it's scored" renderContent={() => <ScoreBreakdown index={index} />} />
        </BorderedCard>
    );
};

const styles = StyleSheet.create({
    score: { justifyContent: 'center', paddingVertical: space.xs },
    terms: { flexGrow: 1, maxWidth: '100%' },
});

export default SleepIndexCard;
