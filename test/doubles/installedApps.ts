import type { AppCategory, InstalledApp } from '../../src/device/AppCatalog';

export function toPackageName(label: string): string {
    return `example.${label.toLowerCase().replace(/\W/g, '')}`;
}

function createApp(label: string, category: AppCategory, isUnsupportedBrowser = false): InstalledApp {
    return { packageName: toPackageName(label), label, category, iconUri: null, isUnsupportedBrowser };
}

export const INSTALLED_APPS: InstalledApp[] = [
    createApp('Chirp', 'social'),
    createApp('Clipstream', 'video'),
    createApp('Comet Browser', 'uncategorised', true),
    createApp('Daily Ledger', 'news'),
    createApp('Gem Quest', 'game'),
    createApp('Huddle', 'social'),
    createApp('Mailroom', 'productivity'),
    createApp('Snapgrid', 'image'),
    createApp('Tunebox', 'audio'),
    createApp('Wayfinder', 'maps'),
];
