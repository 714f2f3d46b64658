import React from 'react';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import { AUTHORIZATION_COLORS, AUTHORIZATION_LABELS } from '../../constants/labels';
import { PERMISSION_TEXT } from '../../constants/permissionText';
import { useAppSelector } from '../../hooks/storeHooks';

const AccessStatusRow: React.FC = () => {
    const authorization = useAppSelector(state => state.device.screenTime) ?? 'checking';
    return (
        <Row accessible wrap spread>
            <AppText color="secondary">{PERMISSION_TEXT.screenTime.label}</AppText>
            <StatusChip label={AUTHORIZATION_LABELS[authorization]} color={AUTHORIZATION_COLORS[authorization]} />
        </Row>
    );
};

export default AccessStatusRow;
