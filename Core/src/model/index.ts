export * from './input';
export * from './limits';
export * from './live';
export type * from './random';
export * from './records';
export * from './single-flight';
export * from './time';
export * from './units';
export * from './wire';
