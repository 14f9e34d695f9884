import type { Service } from '../live';
import type { User } from '../records';
import { createSettings } from '../settings';
import { openRecordStore } from '../store';
import { createSync } from '../sync';
import type { Engine, Ports, StartOptions } from './types';

/** What both roles keep: records, settings and their sync. */
export function openAccountData(
  { storage, clock, backend }: Omit<Ports, 'radio'>,
  user: User,
  options: StartOptions & { highestRateInForceUph?: () => number },
): Pick<Engine, 'user' | 'records' | 'settings'> & { sync: Engine['sync'] & Service } {
  const { restore, highestRateInForceUph } = options;
  const records = openRecordStore({ storage, clock, userId: user.id });
  const settings = createSettings({ user, clock, records, highestRateInForceUph });
  const sync = createSync({ user, clock, records, settings, backend, restore });
  return { user, records, settings, sync };
}

export function joinServices(services: Service[]): Service {
  return {
    wake: () => services.forEach((service) => service.wake()),
    stop: () => services.forEach((service) => service.stop()),
  };
}
