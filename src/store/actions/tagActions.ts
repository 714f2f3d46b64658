import * as v from 'valibot';
import { applyRoutineEdit } from '../../domain/scheduler/routineEdits';
import { tagSchema } from '../../domain/tags/tag';
import { dropUnknownTags, listTagIds } from '../../domain/tags/tagRules';
import { upsertById } from '../../utils/arrays';
import { ActionError } from '../ActionError';
import { commit } from '../commit';
import type { AppThunk } from '../createStore';
import { runExclusive } from '../runExclusive';
import { getSchedulerContext } from '../sync/catchUp';
import { stopSessionThen } from './sessionActions';

/** Adds the tag that `scanTag` verified, or renames it when it is known. */
export function saveTag(tagId: string, label: string): AppThunk {
    return runExclusive(async (dispatch, getState, { device }) => {
        if (!v.is(tagSchema.entries.label, label)) {
            throw new ActionError('labelLength');
        }
        const { tags } = getState().records;
        const now = device.clock.getReading().wallMs;
        const tag = tags.find(({ id }) => id === tagId) ?? { id: tagId, linkedAt: now, lastSeenAt: now };
        await dispatch(commit({ tags: upsertById(tags, [{ ...tag, label: label.trim() }]) }));
    });
}

/** Removes the tag from its routines too. A routine's first spare takes its place. */
export function unlinkTag(tagId: string): AppThunk {
    return stopSessionThen(
        session => listTagIds(session.rules).includes(tagId),
        () => (dispatch, getState) => {
            const { records } = getState();
            const { clock, zone } = dispatch(getSchedulerContext());
            const tags = records.tags.filter(({ id }) => id !== tagId);
            const edits = records.routines.map(previous => ({ previous, edited: dropUnknownTags(previous, tags) }));
            const scheduler = edits.reduce(
                (state, edit) => applyRoutineEdit(state, edit, clock.wallMs, zone),
                records.scheduler,
            );
            return dispatch(commit({ tags, scheduler, routines: edits.map(({ edited }) => edited) }));
        },
    );
}
