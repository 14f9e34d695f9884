export { createLog } from './log';
export type * from './types';
