import { createNanoEvents } from 'nanoevents';
import {
  recordMs,
  recordSchema,
  toIso,
  versionRank,
  type Clock,
  type RecordType,
  type SyncRecord,
} from '../../model';
import type { Storage } from '../../ports';
import { openAccountStorage } from './account-storage';
import { openRecordIndex, type NewVersion } from './record-index';
import { openHealthLog } from './health';
import { RECORD_TYPES } from './layouts';
import { dayOf } from './page';
import { createQueries } from './queries';
import { openEviction } from './eviction';
import { openPageCache } from './page-cache';
import { openSlot } from './slot';
import type { RecordChange, RecordStore, Stored } from './types';
import { marked, reconcile, revise, toWire } from './versions';

interface StoreOptions {
  storage: Storage;
  clock: Clock;
  userId: string;
}

/** Throws `NewerStoreError` if a later release wrote this account's data. */
export function openRecordStore({ storage: shared, clock, userId }: StoreOptions): RecordStore {
  const storage = openAccountStorage(shared, userId);
  const keys = storage.keys();
  const health = openHealthLog(storage, keys, clock);
  const cache = openPageCache(storage, keys, health);
  const eviction = openEviction(storage, clock, cache, health);
  const recordIndex = openRecordIndex(storage, cache, eviction.write);
  const emitter = createNanoEvents<{ changed: (changes: RecordChange[]) => void }>();

  /** Saves what `decide` makes of each incoming record, given the version held by then. */
  function apply(
    incoming: readonly SyncRecord[],
    origin: RecordChange['origin'],
    decide: (record: SyncRecord, held: Stored | undefined) => Stored | undefined,
  ): (Stored | undefined)[] {
    const changed = new Map<string, NewVersion>();
    const ages = new Map<Stored, number>();
    const told: Stored[] = [];
    const standing = incoming.map((record) => {
      const key = `${record.type}/${record.id}`;
      const earlier = changed.get(key);
      const held = earlier
        ? earlier.held
        : recordIndex.locate(record.type, record.id, recordMs(record));
      const current = earlier?.record ?? held;
      const next = decide(record, current);
      if (next && next !== current) changed.set(key, { record: next, held });
      if (next && record.ageMs !== undefined && versionRank(next) === versionRank(record)) {
        ages.set(next, record.ageMs);
        // The app may have died between storing this version and taking its age.
        if (next === held) told.push(next);
      }
      return next;
    });
    try {
      recordIndex.save([...changed.values()], (saved) => told.push(...saved));
    } finally {
      const changes = told.map((record) => ({ record, origin, ageMs: ages.get(record) }));
      if (changes.length > 0) emitter.emit('changed', changes);
    }
    return standing;
  }

  function write(entries: readonly object[], deleted: boolean): (Stored | undefined)[] {
    const nowMs = clock.wallMs();
    const updatedAt = toIso(nowMs);
    const drafts = entries
      .map((entry) => recordSchema.parse({ ...entry, updatedAt, deleted }))
      .map(toWire);
    return apply(drafts, 'local', (draft, held) => revise(draft, held, nowMs));
  }

  return {
    ...createQueries(cache, recordIndex),
    health: health.state,
    completeFromMs: eviction.completeFromMs,
    find<T extends RecordType>(type: T, id: string, atMs?: number) {
      const held = recordIndex.locate(type, id, atMs);
      return held?.deleted ? undefined : (held as Stored<T> | undefined);
    },
    put: <T extends RecordType>(type: T, id: string, data: unknown) =>
      write([{ type, id, data }], false)[0] as Stored<T>,
    putMany: (entries) => void write(entries, false),
    remove(type, id) {
      const held = recordIndex.locate(type, id);
      if (held) write([{ type, id, data: held.data }], true);
    },
    isDeleted: (type, id) => recordIndex.locate(type, id)?.deleted === true,
    markSent(receipts) {
      const reasons = new Map(receipts.map(({ record, rejected }) => [record, rejected]));
      apply([...reasons.keys()], 'server', (sent, held) => marked(held, sent, reasons.get(sent)));
    },
    markAllUnsynced() {
      for (const type of RECORD_TYPES) {
        // Newest first, so that a full storage still has old days to give up.
        for (const day of [...cache.days(type)].reverse()) {
          const unsynced = recordIndex
            .page(type, day)
            .rows.flatMap(({ record }) => (record.synced ? { ...record, synced: false } : []));
          if (unsynced.length > 0) recordIndex.saveOnPage(type, day, unsynced);
        }
      }
    },
    merge(copies) {
      apply(copies, 'server', (copy, held) =>
        !held && eviction.hasDropped(copy.type, dayOf(copy)) ? undefined : reconcile(held, copy),
      );
    },
    subscribe: (listener) =>
      emitter.on('changed', (changes) => {
        // A listener's fault must neither pass for a failed save nor keep a reading from the alarms.
        try {
          listener(changes);
        } catch (error) {
          // Left unhandled on purpose: the platform reports it without ending the app.
          void Promise.reject(error);
        }
      }),
    slot: (name, schema) =>
      openSlot(`slot/${name}`, schema, { storage, write: eviction.write, health }),
  };
}
