export { glucoseAlarmCode } from './glucose-rules';
export { createPatientAlerting } from './patient-alerting';
export { warningObstacle } from './self-test';
export * from './types';
export { describeAlarm } from './wording';
export * from './care';
export * from './readiness';
export * from './sharing';
