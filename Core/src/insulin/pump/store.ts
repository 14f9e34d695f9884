import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Entry } from '../../data/store';
import { ANSWER_TIMEOUT_MS } from '../../devices/patch';
import { createTimer, MINUTE_MS, SECOND_MS, type Live, type Service } from '../../model';
import { allAges } from './dose-age';
import { forgetOldDoses } from './doses';
import { loadState, type Loaded } from './load';
import type { PumpData, PumpOptions, PumpState } from './types';
import { viewPump } from './view';

const RETRY_MS = 5 * SECOND_MS;
/** Ages are read this often, so that a restart of the phone leaves too little to ask about. */
const READ_AGES_MS = 10 * MINUTE_MS;

export interface PumpStore extends PumpData, Service, Pick<Loaded, 'found' | 'formerTag'> {
  readonly state: Live<PumpState>;
  /**
   * The one way to change the pump: applies the change, saves, and then publishes. If saving fails
   * it returns false, and the pump goes on from memory and tries again.
   */
  update(change: () => void): boolean;
  /** Calls `then` once an update makes `test` pass, or the patch has had its time to answer. */
  waitFor(test: () => boolean, then: (passed: boolean) => void): void;
  until(test: () => boolean): Promise<boolean>;
}

interface Wait {
  sinceMs: number;
  test: () => boolean;
  end: () => void;
}

export function openPumpStore(options: PumpOptions): PumpStore {
  const { clock, ages, records, therapy } = options;
  const { saved, found, formerTag, tryWrite } = loadState(options);
  const data = { ...options, saved, found, formerTag };
  const state = createStore(() => viewPump(data));
  const saveTimer = createTimer(clock, () => update(() => undefined));
  const waits = new Set<Wait>();
  let stopped = false;

  /** A record that fails its schema can never be stored, so it is not kept waiting. */
  function writeRecord(record: Entry): void {
    try {
      records.put(record.type, record.id, record.data);
    } catch (error) {
      if (!(error instanceof z.ZodError)) return;
    }
    saved.unsavedRecords = saved.unsavedRecords.filter((other) => other !== record);
  }

  function save(): boolean {
    if (!tryWrite(saved)) return false;
    const queued = saved.unsavedRecords;
    // Writing one record can lead to another update, which writes the rest.
    for (const record of queued) if (saved.unsavedRecords.includes(record)) writeRecord(record);
    // A record left in the saved queue would be written again at the next start, over later edits.
    if (saved.unsavedRecords !== queued) tryWrite(saved);
    return true;
  }

  function tidy(): void {
    // After a restart, only the time up to the last use of `ages` is sure.
    ages.stamp();
    forgetOldDoses(data);
    // Like a bolus, missing history counts for the longest action time that is set meanwhile (C3).
    const since = saved.historyIncomplete;
    if (since) since.actionHours = Math.max(since.actionHours, therapy()?.actionHours ?? 0);
  }

  function update(change: () => void): boolean {
    if (stopped) return false;
    change();
    tidy();
    const isSaved = save();
    if (!isSaved || saved.unsavedRecords.length > 0) saveTimer.restart(RETRY_MS);
    else if (allAges(saved).length > 0) saveTimer.restart(READ_AGES_MS);
    try {
      state.setState(viewPump(store), true);
    } catch (error) {
      // A listener's fault must not hold back a Cancel. The platform reports it and carries on.
      void Promise.reject(error);
    }
    for (const wait of waits) if (wait.test()) wait.end();
    return isSaved;
  }

  function waitFor(test: () => boolean, then: (passed: boolean) => void): void {
    if (test()) return then(true);
    const end = (): void => {
      cancelTimeout();
      if (waits.delete(wait)) then(test());
    };
    const wait = { sinceMs: clock.bootMs(), test, end };
    const cancelTimeout = clock.after(ANSWER_TIMEOUT_MS, end);
    waits.add(wait);
  }

  const store: PumpStore = {
    ...data,
    state,
    update,
    waitFor,
    until: (test) => new Promise((resolve) => waitFor(test, resolve)),
    wake() {
      for (const { sinceMs, end } of waits)
        if (clock.bootMs() - sinceMs >= ANSWER_TIMEOUT_MS) end();
    },
    stop() {
      stopped = true;
      waits.clear();
      saveTimer.stop();
      store.driver?.stop();
    },
  };
  return store;
}
