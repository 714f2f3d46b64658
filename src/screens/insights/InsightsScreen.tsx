import React from 'react';
import CenteredMessage from '../../components/CenteredMessage';
import ScreenShell from '../../components/ScreenShell';

const InsightsScreen: React.FC = () => (
    <ScreenShell title="Insights">
        <CenteredMessage icon="insights" title="No sleep recorded" message="Finish a session to see your week." />
    </ScreenShell>
);

export default InsightsScreen;
