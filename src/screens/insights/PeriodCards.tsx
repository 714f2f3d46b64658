import React from 'react';
import type { PeriodInsights } from '../../domain/insights/periodInsights';
import BedtimeSection from './BedtimeSection';
import FocusSection from './FocusSection';
import GuardSection from './GuardSection';
import MoodSection from './MoodSection';
import DeferredMount from '../../components/DeferredMount';
import SleepCard from './SleepCard';
import SleepIndexCard from './SleepIndexCard';

/** Sleep and its score are open. The rest folds to a line that carries its main figure. */
const PeriodCards: React.FC<PeriodInsights> = ({ period, sleepDays, focusRecords, guard }) => (
    <>
        <SleepCard period={period} sleepDays={sleepDays} />
        {period.kind === 'week' && <SleepIndexCard sleepDays={sleepDays} />}
        <DeferredMount>
            <BedtimeSection period={period} sleepDays={sleepDays} />
            <MoodSection sleepDays={sleepDays} />
            <FocusSection period={period} focusRecords={focusRecords} />
            <GuardSection guard={guard} />
        </DeferredMount>
    </>
);

export default React.memo(PeriodCards);
