export * from './patient-status';
