import React from 'react';
import CenteredMessage from '../../components/CenteredMessage';
import ScreenShell from '../../components/ScreenShell';
import type { RootScreenProps } from '../../types/navigation';
import ProgressTrack from './ProgressTrack';
import StepAction from './StepAction';
import StepContent from './StepContent';
import { type ImportStep, useImportFlow } from './useImportFlow';

/** Either row of Settings accepts either kind of file, so the title follows the file once there is one. */
const TITLES = { history: 'Import', imported: 'Import', backup: 'Restore', restored: 'Restore' };

function getTitle({ kind }: ImportStep, routeKind: 'history' | 'backup'): string {
    return TITLES[kind === 'intro' || kind === 'refused' ? routeKind : kind];
}

const ImportScreen: React.FC<RootScreenProps<'Import'>> = ({ navigation, route }) => {
    const { kind } = route.params;
    const flow = useImportFlow();
    const { step, job } = flow;
    return (
        <ScreenShell
            key={step.kind}
            title={getTitle(step, kind)}
            onBack={navigation.goBack}
            footer={!job && <StepAction flow={flow} />}>
            {job ? (
                <CenteredMessage icon="import" title={job.title} message="Everything stays on this phone.">
                    <ProgressTrack label={job.title} fraction={job.fraction} minWidth="70%" />
                </CenteredMessage>
            ) : (
                <StepContent flow={flow} expectedKind={kind} />
            )}
        </ScreenShell>
    );
};

export default ImportScreen;
