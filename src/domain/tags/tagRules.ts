import type { SessionRules, TagAction } from '../routines/routine';
import type { Tag } from './tag';

export type TagRules = Pick<SessionRules, 'tagId' | 'spareTagIds' | 'tagRequiredFor' | 'emergencyExit'>;

const ACTIONS_REQUIRED_ON_LINK: TagAction[] = ['stop', 'pause', 'unlock'];

export function requiresTag(rules: TagRules, action: TagAction): boolean {
    return rules.tagId !== null && rules.tagRequiredFor.includes(action);
}

/** Returns the linked tag, followed by its spares. */
export function listTagIds({ tagId, spareTagIds }: TagRules): string[] {
    return tagId === null ? [] : [tagId, ...spareTagIds];
}

/** Links the first of `tagIds` and keeps the rest as spares. */
export function assignTags(rules: TagRules, tagIds: readonly string[]): TagRules {
    const [tagId, ...spareTagIds] = tagIds;
    if (tagId === undefined) {
        return { tagId: null, spareTagIds, tagRequiredFor: [], emergencyExit: false };
    }
    const tagRequiredFor = rules.tagId === null ? ACTIONS_REQUIRED_ON_LINK : rules.tagRequiredFor;
    return { tagId, spareTagIds, tagRequiredFor, emergencyExit: rules.emergencyExit };
}

/** A routine must not need a tag that the Tags screen does not list, and so cannot unlink. */
export function dropUnknownTags<Rules extends TagRules>(rules: Rules, knownTags: readonly Tag[]): Rules {
    const tagIds = listTagIds(rules);
    const keptIds = tagIds.filter(tagId => knownTags.some(({ id }) => id === tagId));
    return keptIds.length === tagIds.length ? rules : { ...rules, ...assignTags(rules, keptIds) };
}

/** True when Stop needs the tag while Pause lifts the shield without it. */
export function isPauseUnguarded(rules: TagRules): boolean {
    return requiresTag(rules, 'stop') && !requiresTag(rules, 'pause');
}
