import { createStore } from 'zustand/vanilla';
import {
  createTimer,
  DONE,
  isSimulatedSerial,
  newId,
  parseGlucose,
  refuse,
  type Service,
} from '../../model';
import { NOT_SAVED } from '../../data/store';
import type { Driver } from './driver';
import { readingId } from './ids';
import { createMeterDriver } from './meter-driver';
import { createPairedDevice, type PairedDevice } from './paired-device';
import { openReadings } from './readings';
import { createSensorDriver } from './sensor-driver';
import type { Glucose, GlucoseDeviceKind, GlucoseOptions, GlucoseState } from './types';
import { NO_TREND } from './values';

const KINDS = ['sensor', 'meter'] as const;
const ON_DOSING_PHONE = 'Enter glucose on your dosing phone, so that its doses and alarms use it.';

export function createGlucose(options: GlucoseOptions): Glucose & Service {
  const { clock, random, realAccount, settings } = options;
  const { take, flush, ...readings } = openReadings(options);
  const state = createStore<GlucoseState>(() => ({ latestId: readings.latest()?.id }));
  const publish = (): void => state.setState({ latestId: readings.latest()?.id });
  readings.onReading(publish);

  function open(kind: GlucoseDeviceKind, driver: Driver): PairedDevice {
    return createPairedDevice({
      ...options,
      kind,
      driver,
      onValue(serial, id, value, age) {
        const isSimulated = isSimulatedSerial(serial);
        if (isSimulated && realAccount.state.getState()) return;
        const reading = { ...value, source: kind, ...(isSimulated && { simulated: true }) };
        take({ id, reading, ...age });
      },
      onChange: (device) => state.setState({ [kind]: device }),
    });
  }

  const devices = {
    sensor: open('sensor', createSensorDriver({ ...options, isAllSaved: flush })),
    meter: open('meter', createMeterDriver({ ...options, isAllSaved: flush })),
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
    ...readings,
    state,
    pair: (kind, found) => devices[kind].pair(found),
    remove: (kind) => devices[kind].remove(),
    refresh: () => KINDS.forEach((kind) => devices[kind].tryNow()),

    enterManual(text, { ageMs = 0, answered } = {}) {
      if (options.dosingPhone.state.getState().role === 'viewer') return refuse(ON_DOSING_PHONE);
      const parsed = parseGlucose(text, settings.state.getState().glucoseUnit);
      if (!parsed.ok) return parsed;
      const reading = { valueMgdl: parsed.value, ...NO_TREND, source: 'manual' } as const;
      const isSaved = take({ id: readingId(newId(random), 0), reading, ageMs, answered });
      return isSaved ? DONE : refuse(NOT_SAVED);
    },

    wake: () => void flush(),
    stop() {
      removal.stop();
      unsubscribe();
      KINDS.forEach((kind) => devices[kind].stop());
    },
  };
}
