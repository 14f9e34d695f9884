export { createAccount } from './account';
export { phoneKindOf } from './staying';
export type * from './types';
