import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.setUpPhone());

test('a pause with a length ends by itself with the app closed, and uses up the limit', async ({ app, phone }) => {
    await app.createRoutine({
        configure: async () => {
            await app.openSection('Pauses');
            await app.fillField('Pause length', '5');
            await app.fillField('Pauses per session', '1');
        },
    });
    await app.startRoutine();
    await app.pressButton('Pause');
    await expect(app.getText('Resumes at')).toBeVisible();
    await phone.closeApp();
    expect(await phone.isShielded('Chirp')).toBe(false);

    await phone.passTime({ minutes: 5 });
    await phone.pressUnlock('Chirp');
    await expect(app.getText('No pauses left')).toBeVisible();
    await expect(app.getButton('Pause')).toBeDisabled();
});

for (const [direction, clockTime] of [
    ['forward', '2027-01-12T04:00'],
    ['back', '2027-01-11T12:00'],
]) {
    test(`moving the clock ${direction} with the app closed leaves the time left alone`, async ({ app, phone }) => {
        await app.createRoutine({ timerMin: 60 });
        await app.startRoutine();
        await phone.closeApp();
        await phone.changeClock(clockTime);

        await phone.passTime({ minutes: 55 });
        expect(await phone.isShielded('Chirp')).toBe(true);
        await phone.passTime({ minutes: 5 });
        expect(await phone.isShielded('Chirp')).toBe(false);
        await phone.openApp();
        await expect(app.getText(/^1 h$/)).toBeVisible();
        await expect(app.getFact('Clock changed')).toContainText(direction);
    });
}

test('Home names what would stop the next session, and each fix clears it', async ({ app, phone }) => {
    await app.createRoutine({ apps: [] });
    await phone.setPermission('Notifications', 'notDetermined');
    await app.pressButton('Choose apps Night has no apps to shield.');
    await phone.pickApps(['Chirp']);
    await app.pressButton(/^Allow notifications/);
    await phone.answerPrompt('allow');
    await expect(app.getText('Before your next session')).toBeHidden();
});

test('Home says when the chosen apps were lost, and choosing them again clears it', async ({ app, phone }) => {
    await app.createRoutine();
    await phone.panel.pressButtons('Lose the chosen apps');
    await app.pressButton(/^Choose apps again/);
    await phone.pickApps(['Chirp']);
    await expect(app.getText('Before your next session')).toBeHidden();
});

test('Home says when access was withdrawn, and one tap asks for it again', async ({ app, phone }) => {
    await app.createRoutine();
    await phone.setPermission('Screen time', 'denied');
    await app.pressButton(/^Allow access/);
    await phone.answerPrompt('allow');
    await expect(app.getText('Before your next session')).toBeHidden();
});

test('Home says when NFC is off for a routine with a tag', async ({ app, phone }) => {
    await app.addTag('a', 'Kitchen');
    await app.createRoutine({ configure: () => app.linkTags('Kitchen') });
    await phone.setNfc('off');
    await app.pressButton(/^Switch on NFC/);
    await expect(phone.settingsPage).toBeVisible();
});

test('the protection record gives the reason for each gap', async ({ app, phone }) => {
    await app.createRoutine();
    await phone.passTimeUntil('23:30');
    await app.pressButton(/^Current session/);
    await app.pressButton('Pause');
    await phone.passTime({ minutes: 30 });
    await app.pressButton('Resume');
    await phone.passTimeUntil('08:00');
    await app.pressButton('Save');
    await app.listHistoryRows().click();
    await expect(app.screen.getByRole('listitem')).toHaveText([
        /^Shielded · 23:00–23:30/,
        /^Paused · 23:30–00:00You paused/,
        /^Shielded · 00:00–07:00/,
    ]);
});

test('a night without a guard callback is unconfirmed', async ({ app, phone }) => {
    await app.createRoutine();
    await phone.closeApp();
    await phone.setFault('Guard wake-ups are lost', true);
    await phone.passTimeUntil('08:00');
    await phone.openApp();
    await app.pressButton('Save');
    await app.listHistoryRows().click();
    await expect(app.getFact('Shield')).toHaveText('Not confirmed');
    await expect(app.screen.getByRole('listitem')).toHaveText([/^Unconfirmed · 23:00–07:00/]);
});

test("a nap's alarm moves with a pause and rings with the app closed", async ({ app, phone }) => {
    await app.pressButton(/^A 20-minute nap/);
    await app.pressButton('Save');
    await app.pressDialogButton('Continue');
    await phone.answerPrompt('allow');
    await app.startRoutine('Nap');
    await app.pressButton('Pause');
    await phone.passTime({ minutes: 10 });
    await app.pressButton('Resume');
    await expect.poll(() => phone.listAlarms()).toEqual(['Mon 11 Jan 20:30 · Nap']);

    await phone.closeApp();
    await phone.passTimeUntil('20:31');
    await expect(phone.ringingAlarm).toContainText('Nap');
});

test("Stop cancels a nap's alarm", async ({ app, phone }) => {
    await phone.setPermission('Alarms', 'authorized');
    await app.createRoutine({ name: 'Nap', type: 'Nap' });
    await app.startRoutine('Nap');
    await expect.poll(() => phone.listAlarms()).toHaveLength(1);
    await app.pressButton('Stop');
    await expect.poll(() => phone.listAlarms()).toEqual([]);
});

test('the editor says when an alarm can only be a notification', async ({ app, phone }) => {
    await phone.setPermission('Alarms', 'unavailable');
    await app.pressButton(/^A 20-minute nap/);
    await app.openSection('At the end');
    await expect(app.getText('it is only a notification')).toBeVisible();
});

test('noise fades out after the chosen time', async ({ app, phone }) => {
    await app.createRoutine({
        configure: async () => {
            await app.openSection('White noise');
            await app.chooseOption('Rain');
            await app.fillField('Fade out after', '30');
        },
    });
    await app.startRoutine();
    await expect.poll(() => phone.getPlayingSound()).toContain('until Mon 11 Jan 20:30');
    await phone.passTime({ minutes: 30 });
    await expect(app.getButton('Play noise')).toBeVisible();
});

test('Home says when a paused timer holds off the night', async ({ app }) => {
    await app.createRoutine();
    await app.createRoutine({ name: 'Reading', timerMin: 50 });
    await app.startRoutine('Reading');
    await app.pressButton('Pause');
    await app.pressButton('Back');
    await expect(app.getText("Night can't start until the current session ends.")).toBeVisible();
});

test('a session with no apps is protected once they are chosen', async ({ app, phone }) => {
    await app.createRoutine({ apps: [] });
    await app.startRoutine();
    await app.pressButton('Choose apps');
    await phone.pickApps(['Chirp']);
    await expect(app.getText('Shield on')).toBeVisible();
});
