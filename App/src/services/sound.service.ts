import type { Sound, Unsubscribe } from '@companion/core';
import { playCaution, startSiren } from './siren.service';

let stopSiren: Unsubscribe | undefined;

export const sound: Sound = {
  async play(name) {
    if (name === 'siren') stopSiren ??= startSiren();
    else playCaution();
  },
  stop() {
    stopSiren?.();
    stopSiren = undefined;
  },
};
