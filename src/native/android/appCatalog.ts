import * as v from 'valibot';
import { APP_CATEGORIES, type AppCatalog } from '../../device/AppCatalog';
import NativeAppCatalogAndroid from '../specs/NativeAppCatalogAndroid';
import { requireModule } from './requireModule';

const categorySchema = v.picklist(APP_CATEGORIES);

const installedAppsSchema = v.array(
    v.object({
        packageName: v.string(),
        label: v.string(),
        category: categorySchema,
        iconUri: v.nullable(v.string()),
        isUnsupportedBrowser: v.boolean(),
    }),
);

const selectionSchema = v.object({
    packageNames: v.array(v.string()),
    categories: v.array(categorySchema),
    domains: v.array(v.string()),
});

export function createAppCatalog(): AppCatalog {
    const nativeCatalog = requireModule(NativeAppCatalogAndroid, 'NativeAppCatalogAndroid');

    return {
        listApps: async () => v.parse(installedAppsSchema, JSON.parse(await nativeCatalog.listApps())),
        async readSelection(token) {
            const json = await nativeCatalog.readSelection(token);
            return json === null ? null : v.parse(selectionSchema, JSON.parse(json));
        },
        saveSelection: content => nativeCatalog.saveSelection(JSON.stringify(content)),
    };
}
