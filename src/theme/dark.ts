import { FILL_COLORS } from './tokens';
import type { Palette } from './types';

export const DARK_PALETTE: Palette = {
    scheme: 'dark',
    colors: {
        ...FILL_COLORS,
        background: '#383A40',
        card: '#42454A',
        border: '#565A60',
        outline: '#8E9299',
        scrim: '#00000066',
        text: '#FCFCFC',
        secondary: '#B6B7B9',
        accent: '#74B8FF',
        positive: '#58D68D',
        caution: '#FF978C',
        chartViolet: '#C7ADFF',
        chartAmber: '#F5C66B',
    },
};
