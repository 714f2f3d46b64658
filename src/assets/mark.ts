/** The app's mark: a crescent moon closed by a latch bar. Fill the moon first, then the latch over it. */
export const MARK_SIZE = 100;

export const MARK_VIEW_BOX = `0 0 ${MARK_SIZE} ${MARK_SIZE}`;

export const MARK_MOON_PATH =
    'M38.37 9.3 A44 44 0 1 0 91.7 62.63 A2 2 0 0 0 88.32 60.76 A34 34 0 1 1 40.24 12.68 A2 2 0 0 0 38.37 9.3 Z';

export const MARK_LATCH_PATH =
    'M46.99 19.59 A10 10 0 1 1 54.06 12.52 L95.67 54.12 A5 5 0 0 1 88.6 61.19 Z ' +
    'M41.86 12.47 A3.6 3.6 0 0 0 46.95 7.38 A3.6 3.6 0 0 0 41.86 12.47 Z';
