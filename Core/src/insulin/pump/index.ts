export { isSameProgram, type ProgramContents } from './basal-records';
export { timeLeftMs, type Countdown } from './countdown';
export * from './pump';
export * from './refusals';
export type * from './types';
