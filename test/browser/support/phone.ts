import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { FaultName } from '../../../dev/panel/FaultsSection';
import { PLATFORM_LABELS, TAG_LABELS, type TagName, TIME_STEPS } from '../../../dev/panel/labels';
import type { PermissionName } from '../../../dev/phone/permissions';
import type { NfcState } from '../../../src/device/TagReader';
import type { AccessProblem, AuthorizationState } from '../../../src/domain/guard/authorization';
import type { LocalDate } from '../../../src/domain/time/calendar';
import type { LocalDateTime, TimeOfDay } from '../../../src/domain/time/zone';
import type { ReportOutcome } from '../../doubles/ActivityReportStandIn';
import { resolveTime } from '../../doubles/ClockStandIn';
import type { Platform } from '../../doubles/PhoneContext';
import { DEFAULT_START_TIME, DEFAULT_ZONE_ID } from '../../doubles/testPhone';
import { getButton, PanelDriver } from './PanelDriver';

/** Drives the preview's phone as a person would: through the panel and the system UI. */
export class Phone {
    readonly panel: PanelDriver;
    readonly system: Locator;
    readonly shield: Locator;
    readonly permissionAlert: Locator;
    readonly settingsPage: Locator;
    readonly scanSheet: Locator;
    readonly ringingAlarm: Locator;
    /** Visible after `lockScreen`. */
    readonly liveActivity: Locator;

    constructor(private readonly page: Page) {
        this.panel = new PanelDriver(page);
        this.system = this.panel.system;
        this.shield = this.system.getByRole('region', { name: 'Shield' });
        this.permissionAlert = this.system.getByRole('alertdialog');
        this.settingsPage = this.system.getByRole('dialog', { name: 'System settings' });
        this.scanSheet = this.system.getByRole('dialog', { name: 'Ready to scan' });
        this.ringingAlarm = this.system.getByRole('dialog', { name: 'Alarm' });
        this.liveActivity = this.system.getByRole('group', { name: 'Live activity' });
    }

    /** Reloads the page. Data and permissions are kept. */
    async setPlatform(platform: Platform) {
        await this.panel.runOpen(panel =>
            Promise.all([this.page.waitForEvent('load'), getButton(panel, PLATFORM_LABELS[platform]).click()]),
        );
    }

    setPermission(name: PermissionName, state: AuthorizationState) {
        return this.panel.selectOption(name, state);
    }

    setAccessProblem(problem: AccessProblem | 'none') {
        return this.panel.selectOption('Access problem', problem);
    }

    setNfc(state: NfcState) {
        return this.panel.selectOption('NFC', state);
    }

    setActivityReport(outcome: ReportOutcome) {
        return this.panel.selectOption('Activity report', outcome);
    }

    setFault(name: FaultName, isOn: boolean) {
        return this.panel.setSwitch(name, isOn);
    }

    loadHealthSamples() {
        return this.panel.pressButtons('Load health samples');
    }

    /** Waits for the app to start a scan. */
    holdUpTag(name: TagName) {
        return this.panel.pressButtons(TAG_LABELS[name]);
    }

    async passTime({ days = 0, hours = 0, minutes = 0 }) {
        let remainingMinutes = (days * 24 + hours) * 60 + minutes;
        const labels: string[] = [];
        for (const step of [...TIME_STEPS].reverse()) {
            for (; remainingMinutes >= step.minutes; remainingMinutes -= step.minutes) {
                labels.push(step.label);
            }
        }
        await this.panel.pressButtons(...labels);
        await this.dismissBanner();
    }

    /** Lets time pass until the clock next shows `time`. */
    async passTimeUntil(time: TimeOfDay) {
        await this.panel.submitField('Let time pass until', time);
        await this.dismissBanner();
    }

    /** Moves the wall clock with no time passing. */
    async changeClock(time: LocalDateTime) {
        await this.panel.submitField("Change the phone's clock", time);
        await this.dismissBanner();
    }

    travelTo(zoneId: string) {
        return this.panel.selectOption('Travel to', zoneId);
    }

    /** Leaves Dusklatch closed. */
    reboot() {
        return this.panel.pressButtons('Reboot');
    }

    closeApp() {
        return this.panel.pressButtons('Close Dusklatch');
    }

    /** Launches Dusklatch, or brings it back from the background. */
    openApp() {
        return this.panel.pressButtons('Open Dusklatch');
    }

    async restartApp() {
        await this.closeApp();
        await this.openApp();
    }

    lockScreen() {
        return this.panel.pressButtons('Lock screen');
    }

    /** Opens an app by label or a website by host, and stays there. */
    openOtherApp(name: string) {
        return this.panel.submitField('Another app or website', name);
    }

    /** Opens `name` and closes it again. Returns to Dusklatch if that is running. */
    async isShielded(name: string): Promise<boolean> {
        await this.openOtherApp(name);
        const isShielded = await this.shield.isVisible();
        await this.panel.runOpen(async panel => {
            const isRunning = await getButton(panel, 'Close Dusklatch').isEnabled();
            await getButton(panel, isRunning ? 'Open Dusklatch' : 'Home screen').click();
        });
        return isShielded;
    }

    /** Opens the shielded app `name` and presses the shield's unlock button, which opens Dusklatch. */
    async pressUnlock(name: string) {
        await this.openOtherApp(name);
        await getButton(this.shield, 'Unlock in Dusklatch').click();
    }

    /** Answers a permission alert, or the settings page that Android opens instead of one. */
    async answerPrompt(answer: 'allow' | 'deny') {
        await this.permissionAlert.or(this.settingsPage).waitFor();
        if (await this.permissionAlert.isVisible()) {
            await getButton(this.permissionAlert, answer === 'allow' ? 'Allow' : "Don't allow").click();
        } else {
            await this.settingsPage.getByRole('switch').setChecked(answer === 'allow');
            await this.leaveSettings();
        }
    }

    leaveSettings() {
        return getButton(this.settingsPage, 'Back to Dusklatch').click();
    }

    /** Makes `names` (apps, categories or websites) the whole selection of the open iPhone picker. */
    async pickApps(names: string[]) {
        const picker = this.system.getByRole('dialog', { name: 'Choose activities' });
        await picker.waitFor();
        const checked = picker.getByRole('checkbox', { checked: true });
        while ((await checked.count()) > 0) {
            await checked.first().click();
        }
        for (const name of names) {
            await picker.getByRole('checkbox', { name, exact: true }).check();
        }
        await getButton(picker, 'Done').click();
    }

    /** Confirms `value` in the open time or date picker. */
    async setPicker(value: TimeOfDay | LocalDate) {
        await this.system.getByRole('dialog').locator('input').fill(value);
        await getButton(this.system, 'Confirm').click();
    }

    /** Cancels the open picker or scan sheet. */
    cancelSheet() {
        return getButton(this.system, 'Cancel').click();
    }

    stopAlarm() {
        return getButton(this.ringingAlarm, 'Stop alarm').click();
    }

    /** Soonest first, each as "Mon 11 Jan 22:30 · title · body". */
    listReminders() {
        return this.panel.readList('Pending reminders');
    }

    listDeliveredNotifications() {
        return this.panel.readList('Delivered notifications');
    }

    /** Soonest first, each as "Tue 12 Jan 07:00 · title". */
    listAlarms() {
        return this.panel.readList('Pending alarms');
    }

    /** Each as "Mon 11 Jan 23:00–07:00 · name". */
    listCalendarEvents() {
        return this.panel.readList('Calendar events');
    }

    /** Resolves with "rain · 50% · until Tue 12 Jan 07:00", or with null in silence. */
    async getPlayingSound() {
        const [sound = null] = await this.panel.readList('Playing sounds');
        return sound;
    }

    /** A banner covers the app's header and repeats a routine's name. */
    private async dismissBanner() {
        // One step, because the banner can also time out between a check and a click.
        await getButton(this.system, 'Dismiss notification').evaluateAll((buttons: HTMLElement[]) =>
            buttons.forEach(button => button.click()),
        );
    }
}

interface PhoneFixtures {
    platform: Platform;
    /** The local time at which the clock starts running. */
    startTime: LocalDateTime;
    /** Opens the preview on a fresh install. The test fails on an uncaught error or a request to another origin. */
    phone: Phone;
}

export const test = base.extend<PhoneFixtures>({
    platform: ['ios', { option: true }],
    startTime: [DEFAULT_START_TIME, { option: true }],
    phone: [
        async ({ page, baseURL, timezoneId, platform, startTime }, runTest) => {
            const problems: string[] = [];
            page.on('pageerror', error => problems.push(`Uncaught ${error.stack}`));
            page.on('request', request => {
                if (new URL(request.url()).origin !== baseURL) {
                    problems.push(`Request to ${request.url()}`);
                }
            });

            await page.clock.install({ time: resolveTime(startTime, timezoneId ?? DEFAULT_ZONE_ID) });
            await page.goto('/');
            const phone = new Phone(page);
            if (platform !== 'ios') {
                await phone.setPlatform(platform);
            }
            await runTest(phone);

            expect(problems).toEqual([]);
        },
        { auto: true },
    ],
});

export { expect };
