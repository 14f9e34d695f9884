import type { Live, Unsubscribe } from '../live';
import type { DataOf, EditableType, RecordOf, RecordType } from '../records';

export type Stored<T extends RecordType = RecordType> = RecordOf<T> & {
  synced: boolean;
  /** The server's reason for refusing it. The record still counts on this phone. */
  rejected?: string;
};

export interface RecordChange {
  record: Stored;
  /** `local` is this phone's own write; `server` is a pull or a changed sync mark. */
  origin: 'local' | 'server';
}

export interface StoreHealth {
  /** Stored values that failed their schema and were set aside. */
  setAside: number;
  /** The last write failed. */
  failing: boolean;
}

/** One value of a service's own state, kept on this phone only. */
export interface Slot<T> {
  /** Undefined when nothing was stored, or when it was damaged. */
  read(): T | undefined;
  /** One atomic write. Throws if storage refuses it even after making room. */
  write(value: T): void;
  /** Whether the stored value failed its schema and was set aside in this run. */
  wasDamaged(): boolean;
}

/** One account's records on this phone. */
export interface RecordStore {
  readonly health: Live<StoreHealth>;
  /** `atMs` is the record's own time. Records that come from devices are found only by it. */
  find<T extends RecordType>(type: T, id: string, atMs?: number): Stored<T> | undefined;
  /**
   * Saves the record and its unsynced mark in one write, and raises its version. Unchanged data
   * writes nothing. Throws if the data fails its schema or storage refuses it.
   */
  put<T extends RecordType>(type: T, id: string, data: DataOf<T>): Stored<T>;
  remove(type: EditableType, id: string): void;
  /** Records with their own time in [fromMs, toMs), oldest first, without deleted ones. */
  between<T extends RecordType>(types: readonly T[], fromMs: number, toMs: number): Stored<T>[];
  all<T extends 'device' | 'basalProgram'>(type: T): Stored<T>[];
  /** Listeners run after the write. */
  subscribe(listener: (changes: RecordChange[]) => void): Unsubscribe;
  slot<T>(name: string, schema: { parse(value: unknown): T }): Slot<T>;
}
