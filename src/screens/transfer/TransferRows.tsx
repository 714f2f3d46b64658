import React from 'react';
import RowGroup from '../../components/RowGroup';
import SettingRow from '../../components/SettingRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { shareBackup } from '../../store/actions/backupActions';
import { exportCsv } from '../../store/actions/exportActions';
import ShareRow from './ShareRow';

const TransferRows: React.FC = () => {
    const navigation = useRootNavigation();
    return (
        <RowGroup title="Your data">
            <ShareRow icon="export" label="Export CSV" description="Sessions, for a spreadsheet" action={exportCsv} />
            <ShareRow icon="backup" label="Back up" description="One file, for a new phone" action={shareBackup} />
            <SettingRow
                icon="restore"
                label="Restore"
                description="From a backup file"
                onPress={() => navigation.navigate('Import', { kind: 'backup' })}
            />
            <SettingRow
                icon="import"
                label="Import"
                description="History from other apps"
                onPress={() => navigation.navigate('Import', { kind: 'history' })}
            />
        </RowGroup>
    );
};

export default TransferRows;
