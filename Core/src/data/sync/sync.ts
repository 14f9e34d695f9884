import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  MINUTE_MS,
  SECOND_MS,
  type Clock,
  type Service,
  type Unsubscribe,
  type User,
} from '../../model';
import { BackendError, type Backend } from '../../ports';
import type { Settings } from '../settings';
import { attempt, type RecordStore } from '../store';
import { downloadPage, NEW_PHONE, positionSchema } from './download';
import type { Sync, SyncState } from './types';
import { isProgress, uploadBatch } from './upload';

interface SyncOptions {
  user: User;
  clock: Clock;
  records: RecordStore;
  settings: Settings;
  backend: Backend;
  /** This phone has not held the account before. */
  restore?: boolean;
}

const savedSchema = positionSchema.extend({ lastSyncAtMs: z.number().optional() });
type Saved = z.infer<typeof savedSchema>;

/** In order of urgency. After each request the most urgent job that is due goes next. */
const JOBS = ['upload', 'settings', 'download'] as const;
type Job = (typeof JOBS)[number];

/** How long each cause waits, and what it then runs. */
const TRIGGERS = {
  news: [250, ['upload']],
  progress: [10 * SECOND_MS, ['upload']],
  // With a request that hangs until its time-out, this still syncs within 30 s of a network's return.
  retry: [12 * SECOND_MS, JOBS],
  poll: [MINUTE_MS, JOBS],
} as const;
type Trigger = keyof typeof TRIGGERS;

export function createSync(options: SyncOptions): Sync & Service {
  const { user, clock, records, settings, backend } = options;
  const isPatient = user.role === 'patient';
  const slot = records.slot('sync', savedSchema);
  const stored = slot.read();
  const startsRestore = isPatient && !stored && (options.restore === true || slot.wasDamaged());
  let saved: Saved = stored ?? (startsRestore ? NEW_PHONE : { cursor: '' });
  if (startsRestore) attempt(() => slot.write(saved));

  const snapshot = (offline: boolean): SyncState => ({
    offline,
    lastSyncAtMs: saved.lastSyncAtMs,
    unsynced: records.outboxSize(),
    restoring: saved.restore && {
      records: saved.restore.records,
      ...(offline && { failed: true }),
    },
  });
  const state = createStore(() => snapshot(false));
  const due = new Set<Job>();
  const timers = new Map<Trigger, Unsubscribe>();
  let running: Promise<void> | undefined;
  let stopped = false;
  let refetchedAfter = 0;

  function publish(offline = state.getState().offline): void {
    state.setState(snapshot(offline));
  }

  /** A reply that arrives after `stop` must not write to a store that another engine now holds. */
  async function unlessStopped<T>(request: Promise<T>): Promise<T> {
    const reply = await request;
    if (stopped) throw new Error('Sync has stopped.');
    return reply;
  }

  /** Each resolves to whether it has more to do. */
  const steps: Record<Job, () => Promise<boolean>> = {
    upload: () => uploadBatch(records, (batch) => unlessStopped(backend.push(batch))),
    async settings() {
      settings.merge(await unlessStopped(backend.getSettings()));
      const edit = settings.unsent();
      if (edit) settings.merge(await unlessStopped(backend.putSettings(edit)), edit);
      return false;
    },
    async download() {
      // The server may hold a good copy of whatever was set aside here.
      const { setAside } = records.health.getState();
      const from = setAside > refetchedAfter && !saved.restore ? { cursor: '' } : saved;
      const page = await unlessStopped(downloadPage(from, backend, user.id));
      if (page.restarted) {
        // Before the merge, so that the backup's older versions do not replace this phone's.
        records.markAllUnsynced();
        due.add('upload');
      }
      records.merge(page.records);
      if (from !== saved) refetchedAfter = setAside;
      saved = { ...page.position, lastSyncAtMs: saved.lastSyncAtMs };
      if (page.more) attempt(() => slot.write(saved));
      return page.more;
    },
  };

  async function work(): Promise<void> {
    const failed = new Set<Job>();
    let offline = false;
    let hasReached = false;
    // While offline, the smallest request goes first, so that no batch is built in vain.
    let job = state.getState().offline ? 'settings' : JOBS.find((name) => due.has(name));
    for (; job && !stopped; job = JOBS.find((name) => due.has(name) && !failed.has(name))) {
      due.delete(job);
      try {
        if (await steps[job]()) due.add(job);
        hasReached = true;
        if (job !== 'settings') publish(offline);
      } catch (error) {
        due.add(job);
        failed.add(job);
        if (!(error instanceof BackendError)) continue;
        offline = true;
        // Once the server has answered, one job's trouble must not hold up the others.
        if (!hasReached && error.failure !== 'refused') break;
      }
    }
    running = undefined;
    if (stopped) return;
    if (failed.size > 0) schedule('retry');
    else {
      saved = { ...saved, lastSyncAtMs: clock.wallMs() };
      attempt(() => slot.write(saved));
    }
    if (!offline || !state.getState().offline) publish(offline);
    if (!offline) schedule('poll');
  }

  function run(jobs: readonly Job[]): Promise<void> {
    for (const job of jobs) if (isPatient || job === 'settings') due.add(job);
    if (settings.unsent()) due.add('settings');
    if (stopped || due.size === 0) return running ?? Promise.resolve();
    return (running ??= Promise.resolve().then(work));
  }

  /** One timer for each cause: asking again while it runs neither doubles nor postpones it. */
  function schedule(trigger: Trigger): void {
    if (stopped || timers.has(trigger)) return;
    const [delayMs, jobs] = TRIGGERS[trigger];
    const cancel = clock.after(delayMs, () => {
      timers.delete(trigger);
      void run(jobs);
    });
    timers.set(trigger, cancel);
  }

  const subscriptions = [
    records.subscribe((changes) => {
      publish();
      const own = changes.filter((change) => change.origin === 'local');
      if (own.length > 0) schedule(own.every(isProgress) ? 'progress' : 'news');
    }),
    settings.state.subscribe(() => {
      if (settings.unsent()) schedule('news');
    }),
  ];
  void run(JOBS);

  return {
    state,
    now: () => run(JOBS),
    wake: () => void run(JOBS),
    stop() {
      stopped = true;
      for (const end of [...subscriptions, ...timers.values()]) end();
    },
  };
}
