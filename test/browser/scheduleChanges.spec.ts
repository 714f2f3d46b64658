import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.setUpPhone());

async function getFirstReminder(phone) {
    return (await phone.listReminders())[0];
}

test('a routine that is switched off neither reminds nor shields', async ({ app, phone }) => {
    await app.createRoutine();
    await app.toggleSwitch('Night schedule');
    await expect.poll(() => phone.listReminders()).toEqual([]);
    await phone.closeApp();
    await phone.passTimeUntil('23:30');
    expect(await phone.isShielded('Chirp')).toBe(false);
});

test('skipping the next one leaves the night after it', async ({ app, phone }) => {
    await app.createRoutine();
    await app.pressButton('Adjust Night');
    await app.pressButton('Skip the next one');
    await app.pressButton('Back');
    await expect(app.getText('Next: Tomorrow, 23:00')).toBeVisible();
    await expect.poll(() => getFirstReminder(phone)).toContain('Tue 12 Jan 22:30');

    await phone.closeApp();
    await phone.passTimeUntil('23:30');
    expect(await phone.isShielded('Chirp')).toBe(false);
    await phone.passTime({ days: 1 });
    expect(await phone.isShielded('Chirp')).toBe(true);
});

test('other times apply to the next one only, also past midnight', async ({ app, phone }) => {
    await app.createRoutine();
    await app.pressButton('Adjust Night');
    await app.setPickerField('Start time', '01:00');
    await app.pressButton('Use these times');
    await expect(app.getText('Next: Tomorrow, 01:00')).toBeVisible();
    await expect.poll(() => getFirstReminder(phone)).toContain('Tue 12 Jan 00:30');

    await phone.closeApp();
    await phone.passTimeUntil('23:30');
    expect(await phone.isShielded('Chirp')).toBe(false);
    await phone.passTimeUntil('01:30');
    expect(await phone.isShielded('Chirp')).toBe(true);
    await phone.passTimeUntil('23:30');
    expect(await phone.isShielded('Chirp')).toBe(true);
});

test('a routine that is away resumes on its date', async ({ app, phone }) => {
    await app.createRoutine();
    await app.pressButton('Adjust Night');
    await app.setPickerField('Resume on', '2027-01-14');
    await app.pressButton('Set away');
    await expect(app.getText('Next: Thu 14 Jan, 23:00')).toBeVisible();

    await phone.closeApp();
    await phone.passTime({ days: 2, hours: 4 });
    expect(await phone.isShielded('Chirp')).toBe(false);
    await phone.passTime({ days: 1 });
    expect(await phone.isShielded('Chirp')).toBe(true);
});

test('a rota reminds on its days on', async ({ app, phone }) => {
    await app.createRoutine({
        configure: async () => {
            await app.chooseOption('Shift rota');
            await app.fillField('Days on', '2');
            await app.fillField('Days off', '3');
            await app.setPickerField('First day on', '2027-01-12');
        },
    });
    await expect
        .poll(async () => (await phone.listReminders()).slice(0, 3).map(reminder => reminder.slice(0, 10)))
        .toEqual(['Tue 12 Jan', 'Wed 13 Jan', 'Sun 17 Jan']);
});

test('the shield can start with wind-down', async ({ app, phone }) => {
    await app.createRoutine({ configure: () => app.toggleSwitch('Shield during wind-down too') });
    await phone.closeApp();
    await phone.passTimeUntil('22:35');
    expect(await phone.isShielded('Chirp')).toBe(true);
});
