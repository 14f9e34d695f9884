export * from './basal';
export * from './program-form';
export { isSameProgram } from './program-log';
export { dailyTotalU, programProblem, type TempBasalRequest } from '../formula/basal-schedule';
export type * from './types';
