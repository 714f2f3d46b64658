import * as v from 'valibot';
import type { ScreenGuard } from '../device/ScreenGuard';
import { countSchema, idSchema } from '../domain/fieldSchemas';
import { ACCESS_PROBLEMS } from '../domain/guard/authorization';
import { guardEventSchema } from '../domain/guard/events';
import { ignoreError } from '../utils/taskQueue';
import { authorizationStateSchema } from './permission';
import type { Spec } from './specs/NativeScreenGuard';
import { parseNullable, parseValidItems } from './validation';

const accessProblemSchema = v.picklist(ACCESS_PROBLEMS);
const selectionCountsSchema = v.object({ apps: countSchema, categories: countSchema, websites: countSchema });
const eventIdSchema = v.pick(guardEventSchema, ['id']);

export function createScreenGuard(nativeGuard: Spec, selectionLimit: number | null): ScreenGuard {
    return {
        selectionLimit,

        authorizationState: async () => v.parse(authorizationStateSchema, await nativeGuard.getAuthorizationState()),
        requestAuthorization: async () => v.parse(authorizationStateSchema, await nativeGuard.requestAuthorization()),
        getAccessProblem: async () => parseNullable(accessProblemSchema, await nativeGuard.getAccessProblem()),

        pickSelection: async currentToken => parseNullable(idSchema, await nativeGuard.pickSelection(currentToken)),
        countSelection: async token => parseNullable(selectionCountsSchema, await nativeGuard.countSelection(token)),
        forgetSelectionsExcept: tokens => nativeGuard.forgetSelectionsExcept(tokens),

        setPlan: plan => nativeGuard.setPlan(JSON.stringify(plan)),
        applyShield: token => nativeGuard.applyShield(token),
        removeShield: () => nativeGuard.removeShield(),

        async readEvents() {
            const entries = v.parse(v.array(v.unknown()), JSON.parse(await nativeGuard.readEvents()));
            // The store never sees a malformed event, which would otherwise stay in the log indefinitely.
            const malformedEntries = entries.filter(entry => !v.is(guardEventSchema, entry));
            const malformedIds = parseValidItems(eventIdSchema, malformedEntries).map(({ id }) => id);
            if (malformedIds.length > 0) {
                await nativeGuard.acknowledgeEvents(malformedIds).catch(ignoreError);
            }
            return parseValidItems(guardEventSchema, entries);
        },
        acknowledgeEvents: ids => nativeGuard.acknowledgeEvents(ids),
    };
}
