export type * from './clock';
export * from './durations';
export * from './stopwatch';
export * from './timer';
export * from './zone';
