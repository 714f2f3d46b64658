import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
    await app.setUpPhone();
    await app.createRoutine();
    await app.startRoutine();
});

test('Stop lifts the shield when saving fails, and the session is saved on retry', async ({ app, phone }) => {
    await phone.setFault('Storage writes fail', true);
    await app.pressButton('Stop');
    await expect(app.getText("Your latest session isn't saved yet")).toBeVisible();
    expect(await phone.isShielded('Chirp')).toBe(false);

    await phone.setFault('Storage writes fail', false);
    await phone.passTime({ minutes: 1 });
    await expect(app.getText("Your latest session isn't saved yet")).toBeHidden();
    await phone.restartApp();
    await app.openTab('History');
    await expect(app.listHistoryRows()).toHaveCount(1);
});

test('unreadable data can still turn protection off, and opens on Retry', async ({ app, phone }) => {
    await phone.setFault('Storage reads fail', true);
    await phone.restartApp();
    await app.pressButton('Turn protection off');
    await app.pressDialogButton('Turn off');
    await expect(app.getText('Protection is off')).toBeVisible();
    expect(await phone.isShielded('Chirp')).toBe(false);

    await phone.setFault('Storage reads fail', false);
    await app.pressButton('Retry');
    await expect(app.getText('Shield on')).toBeVisible();
});

test("a crash in one screen leaves a way back and the live session's Stop", async ({ app, page, phone }) => {
    await page.reload();
    // Settings is the first screen to construct the format of long weekday names.
    await page.evaluate(() => {
        Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
            construct(target, [locale, options]) {
                if (options?.weekday === 'long') {
                    throw new RangeError('Simulated Intl failure');
                }
                return new target(locale, options);
            },
        });
    });
    await app.openTab('Settings');
    await expect(app.getText('This screen stopped working')).toBeVisible();
    await app.pressButton('Stop');
    await app.openTab('Home');
    await expect(app.getButton('Start Night')).toBeVisible();
    expect(await phone.isShielded('Chirp')).toBe(false);
});

test('the app makes no network request', async ({ app, page, phone }) => {
    const requestedUrls: string[] = [];
    page.on('request', request => requestedUrls.push(request.url()));
    page.on('websocket', socket => requestedUrls.push(socket.url()));

    await phone.restartApp();
    await phone.passTimeUntil('08:00');
    await app.fillField('Note', 'Private');
    await app.pressButton('Save');
    for (const tab of ['Insights', 'Settings', 'History'] as const) {
        await app.openTab(tab);
        await expect(app.getControl('heading', tab)).toBeVisible();
    }
    expect(requestedUrls).toEqual([]);
});
