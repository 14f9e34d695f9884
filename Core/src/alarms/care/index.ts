export { createCaregiving } from './caregiving';
export type * from './types';
