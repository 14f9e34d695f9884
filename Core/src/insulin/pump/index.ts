export { ANSWER_TIMEOUT_MS } from './deadlines';
export * from './pump';
export type * from './types';
export { FAILURE_REASONS, NOT_DELIVERED } from './wording';
