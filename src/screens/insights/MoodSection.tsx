import React from 'react';
import AppText from '../../components/AppText';
import FoldingSection from '../../components/FoldingSection';
import { formatDecimal, formatNights, formatSleepAverage } from '../../constants/insightsText';
import { MOOD_LABELS } from '../../constants/labels';
import { averageSleepByMood } from '../../domain/insights/sleepAverages';
import type { SleepDay } from '../../domain/insights/sleepDays';
import { MOOD_RATING } from '../../domain/sessions/session';
import { averageValues } from '../../utils/statistics';
import MeterList, { type Meter } from './parts/MeterList';

interface MoodSectionProps {
    sleepDays: SleepDay[];
}

function listMoodMeters(sleepDays: readonly SleepDay[]): Meter[] {
    const moods = averageSleepByMood(sleepDays);
    const longestMin = Math.max(...moods.map(({ asleepMin }) => asleepMin.mean));
    return moods.map(({ rating, asleepMin }) => ({
        label: MOOD_LABELS[rating - 1] ?? String(rating),
        value: formatSleepAverage(asleepMin),
        fraction: asleepMin.mean / longestMin,
    }));
}

const MoodSection: React.FC<MoodSectionProps> = ({ sleepDays }) => {
    const mood = averageValues(sleepDays.map(day => day.moodRating));
    const summary = mood
        ? `Average ${formatDecimal(mood.mean, 1)} of ${MOOD_RATING.max} · ${formatNights(mood.count)}`
        : 'No rated nights';
    return (
        <FoldingSection icon="mood" title="Mood and sleep" summary={summary}>
            <AppText color="secondary">
                {mood
                    ? 'Your average night for each mood'
                    : 'Rate a night when it ends, or later in History, to see your mood beside its length.'}
            </AppText>
            {mood && <MeterList label="Sleep by mood" meters={listMoodMeters(sleepDays)} />}
        </FoldingSection>
    );
};

export default MoodSection;
