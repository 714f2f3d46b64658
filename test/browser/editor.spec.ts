import { expect, test } from './support/app';

test('a newcomer is told about each permission before it is asked for', async ({ app, phone }) => {
    await app.finishOnboarding();
    await app.pressButton(/^A night/);
    await app.pressButton('Choose blocked apps');
    await expect(app.dialog).toContainText('Allow screen-time access?');
    await app.pressDialogButton('Continue');
    await phone.answerPrompt('allow');
    await phone.pickApps(['Chirp']);
    await app.pressButton('Save');
    await expect(app.dialog).toContainText('Allow notifications?');
    await app.pressDialogButton('Continue');
    await phone.answerPrompt('allow');

    await expect.poll(async () => (await phone.listReminders())[0]).toContain('22:30 · Night');
    await expect(app.getText('Before your next session')).toBeHidden();
});

test.describe('on a phone that is set up', () => {
    test.beforeEach(async ({ app }) => {
        await app.setUpPhone();
        await app.pressButton(/^A night/);
    });

    test('an error opens the folded section that holds it', async ({ app }) => {
        await app.openSection('Wind-down');
        await app.fillField('Wind-down minutes', '121');
        await app.pressButton(/^Wind-down/);
        await app.pressButton('Save');
        await expect(app.getText('0–120 minutes')).toBeInViewport();
    });

    test('choosing a type applies its starting point', async ({ app }) => {
        await app.chooseOption('Nap');
        await expect(app.getButton('When 20 min timer')).toBeVisible();
    });

    test('choosing a type keeps times that were already set', async ({ app }) => {
        await app.setPickerField('Start time', '22:00');
        await app.chooseOption('Focus');
        await expect(app.getButton('When 22:00–07:00 · Every day')).toBeVisible();
    });

    test('a schedule needs a day', async ({ app }) => {
        for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
            await app.toggleCheckbox(day);
        }
        await app.pressButton('Save');
        await expect(app.getText('Choose at least one day')).toBeVisible();
    });

    test('an empty selection is refused', async ({ app, phone }) => {
        await app.pressButton('Choose blocked apps');
        await phone.pickApps([]);
        await expect(app.getText('Choose at least one app, category or website')).toBeVisible();
    });

    test('leaving with typed text asks first', async ({ app }) => {
        await app.fillField('Name', 'Half typed');
        await app.pressButton('Back');
        await app.pressDialogButton('Keep editing');
        await expect(app.getControl('textbox', 'Name')).toHaveValue('Half typed');
    });

    test('a failed save keeps the form', async ({ app, phone }) => {
        await phone.setFault('Storage writes fail', true);
        await app.fillField('Name', 'Kept');
        await app.pressButton('Save');
        await expect(app.getText("Couldn't save")).toBeVisible();
        await expect(app.getControl('textbox', 'Name')).toHaveValue('Kept');
    });

    test('an overlapping schedule is named', async ({ app }) => {
        await app.pressButton('Save');
        await app.pressButton('New routine');
        await expect(app.getText('Overlaps with Night')).toBeVisible();
    });

    test('the noise preview plays until it is stopped', async ({ app, phone }) => {
        await app.openSection('White noise');
        await app.chooseOption('Brown');
        await app.pressButton('Preview');
        await expect.poll(() => phone.getPlayingSound()).toContain('brown · 50%');
        await app.pressButton('Stop preview');
        await expect.poll(() => phone.getPlayingSound()).toBeNull();
    });
});

test.describe('on a 12-hour phone', () => {
    test.use({ locale: 'en-US' });

    test('times follow the regional setting', async ({ app }) => {
        await app.setUpPhone();
        await app.createRoutine();
        await expect(app.getText(/Next: Today, 11:00\sPM/)).toBeVisible();
    });
});
