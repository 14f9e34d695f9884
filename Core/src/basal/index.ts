export * from './basal';
export { dailyTotalU } from './schedule';
export type * from './types';
