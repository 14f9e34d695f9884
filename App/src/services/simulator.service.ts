import type { Radio, Storage } from '@companion/core';
import { createWorld, type World } from '@companion/simulator';
import { clock } from './clock.service';
import { random } from './random.service';

let storage: Storage | undefined;
let world: World | undefined;

/** Made on first use, as the real radio's manager is, so a caregiver never has one. */
export function getWorld(): World {
  return (world ??= createWorld({ clock, random, storage }));
}

export function createSimulatorRadio(worldStorage: Storage): Radio {
  storage = worldStorage;
  return {
    get state() {
      return getWorld().radio.state;
    },
    open: () => getWorld().radio.open(),
    scan: (services, onFound) => getWorld().radio.scan(services, onFound),
    connect: (address) => getWorld().radio.connect(address),
    close: () => world?.radio.close(),
  };
}
