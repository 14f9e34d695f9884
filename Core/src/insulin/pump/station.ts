import { hexToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';
import type { Clock, Live, Outcome, Random } from '../../model';
import { openPatchDriver, type PatchDriver, type PatchHalt } from '../../devices/patch';
import type { Radio } from '../../ports';
import type { RecordStore } from '../../data/store';
import type { PatchNow } from './basal-checks';
import type { PumpContext } from './context';
import { createDeadlines, type Deadlines } from './deadlines';
import { draft, openBolus, type BoundPatch, type Journal } from './journal';
import { openKeeper, type Keeper } from './keeper';
import { applyReport } from './reports';
import type { PumpState } from './types';
import { deviceRecord, viewPatch, viewPump } from './view';

export interface StationOptions {
  clock: Clock;
  random: Random;
  radio: Radio;
  records: RecordStore;
}

/** Joins the journal to the driver: reports change the journal, which is saved and then shown. */
export interface Station extends PumpContext {
  readonly state: Live<PumpState>;
  readonly deadlines: Deadlines;
  readonly found: Keeper['found'];
  driver?: PatchDriver;
  /** The patch is being removed, so each read carries a stop. */
  stopping: boolean;
  now(): PatchNow | undefined;
  /** Connects to the journal's patch, if there is one, and lets go of any other. */
  connect(): void;
  /** Saves without showing. False if the journal could not be saved. */
  save(): boolean;
  /** Saves, and shows the change whether or not it was saved. */
  commit(): boolean;
  outcomeOf(commandId: number): Promise<Outcome>;
  /** Resolves true once the state passes the test, or false when the patch has had its time. */
  until(test: () => boolean): Promise<boolean>;
  stop(): void;
}

function cancels(journal: Journal): PatchHalt[] {
  return [openBolus(journal), journal.patch?.temp].flatMap((running) =>
    running?.cancel && running.commandId ? [{ kind: 'cancel', id: running.commandId }] : [],
  );
}

export function openStation(options: StationOptions): Station {
  const { clock, random, records } = options;
  const keeper = openKeeper(clock, random, records);
  const { journal, ages, found } = keeper;
  const deadlines = createDeadlines(clock);
  const waiters = new Map<number, (outcome: Outcome) => void>();
  const context: PumpContext = {
    clock,
    records,
    journal,
    ages,
    settle(commandId, outcome) {
      waiters.get(commandId)?.(outcome);
      waiters.delete(commandId);
    },
  };
  const state = createStore(() => viewPump(context, 'connecting'));
  let lastDevice = '';
  let stopped = false;

  /** Whole units only, or every pulse would make a record to sync. */
  function draftDevice(patch: BoundPatch): void {
    const link = station.driver?.linkState() ?? 'connecting';
    if (link === 'connecting' && lastDevice) return;
    const data = deviceRecord(viewPatch(patch, link));
    const gist = `${data.state} ${data.expiresAt} ${Math.floor(data.reservoirUnits ?? 0)}`;
    if (gist !== lastDevice) draft(journal, { type: 'device', id: patch.deviceId, data });
    lastDevice = gist;
  }

  function commit(): boolean {
    if (stopped) return false;
    if (journal.patch) draftDevice(journal.patch);
    const saved = keeper.save();
    state.setState(viewPump(context, station.driver?.linkState() ?? 'connecting'), true);
    return saved;
  }

  function drive(patch: BoundPatch): PatchDriver {
    const driver = openPatchDriver({
      ...options,
      address: patch.address,
      key: hexToBytes(patch.key),
      historyFrom: () => patch.eventsRead,
      barThrough: () =>
        Math.max(0, ...patch.commands.filter((open) => open.overdue).map(({ id }) => id)),
      halts: () => (station.stopping ? [{ kind: 'stop' }] : cancels(journal)),
      onReport: (report, roundTripMs) =>
        applyReport(context, patch, report, { patchClockMs: driver.patchClockMs(), roundTripMs }),
      onChange: commit,
    });
    return driver;
  }

  const station: Station = {
    ...context,
    state,
    deadlines,
    found,
    stopping: false,
    save: keeper.save,
    commit,

    now() {
      const { patch } = journal;
      if (!patch) return undefined;
      const { driver } = station;
      return {
        patch,
        clockMs:
          driver?.linkState() === 'connected'
            ? driver.patchClockMs()
            : clock.wallMs() - patch.zeroAtMs,
      };
    },

    connect() {
      const previous = station.driver;
      station.driver = undefined;
      station.stopping = false;
      lastDevice = '';
      previous?.stop();
      station.driver = journal.patch && drive(journal.patch);
    },

    outcomeOf: (commandId) => new Promise((resolve) => waiters.set(commandId, resolve)),

    until: (test) =>
      new Promise((resolve) => {
        if (test()) return resolve(true);
        const finish = (passed: boolean): void => {
          unsubscribe();
          resolve(passed);
        };
        const unsubscribe = state.subscribe(() => test() && finish(true));
        deadlines.start(() => finish(false));
      }),

    stop() {
      stopped = true;
      deadlines.stop();
      keeper.stop();
      station.driver?.stop();
    },
  };
  return station;
}
