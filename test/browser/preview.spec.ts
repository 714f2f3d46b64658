import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, type Phone, test } from './support/phone';

function expectPanelText(phone: Phone, text: string) {
    return phone.panel.runOpen(panel => expect(panel).toContainText(text));
}

async function findViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page }).include('#preview').analyze();
    return violations;
}

test('time passes by steps and until a time of day', async ({ phone }) => {
    await phone.passTime({ days: 1, minutes: 35 });
    await phone.passTimeUntil('07:00');
    await expectPanelText(phone, '13 Jan 2027, 07:00');
});

test("the phone follows the browser's clock", async ({ page, phone }) => {
    await page.clock.fastForward('03:00:00');
    await expectPanelText(phone, '11 Jan 2027, 23:00');
});

test('the clock and the zone survive a reload', async ({ page, phone }) => {
    await phone.changeClock('2027-03-01T09:00');
    await phone.travelTo('Europe/London');
    await page.reload();
    await expectPanelText(phone, '1 Mar 2027, 14:00');
});

test('a permission survives a reload', async ({ page, phone }) => {
    await phone.setPermission('Calendar', 'denied');
    await page.reload();
    await phone.panel.runOpen(panel => expect(panel.getByRole('combobox', { name: 'Calendar' })).toHaveValue('denied'));
});

test('only Android has usage access', async ({ phone }) => {
    await phone.panel.runOpen(panel => expect(panel).not.toContainText('Usage access'));
    await phone.setPlatform('android');
    await expectPanelText(phone, 'Usage access');
});

test('the app is unmounted while it is closed', async ({ page, phone }) => {
    await phone.closeApp();
    await expect(page.getByRole('main')).toBeEmpty();
    await phone.openApp();
    await expect(page.getByRole('main')).not.toBeEmpty();
});

test('a new phone shields nothing', async ({ phone }) => {
    expect(await phone.isShielded('Chirp')).toBe(false);
});

for (const width of [390, 1280]) {
    test(`the panel and the home screen pass axe at ${width} points wide`, async ({ page, phone }) => {
        await page.setViewportSize({ width, height: 844 });
        await page.reload();
        await phone.closeApp();
        expect(await phone.panel.runOpen(() => findViolations(page))).toEqual([]);
    });
}
