import React, { useState } from 'react';
import AppText from '../../components/AppText';
import ChoiceGroup from '../../components/ChoiceGroup';
import PendingContent from '../../components/PendingContent';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import ScreenShell from '../../components/ScreenShell';
import { formatSelection } from '../../constants/routineText';
import { useAppChooser } from '../../hooks/useAppChooser';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { RootScreenProps } from '../../types/navigation';
import AppList from './AppList';
import CategoryList from './CategoryList';
import { useSelectionDraft } from './useSelectionDraft';
import WebsiteList from './WebsiteList';

const TAB_LABELS = { apps: 'Apps', categories: 'Categories', websites: 'Websites' };

/** The picker for a system that has none of its own. */
const AppPickerScreen: React.FC<RootScreenProps<'AppPicker'>> = ({ navigation, route }) => {
    const { deliverSelection } = useAppChooser();
    const { apps, selection, isEdited, updateSelection, saveSelection, ...load } = useSelectionDraft(
        route.params.currentToken,
    );
    const [tab, setTab] = useState<keyof typeof TAB_LABELS>('apps');
    const allowLeaving = useDiscardPrompt(isEdited);
    const { packageNames, categories, domains } = selection;

    const finishPicking = async (): Promise<void> => {
        const token = await saveSelection();
        allowLeaving();
        await deliverSelection(token, route.params);
    };

    const footer = load.status === 'ready' && (
        <Row wrap spread>
            <AppText color="secondary" aria-live="polite">
                {formatSelection({
                    apps: packageNames.length,
                    categories: categories.length,
                    websites: domains.length,
                })}
            </AppText>
            <PillButton grow variant="primary" label="Done" onPress={finishPicking} />
        </Row>
    );
    const header = <ChoiceGroup label="Kind" options={TAB_LABELS} value={tab} onChange={setTab} />;
    const listProps = { apps, selection, onChange: updateSelection };
    const isAppListShown = load.status === 'ready' && tab === 'apps';

    return (
        <ScreenShell title="Blocked apps" onBack={navigation.goBack} footer={footer} scrolls={!isAppListShown}>
            {isAppListShown && <AppList {...listProps} header={header} />}
            {load.status === 'ready' ? !isAppListShown && header : <PendingContent load={load} subject="your apps" />}
            {tab === 'categories' && <CategoryList {...listProps} />}
            {tab === 'websites' && <WebsiteList {...listProps} />}
        </ScreenShell>
    );
};

export default AppPickerScreen;
