import { SESSION_TYPE_LABELS } from '../../../constants/labels';
import type { SessionType } from '../../../domain/routines/routine';
import type { ColorToken } from '../../../theme';

export type SeriesName = SessionType | 'health';

interface Series {
    label: string;
    color: ColorToken;
    shape: 'bar' | 'dot';
    /** Series that share a chart are solid, tinted or hollow, so that colour is not their only difference. */
    fillOpacity: number;
}

export const SERIES: Record<SeriesName, Series> = {
    night: { label: SESSION_TYPE_LABELS.night, color: 'accent', shape: 'bar', fillOpacity: 1 },
    flexible: { label: SESSION_TYPE_LABELS.flexible, color: 'chartViolet', shape: 'bar', fillOpacity: 0.4 },
    nap: { label: SESSION_TYPE_LABELS.nap, color: 'chartAmber', shape: 'bar', fillOpacity: 0 },
    focus: { label: SESSION_TYPE_LABELS.focus, color: 'accent', shape: 'bar', fillOpacity: 1 },
    health: { label: 'Health', color: 'text', shape: 'dot', fillOpacity: 1 },
};
