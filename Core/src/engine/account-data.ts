import { bootLogSchema, openAges, type Service, type User } from '../model';
import { createSettings, createUnlock, openRecordStore, watchRealAccount } from '../data';
import type { Engine, Ports } from './types';

/** What both roles keep: records and settings. */
export function openAccountData(
  { storage, clock, screenLock }: Omit<Ports, 'radio'>,
  user: User,
  rates?: Record<'highestRateInForceUph' | 'publishedRateUph', () => number>,
): Pick<Engine, 'user' | 'records' | 'ages' | 'realAccount' | 'unlock' | 'settings'> {
  const records = openRecordStore({ storage, clock, userId: user.id });
  const ages = openAges(clock, records.slot('boots', bootLogSchema));
  const realAccount = watchRealAccount(records);
  const unlock = createUnlock(records, screenLock);
  const settings = createSettings({ user, clock, records, unlock, ...rates });
  return { user, records, ages, realAccount, unlock, settings };
}

export function joinServices(services: Partial<Service>[]): Service {
  return {
    wake: () => services.forEach((service) => service.wake?.()),
    stop: () => services.forEach((service) => service.stop?.()),
  };
}
