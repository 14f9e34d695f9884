export { CLEAR_AIR } from './transmission';
export type * from './peripheral';
export * from './radio';
export type * from './types';
