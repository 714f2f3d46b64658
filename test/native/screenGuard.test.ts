import type { GuardEvent } from '../../src/domain/guard/events';
import { createScreenGuard } from '../../src/native/screenGuard';
import type { Spec } from '../../src/native/specs/NativeScreenGuard';
import { createModuleStub, NOW } from './support';

const ENTERED: GuardEvent = {
    id: 'event-1',
    type: 'entered',
    key: 'night',
    clock: { wallMs: NOW, uptimeMs: 1, bootId: 'boot-1' },
    utcOffsetMin: 0,
};
const LIFTED: GuardEvent = { ...ENTERED, id: 'event-3', type: 'lifted' };
const LOG_JSON = JSON.stringify([ENTERED, { ...ENTERED, id: 'event-2', type: 'unknown' }, null, LIFTED]);

function createGuard(members: Partial<Record<keyof Spec, unknown>>) {
    return createScreenGuard(createModuleStub<Spec>({ readEvents: async () => LOG_JSON, ...members }), null);
}

describe('createScreenGuard', () => {
    it('returns the events on both sides of a malformed one', async () => {
        const guard = createGuard({ acknowledgeEvents: jest.fn().mockResolvedValue(undefined) });

        expect(await guard.readEvents()).toEqual([ENTERED, LIFTED]);
    });

    it('removes only the malformed event from the log', async () => {
        const acknowledgeEvents = jest.fn().mockResolvedValue(undefined);

        await createGuard({ acknowledgeEvents }).readEvents();

        expect(acknowledgeEvents.mock.calls).toEqual([[['event-2']]]);
    });

    it('returns the valid events when the malformed one cannot be removed', async () => {
        const guard = createGuard({ acknowledgeEvents: jest.fn().mockRejectedValue(new Error('Disk full')) });

        expect(await guard.readEvents()).toEqual([ENTERED, LIFTED]);
    });

    it('rejects an unknown authorization state', async () => {
        const guard = createGuard({ getAuthorizationState: async () => 'approved' });

        await expect(guard.authorizationState()).rejects.toThrow('approved');
    });

    it('rejects a negative selection count', async () => {
        const guard = createGuard({ countSelection: async () => ({ apps: -1, categories: 0, websites: 0 }) });

        await expect(guard.countSelection('token')).rejects.toThrow('-1');
    });

    it.each([null, undefined])('reads %s from the picker as a cancel', async result => {
        expect(await createGuard({ pickSelection: async () => result }).pickSelection(null)).toBeNull();
    });
});
