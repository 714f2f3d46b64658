import React from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import InlineNotice from '../../components/InlineNotice';
import { formatTotal, formatTotalOf } from '../../constants/transferText';
import { toLocalDate } from '../../domain/time/zone';
import { hasChanges, listRoutinesNeedingApps } from '../../domain/transfer/restorePlan';
import { useFormatter, useZone } from '../../hooks/useTime';
import type { BackupPreview } from '../../store/actions/importActions';
import NewSessionsCard from './NewSessionsCard';
import SwitchedOffNotice from './SwitchedOffNotice';

interface BackupSummaryProps {
    preview: BackupPreview;
}

const BackupSummary: React.FC<BackupSummaryProps> = ({ preview: { backup, plan } }) => {
    const { formatDate } = useFormatter();
    const zone = useZone();
    const { createdAt, damagedCount } = backup;
    return (
        <>
            <BorderedCard icon="backup" title="Dusklatch backup">
                <AppText variant="caption" color="secondary">
                    Made on {formatDate(toLocalDate(createdAt, zone(createdAt)), 'full')}
                </AppText>
                <Divider />
                <FactRow label="Routines to add" value={formatTotal(plan.routines.length)} />
                <FactRow label="Sessions to add" value={formatTotal(plan.sessions.length)} />
                <FactRow label="Tags to add" value={formatTotal(plan.tags.length)} />
                <FactRow label="Already there" value={formatTotal(plan.existingCount)} />
                <FactRow label="Settings" value={plan.settings ? 'From the backup' : 'No change'} />
            </BorderedCard>
            {damagedCount > 0 && (
                <InlineNotice isWarning text={`${formatTotalOf(damagedCount, 'damaged item')} will be left out.`} />
            )}
            <SwitchedOffNotice routineNames={plan.switchedOffNames} />
            {listRoutinesNeedingApps(plan).length > 0 && (
                <InlineNotice text="A backup never holds your blocked apps. You'll choose them again next." />
            )}
            {!hasChanges(plan) && <InlineNotice text="This backup has nothing new to add." />}
            <NewSessionsCard sessions={plan.sessions} />
        </>
    );
};

export default BackupSummary;
