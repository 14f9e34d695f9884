export { createAccount } from './account';
export type * from './types';
