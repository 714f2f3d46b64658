import sharp, { type Sharp } from 'sharp';
import { MARK_VIEW_BOX } from '../../src/assets/mark';
import { BACKGROUND_COLOR, type GeneratedFiles, MARK_IN_COLOR } from './artwork';

const APP_ICON_DIRECTORY = 'ios/Dusklatch/Images.xcassets/AppIcon.appiconset';
const APP_ICON_SIZE_PX = 1024;
const APP_ICON_PADDING_PX = 144;

const MARK_CATALOG_DIRECTORY = 'ios/Shared/Mark.xcassets';
const MARK_SIZE_PT = 80;

export async function generateIosFiles(): Promise<GeneratedFiles> {
    return { ...(await generateAppIcon()), ...(await generateMarkCatalog()) };
}

async function generateAppIcon(): Promise<GeneratedFiles> {
    const filename = 'AppIcon.png';
    // The App Store rejects an icon that has an alpha channel.
    const image = renderMark(APP_ICON_SIZE_PX, APP_ICON_PADDING_PX).flatten({ background: BACKGROUND_COLOR });
    return {
        [`${APP_ICON_DIRECTORY}/${filename}`]: await image.png().toBuffer(),
        [`${APP_ICON_DIRECTORY}/Contents.json`]: formatContents([
            { filename, idiom: 'universal', platform: 'ios', size: `${APP_ICON_SIZE_PX}x${APP_ICON_SIZE_PX}` },
        ]),
    };
}

async function generateMarkCatalog(): Promise<GeneratedFiles> {
    const imageSetDirectory = `${MARK_CATALOG_DIRECTORY}/Mark.imageset`;
    const files: GeneratedFiles = { [`${MARK_CATALOG_DIRECTORY}/Contents.json`]: formatContents() };
    const images = [];
    for (const scale of [2, 3]) {
        const filename = `Mark@${scale}x.png`;
        const image = renderMark(MARK_SIZE_PT * scale, 0);
        files[`${imageSetDirectory}/${filename}`] = await image.png().toBuffer();
        images.push({ filename, idiom: 'universal', scale: `${scale}x` });
    }
    return { ...files, [`${imageSetDirectory}/Contents.json`]: formatContents(images) };
}

function renderMark(sizePx: number, paddingPx: number): Sharp {
    const markSizePx = sizePx - 2 * paddingPx;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
        <svg x="${paddingPx}" y="${paddingPx}" width="${markSizePx}" height="${markSizePx}" viewBox="${MARK_VIEW_BOX}">
            ${MARK_IN_COLOR.map(({ pathData, color }) => `<path d="${pathData}" fill="${color}" />`).join('')}
        </svg>
    </svg>`;
    return sharp(Buffer.from(svg));
}

function formatContents(images?: Record<string, string>[]): string {
    return `${JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}
