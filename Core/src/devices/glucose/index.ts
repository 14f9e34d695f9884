export * from './trust';
export * from './glucose';
export * from './sig';
export type * from './types';
export { meterValue, sensorValue, toArrow } from './values';
