export * from './basal';
export * from './program-form';
export { dailyTotalU } from './schedule';
export type * from './types';
