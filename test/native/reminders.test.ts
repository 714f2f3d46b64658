import type * as Notifee from '@notifee/react-native';
import type { System } from '../../src/device/System';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time/units';
import { createReminders } from '../../src/native/reminders';
import { MemoryStorage } from '../doubles/MemoryStorage';
import { createFakeTimerClock, createModuleStub, NOW } from './support';

const ENUMS = {
    AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
    AndroidImportance: { HIGH: 4 },
    AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
    AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
    TriggerType: { TIMESTAMP: 0 },
};

const ROUTINE = { name: 'Night' };

interface Options {
    platform?: System['platform'];
    status?: keyof typeof ENUMS.AuthorizationStatus;
    exactAlarms?: keyof typeof ENUMS.AndroidNotificationSetting;
    isChannelBlocked?: boolean;
}

function createFixture({
    platform = 'android',
    status = 'AUTHORIZED',
    exactAlarms = 'ENABLED',
    isChannelBlocked = false,
}: Options = {}) {
    const pending = new Map<string | undefined, Notifee.TriggerNotification>();
    const notifee = {
        onBackgroundEvent: jest.fn(),
        createChannel: jest.fn(),
        requestPermission: jest.fn(),
        isChannelBlocked: async () => isChannelBlocked,
        getNotificationSettings: async () => ({
            authorizationStatus: ENUMS.AuthorizationStatus[status],
            android: { alarm: ENUMS.AndroidNotificationSetting[exactAlarms] },
        }),
        // Notifee validates its arguments synchronously.
        createTriggerNotification: jest.fn((notification: Notifee.Notification, trigger: Notifee.TimestampTrigger) => {
            if (trigger.timestamp <= Date.now()) {
                throw new Error("'trigger.timestamp' date must be in the future.");
            }
            pending.set(notification.id, { notification, trigger });
        }),
        getTriggerNotifications: async () => [...pending.values()],
        getTriggerNotificationIds: async () => [...pending.keys()],
        cancelTriggerNotifications: async (ids: string[]) => ids.forEach(id => pending.delete(id)),
    };
    const reminders = createReminders(createModuleStub<typeof Notifee>({ default: notifee, ...ENUMS }), {
        clock: createFakeTimerClock(),
        storage: new MemoryStorage(),
        platform,
    });
    return { reminders, notifee, pending };
}

function createOccurrence(id: string, leadMs = HOUR_MS) {
    return { id, fireAt: NOW + leadMs, body: 'Starts at 23:00.' };
}

describe('the notification permission', () => {
    it.each([
        ['ios', 'NOT_DETERMINED', 'notDetermined'],
        ['ios', 'DENIED', 'denied'],
        ['ios', 'PROVISIONAL', 'authorized'],
        ['android', 'AUTHORIZED', 'authorized'],
        ['android', 'DENIED', 'notDetermined'],
    ] as const)('on %s, before any request, reads %s as %s', async (platform, status, expectedState) => {
        expect(await createFixture({ platform, status }).reminders.permissionState()).toBe(expectedState);
    });

    it('is denied on Android after a refused request', async () => {
        const { reminders } = createFixture({ status: 'DENIED' });

        await reminders.requestPermission();

        expect(await reminders.permissionState()).toBe('denied');
    });

    it('is denied when the reminders channel is blocked', async () => {
        expect(await createFixture({ isChannelBlocked: true }).reminders.permissionState()).toBe('denied');
    });
});

describe('schedule', () => {
    it("creates a time-sensitive notification titled with the routine's name", async () => {
        const { reminders, pending } = createFixture();

        expect(await reminders.schedule(ROUTINE, [createOccurrence('tonight')])).toBe('scheduled');
        expect(pending.get('tonight')).toMatchObject({
            notification: { title: 'Night', body: 'Starts at 23:00.', ios: { interruptionLevel: 'timeSensitive' } },
            trigger: { timestamp: NOW + HOUR_MS },
        });
    });

    it('creates nothing without permission', async () => {
        const { reminders, pending } = createFixture({ status: 'DENIED' });

        expect(await reminders.schedule(ROUTINE, [createOccurrence('tonight')])).toBe('denied');
        expect(pending.size).toBe(0);
    });

    it.each([
        ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
        ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
    ] as const)('with exact alarms %s uses %s', async (exactAlarms, alarmType) => {
        const { reminders, pending } = createFixture({ exactAlarms });

        await reminders.schedule(ROUTINE, [createOccurrence('tonight')]);

        expect(pending.get('tonight')?.trigger).toMatchObject({ alarmManager: { type: ENUMS.AlarmType[alarmType] } });
    });

    it('skips a reminder whose time has just passed', async () => {
        const { reminders, pending } = createFixture();

        await reminders.schedule(ROUTINE, [createOccurrence('passed', 0), createOccurrence('tonight')]);

        expect([...pending.keys()]).toEqual(['tonight']);
    });

    it('delays an imminent reminder, so that it is still in the future when the system registers it', async () => {
        const { reminders, pending } = createFixture();

        await reminders.schedule(ROUTINE, [createOccurrence('imminent', 1)]);

        expect(pending.get('imminent')?.trigger).toMatchObject({ timestamp: NOW + 2 * SECOND_MS });
    });

    it('creates the other reminders when one fails, and then rejects', async () => {
        const { reminders, notifee, pending } = createFixture();
        notifee.createTriggerNotification.mockImplementationOnce(() => {
            throw new Error('Invalid notification');
        });

        const scheduling = reminders.schedule(ROUTINE, [createOccurrence('first'), createOccurrence('second')]);

        await expect(scheduling).rejects.toThrow('Invalid notification');
        expect([...pending.keys()]).toEqual(['second']);
    });
});

describe('cancelAll', () => {
    it('cancels future and stale notifications, and leaves one that is being delivered', async () => {
        const { reminders, pending } = createFixture();
        await reminders.schedule(ROUTINE, [
            createOccurrence('stale', HOUR_MS),
            createOccurrence('due', 2 * HOUR_MS),
            createOccurrence('future', 3 * HOUR_MS),
        ]);
        jest.advanceTimersByTime(2 * HOUR_MS);

        await reminders.cancelAll();

        expect([...pending.keys()]).toEqual(['due']);
    });
});
