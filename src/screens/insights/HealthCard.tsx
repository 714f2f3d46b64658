import React, { useCallback } from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import Divider from '../../components/Divider';
import InlineNotice from '../../components/InlineNotice';
import PillButton from '../../components/PillButton';
import { HEALTH_ACCESS_REASON, HEALTH_SOURCE_NAMES } from '../../constants/insightsText';
import { NOT_MEDICAL_NOTICE } from '../../constants/labels';
import { useDevice } from '../../context/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useDialogs } from '../../hooks/useDialogs';
import { connectHealth, disconnectHealth } from '../../store/actions/healthActions';
import HealthAverages, { type HealthAveragesProps } from './HealthAverages';
import { useRefreshedLoad } from './useRefreshedLoad';

const HealthCard: React.FC<HealthAveragesProps> = ({ load }) => {
    const dispatch = useAppDispatch();
    const { health, system } = useDevice();
    const { askConfirmation } = useDialogs();
    const isConnected = useAppSelector(state => state.records.settings.healthConnected);
    const isUnavailable = useRefreshedLoad(useCallback(() => health.isAvailable(), [health])).value === false;
    const sourceName = HEALTH_SOURCE_NAMES[system.platform];

    const confirmConnect = async (): Promise<void> => {
        const isConfirmed = await askConfirmation({
            title: `Connect to ${sourceName}?`,
            message: HEALTH_ACCESS_REASON,
            confirmLabel: 'Continue',
            cancelLabel: 'Not now',
        });
        if (isConfirmed) {
            await dispatch(connectHealth());
        }
    };
    const confirmDisconnect = async (): Promise<void> => {
        const isConfirmed = await askConfirmation({
            title: 'Disconnect?',
            subject: sourceName,
            message: `Your records in ${sourceName} stay as they are. You can also withdraw access there.`,
            consequence: "Dusklatch's copy of your health figures will be erased.",
            confirmLabel: 'Disconnect',
        });
        if (isConfirmed) {
            await dispatch(disconnectHealth());
        }
    };

    return (
        <BorderedCard
            icon="health"
            title="Health"
            action={isConnected && <PillButton variant="link" label="Disconnect" onPress={confirmDisconnect} />}>
            {isUnavailable && <AppText color="secondary">{sourceName} isn't available on this phone.</AppText>}
            {isConnected && <HealthAverages load={load} />}
            {!isConnected && !isUnavailable && (
                <>
                    <AppText color="secondary">
                        Add measured sleep, heart and breathing figures from {sourceName}. Dusklatch only reads them.
                    </AppText>
                    <PillButton variant="primary" label="Connect" onPress={confirmConnect} />
                </>
            )}
            <Divider />
            <InlineNotice text={NOT_MEDICAL_NOTICE} />
        </BorderedCard>
    );
};

export default HealthCard;
