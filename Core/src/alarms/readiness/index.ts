export * from './assess';
export { BLUETOOTH_PROBLEMS } from './findings';
export type * from './types';
