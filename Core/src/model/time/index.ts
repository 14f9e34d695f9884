export * from './ages';
export type * from './clock';
export * from './dates';
export * from './durations';
export * from './timer';
