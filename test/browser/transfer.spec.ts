import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { JPEG_BYTES, readFixture, toBytes } from '../domain/transfer/support';
import { type AppDriver, test as base, expect } from './support/app';

class TransferDriver {
    constructor(
        private readonly page: Page,
        private readonly app: AppDriver,
    ) {}

    async pressSettingsRow(label: 'Export CSV' | 'Back up' | 'Restore' | 'Import') {
        await this.app.openTab('Settings');
        await this.app.pressButton(new RegExp(`^${label} `));
    }

    /** Resolves with the text of the file that `share` sends to the share sheet. */
    async readSharedFile(share: () => Promise<void>) {
        const [download] = await Promise.all([this.page.waitForEvent('download'), share()]);
        return readFile(await download.path(), 'utf8');
    }

    shareFromSettings(label: 'Export CSV' | 'Back up') {
        return this.readSharedFile(() => this.pressSettingsRow(label));
    }

    async chooseFile(content: string | Uint8Array) {
        const [chooser] = await Promise.all([
            this.page.waitForEvent('filechooser'),
            this.app.pressButton(/^Choose (another )?file$/),
        ]);
        await chooser.setFiles({ name: 'export', mimeType: 'text/plain', buffer: Buffer.from(toBytes(content)) });
    }

    async previewFile(label: 'Restore' | 'Import', content: string | Uint8Array) {
        await this.pressSettingsRow(label);
        await this.chooseFile(content);
    }

    async recordSessions(notes: string[]) {
        await this.app.createRoutine({ name: 'Reading', type: 'Focus', timerMin: 30 });
        for (const note of notes) {
            await this.app.openTab('Home');
            await this.app.completeSession('Reading');
            await this.app.fillField('Note', note);
            await this.app.pressButton('Save');
        }
        await expect(this.app.listHistoryRows()).toHaveCount(notes.length);
    }

    async deleteAllData() {
        await this.app.pressButton('Delete all data');
        await this.app.pressDialogButton('Delete everything');
        await this.app.finishOnboarding();
    }

    async expectAccessible(visibleText: string) {
        await expect(this.app.getText(visibleText)).toBeVisible();
        const { violations } = await new AxeBuilder({ page: this.page }).include('#app').analyze();
        expect(violations).toEqual([]);
    }
}

const test = base.extend<{ transfer: TransferDriver }>({
    transfer: ({ page, app }, runTest) => runTest(new TransferDriver(page, app)),
});

const AMBIGUOUS_FILE = 'Start;End;Sleep quality\n03/04/2026 00:30;03/04/2026 07:00;80%\n';

test.beforeEach(({ app }) => app.setUpPhone());

test('9. CSV export is correct', async ({ app, transfer }) => {
    const notes = ['Calm', 'Tea, then two chapters', 'Said "enough"\nand stopped 😴'];
    await transfer.recordSessions(notes);
    const text = await transfer.readSharedFile(() => app.pressButton('Export CSV'));

    expect(parse(text, { columns: true })).toMatchObject(notes.map(note => ({ state: 'completed', note })));
    expect(text).toContain(',"Tea, then two chapters"\r\n');
});

test('with no sessions there is nothing to export', async ({ app, transfer }) => {
    await transfer.pressSettingsRow('Export CSV');
    await expect(app.getText('Nothing to export')).toBeVisible();
});

test('export, Delete all data and import give back every column', async ({ app, transfer }) => {
    await transfer.recordSessions(['=1+1', "'=quoted", "'twas quiet"]);
    const text = await transfer.shareFromSettings('Export CSV');
    await transfer.deleteAllData();
    await transfer.previewFile('Import', text);
    await app.pressButton('Add 3 sessions');
    await app.pressButton('Open History');

    await expect(app.getText(/^=1\+1$/)).toBeVisible();
    expect(await transfer.shareFromSettings('Export CSV')).toBe(text);
});

test('backup, Delete all data and restore give back the same records', async ({ app, transfer }) => {
    await app.addTag('a', 'Kitchen');
    await transfer.recordSessions(['Calm']);
    const text = await transfer.shareFromSettings('Back up');
    await transfer.deleteAllData();
    await transfer.previewFile('Restore', text);
    await app.pressButton('Restore backup');
    await expect(app.getText('Added 1 routine, 1 session and 1 tag.')).toBeVisible();
    await app.pressButton('Back');

    const restored = JSON.parse(await transfer.shareFromSettings('Back up'));
    expect(restored).toEqual({ ...JSON.parse(text), createdAt: expect.any(String) });
});

test('a restore leads to choosing apps again', async ({ app, phone, transfer }) => {
    await app.createRoutine();
    const text = await transfer.shareFromSettings('Back up');
    await transfer.deleteAllData();
    await transfer.previewFile('Restore', text);
    await app.pressButton('Restore backup');
    await app.pressButton('Choose apps on Home');
    await app.pressButton(/^Choose apps/);
    await phone.pickApps(['Chirp']);
    await app.startRoutine();

    expect(await phone.isShielded('Chirp')).toBe(true);
});

test('the preview accounts for every row, and a second import adds nothing', async ({ app, transfer }) => {
    await transfer.previewFile('Import', readFixture('foqos.csv'));
    await expect(app.getFact('Skipped')).toHaveText('1');
    await expect(app.getFact('Line 4')).toHaveText('Column end_time is empty');
    await app.pressButton('Add 2 sessions');
    await app.pressButton('Open History');
    await expect(app.listHistoryRows()).toHaveCount(2);

    await transfer.previewFile('Import', readFixture('foqos.csv'));
    await expect(app.getFact('To add')).toHaveText('0');
    await expect(app.getFact('Already there')).toHaveText('2');
});

test('skipped rows are listed a page at a time', async ({ app, transfer }) => {
    await transfer.previewFile('Import', `sid,start,stop\n${'1,,\n'.repeat(12)}`);
    await app.pressButton('Next skipped rows');
    await expect(app.getText(/^Line \d+$/)).toHaveText(['Line 12', 'Line 13']);
});

test('dates that read both ways wait for the user to choose', async ({ app, transfer }) => {
    await transfer.previewFile('Import', AMBIGUOUS_FILE);
    await expect(app.getText('Day or month first?')).toBeVisible();
    await expect(app.getButton('Add 1 session')).toBeHidden();
    await app.chooseOption('4 Mar');
    await app.pressButton('Add 1 session');
    await app.pressButton('Open History');
    await expect(app.listHistoryRows()).toContainText('4 Mar');
});

test('a failed save keeps the preview for another try', async ({ app, phone, transfer }) => {
    await transfer.previewFile('Import', readFixture('sleep-cycle.csv'));
    await phone.setFault('Storage writes fail', true);
    await app.pressButton('Add 3 sessions');
    await expect(app.getText("Couldn't save. Nothing was changed.")).toBeVisible();
    await phone.setFault('Storage writes fail', false);
    await app.pressButton('Add 3 sessions');
    await expect(app.getText('3 sessions added')).toBeVisible();
});

test('a long file shows progress, and Back works while it is read', async ({ app, transfer }) => {
    await transfer.previewFile('Import', `sid,start,stop\n${'1,2026-03-04 23:00,2026-03-05 07:00\n'.repeat(200_000)}`);
    await expect(app.getControl('progressbar', 'Reading your file')).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await app.pressButton('Back');
    await expect(app.getControl('heading', 'Settings')).toBeVisible();
});

for (const theme of ['dark', 'light']) {
    test(`every step passes axe in the ${theme} theme`, async ({ app, transfer }) => {
        await app.createRoutine();
        if (theme === 'light') {
            await app.openTab('Settings');
            await app.toggleSwitch(/^Dark theme/);
        }
        const backupText = await transfer.shareFromSettings('Back up');
        await transfer.deleteAllData();
        await transfer.previewFile('Restore', backupText);
        await app.pressButton('Restore backup');
        await transfer.expectAccessible('Backup restored');
        await app.pressButton('Back');

        await transfer.pressSettingsRow('Import');
        await transfer.expectAccessible('Bring your history along');
        const steps: [string | Uint8Array, string][] = [
            [backupText, 'This backup has nothing new to add.'],
            [JPEG_BYTES, "This file isn't readable text"],
            [AMBIGUOUS_FILE, 'Day or month first?'],
            [readFixture('foqos.csv'), '1 skipped row'],
        ];
        for (const [content, visibleText] of steps) {
            await transfer.chooseFile(content);
            await transfer.expectAccessible(visibleText);
        }
    });
}
