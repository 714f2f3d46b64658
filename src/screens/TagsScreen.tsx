import React, { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import BorderedCard from '../components/BorderedCard';
import CenteredMessage from '../components/CenteredMessage';
import InlineNotice from '../components/InlineNotice';
import PillButton from '../components/PillButton';
import RoundButton from '../components/RoundButton';
import Row from '../components/Row';
import ScreenShell from '../components/ScreenShell';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import { NO_NFC_WARNING } from '../constants/routineText';
import { formatStopsFirst } from '../constants/sessionText';
import { useDevice } from '../context/DeviceContext';
import { useShowToast } from '../context/ToastContext';
import type { Tag } from '../domain/tags/tag';
import { listTagIds } from '../domain/tags/tagRules';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useDialogs } from '../hooks/useDialogs';
import { useInstantFormatter } from '../hooks/useTime';
import { saveTag, unlinkTag } from '../store/actions/tagActions';
import { scanTag } from '../store/actions/tagGate';
import { selectHasNfc, selectLiveSession } from '../store/selectors';
import { space } from '../theme';
import type { RootScreenProps } from '../types/navigation';

const TagsScreen: React.FC<RootScreenProps<'Tags'>> = ({ navigation }) => {
    const dispatch = useAppDispatch();
    const showToast = useShowToast();
    const { askConfirmation, askText } = useDialogs();
    const { formatDayAndTime } = useInstantFormatter();
    const { tagPublicKey } = useDevice();
    const tags = useAppSelector(state => state.records.tags);
    const liveSession = useAppSelector(selectLiveSession);
    const hasNfc = useAppSelector(selectHasNfc);

    const askLabel = (title: string, tagId: string, initialText: string): Promise<boolean> =>
        askText({
            title,
            initialText,
            input: { label: 'Label', placeholder: 'Kitchen shelf' },
            confirmLabel: 'Save',
            onSubmit: label => dispatch(saveTag(tagId, label)),
        });

    const addTag = async (): Promise<void> => {
        const tagId = await dispatch(scanTag());
        const known = tags.find(({ id }) => id === tagId);
        if (known) {
            showToast({ message: `This tag is already linked as ${known.label}` });
        } else {
            await askLabel('Tag verified', tagId, '');
        }
    };

    const confirmUnlink = async ({ id, label }: Tag): Promise<void> => {
        const isInUse = liveSession && listTagIds(liveSession.rules).includes(id);
        const isConfirmed = await askConfirmation({
            title: 'Unlink this tag?',
            subject: label,
            message: isInUse ? formatStopsFirst(liveSession.name) : undefined,
            consequence: 'It is removed from every routine that uses it.',
            confirmLabel: 'Unlink',
        });
        if (isConfirmed) {
            await dispatch(unlinkTag(id));
        }
    };

    const renderActions = (tag: Tag): ReactNode => (
        <Row gap="none">
            <RoundButton
                icon="edit"
                color="accent"
                label={`Rename ${tag.label}`}
                onPress={() => askLabel('Rename tag', tag.id, tag.label)}
            />
            <RoundButton
                icon="delete"
                color="caution"
                label={`Unlink ${tag.label}`}
                onPress={() => confirmUnlink(tag)}
            />
        </Row>
    );

    return (
        <ScreenShell
            title="Tags"
            onBack={navigation.goBack}
            footer={hasNfc && <PillButton variant="primary" icon="add" label="Add tag" onPress={addTag} />}>
            {!hasNfc && <InlineNotice isWarning text={NO_NFC_WARNING} />}
            {tagPublicKey === null && <InlineNotice isWarning text={ERROR_MESSAGES.noTagKey} />}
            {tags.length === 0 && (
                <CenteredMessage
                    icon="tag"
                    title="No tags yet"
                    message="Keep a Dusklatch tag in another room and link it to a routine. Stopping early then takes a walk."
                />
            )}
            {tags.map(tag => (
                <BorderedCard key={tag.id} icon="tag" title={tag.label} action={renderActions(tag)} style={styles.card}>
                    <AppText variant="caption" color="secondary">
                        Last scan: {formatDayAndTime(tag.lastSeenAt ?? tag.linkedAt)}
                    </AppText>
                </BorderedCard>
            ))}
            {tags.length > 0 && (
                <InlineNotice text="Link a tag in a routine's Tag section. A tag adds friction, and it can be copied." />
            )}
        </ScreenShell>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: space.xs, paddingRight: space.xs },
});

export default TagsScreen;
