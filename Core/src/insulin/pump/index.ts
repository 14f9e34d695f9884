export { insulinFromRecords } from './doses';
export * from './pump';
export * from './refusals';
export type * from './types';
