import { EMERGENCY_EXIT_SENTENCE } from '../../src/constants/sessionText';
import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
    await app.setUpPhone();
    await app.addTag('a', 'Kitchen');
});

test('a tag is renamed and unlinked', async ({ app }) => {
    await app.openTab('Settings');
    await app.pressButton(/^Tags/);
    await app.pressButton('Rename Kitchen');
    await app.dialog.getByRole('textbox').fill('Hall');
    await app.pressDialogButton('Save');
    await app.pressButton('Unlink Hall');
    await app.pressDialogButton('Unlink');
    await expect(app.getText('No tags yet')).toBeVisible();
});

test('a schedule that needs a tag to start waits for the scan', async ({ app, phone }) => {
    await app.createRoutine({
        configure: async () => {
            await app.linkTags('Kitchen');
            await app.toggleCheckbox('Start');
        },
    });
    await phone.passTimeUntil('23:10');
    expect(await phone.isShielded('Chirp')).toBe(false);
    await app.pressButton('Scan tag to start Night');
    await phone.holdUpTag('a');
    await expect(app.getText('Ends at 07:00')).toBeVisible();
});

test('an unlock lasts five minutes with the app closed', async ({ app, phone }) => {
    await app.createRoutine({ configure: () => app.linkTags('Kitchen') });
    await app.startRoutine();
    await app.pressButton('Scan tag to unlock');
    await phone.holdUpTag('a');
    await expect(app.getText('Shield off while unlocked')).toBeVisible();
    await phone.closeApp();
    expect(await phone.isShielded('Chirp')).toBe(false);
    await phone.passTime({ minutes: 5 });
    expect(await phone.isShielded('Chirp')).toBe(true);
});

test('a spare tag stops the session', async ({ app, phone }) => {
    await app.addTag('b', 'Car');
    await app.createRoutine({ configure: () => app.linkTags('Kitchen', 'Car') });
    await app.startRoutine();
    await app.pressButton('Scan tag to stop');
    await phone.holdUpTag('b');
    await expect(app.getFact('Ended')).toHaveText('You stopped it');
});

test('a phone with no NFC falls back to the button, with a warning', async ({ app, phone }) => {
    await app.createRoutine({ configure: () => app.linkTags('Kitchen') });
    await app.startRoutine();
    await phone.setNfc('unsupported');
    await expect(app.getText('This phone has no NFC')).toBeVisible();
    await app.pressButton('Stop');
    await expect(app.getFact('Ended')).toHaveText('You stopped it');
});

test('Delete all data needs the tag of the live session', async ({ app, phone }) => {
    await app.createRoutine({ configure: () => app.linkTags('Kitchen') });
    await app.startRoutine();
    await app.pressButton('Back');
    await app.openTab('Settings');
    await app.pressButton('Delete all data');
    await app.pressDialogButton('Delete everything');
    await phone.cancelSheet();
    expect(await phone.isShielded('Chirp')).toBe(true);

    await app.pressButton('Delete all data');
    await app.pressDialogButton('Delete everything');
    await phone.holdUpTag('a');
    await expect(app.getText('A boundary around sleep and focus')).toBeVisible();
    expect(await phone.isShielded('Chirp')).toBe(false);
});

test('the emergency exit ends the session after ten minutes with the app closed', async ({ app, phone }) => {
    await app.createRoutine({
        configure: async () => {
            await app.linkTags('Kitchen');
            await app.toggleSwitch(/^Emergency exit/);
        },
    });
    await app.startRoutine();
    await app.pressButton('Emergency exit');
    await app.dialog.getByRole('textbox').fill(EMERGENCY_EXIT_SENTENCE);
    await app.pressDialogButton('Begin exit');
    await expect(app.getButton('Keep the session')).toBeVisible();
    await expect(app.screen.getByRole('timer')).toHaveText(/^Active9:\d\dremaining$/);
    await phone.closeApp();

    await phone.passTime({ minutes: 8 });
    expect(await phone.isShielded('Chirp')).toBe(true);
    await phone.passTime({ minutes: 2 });
    expect(await phone.isShielded('Chirp')).toBe(false);
    await phone.openApp();
    await app.pressButton('Save');
    await expect(app.listHistoryRows()).toHaveText([/Emergency exit/]);
});
