export { createSharing, reasonOf } from './sharing';
export type * from './types';
