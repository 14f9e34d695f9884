import { createNanoEvents } from 'nanoevents';
import {
  isSimulatedSerial,
  MINUTE_MS,
  SECOND_MS,
  type DataOf,
  type Service,
  type Unsubscribe,
} from '../../model';
import type { Backend } from '../../ports';
import { allAges, proveAges, unprovenMs } from './ages';
import { highestRateUph, type PatchNow } from './basal-checks';
import { openSpan } from './basal-records';
import { bindPatch, type BindingOptions, type PatchTimeListener } from './binding';
import { bolusBlock, doseRefusal, type Conditions } from './blocks';
import { endBolus, setBolusStatus } from './commands';
import {
  asRecent,
  confirmAge,
  doseToAskAbout,
  insulinDoses,
  insulinOnBoard,
  savedDoses,
} from './doses';
import { openGate, type Gate } from './gate';
import {
  concernsPump,
  isHistoryIncomplete,
  markHistoryIncomplete,
  noteRecord,
  noteStoredRecords,
  patchElsewhere,
} from './from-records';
import type { PumpRefusal } from './refusals';
import { openBolus, type AgedDose } from './saved-state';
import { openPumpStore, type PumpData } from './store';
import type { BolusBlock, CancelState, InsulinDose, Pump, RecentDose } from './types';
import { viewPump } from './view';

const SAME_SKEW_MS = 2 * MINUTE_MS;

export interface PumpOptions extends BindingOptions, Pick<PumpData, 'realAccount' | 'therapy'> {
  backend: Pick<Backend, 'onServerTime'>;
  /** A new phone is still fetching the account's history. */
  isRestoring: () => boolean;
}

/** The pump as the calculator, basal and alarms see it. Screens get only `Pump`. */
export interface PumpCore extends Pump, Service {
  readonly gate: Gate;
  block(): BolusBlock | undefined;
  doseRefusal(doseU: number): PumpRefusal | undefined;
  doses(): InsulinDose[];
  /** The dose about which to ask whether it really was `ageMs` ago (C4). */
  doseAgeQuestion(): RecentDose | undefined;
  confirmDoseAge(): void;
  /** Recent boluses may be missing from this phone. */
  isHistoryIncomplete(): boolean;
  now(): PatchNow | undefined;
  /** Basal that has no record yet: up to now or, out of reach, up to the patch's last report. */
  openBasalSpan(): DataOf<'basalSpan'> | undefined;
  /** The patch's clock at each report, which can prove the age of a reading too (C6). */
  onPatchTime(listener: PatchTimeListener): Unsubscribe;
  highestRateUph(): number;
  cancelTemp(): void;
  dismissBasalOutcome(): void;
}

export function createPump(options: PumpOptions): PumpCore {
  const { clock, records, realAccount, therapy, radio } = options;
  const pump = openPumpStore(options, viewPump);
  const { saved, state, found } = pump;
  const events = createNanoEvents<{ time: PatchTimeListener }>();
  const latestCancel = new WeakMap<object, object>();
  let serverAheadMs: number | undefined;

  const actionHours = (): number => therapy()?.actionHours ?? 0;
  const isConnected = (): boolean => pump.driver?.linkState() === 'connected';

  function conditions(): Conditions {
    const isSimulated = isSimulatedSerial(saved.patch?.serial ?? '');
    const simulatorBarred = isSimulated && realAccount.state.getState();
    return {
      ...state.getState(),
      therapy: therapy(),
      radio: radio.state.getState(),
      simulatorBarred,
    };
  }

  function now(): PatchNow | undefined {
    const { patch } = saved;
    const clockMs = isConnected() ? pump.driver?.patchClockMs() : undefined;
    return patch && { patch, clockMs: clockMs ?? clock.wallMs() - patch.zeroAtMs };
  }

  function doses(): AgedDose[] {
    const isReal = realAccount.state.getState();
    return savedDoses(saved, pump.tick()).filter(({ simulated }) => !(isReal && simulated));
  }

  function askedDose(): AgedDose | undefined {
    const patchId = isConnected() ? saved.patch?.deviceId : undefined;
    return doseToAskAbout(doses(), { nowMs: pump.tick(), actionHours: actionHours(), patchId });
  }

  /** The driver repeats it until it takes effect, whether or not it could be saved (D7). */
  function cancel(running: { cancel?: CancelState } | undefined): void {
    if (!running) return;
    const request = {};
    latestCancel.set(running, request);
    pump.update(() => (running.cancel = 'asked'));
    pump.driver?.check();
    const isRunning = (): boolean => running === openBolus(saved) || running === saved.patch?.temp;
    pump.waitFor(
      () => !isRunning() || latestCancel.get(running) !== request,
      (answered) => answered || pump.update(() => (running.cancel = 'unanswered')),
    );
  }

  pump.update((nowMs) => {
    if (found === 'keyLost') saved.keyLostFor = patchElsewhere(pump)?.id;
    if (found === 'damaged' || found === 'keyLost') markHistoryIncomplete(pump);
    if (found === 'absent' && options.isRestoring()) markHistoryIncomplete(pump, true);
    noteStoredRecords(pump, nowMs, found === 'whole');
    // Nobody knows how long the last run of the app had been waiting (D4).
    const bolus = openBolus(saved);
    if (bolus && !saved.patch) endBolus(saved, bolus, { kind: 'outcomeUnknown' });
    if (bolus?.status.kind === 'pending') setBolusStatus(saved, bolus, { kind: 'unconfirmed' });
    for (const command of saved.patch?.commands ?? []) command.status = 'unconfirmed';
    for (const running of [bolus, saved.patch?.temp]) if (running) running.cancel &&= 'unanswered';
  });
  const binding = bindPatch(pump, options, (...reading) => events.emit('time', ...reading));
  if (openBolus(saved)?.cancel ?? saved.patch?.temp?.cancel) pump.driver?.check();

  const subscriptions = [
    options.backend.onServerTime((serverMs, roundTripMs) => {
      serverAheadMs = serverMs - clock.monotonicMs();
      // The server's clock can be set wrongly too. It counts as one clock only while its difference
      // from the phone's stays the same. Its time comes in whole seconds.
      const name = `server ${Math.round((serverMs - clock.wallMs()) / SAME_SKEW_MS)}`;
      const delayMs = roundTripMs + SECOND_MS;
      const nowMs = pump.tick();
      const isNews = allAges(saved).some(
        (age) => !(name in age.origins) || unprovenMs(age, nowMs) > SECOND_MS,
      );
      const reading = { clock: name, readingMs: serverMs, delayMs };
      if (isNews) pump.update(() => proveAges(saved, nowMs, reading));
    }),
    records.subscribe((changes) => {
      const relevant = changes.filter((change) => concernsPump(pump, change));
      if (relevant.length === 0) return;
      pump.update((nowMs) => {
        const serverNowMs =
          serverAheadMs === undefined ? nowMs : clock.monotonicMs() + serverAheadMs;
        for (const { record, origin } of relevant) {
          noteRecord(pump, record, nowMs, origin === 'server' ? serverNowMs : nowMs);
        }
      });
      // The patch's clock can prove the age of a new dose only from its next answer on.
      const patchId = saved.patch?.deviceId ?? '';
      if (saved.otherDoses.some(({ age }) => !(patchId in age.origins))) pump.driver?.poll();
    }),
  ];

  return {
    ...binding,
    state,
    now,
    gate: openGate(pump, conditions),
    block: () => bolusBlock(conditions()),
    doseRefusal: (doseU) => doseRefusal(conditions(), doseU),
    doses: () => insulinDoses(doses()),
    insulinOnBoard: () => insulinOnBoard(doses(), actionHours()),
    lastDose: () => asRecent(doses()[0], clock.wallMs()),
    onPatchTime: (listener) => events.on('time', listener),
    refresh: () => pump.driver?.check(),
    cancelBolus: () => cancel(openBolus(saved)),
    cancelTemp: () => cancel(saved.patch?.temp),
    doseAgeQuestion: () => asRecent(askedDose(), clock.wallMs()),

    confirmDoseAge() {
      const asked = askedDose();
      if (asked) pump.update((nowMs) => confirmAge(saved, nowMs, asked));
    },

    isHistoryIncomplete() {
      pump.tick();
      return options.isRestoring() || isHistoryIncomplete(pump, actionHours());
    },

    highestRateUph() {
      const patchNow = now();
      return patchNow ? highestRateUph(patchNow) : 0;
    },

    openBasalSpan() {
      const patchNow = now();
      if (!patchNow || isConnected()) return patchNow && openSpan(patchNow);
      const { patch } = patchNow;
      return openSpan({ patch, clockMs: patch.lastHeardAtMs - patch.zeroAtMs });
    },

    dismissBolus(id) {
      const entry = saved.boluses.find((candidate) => candidate.id === id);
      if (entry && entry !== openBolus(saved)) pump.update(() => (entry.dismissed = true));
    },

    dismissBasalOutcome: () =>
      void pump.update(() => (saved.basalOutcome = saved.tempBasalNotCarried = undefined)),

    wake() {
      pump.wake();
      pump.driver?.poll();
    },

    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      pump.stop();
    },
  };
}
