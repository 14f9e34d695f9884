export * from './account';
export * from './app';
export * from './caregiver';
export * from './patient';
export * from './readiness';
export type { PatientStatus } from './status';
export type * from './types';
