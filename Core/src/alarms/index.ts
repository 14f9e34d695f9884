export { glucoseAlarmCode } from './glucose-rules';
export { createPatientAlerting } from './patient-alerting';
export type * from './types';
export { describeAlarm } from './wording';
