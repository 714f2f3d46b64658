import React from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import CenteredMessage from '../../components/CenteredMessage';
import LineIcon from '../../components/LineIcon';
import Row from '../../components/Row';
import { describeRestoredItems } from '../../constants/transferText';
import { listRoutinesNeedingApps, type RestorePlan } from '../../domain/transfer/restorePlan';
import SwitchedOffNotice from './SwitchedOffNotice';

interface RestoreResultProps {
    plan: RestorePlan;
}

const RestoreResult: React.FC<RestoreResultProps> = ({ plan }) => {
    const routinesNeedingApps = listRoutinesNeedingApps(plan);
    return (
        <>
            <CenteredMessage icon="check" title="Backup restored" message={describeRestoredItems(plan)} />
            <SwitchedOffNotice routineNames={plan.switchedOffNames} />
            {routinesNeedingApps.length > 0 && (
                <BorderedCard icon="apps" title="Choose your apps again" borderColor="accent">
                    <AppText color="secondary">Until you do, nothing is shielded during:</AppText>
                    {routinesNeedingApps.map(({ id, type, name }) => (
                        <Row key={id}>
                            <LineIcon name={type} color="secondary" />
                            <AppText variant="bodyStrong">{name}</AppText>
                        </Row>
                    ))}
                </BorderedCard>
            )}
        </>
    );
};

export default RestoreResult;
