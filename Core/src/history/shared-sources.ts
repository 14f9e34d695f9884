import { createNanoEvents } from 'nanoevents';
import * as z from 'zod';
import type { Care } from '../alarms/care';
import {
  dateIso,
  dateMs,
  isEditable,
  isSimulated,
  MINUTE_MS,
  recordMs,
  recordSchema,
  stampSchema,
  type Ages,
  type Clock,
  type PatientSummary,
  type RecordType,
  type Status,
  type SyncRecord,
  type Unsubscribe,
} from '../model';
import { BackendError, type Backend } from '../ports';
import { RECORD_TYPES, type RecordStore } from '../data/store';
import { isInSpan } from './trends';
import { fetchSpan } from './slice';
import type { Source } from './source';

/** Enough for the 24-hour view of a five-minute sensor with its basal, and its look back. */
const CACHED_RECORDS = 600;
/** About a year's. A removal is listed long after its record, so these are fetched apart. */
const FETCHED_DEVICES = 150;

const cacheSchema = z.object({
  version: z.literal(1),
  patients: z.array(
    z.object({
      id: z.string(),
      /** Release 0.2.0 stored this in place of `fetched`. */
      fetchedAtMs: z.number().optional(),
      fetched: stampSchema.optional(),
      /** Absent when these are all the patient's records. */
      fromMs: z.number().optional(),
      /** Newest first. */
      records: z.array(recordSchema),
    }),
  ),
});
type Cached = z.infer<typeof cacheSchema>['patients'][number];

interface Options {
  clock: Clock;
  ages: Ages;
  records: RecordStore;
  backend: Backend;
  care: Pick<Care, 'state' | 'statusOf' | 'accessRemoved'>;
}

/** The readings on the caregiver's Home that are newer than these records. */
function readingsAfter(
  clock: Clock,
  known: readonly SyncRecord[],
  fetchedMs = -Infinity,
  { trace = [], simulated }: Partial<Status> = {},
): SyncRecord[] {
  // Dates from a clock that is behind would otherwise let a reading in twice.
  const knownToMs = known
    .filter(({ type }) => type === 'glucose')
    .reduce((toMs, one) => Math.max(toMs, recordMs(one), fetchedMs - MINUTE_MS), -Infinity);
  return trace
    .filter(({ ageMs }) => dateMs(clock, ageMs) > knownToMs + MINUTE_MS / 2)
    .map(({ ageMs, valueMgdl }) => {
      const takenAt = dateIso(clock, ageMs);
      // Trends reads only the value and the time.
      const data = { valueMgdl, takenAt, simulated, source: 'sensor', trend: 'flat' } as const;
      return { type: 'glucose', id: takenAt, updatedAt: takenAt, deleted: false, data };
    });
}

/** A caregiver's sources. Each patient's newest records are kept for as long as they share. */
export function createSharedSources({ clock, ages, records, backend, care }: Options): {
  sourceOf(types: readonly RecordType[], patientId: string): Source;
  stop: Unsubscribe;
} {
  const slot = records.slot('shared-history', cacheSchema);
  let cache = slot.read()?.patients ?? [];
  for (const one of cache) one.fetched ??= ages.stampByDate(one.fetchedAtMs ?? 0);
  const devices = new Map<string, SyncRecord[]>();
  /** Its events are named by patient id. */
  const changes = createNanoEvents<Record<string, () => void>>();
  /** Patients whose last fetch failed. */
  const unanswered = new Set<string>();
  /** Patients being fetched, and whether there was more news of them meanwhile. */
  const fetching = new Map<string, { again: boolean }>();
  let stopped = false;

  const summaryOf = (patientId: string): PatientSummary | undefined =>
    care.state.getState().patients.find(({ id }) => id === patientId);

  function saveCache(patients: Cached[]): void {
    cache = patients;
    // The store reports a failing write itself, and the next start wipes or fetches again.
    slot.tryWrite({ version: 1, patients });
  }

  function wipeRevoked(): void {
    for (const id of devices.keys()) if (!summaryOf(id)) devices.delete(id);
    const shared = cache.filter(({ id }) => summaryOf(id));
    if (shared.length < cache.length) saveCache(shared);
  }

  function requestFor(patientId: string): Source['request'] {
    return (query) =>
      backend.history(patientId, query).catch((error: unknown) => {
        const forbidden = error instanceof BackendError && error.failure === 'forbidden';
        if (forbidden && !stopped && summaryOf(patientId)) care.accessRemoved(patientId);
        throw error;
      });
  }

  async function refresh(id: string): Promise<void> {
    const running = fetching.get(id);
    if (running) running.again = true;
    if (running || stopped || !summaryOf(id)) return;
    const run = { again: false };
    fetching.set(id, run);
    const everything = { fromMs: -Infinity, toMs: Infinity };
    const server = { request: requestFor(id), types: RECORD_TYPES };
    const [newest, paired] = await Promise.all([
      fetchSpan(server, everything, CACHED_RECORDS),
      server.request({ types: ['device'], limit: FETCHED_DEVICES }),
    ]).catch(() => []);
    fetching.delete(id);
    // An answer that arrives after a revocation must not bring the records back.
    if (stopped || !summaryOf(id)) return;
    if (newest && paired) {
      devices.set(id, paired.records);
      unanswered.delete(id);
      const fromMs = Number.isFinite(newest.fromMs) ? newest.fromMs : undefined;
      const others = cache.filter((cached) => cached.id !== id);
      saveCache([...others, { id, fetched: ages.stamp(), fromMs, records: newest.records }]);
    } else {
      unanswered.add(id);
    }
    changes.emit(id);
    if (run.again) await refresh(id);
  }

  wipeRevoked();
  const unsubscribe = care.state.subscribe((_now, before) => {
    wipeRevoked();
    for (const [patientId, listeners] of Object.entries(changes.events)) {
      if (!listeners?.length) continue;
      const was = before.patients.find(({ id }) => id === patientId);
      if (JSON.stringify(was) === JSON.stringify(summaryOf(patientId))) continue;
      changes.emit(patientId);
      void refresh(patientId);
    }
  });

  function sourceOf(types: readonly RecordType[], patientId: string): Source {
    const cached = (): Cached | undefined => cache.find(({ id }) => id === patientId);
    const held = (): SyncRecord[] =>
      cached()?.records.filter(({ type }) => types.includes(type)) ?? [];
    function fetchedMs(): number | undefined {
      const fetched = cached()?.fetched;
      return fetched && dateMs(clock, ages.of(fetched).mostMs);
    }
    return {
      types,
      completeFromMs: () => (cached() ? (cached()?.fromMs ?? -Infinity) : Infinity),
      between: (span) => held().filter((each) => isInSpan(recordMs(each), span)),
      newest: (toMs) => held().filter((each) => recordMs(each) < toMs),
      allOf: (type) =>
        (type === 'device' && devices.get(patientId)) ||
        (cached()?.records.filter((each) => each.type === type) ?? []),
      knownSince: (known) => readingsAfter(clock, known, fetchedMs(), care.statusOf(patientId)),
      counts: (record) => !(summaryOf(patientId)?.realAccount && isSimulated(record)),
      overrides: ({ type, id }) => isEditable(type) && held().some((each) => each.id === id),
      request: requestFor(patientId),
      target: () => care.statusOf(patientId)?.target,
      status: () => ({
        fetched: cached()?.fetched,
        missingAfterMs: unanswered.has(patientId) ? fetchedMs() : undefined,
        accessRemoved: !summaryOf(patientId),
      }),
      subscribe: (listener) => changes.on(patientId, listener),
      refresh: () => void refresh(patientId),
    };
  }

  return {
    sourceOf,
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}
