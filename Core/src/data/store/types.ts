import type {
  DataOf,
  EditableType,
  Live,
  RecordOf,
  RecordType,
  SyncRecord,
  Unsubscribe,
} from '../../model';

export type Stored<T extends RecordType = RecordType> = RecordOf<T> & {
  synced: boolean;
  /** The server's reason for refusing it. The record still counts on this phone. */
  rejected?: string;
};

export interface RecordChange {
  record: Stored;
  /** `local` is this phone's own write, and `server` a pull or a changed sync mark. */
  origin: 'local' | 'server';
  /** The age that the server gave with this version (T4). It is not stored. */
  ageMs?: number;
}

export interface StoreHealth {
  /** Stored values that failed their schema and were set aside, in this run or the day before it. */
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
  /** As `write`, but tells whether it went through. */
  tryWrite(value: T): boolean;
  /** Whether the stored value failed its schema and was set aside in this run. */
  wasDamaged(): boolean;
}

export type Entry = { [T in RecordType]: { type: T; id: string; data: DataOf<T> } }[RecordType];

/** The server's answer for one version of a record. */
export interface Receipt {
  record: SyncRecord;
  rejected?: string;
}

/** One account's records on this phone. */
export interface RecordStore {
  readonly health: Live<StoreHealth>;
  /**
   * `atMs` is the record's own time. Readings and basal spans are found only by it, give or
   * take a day. Deleted records are not found.
   */
  find<T extends RecordType>(type: T, id: string, atMs?: number): Stored<T> | undefined;
  /**
   * Saves the record and its unsynced mark in one write, and raises its version. Unchanged data
   * writes nothing. Throws if the data fails its schema or storage refuses it.
   */
  put<T extends RecordType>(type: T, id: string, data: DataOf<T>): Stored<T>;
  /** As `put`, with one write for each day and one notification. */
  putMany(entries: readonly Entry[]): void;
  remove(type: EditableType, id: string): void;
  /** Whether this phone knows that the entry was deleted. */
  isDeleted(type: EditableType, id: string): boolean;
  /** Records with their own time in [fromMs, toMs), oldest first, without deleted ones. */
  between<T extends RecordType>(types: readonly T[], fromMs: number, toMs: number): Stored<T>[];
  all<T extends 'device' | 'basalProgram'>(type: T): Stored<T>[];
  /**
   * Records from before `beforeMs`, newest first: `count` of them, and any more that share the last
   * one's time, so that no page boundary hides one.
   */
  newest<T extends RecordType>(types: readonly T[], beforeMs: number, count: number): Stored<T>[];
  /** Before this, room was made and only the server has everything. 0 if nothing was dropped. */
  completeFromMs(): number;
  /** Unsynced records that the server has not refused: alarms first, then oldest first. */
  outbox(limit: number): Stored[];
  outboxSize(): number;
  /** Marks versions as synced or rejected. One that has changed since stays unsynced. May throw. */
  markSent(receipts: readonly Receipt[]): void;
  /** Puts every synced record back in the outbox, without telling listeners. May throw. */
  markAllUnsynced(): void;
  /**
   * Takes the server's copies, unless this phone's version is unsynced or a device's, and ranks
   * higher. An alarm's `seenBy`, `receivedBy` and `answers` are taken whatever its rank. May throw.
   */
  merge(records: readonly SyncRecord[]): void;
  /** Listeners run after the write. */
  subscribe(listener: (changes: RecordChange[]) => void): Unsubscribe;
  slot<T>(name: string, schema: { parse(value: unknown): T }): Slot<T>;
}
