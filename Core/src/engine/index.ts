export * from './account';
export * from './app';
export * from './caregiver';
export * from './patient';
export type * from './types';
