import React from 'react';
import AppText from '../../components/AppText';
import FoldingSection from '../../components/FoldingSection';
import PillButton from '../../components/PillButton';
import { NOT_AVAILABLE } from '../../constants/insightsText';
import { PERMISSION_TEXT } from '../../constants/permissionText';
import { useDevice } from '../../context/DeviceContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAskPermission } from '../../hooks/useAskPermission';
import ScreenTimeReport from './ScreenTimeReport';

const HEADER = { icon: 'lockScreen', title: 'Screen time' } as const;

/** The report is slow to make, so it is requested only while the section is open. */
const ScreenTimeSection: React.FC = () => {
    const isAndroid = useDevice().system.platform === 'android';
    const access = useAppSelector(state => state.device.usage);
    const askPermission = useAskPermission();

    if (access === 'authorized') {
        return (
            <FoldingSection
                {...HEADER}
                summary={isAndroid ? 'Unlocks and top apps' : 'Pickups, notifications and top apps'}>
                <ScreenTimeReport />
            </FoldingSection>
        );
    }
    if (access === 'unavailable') {
        return (
            <FoldingSection {...HEADER} summary={NOT_AVAILABLE}>
                <AppText color="secondary">This phone doesn't share its screen time with apps.</AppText>
            </FoldingSection>
        );
    }
    // On iOS, the shield's permission also covers the report.
    const permission = isAndroid ? 'usage' : 'screenTime';
    return (
        <FoldingSection {...HEADER} summary={`Needs ${PERMISSION_TEXT[permission].label.toLowerCase()}`}>
            <AppText color="secondary">See how often you pick up your phone and which apps you use most.</AppText>
            <PillButton label="Allow access" onPress={() => askPermission(permission)} />
        </FoldingSection>
    );
};

export default ScreenTimeSection;
