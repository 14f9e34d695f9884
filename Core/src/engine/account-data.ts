import { bootLogSchema, openAges, type Service, type User } from '../model';
import {
  createSettings,
  createSync,
  createUnlock,
  openRecordStore,
  watchRealAccount,
} from '../data';
import type { Engine, Ports, StartOptions } from './types';

/** What both roles keep: records, settings and their sync. */
export function openAccountData(
  { storage, clock, backend, channel, screenLock }: Omit<Ports, 'radio'>,
  user: User,
  options: StartOptions & { highestRateInForceUph?: () => number },
): Pick<Engine, 'user' | 'records' | 'ages' | 'realAccount' | 'unlock' | 'settings'> & {
  sync: Engine['sync'] & Service;
} {
  const { restore, highestRateInForceUph } = options;
  const records = openRecordStore({ storage, clock, userId: user.id });
  const ages = openAges(clock, records.slot('boots', bootLogSchema));
  const realAccount = watchRealAccount(records);
  const unlock = createUnlock(records, screenLock);
  const settings = createSettings({ user, clock, records, unlock, highestRateInForceUph });
  const sync = createSync({ user, clock, records, settings, backend, channel, restore });
  return { user, records, ages, realAccount, unlock, settings, sync };
}

export function joinServices(services: Service[]): Service {
  return {
    wake: () => services.forEach((service) => service.wake()),
    stop: () => services.forEach((service) => service.stop()),
  };
}
