import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_TARGET } from '../../src/theme/tokens';
import { expect, test } from './support/app';
import { tourAndroid, tourOnboarding, tourRoutines, tourSession, tourTabs } from './support/tours';

const CONTROL_SELECTOR = '#app :is(button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab])';

/** Lists the controls that are too small for a thumb or reach past the side of the screen. */
function listMisfittingControls(page: Page) {
    return page.locator(CONTROL_SELECTOR).evaluateAll(
        (controls, minSize) =>
            controls
                .filter(control => {
                    const { width, height, right } = control.getBoundingClientRect();
                    return width > 0 && (Math.ceil(Math.min(width, height)) < minSize || right > window.innerWidth);
                })
                .map(control => control.ariaLabel ?? control.textContent),
        MIN_TOUCH_TARGET,
    );
}

function createInspector(page: Page) {
    return async (name: string, text: string | RegExp) => {
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
            .soft(
                violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
                name,
            )
            .toEqual([]);
        expect.soft(await listMisfittingControls(page), name).toEqual([]);
    };
}

test.slow();

test('onboarding is accessible', ({ app, page, phone }) =>
    tourOnboarding({ app, phone, inspect: createInspector(page) }));

for (const [theme, width] of [
    ['dark', 320],
    ['light', 430],
] as const) {
    test.describe(`in the ${theme} theme, ${width} points wide`, () => {
        test.use({ viewport: { width, height: 800 } });

        test.beforeEach(async ({ app }) => {
            await app.setUpPhone();
            if (theme === 'light') {
                await app.switchToLightTheme();
            }
        });

        for (const runTour of [tourRoutines, tourSession, tourTabs, tourAndroid]) {
            test(`every screen of ${runTour.name} is accessible`, ({ app, page, phone }) =>
                runTour({ app, phone, inspect: createInspector(page) }));
        }
    });
}
