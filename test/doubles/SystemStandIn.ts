import type { SettingsPage, System } from '../../src/device/System';
import type { Settings } from '../../src/domain/settings/settings';
import type { RegionalSettings } from '../../src/domain/time/format';
import { Emitter } from './Emitter';
import type { Platform } from './PhoneContext';
import { Prompt } from './Prompt';
import { StateHolder } from './StateHolder';

interface SystemState {
    regionalSettings: RegionalSettings;
    isInForeground: boolean;
    colorScheme?: Settings['theme'];
    /** Oldest first. */
    openedPages: SettingsPage[];
}

export class SystemStandIn extends StateHolder<SystemState> implements System {
    readonly foregroundEvents = new Emitter();
    readonly settingsApp = new Prompt<void, SettingsPage>(() => {});

    constructor(readonly platform: Platform) {
        super({ regionalSettings: { locale: 'en-GB', uses24HourClock: true }, isInForeground: true, openedPages: [] });
    }

    getRegionalSettings() {
        return this.state.regionalSettings;
    }

    isInForeground() {
        return this.state.isInForeground;
    }

    addForegroundListener(listener: () => void) {
        return this.foregroundEvents.addListener(listener);
    }

    setColorScheme(colorScheme: Settings['theme']) {
        this.setState({ colorScheme });
    }

    async openSettings(page: SettingsPage) {
        this.setState({ openedPages: [...this.state.openedPages, page] });
        await this.settingsApp.show(page);
    }

    /** Sends a foreground event even if the app was already active. */
    enterForeground(): void {
        this.setState({ isInForeground: true });
        this.foregroundEvents.emit();
    }

    enterBackground(): void {
        this.setState({ isInForeground: false });
    }
}
