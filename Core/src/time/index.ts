export * from './durations';
export * from './stopwatch';
