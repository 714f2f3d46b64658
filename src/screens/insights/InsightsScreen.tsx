import React from 'react';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ScreenShell from '../../components/ScreenShell';
import HealthCard from './HealthCard';
import PeriodOverview from './PeriodOverview';
import ScreenTimeSection from './ScreenTimeSection';

const InsightsScreen: React.FC = () => (
    <ScreenShell title="Insights">
        <PeriodOverview />
        <Column>
            <AppText variant="bodyStrong" color="accent" role="heading">
                From your phone
            </AppText>
            <ScreenTimeSection />
            <HealthCard />
        </Column>
    </ScreenShell>
);

export default InsightsScreen;
