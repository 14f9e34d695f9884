export { quietKeyOf } from './answers';
export * from './groups';
export { isCalling, shownKeys, SUMMARY_KEY } from './sounding';
export { isNoInsulin, NO_INSULIN_CODES, soundRuleOf } from './sounds';
export * from './state';
export * from './step';
export * from './thresholds';
