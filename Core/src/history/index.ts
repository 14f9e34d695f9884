export { createHistory } from './history';
export { recordMs } from './source';
export type * from './types';
