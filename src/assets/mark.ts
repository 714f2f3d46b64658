// The app's mark: a crescent moon closed by a latch bar. Fill the moon first, then the latch over it.

export const MARK_SIZE = 100;

export const MARK_VIEW_BOX = `0 0 ${MARK_SIZE} ${MARK_SIZE}`;

export const MARK_MOON_PATH =
    'M37.87 10.8 A44 44 0 1 0 91.2 64.13 A2 2 0 0 0 87.82 62.26 A34 34 0 1 1 39.74 14.18 A2 2 0 0 0 37.87 10.8 Z';

export const MARK_LATCH_PATH =
    'M46.49 21.09 A10 10 0 1 1 53.56 14.02 L97.64 58.1 A5 5 0 0 1 90.57 65.17 Z ' +
    'M41.36 13.97 A3.6 3.6 0 0 0 46.45 8.88 A3.6 3.6 0 0 0 41.36 13.97 Z';
