import {
  BackendError,
  bootLogSchema,
  createHistory,
  openAges,
  openRecordStore,
  recordMs,
  toIso,
  watchRealAccount,
  type Backend,
  type CareState,
  type Feed,
  type HistoryQuery,
  type SettingsState,
  type Storage,
  type SyncRecord,
  type SyncState,
} from '@companion/core';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage, createVirtualTime, offlineBackend } from '../../src/testing';

export const PATIENT = { id: 'patient', displayName: 'Test patient', monitoring: 'on' } as const;

export function reading(id: string, atMs: number, valueMgdl = 100): SyncRecord {
  const data = { valueMgdl, trend: 'flat', source: 'sensor', takenAt: toIso(atMs) } as const;
  return { type: 'glucose', id, updatedAt: toIso(atMs), deleted: false, data };
}

export function carbs(id: string, atMs: number, grams: number): SyncRecord {
  const data = { grams, takenAt: toIso(atMs) };
  return { type: 'carb', id, updatedAt: toIso(atMs), deleted: false, data };
}

/** The real store and history over the history route alone, with the states that they watch. */
export function createRig(storage: Storage = createMemoryStorage()) {
  const time = createVirtualTime();
  const { clock } = time;
  const server = { records: [] as SyncRecord[], failure: '', delayMs: 10, requests: 0 };

  function page({ from, to, types, cursor = '0', limit = 500 }: HistoryQuery) {
    const matches = server.records
      .filter((record) => !types || types.includes(record.type))
      .filter((record) => !from || recordMs(record) >= Date.parse(from))
      .filter((record) => !to || recordMs(record) < Date.parse(to))
      .sort((one, other) => recordMs(other) - recordMs(one));
    const end = Number(cursor) + Math.min(limit, 700);
    return {
      records: matches.slice(Number(cursor), end),
      cursor: String(end),
      more: end < matches.length,
    };
  }

  const backend: Backend = {
    ...offlineBackend,
    async history(_patientId, query) {
      server.requests += 1;
      if (server.failure) throw new BackendError(server.failure as 'forbidden', 'Refused');
      const answer = page(query);
      await new Promise<void>((resolve) => clock.after(server.delayMs, resolve));
      return answer;
    },
  };
  const sync = { state: createStore<SyncState>(() => ({ offline: false, unsynced: 0 })) };
  const settings = {
    state: createStore<SettingsState>(() => ({ glucoseUnit: 'mg/dL', changedElsewhere: [] })),
  };
  const careState = createStore<CareState>(() => ({ patients: [PATIENT], removed: [] }));
  const care = {
    state: careState,
    statusOf: () => careState.getState().patients[0]?.status,
    accessRemoved: () => careState.setState({ patients: [], removed: [PATIENT] }),
  };

  function start(role: 'patient' | 'caregiver') {
    const records = openRecordStore({ storage, clock, userId: role });
    const realAccount = watchRealAccount(records);
    const ages = openAges(clock, records.slot('boots', bootLogSchema));
    const parts = {
      user: { id: role },
      clock,
      ages,
      records,
      realAccount,
      settings,
      sync,
      backend,
    };
    return { records, history: createHistory(role === 'patient' ? parts : { ...parts, care }) };
  }

  const settle = () => time.advance(1000);

  /** Every event that shows while scrolling to the end, and the most that were held at once. */
  async function scrollToEnd(feed: Feed) {
    const ids: string[] = [];
    let mostHeld = 0;
    for (;;) {
      await settle();
      const { events, hasOlder } = feed.state.getState();
      const shown = events.map(({ id }) => id);
      ids.push(...shown.slice(shown.indexOf(ids.at(-1)!) + 1));
      mostHeld = Math.max(mostHeld, shown.length);
      if (!hasOlder) return { ids, mostHeld };
      const reader = events.at(-150);
      feed.older(reader ? recordMs(reader) : Infinity);
    }
  }

  return { time, nowMs: clock.wallMs(), server, sync, care, storage, start, settle, scrollToEnd };
}
