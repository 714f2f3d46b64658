import React from 'react';
import BorderedCard from '../../components/BorderedCard';
import ChoiceChip from '../../components/ChoiceChip';
import FieldFrame from '../../components/FieldFrame';
import InputField from '../../components/InputField';
import Row from '../../components/Row';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { MOOD_LABELS } from '../../constants/labels';
import { NOTE_LENGTH } from '../../domain/sessions/session';
import { countCodePoints, formatCount } from '../../utils/text';
import type { JournalDraft } from './useJournalDraft';

const COUNTER_FROM_LENGTH = 1800;

interface JournalCardProps {
    draft: JournalDraft;
}

const JournalCard: React.FC<JournalCardProps> = ({ draft: { journal, updateJournal } }) => {
    const { moodRating, note } = journal;
    const noteLength = countCodePoints(note.trim());
    const excessLength = noteLength - NOTE_LENGTH.max;
    return (
        <BorderedCard icon="mood" title="How did it feel?">
            <FieldFrame
                label="Mood"
                hint={moodRating === null ? 'From 1, rough, to 5, great' : MOOD_LABELS[moodRating - 1]}>
                <Row role="radiogroup" aria-label="Mood" gap="xs" wrap>
                    {MOOD_LABELS.map((label, index) => {
                        const rating = index + 1;
                        return (
                            <ChoiceChip
                                key={rating}
                                role="radio"
                                label={String(rating)}
                                spokenLabel={`${rating}, ${label}`}
                                isSelected={rating === moodRating}
                                onPress={() => updateJournal({ moodRating: rating === moodRating ? null : rating })}
                            />
                        );
                    })}
                </Row>
            </FieldFrame>
            <InputField
                label="Note"
                placeholder="Anything worth remembering?"
                multiline
                value={note}
                onChangeText={text => updateJournal({ note: text })}
                hint={noteLength >= COUNTER_FROM_LENGTH ? `${formatCount(-excessLength, 'character')} left` : undefined}
                error={excessLength > 0 ? `${ERROR_MESSAGES.noteTooLong}. Remove ${excessLength}.` : undefined}
            />
        </BorderedCard>
    );
};

export default JournalCard;
