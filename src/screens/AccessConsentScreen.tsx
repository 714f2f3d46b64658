import React, { useEffect } from 'react';
import AppText from '../components/AppText';
import BorderedCard from '../components/BorderedCard';
import Column from '../components/Column';
import InlineNotice from '../components/InlineNotice';
import PillButton from '../components/PillButton';
import Row from '../components/Row';
import ScreenShell from '../components/ScreenShell';
import { ACCESS_PROBLEM_TEXT } from '../constants/permissionText';
import { useDevice } from '../context/DeviceContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { requestPermission } from '../store/actions/permissionActions';
import type { RootScreenProps } from '../types/navigation';

const STEPS = [
    'Tap Agree to open Accessibility settings.',
    'Find Dusklatch, under Installed apps or Downloaded apps.',
    'Switch it on, then come back here.',
];

const RESTRICTED_STEPS = [
    'Open App info.',
    'Open the menu at the top right and choose Allow restricted settings.',
    'Come back and tap Agree again.',
];

const NumberedSteps: React.FC<{ steps: string[] }> = ({ steps }) =>
    steps.map((step, index) => (
        <Row key={step} accessible gap="md">
            <AppText variant="title" color="accent">
                {index + 1}
            </AppText>
            <Column fill>
                <AppText>{step}</AppText>
            </Column>
        </Row>
    ));

/** The disclosure and consent that Android's accessibility service needs. */
const AccessConsentScreen: React.FC<RootScreenProps<'AccessConsent'>> = ({ navigation, route }) => {
    const dispatch = useAppDispatch();
    const { system } = useDevice();
    const authorization = useAppSelector(state => state.device.screenTime);
    const problem = useAppSelector(state => state.device.accessProblem);
    const { pickRequest } = route.params;

    useEffect(() => {
        if (authorization !== 'authorized') {
            return;
        }
        if (pickRequest) {
            navigation.replace('AppPicker', pickRequest);
        } else {
            navigation.goBack();
        }
    }, [authorization, navigation, pickRequest]);

    const footer = (
        <Row wrap>
            <PillButton grow label="Decline" onPress={navigation.goBack} />
            <PillButton
                grow
                variant="primary"
                label="Agree"
                onPress={() => dispatch(requestPermission('screenTime'))}
            />
        </Row>
    );
    return (
        <ScreenShell title="Allow shielding" onBack={navigation.goBack} footer={footer}>
            {problem && <InlineNotice isWarning text={ACCESS_PROBLEM_TEXT[problem]} />}
            <BorderedCard icon="privacy" title="What Dusklatch reads">
                <AppText>
                    Dusklatch uses Android's accessibility service to read the name of the app on screen and, in a
                    browser, the address bar. It does this only to cover the apps and websites that you choose, during
                    your sessions.
                </AppText>
                <AppText color="secondary">
                    What it reads is not stored and never leaves this phone. Calls, alarms and Settings are never
                    shielded, and you can switch the service off at any time.
                </AppText>
            </BorderedCard>
            <BorderedCard icon="settings" title="How to switch it on">
                <NumberedSteps steps={STEPS} />
            </BorderedCard>
            {authorization === 'denied' && !problem && (
                <BorderedCard icon="info" title="Is the switch greyed out?">
                    <NumberedSteps steps={RESTRICTED_STEPS} />
                    <PillButton label="Open App info" onPress={() => system.openSettings('app')} />
                </BorderedCard>
            )}
        </ScreenShell>
    );
};

export default AccessConsentScreen;
