import { useState } from 'react';
import { type FinishedSession, getSessionRef } from '../../domain/sessions/session';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { type Journal, saveJournal } from '../../store/actions/historyActions';

export interface JournalDraft {
    journal: Journal;
    isEdited: boolean;
    updateJournal: (fields: Partial<Journal>) => void;
    saveDraft: () => Promise<void>;
    /** Lets the screen close without asking about unsaved input. */
    allowLeaving: () => void;
}

export function useJournalDraft(session: FinishedSession): JournalDraft {
    const dispatch = useAppDispatch();
    const [journal, setJournal] = useState<Journal>({ moodRating: session.moodRating, note: session.note });
    const isEdited = journal.moodRating !== session.moodRating || journal.note.trim() !== session.note.trim();
    return {
        journal,
        isEdited,
        updateJournal: fields => setJournal({ ...journal, ...fields }),
        saveDraft: async () => (isEdited ? dispatch(saveJournal(getSessionRef(session), journal)) : undefined),
        allowLeaving: useDiscardPrompt(isEdited),
    };
}
