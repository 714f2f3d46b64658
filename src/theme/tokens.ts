export const space = { xs: 4, sm: 10, md: 16, lg: 20, xl: 28, xxl: 60 } as const;

export const radius = { sm: 5, md: 9, lg: 16, pill: 999 } as const;

export const fontSize = { caption: 13, body: 15, heading: 17, title: 24, display: 48 } as const;

export const fontWeight = { regular: '400', semibold: '600', bold: '800' } as const;

export const MIN_TOUCH_TARGET = 44;

export const FILL_COLORS = { accentFill: '#1D6CF0', positiveFill: '#23843B', dangerFill: '#D7372F', onFill: '#FFFFFF' };
