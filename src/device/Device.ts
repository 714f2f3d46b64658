import type { ActivityReport } from './ActivityReport';
import type { Alarms } from './Alarms';
import type { AppCatalog } from './AppCatalog';
import type { Calendar } from './Calendar';
import type { Clock } from './Clock';
import type { DeviceViews } from './DeviceViews';
import type { Files } from './Files';
import type { Health } from './Health';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LiveActivity } from './LiveActivity';
import type { Motion } from './Motion';
import type { NoisePlayer } from './NoisePlayer';
import type { Reminders } from './Reminders';
import type { ScreenGuard } from './ScreenGuard';
import type { System } from './System';
import type { TagReader } from './TagReader';

/** Everything that the store needs from the phone. */
export interface DeviceServices {
    activityReport: ActivityReport;
    alarms: Alarms;
    /** Null where `guard.pickSelection` opens a system picker. */
    appCatalog: AppCatalog | null;
    calendar: Calendar;
    clock: Clock;
    files: Files;
    guard: ScreenGuard;
    health: Health;
    liveActivity: LiveActivity;
    motion: Motion;
    noise: NoisePlayer;
    reminders: Reminders;
    storage: KeyValueStorage;
    system: System;
    tagReader: TagReader;
    /** The publisher's Ed25519 public key in base64. Null in a build that has none, which refuses every tag. */
    tagPublicKey: string | null;
}

/** What an entry point hands to `App`. */
export interface Device extends DeviceServices {
    views: DeviceViews;
}
