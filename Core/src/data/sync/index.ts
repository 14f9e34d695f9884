export { createSync } from './sync';
export type * from './types';
