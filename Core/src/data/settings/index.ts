export { createSettings } from './settings';
export * from './therapy-form';
export type * from './types';
