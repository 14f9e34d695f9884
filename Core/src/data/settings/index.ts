export { createSettings } from './settings';
export { describeChanges, parseTherapy, showTherapy, therapyLabel } from './therapy-form';
export type * from './types';
