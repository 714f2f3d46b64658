import { formatReminderBody, PLAN_EXPIRY_NOTICE, SESSION_END_BODY } from '../../constants/notificationText';
import type { Alarm } from '../../device/Alarms';
import type { LocalNotification } from '../../device/Reminders';
import { listReminders, planAlerts } from '../../domain/scheduler/alerts';
import type { Instant } from '../../domain/time/units';
import { toLocalDateTime } from '../../domain/time/zone';
import { groupBy } from '../../utils/arrays';
import type { AppThunk } from '../createStore';
import { type Outlook, sendIfChanged } from '../runtime';
import { selectFormatter } from '../selectors';

function listNotices({ forecast, expiresAt }: Outlook, now: Instant): LocalNotification[] {
    const { endNotices, expiryNoticeAt } = planAlerts(forecast, expiresAt, now);
    return [
        ...endNotices.map(({ key, title, fireAt }) => ({ id: `end:${key}`, title, body: SESSION_END_BODY, fireAt })),
        ...(expiryNoticeAt === null ? [] : [{ id: 'planExpiry', ...PLAN_EXPIRY_NOTICE, fireAt: expiryNoticeAt }]),
    ];
}

export function syncNotifications(outlook: Outlook): AppThunk {
    return async (_dispatch, getState, runtime) => {
        const { reminders, clock } = runtime.device;
        const { records, device } = getState();
        const formatter = selectFormatter(getState());
        const now = clock.getReading().wallMs;
        const due = listReminders(records.routines, records.scheduler.cursors, now, clock.getZone());
        const dueByRoutine = groupBy(due, ({ occurrence }) => occurrence.routine.id);
        const batches = records.routines
            .map(({ id, name }) => ({
                name,
                occurrences: (dueByRoutine.get(id) ?? []).map(({ occurrence, fireAt }) => ({
                    id: occurrence.key,
                    fireAt,
                    body: formatReminderBody(occurrence, formatter),
                })),
            }))
            .filter(({ occurrences }) => occurrences.length > 0);
        const notices = listNotices(outlook, now);

        await sendIfChanged(runtime, 'notifications', [device.notifications, batches, notices], async () => {
            await reminders.cancelAll();
            await Promise.all([
                reminders.scheduleNotices(notices),
                ...batches.map(({ name, occurrences }) => reminders.schedule({ name }, occurrences)),
            ]);
        });
    };
}

export function syncAlarms({ forecast, expiresAt }: Outlook): AppThunk {
    return async (_dispatch, getState, runtime) => {
        const { alarms, clock } = runtime.device;
        const isAllowed = getState().device.alarms === 'authorized';
        const zone = clock.getZone();
        // Without permission the list is emptied, or a cancelled alarm would ring once the permission is back.
        const planned = isAllowed ? planAlerts(forecast, expiresAt, clock.getReading().wallMs).alarms : [];
        const due = planned.map(({ key, title, fireAt, isLive }): Alarm => ({
            id: key,
            title,
            fireAt,
            localTime: isLive ? null : toLocalDateTime(fireAt, zone(fireAt)),
        }));
        await sendIfChanged(runtime, 'alarms', due, () => alarms.setAlarms(due));
    };
}
