import type { SessionRules, TagAction } from '../../domain/routines/routine';
import { listTagIds, requiresTag } from '../../domain/tags/tagRules';
import { verifyTagText } from '../../domain/tags/verifyTag';
import { ignoreError } from '../../utils/taskQueue';
import { ActionError } from '../ActionError';
import { commit } from '../commit';
import type { AppThunk, RootState } from '../createStore';
import { runAction } from '../runAction';
import { runExclusive } from '../runExclusive';
import { appStateChanged } from '../slices/appSlice';

export interface GatedAction {
    rules: SessionRules;
    action: TagAction;
}

/** Scans a tag and resolves with its verified id. Runs outside the action queue, since a scan can take a minute. */
export function scanTag(): AppThunk<string> {
    return async (dispatch, getState, { device: { tagReader, tagPublicKey } }) => {
        if (tagPublicKey === null) {
            throw new ActionError('noTagKey');
        }
        if ((await tagReader.getState()) === 'off') {
            throw new ActionError('nfcOff');
        }
        if (getState().app.isScanning) {
            throw new ActionError('cancelled');
        }
        dispatch(appStateChanged({ isScanning: true }));
        const text = await tagReader
            .scan()
            .catch(() => Promise.reject(new ActionError('scanFailed')))
            .finally(() => dispatch(appStateChanged({ isScanning: false })));
        if (text === null) {
            throw new ActionError('cancelled');
        }
        const tagId = verifyTagText(text, tagPublicKey);
        if (tagId === null) {
            throw new ActionError('tagUnverified');
        }
        await dispatch(markTagSeen(tagId)).catch(ignoreError);
        return tagId;
    };
}

function markTagSeen(tagId: string): AppThunk {
    return runExclusive(async (dispatch, getState, { device }) => {
        const { tags } = getState().records;
        if (tags.some(({ id }) => id === tagId)) {
            const lastSeenAt = device.clock.getReading().wallMs;
            await dispatch(commit({ tags: tags.map(tag => (tag.id === tagId ? { ...tag, lastSeenAt } : tag)) }));
        }
    });
}

/**
 * Runs `createWork` as an action once a linked tag has been scanned for each gated action that needs one.
 * `listGatedActions` is evaluated again after every scan, because the live session can change during it.
 */
export function runWithTags<Result>(
    listGatedActions: (state: RootState) => GatedAction[],
    createWork: (hasScanned: boolean) => AppThunk<Result>,
): AppThunk<Result> {
    type Attempt = { result: Result } | { acceptedTagIds: string[] };

    return async (dispatch, getState, { device }) => {
        const scannedTagIds: string[] = [];
        const isUnmet = ({ rules, action }: GatedAction): boolean =>
            requiresTag(rules, action) && !listTagIds(rules).some(id => scannedTagIds.includes(id));
        const attemptWork = async (): Promise<Attempt> => {
            const unmet = listGatedActions(getState()).find(isUnmet);
            // Only a phone with no NFC at all falls back to the button.
            if (unmet && (await device.tagReader.getState()) !== 'unsupported') {
                return { acceptedTagIds: listTagIds(unmet.rules) };
            }
            return { result: await dispatch(createWork(scannedTagIds.length > 0)) };
        };

        for (;;) {
            const attempt = await dispatch(runAction(attemptWork));
            if ('result' in attempt) {
                return attempt.result;
            }
            const tagId = await dispatch(scanTag());
            if (!attempt.acceptedTagIds.includes(tagId)) {
                throw new ActionError('wrongTag');
            }
            scannedTagIds.push(tagId);
        }
    };
}
