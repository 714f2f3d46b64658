import type * as Notifee from '@notifee/react-native';
import * as v from 'valibot';
import type { DeviceServices } from '../device/Device';
import type { LocalNotification, Reminders, ScheduleResult } from '../device/Reminders';
import type { System } from '../device/System';
import type { AuthorizationState } from '../domain/guard/authorization';
import { MINUTE_MS, SECOND_MS } from '../domain/time/units';
import { parseValidItems } from './validation';

type Dependencies = Pick<DeviceServices, 'clock' | 'storage'> & Pick<System, 'platform'>;

const CHANNEL = { id: 'reminders', name: 'Reminders' };

/** Android reports a permission that was never requested as denied, so the first request is recorded. */
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** Notifee rejects a time that has passed by the time it is validated, and iOS truncates it to whole seconds. */
const MIN_LEAD_MS = 2 * SECOND_MS;

/** The end of a session causes a reschedule, which must not cancel the notice of that end before its delivery. */
const DELIVERY_WINDOW_MS = MINUTE_MS;

const PRESENTATION: Notifee.Notification = {
    android: { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    // Sleep Focus holds back notifications of a lower level.
    ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
};

const pendingNotificationSchema = v.object({
    notification: v.object({ id: v.string() }),
    trigger: v.object({ timestamp: v.number() }),
});

export function createReminders(library: typeof Notifee, { clock, storage, platform }: Dependencies): Reminders {
    const { default: notifee, AlarmType, AuthorizationStatus } = library;

    async function wasPermissionRequested(): Promise<boolean> {
        return (await storage.getMany([PERMISSION_REQUESTED_KEY]))[PERMISSION_REQUESTED_KEY] === 'true';
    }

    async function getPermissionState(): Promise<AuthorizationState> {
        switch ((await notifee.getNotificationSettings()).authorizationStatus) {
            case AuthorizationStatus.AUTHORIZED:
            case AuthorizationStatus.PROVISIONAL:
                return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'authorized';
            case AuthorizationStatus.NOT_DETERMINED:
                return 'notDetermined';
            default:
                return platform === 'android' && !(await wasPermissionRequested()) ? 'notDetermined' : 'denied';
        }
    }

    async function isTimingExact(): Promise<boolean> {
        return (await notifee.getNotificationSettings()).android.alarm !== library.AndroidNotificationSetting.DISABLED;
    }

    async function createTrigger({ id, title, body, fireAt }: LocalNotification, isExact: boolean): Promise<void> {
        const now = clock.getReading().wallMs;
        if (fireAt <= now) {
            return;
        }
        // Without the exact-alarm grant, Notifee drops an exact trigger and reports no error.
        const alarmType = isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
        await notifee.createTriggerNotification(
            { id, title, body, ...PRESENTATION },
            {
                type: library.TriggerType.TIMESTAMP,
                timestamp: Math.max(fireAt, now + MIN_LEAD_MS),
                alarmManager: { type: alarmType },
            },
        );
    }

    async function scheduleNotifications(notifications: LocalNotification[]): Promise<ScheduleResult> {
        if ((await getPermissionState()) !== 'authorized') {
            return 'denied';
        }
        await notifee.createChannel({ ...CHANNEL, importance: library.AndroidImportance.HIGH, sound: 'default' });
        const isExact = await isTimingExact();
        await Promise.all(notifications.map(notification => createTrigger(notification, isExact)));
        return 'scheduled';
    }

    async function listDueIds(): Promise<string[]> {
        const pending = parseValidItems(pendingNotificationSchema, await notifee.getTriggerNotifications());
        const now = clock.getReading().wallMs;
        return pending
            .filter(({ trigger }) => trigger.timestamp <= now && now - trigger.timestamp < DELIVERY_WINDOW_MS)
            .map(({ notification }) => notification.id);
    }

    // A tap only opens the app, but Notifee logs a warning for each background event that has no handler.
    notifee.onBackgroundEvent(() => Promise.resolve());

    return {
        permissionState: getPermissionState,
        async requestPermission() {
            await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
            if (platform === 'android') {
                await storage.setMany({ [PERMISSION_REQUESTED_KEY]: 'true' });
            }
            return getPermissionState();
        },
        schedule: ({ name }, occurrences) =>
            scheduleNotifications(occurrences.map(occurrence => ({ ...occurrence, title: name }))),
        scheduleNotices: scheduleNotifications,
        async cancelAll() {
            const [pendingIds, dueIds] = await Promise.all([notifee.getTriggerNotificationIds(), listDueIds()]);
            await notifee.cancelTriggerNotifications(pendingIds.filter(id => !dueIds.includes(id)));
        },
        isTimingExact,
    };
}
