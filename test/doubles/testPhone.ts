import { TEST_TAG_PUBLIC_KEY } from '../../dev/testTags';
import type { DeviceServices } from '../../src/device/Device';
import type { KeyValueStorage } from '../../src/device/KeyValueStorage';
import type { Instant } from '../../src/domain/time/units';
import type { LocalDateTime } from '../../src/domain/time/zone';
import { ActivityReportStandIn } from './ActivityReportStandIn';
import { AlarmsStandIn } from './AlarmsStandIn';
import { AppCatalogStandIn } from './AppCatalogStandIn';
import { CalendarStandIn } from './CalendarStandIn';
import { ClockStandIn, resolveTime } from './ClockStandIn';
import { FilesStandIn } from './FilesStandIn';
import { GuardStandIn } from './GuardStandIn';
import { HealthStandIn } from './HealthStandIn';
import { LiveActivityStandIn } from './LiveActivityStandIn';
import { MemoryStorage } from './MemoryStorage';
import { MotionStandIn } from './MotionStandIn';
import { NoiseStandIn } from './NoiseStandIn';
import type { Platform } from './PhoneContext';
import { RemindersStandIn } from './RemindersStandIn';
import { StorageStandIn } from './StorageStandIn';
import { SystemStandIn } from './SystemStandIn';
import { TagReaderStandIn } from './TagReaderStandIn';

export interface TestPhoneOptions {
    platform?: Platform;
    /** A time at which the clock stands still, or the source of a running clock. */
    now?: Instant | LocalDateTime | (() => Instant);
    zoneId?: string;
    storageBackend?: KeyValueStorage;
    tagPublicKey?: string | null;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A Monday evening. */
export const DEFAULT_START_TIME: LocalDateTime = '2027-01-11T20:00';
export const DEFAULT_ZONE_ID = 'America/New_York';

/** Creates a phone with a fresh install: no stored data, and no permission asked for yet. */
export function createTestPhone({
    platform = 'ios',
    now = DEFAULT_START_TIME,
    zoneId = DEFAULT_ZONE_ID,
    storageBackend = new MemoryStorage(),
    tagPublicKey = TEST_TAG_PUBLIC_KEY,
}: TestPhoneOptions = {}) {
    const clock = new ClockStandIn(typeof now === 'function' ? now : createConstant(resolveTime(now, zoneId)), zoneId);
    const guard = new GuardStandIn({ platform, clock });
    const noise = new NoiseStandIn(clock);
    const system = new SystemStandIn(platform);
    const tagReader = new TagReaderStandIn(platform);

    const services = {
        activityReport: new ActivityReportStandIn(platform, guard.permission),
        alarms: new AlarmsStandIn(clock),
        appCatalog: platform === 'android' ? new AppCatalogStandIn(guard.selections) : null,
        calendar: new CalendarStandIn(),
        clock,
        files: new FilesStandIn(),
        guard,
        health: new HealthStandIn(),
        liveActivity: new LiveActivityStandIn(),
        motion: new MotionStandIn({ platform, clock }),
        noise,
        reminders: new RemindersStandIn(clock),
        storage: new StorageStandIn(storageBackend),
        system,
        tagReader,
        tagPublicKey,
    } satisfies DeviceServices;

    /** Ends everything that lives in the app's process. The guard, reminders and alarms carry on. */
    function killApp(): void {
        clock.clearTimers();
        system.foregroundEvents.removeAllListeners();
        noise.interruptions.removeAllListeners();
        noise.stop();
        tagReader.abandonScan();
    }
    clock.reboots.addListener(killApp);

    return { ...services, killApp };
}

function createConstant(instant: Instant): () => Instant {
    return () => instant;
}
