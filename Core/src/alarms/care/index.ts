export { createCaregiving } from './caregiving';
export { isStale, patientOverview, sharedReadingAgeMs } from './overview';
export type * from './types';
