import { createStore } from 'zustand/vanilla';
import {
  createTimer,
  dateMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type AccountVersion,
  type Clock,
  type Service,
  type SyncRecord,
  type User,
} from '../../model';
import { BackendError, type AlertChannel, type Backend } from '../../ports';
import { checkClocks } from '../clock-check';
import type { Settings } from '../settings';
import type { RecordStore } from '../store';
import { downloadPage } from './download';
import { openPosition } from './position';
import type { Sender, Sync, SyncState } from './types';
import { isProgress, nextBatch, receiptsFor } from './upload';

interface SyncOptions {
  user: User;
  clock: Clock;
  records: RecordStore;
  settings: Settings;
  backend: Backend;
  /** Without it, sync asks the server for changes every minute. */
  channel?: Pick<AlertChannel, 'onAccountVersion'>;
  /** This phone has not held the account before. */
  restore?: boolean;
  /** Absent for a caregiver. */
  sender?: Sender;
}

/** In order of urgency. After each request the most urgent job that is due goes next. */
const JOBS = ['upload', 'report', 'settings', 'download', 'downloadIfBehind'] as const;
type Job = (typeof JOBS)[number];
const EVERYTHING: Job[] = ['upload', 'report', 'settings', 'download'];

const EDIT_MS = 250;
const PROGRESS_MS = 10 * SECOND_MS;
/** With a request that hangs until its time-out, this still syncs within 30 s of a network's return. */
const RETRY_MS = 12 * SECOND_MS;
const POLL_MS = MINUTE_MS;
/** The channel repeats the account's version with each heartbeat, so this is three missed ones. */
const TOLD_WITHIN_MS = 30 * SECOND_MS;
/** Even while the server tells of changes, this long without a reply calls for a check. */
const ASK_AFTER_MS = HOUR_MS;

export function createSync(options: SyncOptions): Sync & Service {
  const { user, clock, records, settings, backend, channel, sender } = options;
  const isPatient = user.role === 'patient';
  const position = openPosition(records, { isPatient, isNewPhone: options.restore === true });
  const clocks = checkClocks(clock, backend);

  function snapshot(offline: boolean, failed: boolean): SyncState {
    const { lastSyncAtMs, restore } = position.get();
    const restoring = restore && { records: restore.records, ...(failed && { failed }) };
    const clockIsWrong = clocks.isWrong() || undefined;
    return { offline, lastSyncAtMs, unsynced: records.outboxSize(), restoring, clockIsWrong };
  }
  const state = createStore(() => snapshot(false, false));
  const due = new Set<Job>();
  let running: Promise<void> | undefined;
  let hasFailed = false;
  let stopped = false;
  let refetchedAfter = 0;
  let told: { version: AccountVersion; bootMs: number } | undefined;
  const startedBootMs = clock.bootMs();
  let repliedBootMs = startedBootMs;
  let pushes = 0;

  function publish(offline = state.getState().offline): void {
    state.setState(snapshot(offline, hasFailed));
  }

  /** A reply that arrives after `stop` must not write to a store that another engine now holds. */
  async function unlessStopped<T>(request: Promise<T>): Promise<T> {
    const reply = await request;
    if (stopped) throw new Error('Sync has stopped.');
    repliedBootMs = clock.bootMs();
    return reply;
  }

  /** The server may hold a good copy of whatever was set aside here. */
  const needsRefetch = (): boolean =>
    records.health.getState().setAside > refetchedAfter && !position.get().restore;

  async function push(batch: SyncRecord[]): Promise<void> {
    due.delete('report');
    const hasBacklog = records.outboxSize() > batch.length;
    const { cursor, mark, restore } = position.get();
    const aged = batch.map((record) => ({ ...record, ageMs: sender?.ageOf(record) }));
    const order = { run: startedBootMs, number: ++pushes };
    const report = sender && { ...sender.dosingPhone.report(), status: sender.status(), order };
    const reply = await unlessStopped(backend.push(aged, { cursor, mark }, report));
    sender?.dosingPhone.take(reply.claim);
    position.takeMark(reply);
    const receipts = receiptsFor(batch, reply);
    records.markSent(receipts);
    if (reply.restarted) add(EVERYTHING);
    if (hasBacklog && receipts.length > 0) due.add('upload');
    if (reply.cursor !== undefined && !restore) position.update({ cursor: reply.cursor });
    else if (reply.mark !== undefined) due.add('download');
  }

  /** Each makes one request, and adds whatever job its reply calls for. */
  const jobs: Record<Job, () => Promise<void> | void> = {
    async upload() {
      const batch = nextBatch(records);
      if (batch.length > 0) await push(batch);
    },
    report: () => sender && push(nextBatch(records)),
    async settings() {
      settings.merge(await unlessStopped(backend.getSettings()));
      const edit = settings.unsent();
      if (edit) settings.merge(await unlessStopped(backend.putSettings(edit)), edit);
    },
    async download() {
      const { setAside } = records.health.getState();
      const refetches = needsRefetch();
      const from = refetches ? { ...position.get(), cursor: '' } : position.get();
      const page = await unlessStopped(downloadPage(from, backend, user.id));
      // Before the merge, so that a backup's older versions do not replace this phone's.
      position.takeMark(page);
      if (page.restarted) add(EVERYTHING);
      records.merge(page.records);
      if (refetches) refetchedAfter = setAside;
      position.update(page.next);
      if (page.more) due.add('download');
    },
    // Decided only now, since the change that the server told of may be this phone's own upload.
    downloadIfBehind() {
      if (told?.version.mark !== position.get().mark) due.add('download');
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
        await jobs[job]();
        hasReached = true;
        if (job === 'download') hasFailed = false;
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
    const hadFailed = hasFailed;
    hasFailed = failed.size > 0;
    if (hasFailed) timers.retry.start(RETRY_MS);
    else position.update({ lastSyncAtMs: dateMs(clock) });
    if (!offline || !state.getState().offline || !hadFailed) publish(offline);
    if (!offline) timers.poll.start(POLL_MS);
  }

  function add(wanted: readonly Job[]): void {
    for (const job of wanted) if (isPatient || job === 'settings') due.add(job);
  }

  function run(wanted: readonly Job[]): Promise<void> {
    add(wanted);
    if (settings.unsent()) due.add('settings');
    if (stopped || due.size === 0) return running ?? Promise.resolve();
    return (running ??= Promise.resolve().then(work));
  }

  /** Asks for everything, unless the server is telling of changes itself. */
  function catchUp(): void {
    if (clocks.isWrong() !== !!state.getState().clockIsWrong) publish();
    const isTold = told && clock.bootMs() - told.bootMs <= TOLD_WITHIN_MS;
    const isDue = clock.bootMs() - repliedBootMs >= ASK_AFTER_MS;
    if (!isTold || isDue || hasFailed || needsRefetch()) return void run(EVERYTHING);
    timers.poll.start(POLL_MS);
    if (records.outboxSize() > 0) void run(['upload']);
    else if (!running) position.update({ lastSyncAtMs: dateMs(clock) });
  }

  /** The server tells of changes made elsewhere, so that an idle phone need not ask. */
  function hear(version: AccountVersion | undefined): void {
    const before = told?.version;
    told = version && { version, bootMs: clock.bootMs() };
    sender?.dosingPhone.take(version?.claim);
    if (!version !== !before) void run(EVERYTHING);
    if (!version || !before) return;
    if (version.mark !== before.mark) void run(['downloadIfBehind']);
    if (version.settings !== before.settings) void run(['settings']);
  }

  function publishStatus(): void {
    due.add('report');
    // While requests fail, the next retry takes it.
    if (!hasFailed) timers.edit.start(EDIT_MS);
  }

  const timers = {
    edit: createTimer(clock, () => run(['upload'])),
    progress: createTimer(clock, () => run(['upload'])),
    retry: createTimer(clock, () => run(EVERYTHING)),
    poll: createTimer(clock, catchUp),
  };
  const subscriptions = [
    channel?.onAccountVersion?.(hear),
    clocks.stop,
    sender?.dosingPhone.state.subscribe(publishStatus),
    records.subscribe((changes) => {
      publish();
      const own = changes.filter((change) => change.origin !== 'server');
      if (own.length === 0) return;
      if (own.every(isProgress)) timers.progress.start(PROGRESS_MS);
      else timers.edit.start(EDIT_MS);
    }),
    settings.state.subscribe(() => {
      if (settings.unsent()) timers.edit.start(EDIT_MS);
    }),
  ];
  void run(EVERYTHING);

  return {
    state,
    now: () => run(EVERYTHING),
    publishStatus,
    wake() {
      // A request that is under way may have left before the network came back.
      void running?.then(() => hasFailed && catchUp());
      catchUp();
    },
    stop() {
      stopped = true;
      for (const unsubscribe of subscriptions) unsubscribe?.();
      for (const timer of Object.values(timers)) timer.stop();
    },
  };
}
