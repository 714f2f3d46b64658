import { TAG_ACTION_LABELS } from '../constants/labels';
import type { TagAction } from '../domain/routines/routine';
import { requiresTag, type TagRules } from '../domain/tags/tagRules';
import { selectHasNfc } from '../store/selectors';
import { useAppSelector } from './storeHooks';

/** Returns a function that gives "Stop" or "Scan tag to stop". */
export function useActionLabel(): (rules: TagRules, action: TagAction) => string {
    const hasNfc = useAppSelector(selectHasNfc);
    return (rules, action) =>
        hasNfc && requiresTag(rules, action) ? `Scan tag to ${action}` : TAG_ACTION_LABELS[action];
}
