export * from './pairing';
export type * from './types';
