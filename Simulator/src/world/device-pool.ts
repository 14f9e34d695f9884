import type { Live, Random, Storage } from '@companion/core';
import * as z from 'zod';
import type { Peripheral, SimulatedRadio } from '../radio';
import { openSaved, savedKey } from '../saved';

/** Paired devices of one kind that a saved world keeps. The one used longest ago goes first. */
const KEPT_PAIRED = 4;

interface Device extends Peripheral {
  readonly panel: Live<{ paired: boolean }>;
  stop?(): void;
}

interface PoolOptions<T> {
  kind: 'patch' | 'sensor' | 'meter';
  radio: SimulatedRadio;
  random: Random;
  storage?: Storage;
  make: (serial: string) => T;
  onChange: () => void;
}

/** Every device of one kind. An unpaired one is always on offer, and a paired one never is. */
export interface DevicePool<T> {
  /** The paired device that a phone was last connected to, or else the first on offer. */
  inUse(): T;
  spares(): T[];
  all(): T[];
  setSpareCount(count: number): void;
}

export function createDevicePool<T extends Device>(options: PoolOptions<T>): DevicePool<T> {
  const { kind, radio, random, storage, make, onChange } = options;
  // Browsers hold the list of serials under this name.
  const saved = openSaved(storage, `shelf.${kind}`, z.array(z.string()));
  let devices: T[] = [];

  const isPaired = (device: T): boolean => device.panel.getState().paired;
  const spares = (): T[] => devices.filter((device) => !isPaired(device));

  function newSerial(): string {
    const [high = 0, low = 0] = random.bytes(2);
    const serial = `SIM-${kind.charAt(0).toUpperCase()}${1000 + ((high * 256 + low) % 9000)}`;
    return devices.some((device) => device.serial === serial) ? newSerial() : serial;
  }

  function add(serial: string): void {
    const device = make(serial);
    devices.push(device);
    device.panel.subscribe((now, before) => now.paired && !before.paired && use(device));
    radio.add({
      ...device,
      isOnOffer: () => !isPaired(device),
      connect(central) {
        if (isPaired(device)) use(device);
        device.connect(central);
      },
    });
  }

  function discard(device: T): void {
    devices = devices.filter((other) => other !== device);
    radio.remove(device.serial);
    device.stop?.();
    storage?.remove(savedKey(`${kind}.${device.serial}`));
  }

  function keepSpares(spareCount: number): void {
    spares().slice(spareCount).forEach(discard);
    while (spares().length < spareCount) add(newSerial());
    if (storage) devices.filter(isPaired).slice(0, -KEPT_PAIRED).forEach(discard);
    saved.write(devices.map(({ serial }) => serial));
  }

  function use(device: T): void {
    devices = [...devices.filter((other) => other !== device), device];
    keepSpares(Math.max(1, spares().length));
    onChange();
  }

  for (const serial of saved.value ?? []) {
    try {
      add(serial);
    } catch {
      // A device whose saved state cannot be read is gone, as if it had been lost.
    }
  }
  keepSpares(Math.max(1, spares().length));

  return {
    inUse: () => (devices.filter(isPaired).pop() ?? devices[0]) as T,
    spares,
    all: () => devices,
    setSpareCount(count) {
      keepSpares(count);
      onChange();
    },
  };
}
