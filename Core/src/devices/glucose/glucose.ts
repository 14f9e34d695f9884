import { createStore } from 'zustand/vanilla';
import {
  createTimer,
  DONE,
  isSimulatedSerial,
  newId,
  parseGlucose,
  refuse,
  type Clock,
  type Random,
  type Service,
  type Unsubscribe,
} from '../../model';
import type { Backend, Radio } from '../../ports';
import type { RealAccount } from '../../data';
import type { Settings } from '../../data/settings';
import { NOT_SAVED, type RecordStore } from '../../data/store';
import type { Driver } from './driver';
import { readingId } from './ids';
import { createIntake } from './intake';
import { createMeterDriver } from './meter-driver';
import { createPairedDevice, type PairedDevice } from './paired-device';
import { createQueries } from './queries';
import { trackRecent } from './recent';
import { createSensorDriver } from './sensor-driver';
import { trackSensorProgress } from './sensor-progress';
import type { Glucose, GlucoseDeviceKind, GlucoseState } from './types';
import { NO_TREND } from './values';

const KINDS = ['sensor', 'meter'] as const;

export interface GlucoseOptions {
  clock: Clock;
  random: Random;
  radio: Radio;
  backend: Pick<Backend, 'onServerTime'>;
  records: RecordStore;
  realAccount: RealAccount;
  settings: Pick<Settings, 'state'>;
  /** Tells each time that a patch gives on its own clock, with a name for that clock. */
  onPatchTime?: (listener: (name: string, nowMs: number) => void) => Unsubscribe;
}

export function createGlucose(options: GlucoseOptions): Glucose & Service {
  const { clock, random, radio, backend, records, realAccount, settings } = options;
  const recent = trackRecent(clock, records);
  const queries = createQueries({ clock, records, realAccount, recent });
  const state = createStore<GlucoseState>(() => ({ latestId: queries.latest()?.id }));
  const publish = (): void => state.setState({ latestId: queries.latest()?.id });

  const intake = createIntake(clock, records);
  intake.onReading((aged) => {
    // The meter's older results of unsure age could pass for newer than they are.
    if (!(aged.historyOnly && aged.reading.ageUnsure)) recent.add(aged);
    publish();
  });

  function onClock(name: string, nowMs: number): void {
    const wasUnproven = queries.recent().some(({ ageUnproven }) => ageUnproven);
    recent.onClock(name, nowMs);
    if (wasUnproven) publish();
  }

  function open(kind: GlucoseDeviceKind, driver: Driver): PairedDevice {
    return createPairedDevice({
      kind,
      clock,
      random,
      radio,
      records,
      driver,
      onValue(serial, id, value, age) {
        const isSimulated = isSimulatedSerial(serial);
        if (isSimulated && realAccount.state.getState()) return;
        const reading = { ...value, source: kind, ...(isSimulated && { simulated: true }) };
        intake.take({ id, reading, ...age });
      },
      onChange: (device) => state.setState({ [kind]: device }),
    });
  }

  const progress = trackSensorProgress(records, intake.flush);
  const devices = {
    sensor: open('sensor', createSensorDriver({ clock, progress, onClock })),
    meter: open('meter', createMeterDriver({ clock, records, onClock, isAllSaved: intake.flush })),
  };

  /** S9: left paired, a simulated sensor would raise "no reading" on a real account. */
  function removeSimulated(): void {
    if (!realAccount.state.getState()) return;
    for (const kind of KINDS) {
      if (isSimulatedSerial(state.getState()[kind]?.serial ?? '')) devices[kind].remove();
    }
    publish();
  }

  // The account turns real in the middle of a write, so the removal waits for that to end.
  const removal = createTimer(clock, removeSimulated);
  removeSimulated();
  const subscriptions = [
    realAccount.state.subscribe(() => removal.start(0)),
    backend.onServerTime((serverMs) => onClock('server', serverMs)),
    options.onPatchTime?.(onClock),
  ];

  return {
    ...queries,
    state,
    onReading: intake.onReading,
    pair: (kind, found) => devices[kind].pair(found),
    remove: (kind) => devices[kind].remove(),
    refresh: () => KINDS.forEach((kind) => devices[kind].tryNow()),

    enterManual(text) {
      const parsed = parseGlucose(text, settings.state.getState().glucoseUnit);
      if (!parsed.ok) return parsed;
      const reading = { valueMgdl: parsed.value, ...NO_TREND, source: 'manual' } as const;
      const isSaved = intake.take({ id: readingId(newId(random), 0), reading, ageMs: 0 });
      return isSaved ? DONE : refuse(NOT_SAVED);
    },

    wake: () => void intake.flush(),
    stop() {
      removal.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
      KINDS.forEach((kind) => devices[kind].stop());
    },
  };
}
