export { describeRejection } from './rejection';
export { createSync } from './sync';
export type * from './types';
