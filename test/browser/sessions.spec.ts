import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.setUpPhone());

test('a night runs with the app closed and lands in History', async ({ app, phone }) => {
    await app.createRoutine();
    await phone.passTimeUntil('22:00');
    await phone.closeApp();

    await phone.passTimeUntil('23:30');
    await phone.pressUnlock('Chirp');
    await expect(app.screen.getByRole('timer')).toContainText('Active');
    await phone.closeApp();
    expect(await phone.isShielded('Chirp')).toBe(true);
    await phone.passTimeUntil('07:01');
    expect(await phone.isShielded('Chirp')).toBe(false);

    await phone.passTimeUntil('09:00');
    await phone.openApp();
    await expect(app.getFact('Shield')).toHaveText('Applied');
    await expect(app.getFact('Unlock attempts')).toHaveText('1');
    await app.pressButton('Save');
    await expect(app.listHistoryRows()).toHaveText([/8 hMon 11 Jan · 23:00–07:00/]);
});

test('Session Complete is offered once after an end with the app closed', async ({ app, phone }) => {
    await app.createRoutine();
    await phone.closeApp();
    await phone.passTime({ days: 3 });
    await phone.openApp();
    await expect(app.getText('Wed 13 Jan · 23:00–07:00')).toBeVisible();

    await phone.restartApp();
    await app.openTab('History');
    await expect(app.listHistoryRows()).toHaveText([/Ran on schedule/, /Ran on schedule/, /Ran on schedule/]);
});

test('wind-down turns into a shielded session while the app is open', async ({ app, phone }) => {
    await app.createRoutine();
    await phone.passTimeUntil('22:40');
    await expect(app.getText('Shield starts after wind-down')).toBeVisible();
    await phone.passTimeUntil('23:00');
    await expect(app.getText('Shield on')).toBeVisible();
});

test('the chip follows access that is withdrawn and granted mid-session', async ({ app, phone }) => {
    await app.createRoutine();
    await app.startRoutine();
    await phone.setPermission('Screen time', 'denied');
    await expect(app.getText('Protection off: access not granted')).toBeVisible();

    await app.pressButton('Allow access');
    await app.pressDialogButton('Continue');
    await phone.answerPrompt('allow');
    await expect(app.getText('Shield on')).toBeVisible();
});

test('starting a second routine asks to stop the first', async ({ app }) => {
    await app.createRoutine({ name: 'Reading', timerMin: 30 });
    await app.createRoutine({ name: 'Writing', timerMin: 50 });
    await app.startRoutine('Reading');
    await app.pressButton('Back');
    await app.pressButton('Start Writing');
    await app.pressDialogButton('Stop and start');
    await expect(app.getControl('heading', 'Writing')).toBeVisible();
});

test('a double tap on Stop, Add to calendar and Save does each once', async ({ app, phone }) => {
    const tapTwice = (name: string) =>
        app.getButton(name).evaluate((button: HTMLElement) => {
            button.click();
            button.click();
        });
    await phone.setPermission('Calendar', 'authorized');
    await app.pressButton(/^A 50-minute focus/);
    await tapTwice('Save');
    await app.startRoutine('Focus');
    await phone.passTime({ minutes: 5 });
    await tapTwice('Stop');
    await tapTwice('Add to calendar');
    await tapTwice('Save');

    await expect(app.listHistoryRows()).toHaveCount(1);
    expect(await phone.listCalendarEvents()).toHaveLength(1);
});

test('noise follows the sound and volume controls, and stops with a pause', async ({ app, phone }) => {
    await app.createRoutine();
    await app.startRoutine();
    await app.chooseOption('Rain');
    await app.pressButton('Louder');
    await expect.poll(() => phone.getPlayingSound()).toBe('rain · 55% · until Tue 12 Jan 07:00');
    await app.pressButton('Pause');
    await expect.poll(() => phone.getPlayingSound()).toBeNull();
});

test('dragging the slider sets the volume', async ({ app, page, phone }) => {
    await app.createRoutine();
    await app.startRoutine();
    await app.chooseOption('Pink');
    const slider = app.getControl('slider', 'Volume');
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width * 0.2, y + height / 2, { steps: 8 });
    await page.mouse.up();
    await expect.poll(() => phone.getPlayingSound()).toContain('pink · 20%');
});

test('the lock screen shows a session whose routine asks for it', async ({ app, phone }) => {
    await app.createRoutine({
        configure: async () => {
            await app.openSection('Lock screen');
            await app.toggleSwitch(/^Live activity/);
        },
    });
    await app.startRoutine();
    await phone.lockScreen();
    await expect(phone.liveActivity).toContainText('Night');
});

test('a night counts phone movements once that is switched on', async ({ app, phone }) => {
    await app.openTab('Settings');
    await app.toggleSwitch(/^Count phone movements/);
    await app.pressDialogButton('Continue');
    await phone.answerPrompt('allow');
    await app.openTab('Home');
    await app.createRoutine();
    await app.startRoutine();
    await phone.panel.pressButtons('Move the phone', 'Move the phone');
    await phone.passTimeUntil('07:05');
    await expect(app.getFact('Phone movements')).toHaveText('2');
});
