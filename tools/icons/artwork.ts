import { MARK_LATCH_PATH, MARK_MOON_PATH } from '../../src/assets/mark';

/** File contents by path, relative to the repository root. */
export type GeneratedFiles = Record<string, string | Buffer>;

export interface MarkLayer {
    pathData: string;
    color: string;
}

export const BACKGROUND_COLOR = '#383A40';

export const MARK_IN_COLOR = createMarkLayers('#74B8FF', '#FCFCFC');

/** For icons that the system tints, which use only the alpha channel. */
export const MARK_SILHOUETTE = createMarkLayers('#FFFFFF', '#FFFFFF');

function createMarkLayers(moonColor: string, latchColor: string): MarkLayer[] {
    return [
        { pathData: MARK_MOON_PATH, color: moonColor },
        { pathData: MARK_LATCH_PATH, color: latchColor },
    ];
}
