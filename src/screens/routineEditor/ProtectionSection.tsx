import React from 'react';
import FoldingSection from '../../components/FoldingSection';
import InlineNotice from '../../components/InlineNotice';
import PillButton from '../../components/PillButton';
import SwitchRow from '../../components/SwitchRow';
import { NO_ACCESS_WARNING } from '../../constants/permissionText';
import { formatSelection } from '../../constants/routineText';
import { useDevice } from '../../context/DeviceContext';
import type { SelectionCounts } from '../../domain/guard/selection';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppChooser } from '../../hooks/useAppChooser';
import { useFormField } from './formHooks';

function formatChosenApps(counts: SelectionCounts | null | undefined): string {
    if (counts === null) {
        return 'Choose your apps again';
    }
    return counts ? formatSelection(counts) : 'No apps chosen';
}

const ProtectionSection: React.FC = () => {
    const { chooseApps } = useAppChooser();
    const { platform } = useDevice().system;
    const [mode] = useFormField('mode');
    const [protectionOn, setProtectionOn] = useFormField('protectionOn');
    const [shieldInWindDown, setShieldInWindDown] = useFormField('shieldInWindDown');
    const [currentToken] = useFormField('selectionToken');
    const counts = useAppSelector(state => state.device.countsByToken[currentToken ?? '']);
    const hasAccess = useAppSelector(state => state.device.screenTime === 'authorized');
    return (
        <FoldingSection
            icon="shield"
            title="Protection"
            summary={protectionOn ? formatChosenApps(counts) : 'Off'}
            startsOpen>
            <SwitchRow
                label="Protect this routine"
                description="Shield apps and websites while it runs"
                isOn={protectionOn}
                onChange={setProtectionOn}
            />
            {protectionOn && (
                <>
                    <PillButton
                        icon="apps"
                        label="Choose blocked apps"
                        onPress={() => chooseApps({ currentToken, routineId: null })}
                    />
                    {counts && !hasAccess && <InlineNotice isWarning text={NO_ACCESS_WARNING} />}
                    {counts && counts.categories > 0 && platform === 'ios' && (
                        <InlineNotice text="Check that no chosen category contains Dusklatch, or you won't be able to open it during a session." />
                    )}
                    {mode === 'schedule' && (
                        <SwitchRow
                            label="Shield during wind-down too"
                            isOn={shieldInWindDown}
                            onChange={setShieldInWindDown}
                        />
                    )}
                </>
            )}
        </FoldingSection>
    );
};

export default ProtectionSection;
