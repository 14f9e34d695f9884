import { installationIdOf, type RecordStore } from '../data';
import type { Clock, Random } from '../model';
import type { AlertChannel, Backend } from '../ports';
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
  const token = installationIdOf(options.records, options.random);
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
