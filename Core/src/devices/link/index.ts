export * from './connection';
export type * from './types';
