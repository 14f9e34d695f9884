import { LIMITS, type AlarmData, type Clock, type RecordOf } from '../model';
import { BackendError, type AlertChannel } from '../ports';
import { attempt, timeAfter, toWire, type RecordStore } from '../data/store';
import { createErrand } from './errand';

type AlarmRecord = RecordOf<'alarm'>;

interface JournalOptions {
  clock: Clock;
  records: RecordStore;
  channel: AlertChannel;
  /** The server has stored an alarm for the first time. */
  onSent: () => void;
}

/**
 * The patient's alarm records and their way to the server. The queue that outlives a restart is
 * the unsynced records themselves. A record that storage refuses is held here and sent all the same.
 */
export interface Journal {
  /** The alarms that the server did not have when the app started. */
  readonly backlog: readonly AlarmRecord[];
  find(id: string): AlarmData | undefined;
  /** A minor change to an alarm that the server has is left to the sync, which sends in batches. */
  put(id: string, data: AlarmData, isMinor?: boolean): void;
  /** Whether the server holds some version of it. */
  isSent(id: string): boolean;
  /** The server has it, by another way. */
  markSynced(id: string): void;
  /** Saves what storage refused before, and publishes what has changed. */
  flush(): void;
  retry(): void;
  stop(): void;
}

/** Warnings that still hold travel first, then such cautions, then endings and acknowledgements. */
function laneOf({ level, endedAt, acknowledgedAt }: AlarmData): number {
  if (endedAt !== undefined || acknowledgedAt !== undefined) return 2;
  return level === 'warning' ? 0 : 1;
}

export function createJournal({ clock, records, channel, onSent }: JournalOptions): Journal {
  const lanes = [new Set<string>(), new Set<string>(), new Set<string>()];
  /** Each version in turn, so that the store's revision catches up with what was published. */
  const unsaved = new Map<string, AlarmRecord[]>();
  const neverSent = new Set<string>();
  const inFlight = new Set<string>();
  const changed = new Set<string>();
  const errand = createErrand(clock, drain);
  let isStopped = false;

  function current(id: string): AlarmRecord | undefined {
    return unsaved.get(id)?.at(-1) ?? records.find('alarm', id);
  }

  function dequeue(id: string): void {
    for (const lane of lanes) lane.delete(id);
  }

  function enqueue(id: string, data: AlarmData): void {
    dequeue(id);
    lanes[laneOf(data)]?.add(id);
  }

  async function publish(id: string): Promise<void> {
    const record = current(id);
    if (!record) return dequeue(id);
    inFlight.add(id);
    try {
      await channel.publish(toWire(record));
    } finally {
      inFlight.delete(id);
    }
    if (isStopped) return;
    if (current(id)?.revision === record.revision) dequeue(id);
    else errand.run();
    attempt(() => records.markSent([{ record }]));
    if (neverSent.delete(id)) onSent();
  }

  async function drain(): Promise<void> {
    const refused = new Set<string>();
    const next = (): string | undefined => {
      for (const lane of lanes) {
        for (const id of lane) if (!refused.has(id) && !inFlight.has(id)) return id;
      }
      return undefined;
    };
    for (let id = next(); id !== undefined && !isStopped; id = next()) {
      try {
        await publish(id);
      } catch (error) {
        // One alarm that the server will not take must not hold back the others.
        if (!(error instanceof BackendError) || error.failure !== 'refused') throw error;
        refused.add(id);
      }
    }
    if (refused.size > 0) throw new Error('The server refused an alarm.');
  }

  function saveHeld(): void {
    for (const [id, versions] of unsaved) {
      while (versions[0]) {
        const { data } = versions[0];
        if (!attempt(() => records.put('alarm', id, data))) return;
        versions.shift();
      }
      unsaved.delete(id);
    }
  }

  const backlog = records.outbox(LIMITS.pushRecords).filter((record) => record.type === 'alarm');
  for (const { id, data } of backlog) {
    enqueue(id, data);
    if (!data.receivedBy?.length) neverSent.add(id);
  }
  if (backlog.length > 0) errand.run();

  return {
    backlog,
    find: (id) => current(id)?.data,
    isSent: (id) => !neverSent.has(id),

    put(id, data, isMinor) {
      const held = current(id);
      if (!held) neverSent.add(id);
      if (unsaved.has(id) || !attempt(() => records.put('alarm', id, data))) {
        const updatedAt = timeAfter(held?.updatedAt, clock.wallMs());
        const revision = (held?.revision ?? 0) + 1;
        const version = { type: 'alarm' as const, id, updatedAt, deleted: false, revision, data };
        unsaved.set(id, [...(unsaved.get(id) ?? []), version]);
      }
      if (isMinor && !neverSent.has(id) && !unsaved.has(id)) return;
      enqueue(id, data);
      changed.add(id);
    },

    markSynced(id) {
      if (!unsaved.has(id) && records.find('alarm', id)?.synced) dequeue(id);
      if (neverSent.delete(id)) onSent();
    },

    flush() {
      saveHeld();
      if (changed.size === 0) return;
      // A new alarm does not wait behind a request that hangs.
      for (const id of changed) {
        if (!lanes[2]?.has(id) && !inFlight.has(id)) publish(id).catch(errand.run);
      }
      changed.clear();
      errand.run();
    },

    retry: errand.run,

    stop() {
      isStopped = true;
      errand.stop();
    },
  };
}
