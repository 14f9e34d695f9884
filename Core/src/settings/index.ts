export { createSettings } from './settings';
export type * from './types';
