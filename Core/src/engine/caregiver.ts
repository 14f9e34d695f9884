import { createCaregiving } from '../alarms/care';
import { createHistory } from '../history';
import type { User } from '../model';
import { joinServices, openAccountData } from './account-data';
import type { CaregiverEngine, Ports, StartOptions } from './types';

export function createCaregiverEngine(
  ports: Omit<Ports, 'radio'>,
  user: User,
  options: StartOptions = {},
): CaregiverEngine {
  const data = openAccountData(ports, user, options);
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
