import { expect, test } from './support/app';

test.use({ platform: 'android' });

test('consent leads to the picker, whose apps, categories and websites are shielded', async ({ app, phone }) => {
    await phone.setPermission('Notifications', 'authorized');
    await app.finishOnboarding();
    await app.pressButton(/^A night/);
    await app.pressButton('Choose blocked apps');
    await app.pressButton('Agree');
    await phone.answerPrompt('allow');

    await app.getControl('searchbox', 'Search apps').fill('clip');
    await expect(app.screen.getByRole('checkbox')).toHaveCount(1);
    await app.toggleCheckbox('Clipstream');
    await app.chooseOption('Categories');
    await app.toggleCheckbox('Games Gem Quest');
    await app.chooseOption('Websites');
    await app.fillField('Website', 'https://www.Example.com/feed');
    await app.pressButton('Add website');
    await app.pressButton('Done');
    await expect(app.getButton('Protection 1 app, 1 category, 1 website')).toBeVisible();
    await app.pressButton('Save');
    await app.startRoutine();

    for (const name of ['Clipstream', 'Gem Quest', 'm.example.com']) {
        expect(await phone.isShielded(name)).toBe(true);
    }
    expect(await phone.isShielded('Chirp')).toBe(false);
});

test('a typed website that was not added yet is included by Done', async ({ app }) => {
    await app.setUpPhone();
    await app.pressButton(/^A night/);
    await app.pressButton('Choose blocked apps');
    await app.chooseOption('Websites');
    await app.fillField('Website', 'example.com');
    await app.pressButton('Done');
    await expect(app.getButton('Protection 1 website')).toBeVisible();
});

test('returning without access shows the steps for restricted settings', async ({ app, phone }) => {
    await app.finishOnboarding();
    await app.openTab('Settings');
    await app.pressButton(/^Screen-time access/);
    await app.pressButton('Agree');
    await phone.answerPrompt('deny');
    await expect(app.getText('Allow restricted settings')).toBeVisible();
});

test("the app's own scan sheet can be cancelled", async ({ app }) => {
    await app.finishOnboarding();
    await app.openTab('Settings');
    await app.pressButton(/^Tags/);
    await app.pressButton('Add tag');
    await app.pressDialogButton('Cancel');
    await expect(app.dialog).toBeHidden();
    await expect(app.getText('No tags yet')).toBeVisible();
});
