import type { Unsubscribe } from '@companion/core';
import { sound } from './sound.service';

export function startSiren(): Unsubscribe {
  sound.play('siren').catch(() => undefined);
  return sound.stop;
}

export function playCaution(): void {
  sound.play('chime').catch(() => undefined);
}
