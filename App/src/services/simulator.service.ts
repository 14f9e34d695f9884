import type { Radio, Storage } from '@companion/core';
import { createWorld, type World } from '@companion/simulator';
import { clock } from './clock.service';
import { random } from './random.service';

let world: World | undefined;

export function createSimulatorRadio(storage: Storage): Radio {
  world ??= createWorld({ clock, random, storage });
  return world.radio;
}

/** For the simulator's own controls, which exist only while an engine runs on its radio. */
export function getWorld(): World {
  if (!world) throw new Error('The simulator has not been started.');
  return world;
}
