export { injectionsEndMs } from './answers';
export { isCalling, isSirenOn, knownUntilMs, onePerDanger, type Sounds } from './sounding';
export { gravityOf, isNoInsulin, NO_INSULIN_CODES } from './sounds';
export * from './state';
export * from './step';
export * from './thresholds';
export * from './tracked';
