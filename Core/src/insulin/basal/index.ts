export * from './basal';
export * from './program-form';
export { dailyTotalU, programProblem, type TempBasalRequest } from '../formula/basal-schedule';
export type { BasalOutcome, ListedProgram } from './programs';
