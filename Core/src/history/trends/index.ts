export { toChart, type Chart, type TimeStep } from './chart';
export { localDay, localDayStartMs } from './local-days';
export { isInSpan, periodSpan, type Period, type Span } from './period';
export { LOOKBACK_MS, toSeries, TREND_TYPES, type TimedBolus } from './series';
export * from './summary';
