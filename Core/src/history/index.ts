export { createHistory } from './history';
export { toHistoryRows, type HistoryRow, type RoutineEvent } from './rows';
export type * from './types';
export * from './trends';
