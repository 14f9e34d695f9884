import { MINUTE_MS, SECOND_MS, type Service, type TherapySettings } from '../../model';
import { makeX25519Pair, type MakeKeyPair } from '../../devices/patch';
import type { Backend } from '../../ports';
import { createBinding } from './binding';
import { highestRateUph, type PatchNow } from './basal-checks';
import { openGate, type Gate } from './gate';
import { openBolus } from './journal';
import { insulinOnBoard, knownDoses, type BolusDose } from './on-board';
import { isInDoubt, notice, noticeStored, prolongDoubt, startDoubt } from './other-phones';
import { overdue } from './outcomes';
import { openStation, type StationOptions } from './station';
import type { CancelState, Pump } from './types';

const SAME_SKEW_MS = 2 * MINUTE_MS;

export interface PumpOptions extends StationOptions {
  backend: Pick<Backend, 'onServerTime'>;
  therapy: () => TherapySettings | undefined;
  /** A new phone is still fetching the account's history. */
  isRestoring: () => boolean;
  makeKeyPair?: MakeKeyPair;
}

/** The pump as the calculator and basal see it. Screens get only `Pump`. */
export interface PumpCore extends Pump, Service {
  readonly gate: Gate;
  doses(): BolusDose[];
  /** Recent boluses may be missing from this phone. */
  isHistoryIncomplete(): boolean;
  now(): PatchNow | undefined;
  highestRateUph(): number;
  cancelTemp(): void;
  dismissBasalOutcome(): void;
}

export function createPump(options: PumpOptions): PumpCore {
  const { clock, records, therapy } = options;
  const station = openStation(options);
  const { journal, ages } = station;
  const cancelTurns = new WeakMap<object, object>();
  let serverAheadMs: number | undefined;

  const actionHours = (): number => therapy()?.actionHours ?? 0;

  function cancel(running: { cancel?: CancelState } | undefined): void {
    if (!running) return;
    const turn = {};
    cancelTurns.set(running, turn);
    running.cancel = 'asked';
    // Sent before it is saved: nothing may hold a cancel back.
    station.driver?.check();
    station.commit();
    station.deadlines.start(() => {
      if (!running.cancel || cancelTurns.get(running) !== turn) return;
      running.cancel = 'unanswered';
      station.commit();
    });
  }

  // Whatever the last run was waiting for, its 10 seconds cannot be vouched for.
  for (const command of journal.patch?.commands ?? []) overdue(station, command);
  const cancelling = [openBolus(journal), journal.patch?.temp].filter((running) => running?.cancel);
  for (const running of cancelling) if (running) running.cancel = 'unanswered';
  if (station.found === 'damaged') startDoubt(station);
  if (station.found === 'absent' && options.isRestoring()) startDoubt(station, true);
  noticeStored(station);
  station.state.subscribe(() => prolongDoubt(journal, actionHours()));
  const binding = createBinding(station, options, options.makeKeyPair ?? makeX25519Pair);
  station.connect();
  station.commit();
  if (cancelling.length > 0) station.driver?.check();

  const unwatchServer = options.backend.onServerTime((serverMs, roundTripMs) => {
    serverAheadMs = serverMs - clock.monotonicMs();
    // Either clock can be set wrongly, so the server proves time only while the two keep in step.
    const skew = Math.round((serverMs - clock.wallMs()) / SAME_SKEW_MS);
    // Its time comes in whole seconds.
    ages.witness(`server ${skew}`, serverMs, roundTripMs + SECOND_MS);
  });
  const unwatchRecords = records.subscribe((changes) => {
    const nowMs =
      serverAheadMs === undefined ? clock.wallMs() : clock.monotonicMs() + serverAheadMs;
    const noticed = changes.filter(({ record }) => notice(station, record, nowMs));
    if (noticed.length > 0) station.commit();
  });

  return {
    ...binding,
    state: station.state,
    gate: openGate(station, therapy),
    now: station.now,
    refresh: () => station.driver?.check(),
    cancelBolus: () => cancel(openBolus(journal)),
    cancelTemp: () => cancel(journal.patch?.temp),

    highestRateUph() {
      const now = station.now();
      return now ? highestRateUph(now) : 0;
    },

    doses() {
      ages.tick();
      return knownDoses(journal);
    },

    insulinOnBoard() {
      ages.tick();
      return insulinOnBoard(journal, actionHours());
    },

    isHistoryIncomplete() {
      ages.tick();
      return options.isRestoring() || isInDoubt(station, actionHours());
    },

    dismissBolus(id) {
      const entry = journal.boluses.find((candidate) => candidate.id === id);
      if (!entry || entry.commandId !== undefined) return;
      entry.dismissed = true;
      station.commit();
    },

    dismissBasalOutcome() {
      journal.basalOutcome = undefined;
      station.commit();
    },

    wake() {
      station.deadlines.wake();
      station.driver?.poll();
    },

    stop() {
      unwatchServer();
      unwatchRecords();
      station.stop();
    },
  };
}
