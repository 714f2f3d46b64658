import type { Page } from '@playwright/test';
import { test as base, expect, type Phone } from './phone';

interface RoutineOptions {
    name?: string;
    type?: string;
    /** Makes the routine a timer. */
    timerMin?: number;
    times?: [string, string];
    apps?: string[];
    /** Runs in the editor, before Save. */
    configure?: () => Promise<unknown>;
}

/** Drives the app's screens by role and name. */
export class AppDriver {
    constructor(
        private readonly page: Page,
        private readonly phone: Phone,
    ) {}

    get screen() {
        return this.page.locator('#app');
    }

    get dialog() {
        return this.page.locator('[role=dialog]:not(#preview *)');
    }

    getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
        return this.screen.getByRole(role, { name, exact: true });
    }

    getButton(name: string | RegExp) {
        return this.getControl('button', name);
    }

    /** Ignores inactive tabs and covered screens, which stay in the document. */
    getText(text: string | RegExp) {
        return this.screen
            .getByText(text)
            .and(this.page.locator(':not([aria-hidden=true] *)'))
            .filter({ visible: true });
    }

    /** The row of a session's summary with `label`. */
    getFact(label: string) {
        return this.getText(new RegExp(`^${label}$`)).locator('xpath=following-sibling::*[1]');
    }

    listHistoryRows() {
        return this.getButton(/\d\d:\d\d–\d\d:\d\d/);
    }

    pressButton(name: string | RegExp) {
        return this.getButton(name).click();
    }

    pressDialogButton(name: string) {
        return this.dialog.getByRole('button', { name, exact: true }).click();
    }

    chooseOption(name: string | RegExp) {
        return this.getControl('radio', name).click();
    }

    toggleSwitch(name: string | RegExp) {
        return this.getControl('switch', name).click();
    }

    toggleCheckbox(name: string | RegExp) {
        return this.getControl('checkbox', name).click();
    }

    fillField(name: string, text: string) {
        return this.getControl('textbox', name).fill(text);
    }

    async setPickerField(label: string, value: string) {
        await this.pressButton(new RegExp(`^${label},`));
        await this.phone.setPicker(value);
    }

    openSection(title: string) {
        return this.screen.getByRole('button', { name: new RegExp(`^${title}`), expanded: false }).click();
    }

    openTab(name: 'Home' | 'History' | 'Insights' | 'Settings') {
        return this.screen.getByRole('tab', { name }).click();
    }

    async finishOnboarding() {
        for (let paneIndex = 0; paneIndex < 3; paneIndex++) {
            await this.pressButton('Continue');
        }
        await this.pressButton('Skip');
        await expect(this.getText('No routines yet')).toBeVisible();
    }

    /** Finishes onboarding on a phone that has granted what routines need. */
    async setUpPhone() {
        await this.phone.setPermission('Screen time', 'authorized');
        await this.phone.setPermission('Notifications', 'authorized');
        await this.finishOnboarding();
    }

    /** Ends on Home. */
    async switchToLightTheme() {
        await this.openTab('Settings');
        await this.toggleSwitch('Dark theme');
        await this.openTab('Home');
    }

    /** Adds a year of sessions, which restarts the app. */
    async loadSampleHistory() {
        await this.phone.panel.pressButtons('Load sample history');
        await expect(this.screen.getByRole('tab', { name: 'Home' })).toBeVisible();
    }

    /** Starts and ends on Home. */
    async createRoutine({ name = 'Night', type, timerMin, times, apps = ['Chirp'], configure }: RoutineOptions = {}) {
        await this.pressButton('New routine');
        await this.fillField('Name', name);
        if (type) {
            await this.chooseOption(type);
        }
        if (timerMin) {
            await this.chooseOption('Timer');
            await this.fillField('Duration', String(timerMin));
        }
        if (times) {
            await this.setPickerField('Start time', times[0]);
            await this.setPickerField('End time', times[1]);
        }
        if (apps.length > 0) {
            await this.pressButton('Choose blocked apps');
            await this.phone.pickApps(apps);
            await expect(this.getButton(/^Protection \d/)).toBeVisible();
        }
        await configure?.();
        await this.pressButton('Save');
        await expect(this.getButton('New routine')).toBeVisible();
    }

    async startRoutine(name = 'Night') {
        await this.pressButton(`Start ${name}`);
        await expect(this.screen.getByRole('timer')).toBeVisible();
    }

    /** Runs the routine for five minutes, and ends on Session Complete. */
    async completeSession(name = 'Night') {
        await this.startRoutine(name);
        await this.phone.passTime({ minutes: 5 });
        await this.pressButton('Stop');
        await expect(this.getControl('heading', 'Session complete')).toBeVisible();
    }

    /** Starts and ends on Home. */
    async addTag(tag: 'a' | 'b', label: string) {
        await this.openTab('Settings');
        await this.pressButton(/^Tags/);
        await this.pressButton('Add tag');
        await this.phone.holdUpTag(tag);
        await this.dialog.getByRole('textbox', { name: 'Label' }).fill(label);
        await this.pressDialogButton('Save');
        await this.pressButton('Back');
        await this.openTab('Home');
    }

    /** Call it in the editor. */
    async linkTags(...labels: string[]) {
        await this.openSection('Tag');
        for (const label of labels) {
            await this.toggleCheckbox(label);
        }
    }
}

export const test = base.extend<{ app: AppDriver }>({
    app: ({ page, phone }, runTest) => runTest(new AppDriver(page, phone)),
});

export { expect };
