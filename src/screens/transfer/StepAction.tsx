import React from 'react';
import PillButton from '../../components/PillButton';
import { formatTotalOf } from '../../constants/transferText';
import { hasChanges, listRoutinesNeedingApps } from '../../domain/transfer/restorePlan';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { TabRoutes } from '../../types/navigation';
import type { ImportFlow } from './useImportFlow';

interface StepActionProps {
    flow: ImportFlow;
}

/** The one main action of each step. */
const StepAction: React.FC<StepActionProps> = ({ flow: { step, chooseFile, savePreview } }) => {
    const navigation = useRootNavigation();
    const openTab = (screen: keyof TabRoutes): void => navigation.popTo('Tabs', { screen });
    const anotherFileButton = <PillButton label="Choose another file" onPress={chooseFile} />;

    switch (step.kind) {
        case 'intro':
            return <PillButton variant="primary" label="Choose file" onPress={chooseFile} />;
        case 'refused':
            return anotherFileButton;
        case 'history': {
            const addedCount = step.reading?.plan.added.length;
            return addedCount ? (
                <PillButton
                    variant="primary"
                    label={`Add ${formatTotalOf(addedCount, 'session')}`}
                    onPress={() => savePreview(step)}
                />
            ) : (
                anotherFileButton
            );
        }
        case 'backup':
            return hasChanges(step.plan) ? (
                <PillButton variant="primary" label="Restore backup" onPress={() => savePreview(step)} />
            ) : (
                anotherFileButton
            );
        case 'imported':
            return <PillButton variant="primary" label="Open History" onPress={() => openTab('History')} />;
        case 'restored': {
            const label = listRoutinesNeedingApps(step.plan).length > 0 ? 'Choose apps on Home' : 'Done';
            return <PillButton variant="primary" label={label} onPress={() => openTab('Home')} />;
        }
    }
};

export default StepAction;
