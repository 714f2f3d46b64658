import type { AppCatalog, InstalledApp, SelectionContent } from '../../src/device/AppCatalog';
import { INSTALLED_APPS } from './installedApps';
import type { SelectionStore } from './SelectionStore';
import { StateHolder } from './StateHolder';

export class AppCatalogStandIn extends StateHolder<{ apps: InstalledApp[] }> implements AppCatalog {
    constructor(private readonly selections: SelectionStore) {
        super({ apps: INSTALLED_APPS });
    }

    async listApps() {
        return [...this.state.apps];
    }

    async readSelection(token: string) {
        return this.selections.read(token);
    }

    async saveSelection(content: SelectionContent) {
        return this.selections.save(content);
    }
}
