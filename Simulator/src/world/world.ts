import {
  attempt,
  type Clock,
  type Live,
  type MakeKeyPair,
  type Random,
  type Storage,
} from '@companion/core';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { createSimulatedMeter, type SimulatedMeter } from '../meter';
import { createSimulatedPatch, type SimulatedPatch } from '../patch';
import { createSimulatedRadio, type SimulatedRadio } from '../radio';
import { openSaved } from '../saved';
import { createSimulatedSensor, type SimulatedSensor } from '../sensor';
import { createDevicePool } from './device-pool';

const radioSchema = z.object({
  bluetooth: z.enum(['ready', 'denied', 'off', 'locationOff', 'unsupported']),
  faults: z.record(z.string(), z.record(z.string(), z.boolean())),
});

export interface WorldOptions {
  /** True time, which outlives the app. */
  clock: Clock;
  random: Random;
  /** With storage, the devices go on after a reload as if they had never stopped. */
  storage?: Storage;
  makeKeyPair?: MakeKeyPair;
}

/** Of each kind, the paired device that was last connected, or else the one on offer. */
export interface DevicesInUse {
  readonly patch: SimulatedPatch;
  readonly sensor: SimulatedSensor;
  readonly meter: SimulatedMeter;
}

export interface World extends DevicesInUse {
  readonly radio: SimulatedRadio;
  readonly panel: Live<DevicesInUse & { secondPatch: boolean }>;
  /** Used and unused. Without storage none is ever dropped, so their ledgers add up. */
  patches(): SimulatedPatch[];
  /** Puts a second unpaired patch on offer beside the one that always is. */
  setSecondPatch(nearby: boolean): void;
  stop(): void;
}

/** A real device does not fail because the phone's storage is full. */
function ignoringFailures(storage: Storage): Storage {
  return { ...storage, set: (key, value) => void attempt(() => storage.set(key, value)) };
}

/** Everything on the far side of the phone's radio. */
export function createWorld(options: WorldOptions): World {
  const { clock, random, makeKeyPair } = options;
  const storage = options.storage && ignoringFailures(options.storage);
  const radio = createSimulatedRadio({ clock, random });

  const savedRadio = openSaved(storage, 'radio', radioSchema);
  radio.setBluetooth(savedRadio.value?.bluetooth ?? 'ready');
  for (const entry of Object.entries(savedRadio.value?.faults ?? {})) radio.setFaults(...entry);
  radio.panel.subscribe((switches) => savedRadio.write(switches));

  const shared = { radio, random, storage, onChange: () => panel.setState(describe()) };
  const patches = createDevicePool({
    ...shared,
    kind: 'patch',
    make: (serial) => createSimulatedPatch({ serial, clock, random, storage, makeKeyPair }),
  });
  const sensors = createDevicePool({
    ...shared,
    kind: 'sensor',
    make: (serial) => createSimulatedSensor({ serial, clock, storage }),
  });
  const meters = createDevicePool({
    ...shared,
    kind: 'meter',
    make: (serial) => createSimulatedMeter({ serial, clock, storage }),
  });

  function describe(): DevicesInUse & { secondPatch: boolean } {
    return {
      patch: patches.inUse(),
      sensor: sensors.inUse(),
      meter: meters.inUse(),
      secondPatch: patches.spares().length > 1,
    };
  }
  const panel = createStore(describe);

  return {
    radio,
    panel,
    get patch() {
      return patches.inUse();
    },
    get sensor() {
      return sensors.inUse();
    },
    get meter() {
      return meters.inUse();
    },
    patches: patches.all,
    setSecondPatch: (nearby) => patches.setSpareCount(nearby ? 2 : 1),
    stop() {
      radio.close();
      for (const device of [...patches.all(), ...sensors.all()]) device.stop();
    },
  };
}
