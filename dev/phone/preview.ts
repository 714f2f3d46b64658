import { createFormatter, type DateStyle, type RegionalSettings } from '../../src/domain/time/format';
import { type Instant, MINUTE_MS } from '../../src/domain/time/units';
import { toLocalDate } from '../../src/domain/time/zone';
import type { Platform } from '../../test/doubles/PhoneContext';
import { StateHolder } from '../../test/doubles/StateHolder';
import { createTestPhone, type TestPhone } from '../../test/doubles/testPhone';
import { APPS_WITH_ICONS } from './appIcons';
import { createBrowserStorage } from './browserStorage';
import { listPermissions } from './permissions';
import { erasePersistedState, persistState } from './persistence';
import { Shell } from './Shell';
import { connectSpeaker } from './speaker';

/** How often the phone catches up with `Date.now()`. It is also the resolution of the app's timers. */
const TICK_MS = 50;

export interface Preview {
    phone: TestPhone;
    shell: Shell;
    /** Calls `listener` after any change to the phone, and when the minute changes. */
    subscribe(listener: () => void): () => void;
    getRevision(): number;
    formatTime(instant: Instant): string;
    formatDate(instant: Instant, style?: DateStyle): string;
    /** Reloads the page as the other kind of phone, with the same data. */
    switchPlatform(platform: Platform): void;
    travelTo(zoneId: string): void;
    /** Reloads the page as a new phone. */
    erasePhone(): Promise<void>;
}

export interface PreviewProps {
    preview: Preview;
}

const browserFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
const regionalSettings: RegionalSettings = { locale: browserFormat.locale, uses24HourClock: !browserFormat.hour12 };

export const BROWSER_ZONE_ID = browserFormat.timeZone;

/** In restore order: restoring a permission wakes the guard, so the guard's own state comes after. */
function listPersistentParts(phone: TestPhone): [string, StateHolder<object>][] {
    const { activityReport, alarms, calendar, clock, guard, health, liveActivity, motion, reminders } = phone;
    const parts = { activityReport, alarms, calendar, clock, guard, health, liveActivity, motion, reminders };
    return [
        ...listPermissions(phone),
        ...Object.entries(parts),
        ['storage', phone.storage],
        ['tagReader', phone.tagReader],
        ['selections', guard.selections],
        ['nativeGuard', guard.native],
    ];
}

/** Builds a phone from the stand-ins, and gives it the browser's clock, storage and speaker. */
export function createPreview(): Preview {
    const setup = new StateHolder<{ platform: Platform; travelZoneId: string | null }>({
        platform: 'ios',
        travelZoneId: null,
    });
    persistState('setup', setup);
    const zoneId = setup.state.travelZoneId ?? BROWSER_ZONE_ID;

    const phone = createTestPhone({
        platform: setup.state.platform,
        now: () => Date.now(),
        zoneId,
        storageBackend: createBrowserStorage(() => shell.state.process),
    });
    const { clock } = phone;
    phone.system.setState({ regionalSettings });
    phone.appCatalog?.setState({ apps: APPS_WITH_ICONS });
    connectSpeaker(phone.noise);

    const persistentParts = listPersistentParts(phone);
    persistentParts.forEach(([name, part]) => persistState(name, part));
    clock.runDueWork();
    if (clock.state.zoneId !== zoneId) {
        clock.setZone(zoneId);
    }

    const shell: Shell = new Shell(phone);
    const revision = trackChanges([shell, phone.noise, ...persistentParts.map(([, part]) => part), startTicker(phone)]);
    const formatter = createFormatter(regionalSettings);

    return {
        phone,
        shell,
        subscribe: listener => revision.changes.addListener(listener),
        getRevision: () => revision.state.count,
        formatTime: instant => formatter.formatTime(instant, clock.getZone()(instant)),
        formatDate: (instant, style) => formatter.formatDate(toLocalDate(instant, clock.getZone()(instant)), style),
        switchPlatform(platform) {
            setup.setState({ platform });
            window.location.reload();
        },
        travelTo(destinationId) {
            setup.setState({ travelZoneId: destinationId === BROWSER_ZONE_ID ? null : destinationId });
            shell.changeSystemSetting(() => clock.setZone(destinationId));
        },
        async erasePhone() {
            shell.closeDusklatch();
            await phone.storage.backend.clear();
            erasePersistedState();
            window.location.reload();
        },
    };
}

function trackChanges(parts: StateHolder<object>[]): StateHolder<{ count: number }> {
    const revision = new StateHolder({ count: 0 });
    parts.forEach(part => part.changes.addListener(() => revision.setState({ count: revision.state.count + 1 })));
    return revision;
}

/** Keeps the phone running in real time. The result changes once a minute. */
function startTicker({ clock }: TestPhone): StateHolder<{ epochMinute: number }> {
    const ticker = new StateHolder({ epochMinute: 0 });
    setInterval(() => {
        clock.runDueWork();
        const epochMinute = Math.floor(clock.now / MINUTE_MS);
        if (epochMinute !== ticker.state.epochMinute) {
            ticker.setState({ epochMinute });
        }
    }, TICK_MS);
    return ticker;
}
