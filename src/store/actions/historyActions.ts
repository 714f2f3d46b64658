import * as v from 'valibot';
import { createTextSchema } from '../../domain/fieldSchemas';
import { type FinishedSession, NOTE_LENGTH, type SessionRef } from '../../domain/sessions/session';
import { ActionError } from '../ActionError';
import { commit, commitOrDefer } from '../commit';
import type { AppThunk } from '../createStore';
import { readMonth } from '../historyReads';
import { runExclusive } from '../runExclusive';

export type Journal = Pick<FinishedSession, 'moodRating' | 'note'>;

/** Throws `sessionMissing` when the session has been deleted. */
export function requireSession({ id, month }: SessionRef): AppThunk<FinishedSession> {
    return async dispatch => {
        const session = (await dispatch(readMonth(month))).find(candidate => candidate.id === id);
        if (!session) {
            throw new ActionError('sessionMissing');
        }
        return session;
    };
}

export function updateSession(
    ref: SessionRef,
    fields: Partial<Journal & Pick<FinishedSession, 'sleepReport' | 'motionRestlessCount'>>,
): AppThunk {
    return runExclusive(async dispatch => {
        await dispatch(commit({ sessions: [{ ...(await dispatch(requireSession(ref))), ...fields }] }));
    });
}

export function saveJournal(ref: SessionRef, { moodRating, note }: Journal): AppThunk {
    return async dispatch => {
        if (!v.is(createTextSchema(NOTE_LENGTH), note)) {
            throw new ActionError('noteTooLong');
        }
        await dispatch(updateSession(ref, { moodRating, note: note.trim() }));
    };
}

/** Resolves with the deleted session, for `restoreSession`. */
export function deleteSession(ref: SessionRef): AppThunk<FinishedSession> {
    return runExclusive(async dispatch => {
        const session = await dispatch(requireSession(ref));
        await dispatch(commit({ deletedSessions: [ref] }));
        return session;
    });
}

export function restoreSession(session: FinishedSession): AppThunk {
    return runExclusive(commit({ sessions: [session] }));
}

export function addToCalendar(ref: SessionRef): AppThunk {
    return runExclusive(async (dispatch, _getState, { device: { calendar } }) => {
        const session = await dispatch(requireSession(ref));
        if (session.state !== 'completed') {
            throw new ActionError('notCompleted');
        }
        if (session.calendarEventId !== null) {
            throw new ActionError('alreadyAdded');
        }
        if ((await calendar.permissionState()) !== 'authorized') {
            throw new ActionError('calendarDenied');
        }
        const { name, actualStart, end } = session;
        const calendarEventId = await calendar.addEvent({ name, actualStart, end });
        if (calendarEventId === null) {
            throw new ActionError('noCalendar');
        }
        await dispatch(commitOrDefer({ sessions: [{ ...session, calendarEventId }] }));
    });
}

/** Records that Session Complete was offered for the session that ended by itself. */
export function markReviewOffered(): AppThunk {
    return runExclusive((dispatch, getState) =>
        dispatch(commitOrDefer({ scheduler: { ...getState().records.scheduler, reviewPending: false } })),
    );
}
