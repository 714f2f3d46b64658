import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import InlineNotice from '../../components/InlineNotice';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import { NO_NFC_WARNING } from '../../constants/routineText';
import { EMERGENCY_EXIT_SENTENCE } from '../../constants/sessionText';
import { useDevice } from '../../context/DeviceContext';
import type { LiveSession } from '../../domain/sessions/session';
import { getOwnEnd } from '../../domain/sessions/timing';
import { EMERGENCY_EXIT_DELAY_MIN } from '../../domain/sessions/transitions';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useDialogs } from '../../hooks/useDialogs';
import { useInstantFormatter } from '../../hooks/useTime';
import { cancelEmergencyExit, requestEmergencyExit } from '../../store/actions/sessionActions';
import { selectHasNfc } from '../../store/selectors';

const WITHDRAW_STEPS = {
    ios: 'open Settings, then Screen Time, and switch off Dusklatch',
    android: 'open Settings, then Accessibility, and switch off Dusklatch',
};

interface TagHelpProps {
    session: LiveSession;
}

/** The ways out for someone who cannot scan their tag. */
const TagHelp: React.FC<TagHelpProps> = ({ session }) => {
    const { id, rules, emergencyExitAt } = session;
    const dispatch = useAppDispatch();
    const { askConfirmation, askText } = useDialogs();
    const { formatClockTime, formatDayAndTime } = useInstantFormatter();
    const { platform } = useDevice().system;
    const hasNfc = useAppSelector(selectHasNfc);

    const explainLostTag = (): Promise<boolean> =>
        askConfirmation({
            title: 'Lost your tag?',
            subject: `This session ends: ${formatDayAndTime(getOwnEnd(session).at)}`,
            message: `${rules.spareTagIds.length > 0 ? 'A spare tag works too. ' : ''}To lift the shield sooner, ${WITHDRAW_STEPS[platform]}.`,
            confirmLabel: 'OK',
            cancelLabel: null,
        });

    const askEmergencyExit = (): Promise<boolean> =>
        askText({
            title: 'Emergency exit',
            subject: EMERGENCY_EXIT_SENTENCE,
            consequence: `Type this sentence. The session ends ${EMERGENCY_EXIT_DELAY_MIN} minutes later, and History says so.`,
            input: { label: 'Sentence', multiline: true, autoCorrect: false, contextMenuHidden: true },
            confirmLabel: 'Begin exit',
            onSubmit: sentence => dispatch(requestEmergencyExit(id, sentence)),
        });

    if (emergencyExitAt !== null) {
        return (
            <BorderedCard borderColor="caution">
                <AppText>Emergency exit: this session ends by {formatClockTime(emergencyExitAt)}.</AppText>
                <PillButton label="Keep the session" onPress={() => dispatch(cancelEmergencyExit(id))} />
            </BorderedCard>
        );
    }
    if (rules.tagId === null) {
        return null;
    }
    if (!hasNfc) {
        return <InlineNotice isWarning text={NO_NFC_WARNING} />;
    }
    return (
        <Row wrap gap="lg" style={styles.links}>
            <PillButton variant="link" label="Lost your tag?" onPress={explainLostTag} />
            {rules.emergencyExit && (
                <PillButton variant="dangerLink" label="Emergency exit" onPress={askEmergencyExit} />
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    links: { justifyContent: 'center', rowGap: 0 },
});

export default TagHelp;
