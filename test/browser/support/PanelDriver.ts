import type { Locator, Page } from '@playwright/test';
import type { RecordListName } from '../../../dev/panel/RecordsSection';

export function getButton(scope: Locator, name: string): Locator {
    return scope.getByRole('button', { name, exact: true });
}

/** Operates the controls of the preview's panel, in a window of any width. */
export class PanelDriver {
    readonly root: Locator;
    /** The status bar and everything that the system draws over the app. */
    readonly system: Locator;

    constructor(page: Page) {
        this.root = page.getByRole('complementary', { name: 'Phone panel' });
        this.system = page.getByRole('region', { name: 'Phone system' });
    }

    /** Opens the panel if it is behind its toggle, runs `action` and uncovers the app again. */
    async runOpen<Result>(action: (panel: Locator) => Promise<Result>): Promise<Result> {
        await this.setExpanded(true);
        const result = await action(this.root);
        await this.setExpanded(false);
        return result;
    }

    async pressButtons(...names: string[]) {
        await this.runOpen(async panel => {
            for (const name of names) {
                await getButton(panel, name).click();
            }
        });
    }

    async selectOption(name: string, value: string) {
        await this.runOpen(panel => panel.getByRole('combobox', { name, exact: true }).selectOption(value));
    }

    async setSwitch(name: string, isOn: boolean) {
        await this.runOpen(panel => panel.getByRole('switch', { name }).setChecked(isOn));
    }

    async submitField(label: string, value: string) {
        await this.runOpen(async panel => {
            await panel.getByLabel(label).fill(value);
            await panel.locator('form', { hasText: label }).locator('[type=submit]').click();
        });
    }

    readList(name: RecordListName): Promise<string[]> {
        return this.runOpen(panel => panel.getByRole('group', { name }).locator('li').allTextContents());
    }

    private async setExpanded(isExpanded: boolean) {
        await this.system.waitFor({ state: 'attached' });
        const toggle = this.system.getByRole('button', { name: 'Phone panel', expanded: !isExpanded });
        if (await toggle.isVisible()) {
            await toggle.click();
        }
    }
}
