export * from './patch';
export type { Ledger, LedgerBolus } from './state';
export type * from './types';
export type { PatchFaults } from './state';
