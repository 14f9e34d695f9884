import { isSame } from '../../data/store';
import { dateIso, type DataOf, type Service, type SyncRecord } from '../../model';
import { phoneTimeOfDayMs, timeOfDayMs } from '../formula/basal-schedule';
import { highestRateUph, patchClockMs, type PatchNow } from './basal-checks';
import { openSpan } from './basal-records';
import { bindPatch } from './binding';
import { bolusBlock, doseRefusal } from './blocks';
import { endUnanswered, setBolusStatus } from './commands';
import { settleByPatient } from './dose-age';
import {
  agedDoses,
  asRecent,
  doseToAskAbout,
  insulinDoses,
  insulinOnBoard,
  isDoseRecord,
  noteDose,
  sentAgeMs,
} from './doses';
import { openGate, type Gate } from './gate';
import {
  concernsPump,
  isHistoryIncomplete,
  markHistoryIncomplete,
  noteRecord,
  noteStoredPatches,
  patchElsewhere,
} from './from-records';
import type { PumpRefusal } from './refusals';
import { openBolus, queueRecord, type OwnBolus } from './saved-state';
import { openPumpStore } from './store';
import { noteStoredDoses } from './stored-doses';
import type { PumpOptions, InsulinDose, Pump, RecentDose } from './types';

/** The pump as the calculator, basal and alarms see it. Screens get only `Pump`. */
export interface PumpCore extends Pump, Service {
  readonly gate: Gate;
  block(): PumpRefusal | undefined;
  doseRefusal(doseU: number): PumpRefusal | undefined;
  doses(): InsulinDose[];
  /** Says whether it is stored. It is counted first, so that no crash can leave it out (S6). */
  saveInjection: (id: string, data: DataOf<'injection'>) => boolean;
  /** The dose about which to ask whether it really was `ageMs` ago (T2). */
  doseAgeQuestion(): RecentDose | undefined;
  confirmDoseAge(): void;
  /** Recent boluses may be missing from this phone. */
  isHistoryIncomplete(): boolean;
  now(): PatchNow | undefined;
  /** Basal that has no record yet: up to now or, out of reach, up to the patch's last report. */
  openBasalSpan(): DataOf<'basalSpan'> | undefined;
  /** The time of day that basal runs on. It is the phone's only while there is no patch (C15). */
  patchTimeOfDayMs(): number;
  /** The age to send with a dose, or with the bound patch's record: since it was heard (T4). */
  ageOf(record: SyncRecord): number | undefined;
  highestRateUph(): number;
  cancelTemp(): void;
  dismissBasalOutcome(): void;
}

export function createPump(options: PumpOptions): PumpCore {
  const { clock, ages, records, therapy } = options;
  const pump = openPumpStore(options);
  const { saved, state, found } = pump;
  const latestCancel = new WeakMap<object, object>();

  const actionHours = (): number => therapy()?.actionHours ?? 0;

  function now(): PatchNow | undefined {
    const { patch } = saved;
    return patch && { patch, clockMs: patchClockMs(pump, patch) };
  }

  function ageOf(record: SyncRecord): number | undefined {
    if (isDoseRecord(record)) return sentAgeMs(pump, record);
    const { patch } = saved;
    if (record.type !== 'device' || record.id !== patch?.deviceId) return undefined;
    const { expiresAt, lastHeardAt, removedAt } = record.data;
    if (!expiresAt || !lastHeardAt || !patch.expiryMs || removedAt) return undefined;
    // The life that the record says was left places it on the patch's clock, whatever the date was.
    const heardMs = patch.expiryMs - (Date.parse(expiresAt) - Date.parse(lastHeardAt));
    return Math.max(0, patchClockMs(pump, patch) - heardMs);
  }

  /** The driver repeats it until it takes effect, whether or not it could be saved (D7). */
  function cancel(running: Pick<OwnBolus, 'cancel'> | undefined): void {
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

  pump.update(() => {
    if (found === 'keyLost') saved.keyLostFor = patchElsewhere(pump)?.id;
    if (found === 'damaged' || found === 'keyLost') markHistoryIncomplete(pump);
    if (found === 'absent' && options.isRestoring()) markHistoryIncomplete(pump, true);
    noteStoredPatches(pump);
    noteStoredDoses(pump);
    // Nobody knows how long the last run of the app had been waiting (D4).
    const bolus = openBolus(saved);
    if (bolus && !saved.patch) endUnanswered(saved, bolus);
    if (bolus?.status.kind === 'pending') setBolusStatus(saved, bolus, { kind: 'unconfirmed' });
    for (const command of saved.patch?.commands ?? []) command.status = 'unconfirmed';
    for (const running of [bolus, saved.patch?.temp]) if (running) running.cancel &&= 'unanswered';
  });
  const binding = bindPatch(pump);
  if (openBolus(saved)?.cancel ?? saved.patch?.temp?.cancel) pump.driver?.check();

  const unsubscribe = records.subscribe((changes) => {
    const relevant = changes.filter((change) => concernsPump(pump, change));
    if (relevant.length === 0) return;
    pump.update(() => relevant.forEach(({ record, ageMs }) => noteRecord(pump, record, ageMs)));
    // The patch counts the age of a new dose only from its next report on.
    if (saved.otherDoses.some(({ age }) => !age.onPatch)) pump.driver?.poll();
  });

  return {
    ...binding,
    state,
    now,
    ageOf,
    gate: openGate(pump),
    block: () => bolusBlock(pump),
    doseRefusal: (doseU) => doseRefusal(pump, doseU),
    doses: () => insulinDoses(agedDoses(pump)),
    insulinOnBoard: () => insulinOnBoard(agedDoses(pump), actionHours()),
    lastDose: () => asRecent(agedDoses(pump)[0]),
    highestRateUph: () => highestRateUph(pump),
    openBasalSpan: () => saved.patch && openSpan(pump, saved.patch),
    refresh: () => pump.driver?.check(),
    cancelBolus: () => cancel(openBolus(saved)),
    cancelTemp: () => cancel(saved.patch?.temp),
    doseAgeQuestion: () => asRecent(doseToAskAbout(agedDoses(pump), actionHours())),

    saveInjection(id, data) {
      const { otherDoses, unsavedRecords } = saved;
      const entry = { type: 'injection', id, data } as const;
      pump.update(() => {
        noteDose(pump, { ...entry, updatedAt: dateIso(clock), deleted: false });
        queueRecord(saved, entry);
      });
      const isStored = isSame(records.find('injection', id)?.data, data);
      if (!isStored) pump.update(() => Object.assign(saved, { otherDoses, unsavedRecords }));
      return isStored;
    },

    confirmDoseAge() {
      const asked = doseToAskAbout(agedDoses(pump), actionHours());
      if (asked) pump.update(() => settleByPatient(ages, saved, asked.unsureMs));
    },

    isHistoryIncomplete: () => options.isRestoring() || isHistoryIncomplete(pump, actionHours()),

    patchTimeOfDayMs() {
      const { patch } = saved;
      const offsetMs = patch?.program?.dayOffsetMs ?? patch?.dayOffsetMs;
      if (!patch || offsetMs === undefined) return phoneTimeOfDayMs(clock);
      return timeOfDayMs(patchClockMs(pump, patch) + offsetMs);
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
      unsubscribe();
      pump.stop();
    },
  };
}
