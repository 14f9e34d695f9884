import * as z from 'zod';
import type { AlertChannel, Clock, Random } from '../ports';
import { newId } from '../records';
import { attempt, type RecordStore } from '../store';
import { createErrand, type Errand } from './errand';

interface RegistrationOptions {
  clock: Clock;
  random: Random;
  records: Pick<RecordStore, 'slot'>;
  channel: AlertChannel;
}

/** Registers this installation's token once in each run of the app, trying until the server has it. */
export function registerInstallation(options: RegistrationOptions): Errand {
  const slot = options.records.slot('alarms.installation', z.string());
  const stored = slot.read();
  const token = stored ?? newId(options.random);
  if (stored === undefined) attempt(() => slot.write(token));
  let isRegistered = false;
  const errand = createErrand(options.clock, async () => {
    if (!isRegistered) await options.channel.register(token);
    isRegistered = true;
  });
  errand.run();
  return errand;
}
