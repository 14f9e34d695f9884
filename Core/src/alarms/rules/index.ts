export { answerAlerts, dismissStopUse, injectionsEndMs, pause } from './answers';
export { followConditions, startInjections } from './conditions';
export { judgeReadings } from './glucose';
export { receive } from './received';
export {
  isCalling,
  isSirenOn,
  knownUntilMs,
  onePerDanger,
  sirenFromMs,
  type Sounds,
} from './sounding';
export { isNoInsulin, NO_INSULIN_CODES } from './sounds';
export * from './state';
export * from './step';
export * from './thresholds';
export * from './tracked';
