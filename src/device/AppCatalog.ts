export const APP_CATEGORIES = [
    'social',
    'video',
    'game',
    'news',
    'audio',
    'image',
    'maps',
    'productivity',
    'uncategorised',
] as const;

export type AppCategory = (typeof APP_CATEGORIES)[number];

export interface InstalledApp {
    packageName: string;
    label: string;
    category: AppCategory;
    /** A `file:` or `data:` URI. */
    iconUri: string | null;
    /** True for a browser whose address bar the guard cannot read. */
    isUnsupportedBrowser: boolean;
}

export interface SelectionContent {
    packageNames: string[];
    categories: AppCategory[];
    /** Lower-case host names. Each also matches its subdomains. */
    domains: string[];
}

/** Backs the app's own picker on a system that has none. */
export interface AppCatalog {
    /** Omits the apps that are never shielded. */
    listApps(): Promise<InstalledApp[]>;
    readSelection(token: string): Promise<SelectionContent | null>;
    /** Resolves with a new token. */
    saveSelection(content: SelectionContent): Promise<string>;
}
