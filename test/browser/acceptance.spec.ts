import { expect, test } from './support/app';

// Check 9 is in transfer.spec.ts, and check 10 in insights.spec.ts.

test('1. First launch shows an empty app', async ({ app }) => {
    await app.finishOnboarding();
    await expect(app.getText('No routines yet')).toBeVisible();
    await app.openTab('History');
    await expect(app.getText('Sessions you finish appear here')).toBeVisible();
});

test.describe('after onboarding', () => {
    test.beforeEach(({ app }) => app.setUpPhone());

    test('2. A valid routine saves', async ({ app, phone }) => {
        await app.pressButton('Create');
        await app.fillField('Name', 'Weeknights');
        await app.toggleCheckbox('Saturday');
        await app.toggleCheckbox('Sunday');
        await app.openSection('Wind-down');
        await app.fillField('Reminder offset', '10');
        await app.pressButton('Save');

        await expect(app.getButton('Weeknights 23:00–07:00 · Weekdays')).toBeVisible();
        await expect(app.getText('Next: Today, 23:00')).toBeVisible();
        await expect.poll(async () => (await phone.listReminders())[0]).toContain('Mon 11 Jan 22:20 · Weeknights');
    });

    test('3. An out-of-range timer is rejected', async ({ app, phone }) => {
        await app.pressButton('Create');
        await app.fillField('Name', 'Short');
        await app.chooseOption('Timer');
        await app.fillField('Duration', '2');
        await app.pressButton('Save');

        await expect(app.getText('5–960 minutes')).toBeVisible();
        await phone.restartApp();
        await expect(app.getText('No routines yet')).toBeVisible();
    });

    test('4. Denied screen-time access is shown honestly', async ({ app, phone }) => {
        await app.createRoutine();
        await phone.setPermission('Screen time', 'denied');
        await app.startRoutine();

        await expect(app.getText('Protection off: access not granted')).toBeVisible();
        await app.pressButton('Stop');
        await expect(app.getFact('Shield')).toHaveText('Not applied');
    });

    test('5. The shield is applied when authorized', async ({ app, phone }) => {
        await app.createRoutine({ apps: ['Chirp', 'Clipstream'] });
        await app.startRoutine();

        await expect(app.getText('Shield on')).toBeVisible();
        expect(await phone.isShielded('Chirp')).toBe(true);
        expect(await phone.isShielded('Clipstream')).toBe(true);
        expect(await phone.isShielded('Mailroom')).toBe(false);

        await app.pressButton('Pause');
        await expect(app.getText('Shield off while paused')).toBeVisible();
        expect(await phone.isShielded('Chirp')).toBe(false);
    });

    test('6. A wrong tag cannot stop the session', async ({ app, phone }) => {
        await app.addTag('a', 'Kitchen');
        await app.createRoutine({ configure: () => app.linkTags('Kitchen') });
        await app.startRoutine();
        await app.pressButton('Scan tag to stop');
        await phone.holdUpTag('b');

        await expect(app.getText('Wrong tag')).toBeVisible();
        await expect(app.screen.getByRole('timer')).toContainText('Active');
        expect(await phone.isShielded('Chirp')).toBe(true);
    });

    test('7. A forged tag is refused', async ({ app, phone }) => {
        await app.openTab('Settings');
        await app.pressButton(/^Tags/);
        await app.pressButton('Add tag');
        await phone.holdUpTag('forged');

        await expect(app.getText("This tag isn't a verified tag")).toBeVisible();
        await expect(app.getText('No tags yet')).toBeVisible();
    });

    test('8. A journal note is kept', async ({ app, page }) => {
        await app.createRoutine();
        await app.completeSession();
        await app.chooseOption('4, Good');
        await app.fillField('Note', 'Slept well');
        await app.pressButton('Save');
        await expect(app.listHistoryRows()).toHaveCount(1);

        await page.reload();
        await app.openTab('History');
        await expect(app.listHistoryRows()).toHaveText(/Mood 4 of 5.*Slept well/);
    });

    test('11. A calendar entry is added only once', async ({ app, phone }) => {
        await phone.setPermission('Calendar', 'authorized');
        await app.createRoutine();
        await app.completeSession();
        await app.pressButton('Add to calendar');
        await expect(app.getText('Added to your calendar')).toBeVisible();
        await app.pressButton('Add to calendar');

        await expect(app.getText('Already added')).toBeVisible();
        expect(await phone.listCalendarEvents()).toHaveLength(1);
    });

    test('12. Deleting a routine keeps its sessions', async ({ app }) => {
        await app.createRoutine({ timerMin: 30 });
        for (let count = 0; count < 2; count++) {
            await app.completeSession();
            await app.pressButton('Back');
        }
        await app.pressButton('Night 30 min timer');
        await app.pressButton('Delete routine');
        await app.pressDialogButton('Delete');

        await expect(app.getText('No routines yet')).toBeVisible();
        await app.openTab('History');
        await expect(app.listHistoryRows()).toHaveCount(2);
    });
});
