import type { GuardPlan } from '../../src/domain/guard/plan';
import { shiftDate } from '../../src/domain/time/calendar';
import { measureClockJump } from '../../src/domain/time/clockReading';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { toTimeOfDay } from '../../src/domain/time/zone';
import type { Platform } from './PhoneContext';
import type { PickedItems } from './SelectionStore';
import { createTestPhone, type TestPhone } from './testPhone';

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
    return Array.from({ length }, (_, index) => createItem(index));
}

function createNightlyPlan(token: string): GuardPlan {
    const scheduled = createList(60, index => {
        const date = shiftDate('2027-01-11', index);
        return { key: date, token, title: 'Night', from: `${date}T23:00`, until: `${shiftDate(date, 1)}T07:00` };
    });
    return { live: null, scheduled, wakeUps: [{ start: '23:00', end: '07:00' }] };
}

async function createPhoneAtMidnight(platform: Platform = 'ios', items: PickedItems = { apps: ['Chirp'] }) {
    const phone = createTestPhone({ platform });
    phone.guard.permission.set('authorized');
    await phone.guard.setPlan(createNightlyPlan(phone.guard.addSelection(items)));
    phone.clock.advanceTo('2027-01-12T00:00');
    return phone;
}

async function listEvents({ guard }: TestPhone): Promise<string[]> {
    const events = await guard.readEvents();
    return events.map(({ type, clock, utcOffsetMin }) => `${type} ${toTimeOfDay(clock.wallMs, utcOffsetMin)}`);
}

function scheduleReminders({ reminders, clock }: TestPhone, delaysMs: number[]) {
    reminders.permission.set('authorized');
    const occurrences = delaysMs.map(delayMs => ({
        id: `in-${delayMs}`,
        fireAt: clock.now + delayMs,
        body: 'Bedtime',
    }));
    return reminders.schedule({ name: 'Night' }, occurrences);
}

describe('guard', () => {
    test('is woken at every boundary of a long advance', async () => {
        const phone = await createPhoneAtMidnight();
        phone.clock.advanceBy(60 * DAY_MS);
        expect(await listEvents(phone)).toEqual(createList(60, () => ['entered 23:00', 'lifted 07:00']).flat());
    });

    test('shields picked apps, categories and subdomains only', async () => {
        const items: PickedItems = { apps: ['Chirp'], categories: ['game'], websites: ['news.example'] };
        const { guard } = await createPhoneAtMidnight('ios', items);
        const names = ['Chirp', 'Gem Quest', 'Mailroom', 'm.news.example', 'goodnews.example'];
        expect(names.filter(name => guard.openApp(name))).toEqual(['Chirp', 'Gem Quest', 'm.news.example']);
    });

    test('keeps the shield up from a lost callback until the next one', async () => {
        const phone = await createPhoneAtMidnight();
        phone.guard.setCallbacksEnabled(false);
        phone.clock.advanceTo('2027-01-12T09:00');
        phone.guard.setCallbacksEnabled(true);
        phone.clock.advanceTo('2027-01-13T00:00');
        expect(await listEvents(phone)).toEqual(['entered 23:00', 'lifted 23:00', 'entered 23:00']);
    });

    test.each<[Platform, string[]]>([
        ['ios', ['entered 23:00', 'accessLost 01:00']],
        ['android', ['entered 23:00', 'lifted 00:00', 'accessLost 00:00']],
    ])('drops the shield when access is withdrawn on %s', async (platform, expectedEvents) => {
        const phone = await createPhoneAtMidnight(platform);
        phone.guard.permission.set('denied');
        expect(phone.guard.shield).toBeNull();
        phone.clock.advanceBy(HOUR_MS);
        expect(await listEvents(phone)).toEqual(expectedEvents);
    });

    test('restarts with an Android phone', async () => {
        const phone = await createPhoneAtMidnight('android');
        phone.clock.reboot();
        expect(await listEvents(phone)).toEqual([
            'entered 23:00',
            'restarted 00:00',
            'clockChanged 00:00',
            'entered 00:00',
        ]);
    });

    test('sees a changed clock as one jump, not as passing time', async () => {
        const phone = await createPhoneAtMidnight();
        phone.clock.setWallClock('2027-01-12T09:00');
        expect(await listEvents(phone)).toEqual(['entered 23:00', 'clockChanged 09:00']);
    });

    test.each<[Platform, number, boolean]>([
        ['ios', 50, true],
        ['ios', 51, false],
        ['android', 51, true],
    ])('on %s with %i apps, shields: %s', async (platform, appCount, expected) => {
        const { guard } = await createPhoneAtMidnight(platform, {
            apps: createList(appCount, index => `App ${index}`),
        });
        expect(guard.openApp('App 0')).toBe(expected);
    });

    test('rejects a 17th daily wake-up', async () => {
        const wakeUps = createList(17, index => ({ start: `22:${10 + index}`, end: '07:00' }));
        await expect(createTestPhone().guard.setPlan({ live: null, scheduled: [], wakeUps })).rejects.toThrow('limit');
    });
});

describe('reminders', () => {
    test('are delivered when due', async () => {
        const phone = createTestPhone();
        await scheduleReminders(phone, [HOUR_MS, MINUTE_MS]);
        phone.clock.advanceBy(MINUTE_MS);
        expect(phone.reminders.state.delivered.map(({ id }) => id)).toEqual([`in-${MINUTE_MS}`]);
    });

    test('reject a time that is not in the future', async () => {
        await expect(scheduleReminders(createTestPhone(), [0])).rejects.toThrow('future');
    });

    test('reject a 65th pending notification', async () => {
        const delaysMs = createList(65, index => (index + 1) * HOUR_MS);
        await expect(scheduleReminders(createTestPhone(), delaysMs)).rejects.toThrow('limit');
    });
});

test('an alarm with a local time follows the zone', async () => {
    const { alarms, clock } = createTestPhone();
    alarms.permission.set('authorized');
    await alarms.setAlarms([{ id: 'a', title: 'Night', fireAt: clock.now + HOUR_MS, localTime: '2027-01-11T21:00' }]);
    clock.setZone('America/Chicago');
    expect(alarms.state.pending).toMatchObject([{ fireAt: clock.now + 2 * HOUR_MS }]);
});

describe('clock', () => {
    test('passing time is not a jump', () => {
        const { clock } = createTestPhone();
        const anchor = clock.getReading();
        clock.advanceBy(DAY_MS);
        expect(measureClockJump(anchor, clock.getReading())).toBe(0);
    });

    test('a due timer fires once, at the end of an advance', () => {
        const { clock } = createTestPhone();
        const firedAt: number[] = [];
        clock.setTimer(MINUTE_MS, () => firedAt.push(clock.now));
        clock.advanceBy(HOUR_MS);
        expect(firedAt).toEqual([clock.now]);
    });
});

test("killApp drops the app's timers and listeners", () => {
    const phone = createTestPhone();
    const callback = jest.fn();
    phone.clock.setTimer(MINUTE_MS, callback);
    phone.system.addForegroundListener(callback);
    phone.killApp();
    phone.clock.advanceBy(HOUR_MS);
    phone.system.enterForeground();
    expect(callback).not.toHaveBeenCalled();
});
