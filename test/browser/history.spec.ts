import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.setUpPhone());

test.describe('the morning after a night that ran on schedule', () => {
    test.beforeEach(async ({ app, phone }) => {
        await app.createRoutine();
        await phone.closeApp();
        await phone.passTimeUntil('09:00');
        await phone.openApp();
    });

    test('one tap confirms it', async ({ app }) => {
        await expect(app.getText('Ran on schedule')).toBeVisible();
        await app.pressButton('Yes, I slept');
        await expect(app.getText('You slept 23:00–07:00.')).toBeVisible();
        await expect(app.getText('Ran on schedule')).toBeHidden();
    });

    test('a correction changes the sleep and leaves the protection record', async ({ app }) => {
        await app.pressButton('Correct times');
        await app.setPickerField('Fell asleep', '00:30');
        await app.pressButton('Save');
        await expect(app.getText('6 h 30 min').first()).toBeVisible();
        await expect(app.getControl('heading', 'Session complete')).toBeVisible();
        await app.pressButton('Save');
        await expect(app.listHistoryRows()).toHaveText([/00:30–07:00Corrected/]);
        await app.listHistoryRows().click();
        await expect(app.screen.getByRole('listitem')).toHaveText([/^Shielded · 23:00–07:00/]);
    });

    test('it can be marked as not slept', async ({ app }) => {
        await app.pressButton("I didn't sleep");
        await app.pressButton('Save');
        await expect(app.listHistoryRows()).toHaveText([/Not slept/]);
    });

    test('deleting it can be undone', async ({ app, phone }) => {
        await app.pressButton('Save');
        await app.listHistoryRows().click();
        await app.pressButton('Delete session');
        await expect(app.getText('Sessions you finish appear here')).toBeVisible();
        await app.pressButton('Undo');
        await expect(app.listHistoryRows()).toHaveCount(1);
        await phone.restartApp();
        await app.openTab('History');
        await expect(app.listHistoryRows()).toHaveCount(1);
    });

    test('its note can be edited later', async ({ app }) => {
        await app.pressButton('Save');
        await app.listHistoryRows().click();
        await app.fillField('Note', 'Added at lunch');
        await app.pressButton('Save');
        await expect(app.getText(/^Saved$/)).toBeVisible();
        await app.pressButton('Back');
        await expect(app.listHistoryRows()).toContainText('Added at lunch');
    });

    test('a note that is too long is refused, not cut', async ({ app }) => {
        await app.fillField('Note', 'z'.repeat(2001));
        await app.pressButton('Save');
        await expect(app.getText('Up to 2,000 characters. Remove 1.')).toBeVisible();
        await expect(app.getControl('textbox', 'Note')).toHaveValue('z'.repeat(2001));
    });
});

test('a missed sleep is added once', async ({ app }) => {
    await app.openTab('History');
    await app.pressButton('Add a sleep');
    await app.pressButton('Save');
    await expect(app.listHistoryRows()).toHaveText([/Sun 10 Jan · 23:00–07:00Added by you/]);
    await app.pressButton('Add a sleep');
    await app.pressButton('Save');
    await expect(app.getText('Another sleep is already recorded at that time')).toBeVisible();
});

test.describe('with a year of history', () => {
    test.beforeEach(async ({ app }) => {
        await app.loadSampleHistory();
        await app.openTab('History');
        await expect(app.getControl('heading', 'January 2027')).toBeVisible();
    });

    test('the type filter hides other types', async ({ app }) => {
        await app.chooseOption('Nap');
        await expect(app.listHistoryRows().filter({ hasNotText: 'Nap' })).toHaveCount(0);
        await expect(app.listHistoryRows().first()).toBeVisible();
    });

    test('search finds notes in any letter case', async ({ app }) => {
        await app.getControl('searchbox', 'Search notes').fill('COFFEE');
        await expect(app.listHistoryRows().filter({ hasNotText: 'Coffee after four' })).toHaveCount(0);
        await expect(app.listHistoryRows().first()).toBeVisible();
    });

    test('scrolling loads earlier months', async ({ app, page }) => {
        await app.chooseOption('Nap');
        await expect(async () => {
            await page.mouse.wheel(0, 1200);
            await expect(app.getControl('heading', 'June 2026')).toBeAttached({ timeout: 200 });
        }).toPass({ intervals: [50] });
    });
});
