import {
  createTimer,
  SECOND_MS,
  type Clock,
  type Link,
  type RadioState,
  type Random,
  type Unsubscribe,
} from '@companion/core';
import { createStore } from 'zustand/vanilla';
import { CLEAR_AIR, createTransmitter, FRAME_MS } from './transmission';
import { openLink, type SimulatedLink } from './link';
import type { Peripheral } from './peripheral';
import type { RadioCounts, RadioPanel, SimulatedRadio } from './types';

const CONNECT_MS = 3 * FRAME_MS;
const GIVE_UP_MS = 2 * SECOND_MS;
const ADVERTISE_MS = SECOND_MS / 2;

/** Steady for one device and different between two, from -48 to -77 dBm. */
function signalDbm(serial: string): number {
  return -48 - ([...serial].reduce((sum, letter) => sum + letter.charCodeAt(0) * 7, 0) % 30);
}

/** The phone's radio and the devices in its range. `clock` is true time, which outlives the app. */
export function createSimulatedRadio(options: { clock: Clock; random: Random }): SimulatedRadio {
  const { clock, random } = options;
  const state = createStore<RadioState>(() => 'closed');
  const panel = createStore<RadioPanel>(() => ({ bluetooth: 'ready', faults: {} }));
  const counts: RadioCounts = {
    opens: 0,
    connectAttempts: 0,
    faults: { outOfRange: 0, late: 0, repeated: 0, reordered: 0, damaged: 0 },
  };
  const peripherals = new Map<string, Peripheral>();
  const links = new Map<string, SimulatedLink>();
  const scans = new Set<Unsubscribe>();
  // Counts calls of `close()`, so that an attempt begun by a dead app takes no device.
  let run = 0;

  const isReady = (): boolean => state.getState() === 'ready';
  const isInRange = (serial: string): boolean => !panel.getState().faults[serial]?.outOfRange;

  function establish(peripheral: Peripheral): Link {
    const { serial } = peripheral;
    links.get(serial)?.drop();
    const opened = openLink({
      clock,
      peripheral,
      frameBytes: radio.maxWriteBytes,
      transmit: createTransmitter({
        clock,
        random,
        counts,
        faults: () => panel.getState().faults[serial],
        faultPercent: () => radio.frameFaultPercent,
      }),
      onFree: () => links.delete(serial),
    });
    links.set(serial, opened);
    return opened.link;
  }

  const radio: SimulatedRadio = {
    state,
    panel,
    counts,
    maxWriteBytes: 182,
    frameFaultPercent: 30,

    open() {
      counts.opens += 1;
      state.setState(panel.getState().bluetooth, true);
      return Promise.resolve(state.getState());
    },

    scan(wanted, onFound) {
      const timer = createTimer(clock, listen);
      timer.start(FRAME_MS);
      function listen(): void {
        timer.start(ADVERTISE_MS);
        for (const { serial, services, isOnOffer } of [...peripherals.values()]) {
          if (isOnOffer?.() === false) continue;
          const isHeard = scans.has(stop) && isReady() && isInRange(serial) && !links.has(serial);
          if (isHeard && services.some((service) => wanted.includes(service))) {
            onFound({ address: serial, serial, services, rssi: signalDbm(serial) });
          }
        }
      }
      function stop(): void {
        scans.delete(stop);
        timer.stop();
      }
      scans.add(stop);
      return stop;
    },

    connect(address) {
      counts.connectAttempts += 1;
      const begunIn = run;
      return new Promise((resolve, reject) => {
        if (!isReady()) throw new Error('Bluetooth is not ready.');
        clock.after(CONNECT_MS, () => {
          const peripheral = begunIn === run && isReady() ? peripherals.get(address) : undefined;
          if (peripheral && isInRange(address)) return resolve(establish(peripheral));
          if (peripheral) counts.faults.outOfRange += 1;
          clock.after(GIVE_UP_MS, () => reject(new Error('The device cannot be reached.')));
        });
      });
    },

    close() {
      run += 1;
      state.setState('closed', true);
      for (const stop of [...scans]) stop();
      for (const { link } of [...links.values()]) link.close();
    },

    add: (peripheral) => void peripherals.set(peripheral.serial, peripheral),

    remove(serial) {
      peripherals.delete(serial);
      links.get(serial)?.drop();
    },

    setFaults(serial, changes) {
      panel.setState(({ faults }) => ({
        faults: { ...faults, [serial]: { ...CLEAR_AIR, ...faults[serial], ...changes } },
      }));
      if (isInRange(serial) || !links.has(serial)) return;
      counts.faults.outOfRange += 1;
      links.get(serial)?.drop();
    },

    setBluetooth(bluetooth) {
      panel.setState({ bluetooth });
      if (state.getState() !== 'closed') state.setState(bluetooth, true);
      if (bluetooth !== 'ready') for (const link of [...links.values()]) link.drop();
    },
  };
  return radio;
}
