import { attempt, timeAfter, toWire } from '../../data/store';
import { alarmSchema, dateMs, LIMITS, type AlarmData, type RecordOf } from '../../model';
import { BackendError } from '../../ports';
import { createRetrier } from '../retrier';
import type { AlertingOptions } from '../runner';

type AlarmRecord = RecordOf<'alarm'>;

/**
 * The patient's alarm records and their way to the server. The queue that outlives a restart is
 * the unsynced records themselves. A record that storage refuses is held here and sent all the same.
 */
export interface Publisher {
  /** The alarms that the server did not have when the app started. */
  readonly backlog: readonly AlarmRecord[];
  find(id: string): AlarmData | undefined;
  put(id: string, data: AlarmData): void;
  /** False until the server has it, and again once a later version has failed to go. */
  isSent(id: string): boolean;
  /** The sync has sent it. */
  markSynced(id: string): void;
  /** Saves what storage refused before, and publishes what has changed. */
  flush(): void;
  retry(): void;
  stop(): void;
}

/**
 * What still holds travels first, warnings ahead and the newest leading (A9). A caution's ending
 * goes before its warning's, or the caution would seem to hold again in between.
 */
function turnOf({ level, endedAt, raisedAt }: AlarmData): number {
  if (endedAt) return level === 'warning' ? 3 : 2;
  // The time is a fraction under 1, so it orders alarms of one level only.
  return (level === 'warning' ? 0 : 1) - Date.parse(raisedAt) / Number.MAX_SAFE_INTEGER;
}

interface PublisherOptions extends AlertingOptions {
  ageOf: (id: string) => number | undefined;
  /** `isSent` has changed for some alarm. */
  onChange: () => void;
}

export function createPublisher(options: PublisherOptions): Publisher {
  const { clock, records, channel, ageOf, onChange } = options;
  const backlog = records.outbox(LIMITS.pushRecords).filter((record) => record.type === 'alarm');
  const queue = new Map(backlog.map(({ id, data }) => [id, turnOf(data)]));
  const unsent = new Set(queue.keys());
  /** Each version in turn, so that the store's revision catches up with what was published. */
  const unsaved = new Map<string, AlarmRecord[]>();
  const inFlight = new Set<string>();
  const changed = new Set<string>();
  const retrier = createRetrier(clock, drain);
  let isStopped = false;

  function current(id: string): AlarmRecord | undefined {
    return unsaved.get(id)?.at(-1) ?? records.find('alarm', id);
  }

  function setSent(id: string, isSent: boolean): void {
    if (isSent !== unsent.has(id)) return;
    if (isSent) unsent.delete(id);
    else unsent.add(id);
    onChange();
  }

  async function publish(id: string): Promise<void> {
    const record = current(id);
    if (!record) return void queue.delete(id);
    inFlight.add(id);
    try {
      await channel.publish({ ...toWire(record), ageMs: ageOf(id) });
    } catch (error) {
      if (queue.has(id)) setSent(id, false);
      throw error;
    } finally {
      inFlight.delete(id);
    }
    if (isStopped) return;
    if (current(id)?.revision === record.revision) queue.delete(id);
    else retrier.run();
    attempt(() => records.markSent([{ record }]));
    setSent(id, true);
  }

  function nextInTurn(refused: Set<string>): string | undefined {
    const waiting = [...queue].filter(([id]) => !refused.has(id) && !inFlight.has(id));
    return waiting.sort(([, a], [, b]) => a - b)[0]?.[0];
  }

  async function drain(): Promise<void> {
    const refused = new Set<string>();
    for (let id = nextInTurn(refused); id && !isStopped; id = nextInTurn(refused)) {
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

  return {
    backlog,
    find: (id) => current(id)?.data,
    isSent: (id) => !unsent.has(id),

    put(id, version) {
      const held = current(id);
      // Another phone may have closed it (B6).
      const endedAt = version.endedAt ?? held?.data.endedAt;
      const data = alarmSchema.parse({ ...version, endedAt });
      if (!held) unsent.add(id);
      if (unsaved.has(id) || !attempt(() => records.put('alarm', id, data))) {
        const updatedAt = timeAfter(held?.updatedAt, dateMs(clock));
        const revision = (held?.revision ?? 0) + 1;
        const record = { type: 'alarm' as const, id, updatedAt, deleted: false, revision, data };
        unsaved.set(id, [...(unsaved.get(id) ?? []), record]);
      }
      queue.set(id, turnOf(data));
      changed.add(id);
    },

    markSynced(id) {
      if (!unsaved.has(id) && records.find('alarm', id)?.synced) queue.delete(id);
      setSent(id, true);
    },

    flush() {
      saveHeld();
      if (changed.size === 0) return;
      // An alarm that holds does not wait behind a request that hangs.
      for (const id of [...changed].reverse()) {
        if (!inFlight.has(id) && !current(id)?.data.endedAt) publish(id).catch(retrier.run);
      }
      changed.clear();
      retrier.run();
    },

    retry: retrier.run,

    stop() {
      isStopped = true;
      retrier.stop();
    },
  };
}
