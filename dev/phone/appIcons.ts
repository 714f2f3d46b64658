import { MARK_LATCH_PATH, MARK_MOON_PATH, MARK_VIEW_BOX } from '../../src/assets/mark';
import type { InstalledApp } from '../../src/device/AppCatalog';
import { INSTALLED_APPS } from '../../test/doubles/installedApps';

/** The golden angle, which keeps neighbouring hues far apart. */
const HUE_STEP_DEGREES = 137.5;

function createIconUri(background: string, content: string): string {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK_VIEW_BOX}">
        <rect width="100%" height="100%" rx="23%" fill="${background}"/>${content}
    </svg>`;
    return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const DUSKLATCH_ICON_URI = createIconUri(
    '#383a40',
    `<g transform="translate(19 19) scale(0.62)">
        <path d="${MARK_MOON_PATH}" fill="#74b8ff"/><path d="${MARK_LATCH_PATH}" fill="#fcfcfc"/>
    </g>`,
);

export const APPS_WITH_ICONS = INSTALLED_APPS.map((app, index) => ({
    ...app,
    iconUri: createIconUri(
        `hsl(${205 + index * HUE_STEP_DEGREES} 55% 42%)`,
        `<text x="50" y="68" text-anchor="middle" fill="white" style="font: bold 50px sans-serif">${app.label[0]}</text>`,
    ),
})) satisfies InstalledApp[];
