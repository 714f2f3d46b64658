import React from 'react';
import AppText from '../../components/AppText';
import CheckboxRow from '../../components/CheckboxRow';
import ChoiceChip from '../../components/ChoiceChip';
import FieldFrame from '../../components/FieldFrame';
import FoldingSection from '../../components/FoldingSection';
import InlineNotice from '../../components/InlineNotice';
import PillButton from '../../components/PillButton';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import { TAG_ACTION_LABELS } from '../../constants/labels';
import { NO_NFC_WARNING } from '../../constants/routineText';
import { TAG_ACTIONS } from '../../domain/routines/routine';
import { EMERGENCY_EXIT_DELAY_MIN, UNLOCK_MIN } from '../../domain/sessions/transitions';
import { assignTags, dropUnknownTags, isPauseUnguarded, listTagIds, requiresTag } from '../../domain/tags/tagRules';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectHasNfc } from '../../store/selectors';
import { toggleItem } from '../../utils/arrays';
import { formatCount } from '../../utils/text';
import { useFormField, useSetFormFields } from './formHooks';

const TagSection: React.FC = () => {
    const navigation = useRootNavigation();
    const setFields = useSetFormFields();
    const tags = useAppSelector(state => state.records.tags);
    const hasNfc = useAppSelector(selectHasNfc);
    const [tagIdValue] = useFormField('tagId');
    const [spareTagIdsValue] = useFormField('spareTagIds');
    const [tagRequiredFor, setTagRequiredFor] = useFormField('tagRequiredFor');
    const [emergencyExit, setEmergencyExit] = useFormField('emergencyExit');
    // A tag can be unlinked from the Tags screen while this form holds it.
    const rules = dropUnknownTags(
        { tagId: tagIdValue, spareTagIds: spareTagIdsValue, tagRequiredFor, emergencyExit },
        tags,
    );
    const { tagId, spareTagIds } = rules;
    if (!hasNfc) {
        return tagId === null ? null : <InlineNotice isWarning text={NO_NFC_WARNING} />;
    }

    const linkedTagIds = listTagIds(rules);
    const linkedLabel = tags.find(({ id }) => id === tagId)?.label ?? 'None';
    const getTagRole = (id: string): string => (id === tagId ? 'Linked' : 'Spare');
    return (
        <FoldingSection
            icon="tag"
            title="Tag"
            summary={
                spareTagIds.length > 0 ? `${linkedLabel} · ${formatCount(spareTagIds.length, 'spare')}` : linkedLabel
            }>
            <AppText variant="caption" color="secondary">
                {tags.length === 0
                    ? 'With a tag in another room, stopping early takes a walk.'
                    : 'Tick one tag, and any others as spares.'}
            </AppText>
            {tags.map(({ id, label }) => (
                <CheckboxRow
                    key={id}
                    label={label}
                    description={linkedTagIds.includes(id) ? getTagRole(id) : undefined}
                    isChecked={linkedTagIds.includes(id)}
                    onPress={() => setFields(assignTags(rules, toggleItem(linkedTagIds, id)))}
                />
            ))}
            {tagId !== null && (
                <>
                    <FieldFrame label="Scan the tag to" hint={`Unlock lifts the shield for ${UNLOCK_MIN} minutes.`}>
                        <Row role="group" aria-label="Scan the tag to" gap="xs" wrap>
                            {TAG_ACTIONS.map(action => (
                                <ChoiceChip
                                    key={action}
                                    role="checkbox"
                                    label={TAG_ACTION_LABELS[action]}
                                    isSelected={tagRequiredFor.includes(action)}
                                    onPress={() => setTagRequiredFor(toggleItem(tagRequiredFor, action))}
                                />
                            ))}
                        </Row>
                    </FieldFrame>
                    {isPauseUnguarded(rules) && (
                        <InlineNotice
                            isWarning
                            text="Pause lifts the shield without the tag. Tick Pause to close that gap."
                        />
                    )}
                    {requiresTag(rules, 'start') && (
                        <InlineNotice text="This routine never starts by itself. It waits for your scan." />
                    )}
                    <SwitchRow
                        label="Emergency exit"
                        description={`Without the tag, retype a sentence and wait ${EMERGENCY_EXIT_DELAY_MIN} minutes`}
                        isOn={emergencyExit}
                        onChange={setEmergencyExit}
                    />
                </>
            )}
            <PillButton
                label={tags.length === 0 ? 'Add a tag' : 'Manage tags'}
                onPress={() => navigation.navigate('Tags')}
            />
        </FoldingSection>
    );
};

export default TagSection;
