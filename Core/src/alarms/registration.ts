import * as z from 'zod';
import { newId, type Clock, type Random } from '../model';
import type { AlertChannel, Backend } from '../ports';
import type { RecordStore } from '../data/store';
import { createRetrier, type Retrier } from './retrier';

interface RegistrationOptions {
  clock: Clock;
  random: Random;
  records: Pick<RecordStore, 'slot'>;
  channel: AlertChannel;
  backend: Pick<Backend, 'onSignInEnded'>;
}

/** Registers this installation's token once in each run and sign-in, trying until the server has it. */
export function registerInstallation(options: RegistrationOptions): Retrier {
  const slot = options.records.slot('alarms.installation', z.string());
  const stored = slot.read();
  const token = stored ?? newId(options.random);
  if (stored === undefined) slot.tryWrite(token);
  let isRegistered = false;
  const retrier = createRetrier(options.clock, async () => {
    if (!isRegistered) await options.channel.register(token);
    isRegistered = true;
  });
  const stopListening = options.backend.onSignInEnded(() => (isRegistered = false));
  retrier.run();
  return {
    run: retrier.run,
    stop() {
      stopListening();
      retrier.stop();
    },
  };
}
