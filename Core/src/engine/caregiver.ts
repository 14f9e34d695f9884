import { createCaregiving } from '../alarms/care';
import { createSync } from '../data';
import { createHistory } from '../history';
import type { User } from '../model';
import { joinServices, openAccountData } from './account-data';
import type { CaregiverEngine, Ports, StartOptions } from './types';

export function createCaregiverEngine(
  ports: Omit<Ports, 'radio'>,
  user: User,
  options: StartOptions = {},
): CaregiverEngine {
  const stored = openAccountData(ports, user);
  const data = { ...stored, sync: createSync({ ...ports, ...stored, ...options }) };
  const caregiving = createCaregiving({ ...ports, ...data });
  const { alerts, care } = caregiving;
  const history = createHistory({ ...ports, ...data, care });
  return {
    ...data,
    ...joinServices([caregiving, data.sync, history]),
    role: 'caregiver',
    alerts,
    care,
    history,
  };
}
