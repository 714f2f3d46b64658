import type { AppCategory, SelectionContent } from '../../src/device/AppCatalog';
import type { SelectionCounts } from '../../src/domain/guard/selection';
import { INSTALLED_APPS, toPackageName } from './installedApps';
import { StateHolder } from './StateHolder';

export interface PickedItems {
    /** App labels. They need not be in `INSTALLED_APPS`. */
    apps?: string[];
    categories?: AppCategory[];
    websites?: string[];
}

export function createSelection({ apps = [], categories = [], websites = [] }: PickedItems): SelectionContent {
    return { packageNames: apps.map(toPackageName), categories, domains: websites };
}

/** The selections that the phone holds behind opaque tokens. */
export class SelectionStore extends StateHolder<{ byToken: Record<string, SelectionContent>; tokenCount: number }> {
    constructor() {
        super({ byToken: {}, tokenCount: 0 });
    }

    get tokens(): string[] {
        return Object.keys(this.state.byToken);
    }

    /** Returns a new token. */
    save(content: SelectionContent): string {
        const tokenCount = this.state.tokenCount + 1;
        const token = `selection-${tokenCount}`;
        this.setState({ byToken: { ...this.state.byToken, [token]: content }, tokenCount });
        return token;
    }

    read(token: string): SelectionContent | null {
        return this.state.byToken[token] ?? null;
    }

    countItems(token: string): SelectionCounts | null {
        const content = this.read(token);
        if (!content) {
            return null;
        }
        const { packageNames, categories, domains } = content;
        return { apps: packageNames.length, categories: categories.length, websites: domains.length };
    }

    retainTokens(tokens: string[]): void {
        const entries = Object.entries(this.state.byToken).filter(([token]) => tokens.includes(token));
        this.setState({ byToken: Object.fromEntries(entries) });
    }

    /** `name` is an app's label or a website's host. */
    includesItem(token: string, name: string): boolean {
        const { packageNames, categories, domains } = this.read(token) ?? createSelection({});
        return (
            packageNames.includes(toPackageName(name)) ||
            INSTALLED_APPS.some(app => app.label === name && categories.includes(app.category)) ||
            domains.some(domain => name === domain || name.endsWith(`.${domain}`))
        );
    }
}
