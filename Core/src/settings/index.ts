export { createSettings } from './settings';
export { describeChanges, parseTherapy, showTherapy } from './therapy-form';
export type * from './types';
