import { createStore } from 'zustand/vanilla';
import {
  createTimer,
  DONE,
  isSimulatedSerial,
  newId,
  parseGlucose,
  refuse,
  type Ages,
  type Clock,
  type Random,
  type Service,
} from '../../model';
import type { Radio } from '../../ports';
import type { DosingPhone, RealAccount } from '../../data';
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
const ON_DOSING_PHONE = 'Enter glucose on your dosing phone, so that its doses and alarms use it.';

export interface GlucoseOptions {
  clock: Clock;
  random: Random;
  radio: Radio;
  ages: Ages;
  records: RecordStore;
  realAccount: RealAccount;
  dosingPhone: DosingPhone;
  settings: Pick<Settings, 'state'>;
}

export function createGlucose(options: GlucoseOptions): Glucose & Service {
  const { clock, random, radio, ages, records, realAccount, settings } = options;
  const recent = trackRecent(ages, records);
  const queries = createQueries({ records, realAccount, recent });
  const state = createStore<GlucoseState>(() => ({ latestId: queries.latest()?.id }));
  const publish = (): void => state.setState({ latestId: queries.latest()?.id });

  const intake = createIntake(clock, records);
  intake.onReading((aged) => {
    // The meter's older results of unsure age could pass for newer than they are.
    if (!(aged.historyOnly && aged.reading.ageUnsure)) recent.add(aged);
    publish();
  });

  function open(kind: GlucoseDeviceKind, driver: Driver): PairedDevice {
    return createPairedDevice({
      kind,
      clock,
      ages,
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

  const progress = trackSensorProgress(ages, records, intake.flush);
  const devices = {
    sensor: open('sensor', createSensorDriver({ clock, progress })),
    meter: open('meter', createMeterDriver({ clock, ages, records, isAllSaved: intake.flush })),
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
  const unsubscribe = realAccount.state.subscribe(() => removal.start(0));

  return {
    ...queries,
    state,
    onReading: intake.onReading,
    pair: (kind, found) => devices[kind].pair(found),
    remove: (kind) => devices[kind].remove(),
    refresh: () => KINDS.forEach((kind) => devices[kind].tryNow()),

    enterManual(text, { ageMs = 0, answered } = {}) {
      if (options.dosingPhone.state.getState().role === 'viewer') return refuse(ON_DOSING_PHONE);
      const parsed = parseGlucose(text, settings.state.getState().glucoseUnit);
      if (!parsed.ok) return parsed;
      const reading = { valueMgdl: parsed.value, ...NO_TREND, source: 'manual' } as const;
      const isSaved = intake.take({ id: readingId(newId(random), 0), reading, ageMs, answered });
      return isSaved ? DONE : refuse(NOT_SAVED);
    },

    wake: () => void intake.flush(),
    stop() {
      removal.stop();
      unsubscribe();
      KINDS.forEach((kind) => devices[kind].stop());
    },
  };
}
