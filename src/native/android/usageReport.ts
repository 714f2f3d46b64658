import * as v from 'valibot';
import { type ActivityReport, REPORT_DAY_COUNTS } from '../../device/ActivityReport';
import type { DeviceServices } from '../../device/Device';
import { shiftDate } from '../../domain/time/calendar';
import { toLocalDate } from '../../domain/time/zone';
import { getQueryStart, sumDailyUsage } from '../../domain/usage/dailyUsage';
import { decodeUsageCache, encodeUsageCache, getFirstUncachedDate } from '../../domain/usage/usageCache';
import { usageEventsSchema } from '../../domain/usage/usageEvents';
import { rankTopApps, sumUsageSince } from '../../domain/usage/usageTotals';
import { createPermission } from '../permission';
import NativeUsageAndroid from '../specs/NativeUsageAndroid';
import { requireModule } from './requireModule';

const CACHE_KEY = 'usage';

const labelsSchema = v.record(v.string(), v.string());

export function createUsageReport({ storage, clock }: Pick<DeviceServices, 'storage' | 'clock'>): ActivityReport {
    const nativeUsage = requireModule(NativeUsageAndroid, 'NativeUsageAndroid');

    return {
        ...createPermission(nativeUsage),

        async report(interval) {
            const now = clock.getReading().wallMs;
            const zone = clock.getZone();
            const today = toLocalDate(now, zone(now));

            const storedJson = (await storage.getMany([CACHE_KEY]))[CACHE_KEY] ?? null;
            const cachedDays = decodeUsageCache(storedJson, today);
            const firstDate = getFirstUncachedDate(cachedDays, today);
            const eventsJson = await nativeUsage.queryEvents(getQueryStart(firstDate, zone), now);
            const events = v.parse(usageEventsSchema, JSON.parse(eventsJson));
            const days = [...cachedDays, ...sumDailyUsage(events, firstDate, now, zone)];

            const cacheJson = encodeUsageCache(days, today);
            if (cacheJson !== storedJson) {
                await storage.setMany({ [CACHE_KEY]: cacheJson });
            }

            const totals = sumUsageSince(days, shiftDate(today, 1 - REPORT_DAY_COUNTS[interval]));
            const labelsJson = await nativeUsage.getAppLabels(Object.keys(totals.foregroundMs));
            return {
                kind: 'figures',
                // Android has no public API for past notifications.
                notifications: null,
                pickups: totals.unlockCount,
                topApps: rankTopApps(totals.foregroundMs, v.parse(labelsSchema, JSON.parse(labelsJson))),
                coveredDayCount: totals.dayCount,
            };
        },
    };
}
