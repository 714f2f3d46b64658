/** Each keeps a contrast of 4.5 on both `background` and `card`. */
export type TextColor = 'text' | 'secondary' | 'accent' | 'positive' | 'caution';

/** Each keeps a contrast of 4.5 under `onFill`. */
export type FillColor = 'accentFill' | 'positiveFill' | 'dangerFill';

export type ColorToken = TextColor | FillColor | 'onFill' | 'background' | 'card' | 'border' | 'outline' | 'scrim';

export interface Palette {
    scheme: 'dark' | 'light';
    colors: Record<ColorToken, string>;
}
