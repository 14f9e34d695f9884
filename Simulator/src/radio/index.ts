export { CLEAR_AIR } from './air';
export type * from './peripheral';
export * from './radio';
export type * from './types';
