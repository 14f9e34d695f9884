import { createStore } from 'zustand/vanilla';
import {
  DONE,
  isSimulatedSerial,
  newId,
  parseGlucose,
  refuse,
  type Clock,
  type Random,
  type Service,
} from '../../model';
import type { Radio } from '../../ports';
import type { Settings } from '../../data/settings';
import { NOT_SAVED, type RecordStore } from '../../data/store';
import type { Driver } from './driver';
import { readingId } from './ids';
import { createIntake } from './intake';
import { trackLatest } from './latest';
import { createMeterDriver } from './meter-driver';
import { keepPaired, type PairedDevice } from './paired-device';
import { createSensorDriver } from './sensor-driver';
import { trackSensorProgress } from './sensor-progress';
import type { Glucose, GlucoseDeviceKind, GlucoseState } from './types';
import { NO_TREND } from './values';

export interface GlucoseOptions {
  clock: Clock;
  random: Random;
  radio: Radio;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
}

export function createGlucose(options: GlucoseOptions): Glucose & Service {
  const { clock, random, radio, records, settings } = options;
  const latest = trackLatest(clock, records);
  const state = createStore<GlucoseState>(() => ({ latestId: latest.get()?.id }));
  const showLatest = (): void => state.setState({ latestId: latest.get()?.id });
  const intake = createIntake({ clock, records, latest, onChange: showLatest });

  function keep(kind: GlucoseDeviceKind, driver: Driver): PairedDevice {
    return keepPaired({
      kind,
      clock,
      random,
      radio,
      records,
      driver,
      onValue(serial, id, value, age) {
        const origin = isSimulatedSerial(serial) ? { simulated: true } : {};
        intake.take({ id, reading: { ...value, source: kind, ...origin }, ...age });
      },
      onChange: (device) => state.setState({ [kind]: device }),
    });
  }

  const progress = trackSensorProgress(records, intake.flush);
  const devices = {
    sensor: keep(
      'sensor',
      createSensorDriver({ clock, progress, onSensorTime: latest.dateBySensor }),
    ),
    meter: keep('meter', createMeterDriver({ clock, records, isAllSaved: intake.flush })),
  };

  return {
    state,
    latest: latest.get,
    onReading: intake.onReading,
    pair: (kind, found) => devices[kind].pair(found),
    remove: (kind) => devices[kind].remove(),
    refresh: () => Object.values(devices).forEach((device) => device.tryNow()),

    enterManual(text) {
      const parsed = parseGlucose(text, settings.state.getState().glucoseUnit);
      if (!parsed.ok) return parsed;
      const reading = { valueMgdl: parsed.value, ...NO_TREND, source: 'manual' } as const;
      const isSaved = intake.take({ id: readingId(newId(random), 0), reading, ageMs: 0 });
      return isSaved ? DONE : refuse(NOT_SAVED);
    },

    wake: () => void intake.flush(),
    stop: () => Object.values(devices).forEach((device) => device.stop()),
  };
}
