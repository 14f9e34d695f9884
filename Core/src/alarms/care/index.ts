export { createCaregiving } from './caregiving';
export { isStale, sharedReadingAgeMs } from './staleness';
export type * from './types';
