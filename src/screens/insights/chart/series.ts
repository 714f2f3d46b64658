import { SESSION_TYPE_LABELS } from '../../../constants/labels';
import type { SessionType } from '../../../domain/routines/routine';
import type { PaletteColor } from '../../../theme';

export type SeriesName = SessionType | 'health';

interface Series {
    label: string;
    color: PaletteColor;
    /** Series that share a chart are solid, tinted or hollow, so that colour is not their only difference. */
    fillOpacity: number;
    /** Lies over the other bars, with a line across its top in place of an outline. */
    isOverlay?: boolean;
}

export const SERIES: Record<SeriesName, Series> = {
    night: { label: SESSION_TYPE_LABELS.night, color: 'accent', fillOpacity: 1 },
    flexible: { label: SESSION_TYPE_LABELS.flexible, color: 'chartViolet', fillOpacity: 0.4 },
    nap: { label: SESSION_TYPE_LABELS.nap, color: 'chartAmber', fillOpacity: 0 },
    focus: { label: SESSION_TYPE_LABELS.focus, color: 'accent', fillOpacity: 1 },
    health: { label: 'Health', color: 'text', fillOpacity: 0.2, isOverlay: true },
};
