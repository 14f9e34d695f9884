export { createPatientAlerting } from './patient/patient-alerting';
export { glucoseAlarmCode, NO_INSULIN_CODES } from './rules';
export * from './types';
export { describeAlarm, describeRemoval, describeUnmonitored } from './wording';
export * from './care';
export * from './readiness';
export * from './sharing';
