export { attempt, eraseAccount, heldAccounts, NewerStoreError, NOT_SAVED } from './account-storage';
export { RECORD_TYPES } from './layouts';
export { openRecordStore } from './record-store';
export type * from './types';
export { isSame, timeAfter, toWire } from './versions';
