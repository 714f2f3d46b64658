export * from './dark';
export * from './light';
export * from './tokens';
export type * from './types';
