import { FILL_COLORS } from './tokens';
import type { Palette } from './types';

export const LIGHT_PALETTE: Palette = {
    scheme: 'light',
    colors: {
        ...FILL_COLORS,
        background: '#F5F5F5',
        card: '#F3F4F6',
        border: '#D1D5DB',
        outline: '#858B94',
        scrim: '#00000040',
        text: '#1E1E1E',
        secondary: '#696969',
        accent: '#006BD6',
        positive: '#008000',
        caution: '#C8372D',
        chartViolet: '#7445D1',
        chartAmber: '#A36200',
    },
};
