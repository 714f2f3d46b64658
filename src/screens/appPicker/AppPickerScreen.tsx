import React, { useState } from 'react';
import AppText from '../../components/AppText';
import ChoiceGroup from '../../components/ChoiceGroup';
import PendingContent from '../../components/PendingContent';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import ScreenShell from '../../components/ScreenShell';
import { formatSelection } from '../../constants/routineText';
import type { SelectionContent } from '../../device/AppCatalog';
import { parseWebsiteHost } from '../../domain/guard/website';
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
    const [address, setAddress] = useState('');
    const [refusedAddress, setRefusedAddress] = useState<string | null>(null);
    const allowLeaving = useDiscardPrompt(isEdited || address !== '');
    const { packageNames, categories, domains } = selection;

    /** Returns the selection with the typed address added, or null when that is no address. */
    const addTypedWebsite = (): SelectionContent | null => {
        const host = parseWebsiteHost(address);
        if (host === null) {
            setRefusedAddress(address);
            setTab('websites');
            return null;
        }
        const extended = { ...selection, domains: [...new Set([...domains, host])] };
        updateSelection(extended);
        setAddress('');
        setRefusedAddress(null);
        return extended;
    };

    const finishPicking = async (): Promise<void> => {
        const content = address.trim() === '' ? selection : addTypedWebsite();
        if (content) {
            const token = await saveSelection(content);
            allowLeaving();
            await deliverSelection(token, route.params);
        }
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
            {tab === 'websites' && (
                <WebsiteList
                    {...listProps}
                    address={address}
                    hasError={address === refusedAddress}
                    onChangeAddress={setAddress}
                    onAdd={addTypedWebsite}
                />
            )}
        </ScreenShell>
    );
};

export default AppPickerScreen;
