import React from 'react';
import AppText from '../../components/AppText';
import CenteredMessage from '../../components/CenteredMessage';
import { describeFileError, formatTotalOf } from '../../constants/transferText';
import type { FilePreview } from '../../store/actions/importActions';
import BackupSummary from './BackupSummary';
import HistorySummary from './HistorySummary';
import ImportIntro from './ImportIntro';
import RestoreResult from './RestoreResult';
import type { ImportFlow } from './useImportFlow';

interface StepContentProps {
    flow: ImportFlow;
    expectedKind: FilePreview['kind'];
}

const StepContent: React.FC<StepContentProps> = ({ flow: { step, chooseDateOrder }, expectedKind }) => {
    switch (step.kind) {
        case 'intro':
            return <ImportIntro kind={expectedKind} />;
        case 'refused':
            return (
                <CenteredMessage icon="warning" {...describeFileError(step.error)}>
                    <AppText variant="captionStrong" centered>
                        Nothing on this phone was changed.
                    </AppText>
                </CenteredMessage>
            );
        case 'history':
            return <HistorySummary preview={step} onDateOrderChange={dateOrder => chooseDateOrder(step, dateOrder)} />;
        case 'backup':
            return <BackupSummary preview={step} />;
        case 'imported':
            return (
                <CenteredMessage
                    icon="check"
                    title={`${formatTotalOf(step.addedCount, 'session')} added`}
                    message="History and Insights are up to date."
                />
            );
        case 'restored':
            return <RestoreResult plan={step.plan} />;
    }
};

export default StepContent;
