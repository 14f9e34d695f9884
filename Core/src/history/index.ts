export { createHistory } from './history';
export type * from './types';
export * from './trends';
