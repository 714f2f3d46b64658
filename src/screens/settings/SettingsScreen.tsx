import React from 'react';
import Column from '../../components/Column';
import DeferredMount from '../../components/DeferredMount';
import InlineNotice from '../../components/InlineNotice';
import RowGroup from '../../components/RowGroup';
import ScreenShell from '../../components/ScreenShell';
import SettingRow from '../../components/SettingRow';
import { NOT_MEDICAL_NOTICE } from '../../constants/labels';
import { formatStopsFirst } from '../../constants/sessionText';
import { useAppStore } from '../../hooks/storeHooks';
import { useDialogs } from '../../hooks/useDialogs';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { deleteAllData } from '../../store/actions/settingsActions';
import { selectLiveSession } from '../../store/selectors';
import TransferRows from '../transfer/TransferRows';
import PermissionRows from './PermissionRows';
import PreferenceRows from './PreferenceRows';

const SettingsScreen: React.FC = () => {
    const { dispatch, getState } = useAppStore();
    const navigation = useRootNavigation();
    const { askConfirmation } = useDialogs();

    const confirmDeleteAll = async (): Promise<void> => {
        const live = selectLiveSession(getState());
        const isConfirmed = await askConfirmation({
            title: 'Delete all data?',
            subject: 'Routines, history, tags and settings',
            message: live ? formatStopsFirst(live.name) : undefined,
            consequence: "This can't be undone. Only a backup can bring them back.",
            confirmLabel: 'Delete everything',
        });
        if (isConfirmed) {
            await dispatch(deleteAllData());
        }
    };

    return (
        <ScreenShell title="Settings">
            <Column gap="xl">
                <PreferenceRows />
                <DeferredMount>
                    <PermissionRows />
                    <TransferRows />
                    <RowGroup title="Dusklatch">
                        <SettingRow
                            icon="info"
                            label="About"
                            description="Privacy, limits and disclaimer"
                            onPress={() => navigation.navigate('About')}
                        />
                        <SettingRow icon="delete" color="caution" label="Delete all data" onPress={confirmDeleteAll} />
                    </RowGroup>
                    <InlineNotice text={NOT_MEDICAL_NOTICE} />
                </DeferredMount>
            </Column>
        </ScreenShell>
    );
};

export default SettingsScreen;
