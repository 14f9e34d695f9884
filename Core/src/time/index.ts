export * from './durations';
export * from './stopwatch';
export * from './zone';
