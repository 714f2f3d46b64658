/** Each keeps a contrast of 4.5 on both `background` and `card`. */
export type TextColor = 'text' | 'secondary' | 'accent' | 'positive' | 'caution';

/** Each keeps a contrast of 4.5 under `onFill`. */
export type FillColor = 'accentFill' | 'positiveFill' | 'dangerFill';

/** For the series that follow `accent` in a chart. Each keeps a contrast of 3 on `card` and `border`. */
export type ChartColor = 'chartViolet' | 'chartAmber';

export type PaletteColor =
    TextColor | FillColor | ChartColor | 'onFill' | 'background' | 'card' | 'border' | 'outline' | 'scrim';

export interface Palette {
    scheme: 'dark' | 'light';
    colors: Record<PaletteColor, string>;
}
