import { createAccount, type Account } from './account';
import { createCaregiverEngine } from './caregiver';
import { createPatientEngine } from './patient';
import type { Ports } from './types';

/** Starts the engine of whoever is signed in on this phone, at once and without a network. */
export function startApp({ radio, ...ports }: Ports): Account {
  return createAccount({
    ...ports,
    startEngine: (user, options) =>
      user.role === 'patient'
        ? createPatientEngine({ ...ports, radio }, user, options)
        : createCaregiverEngine(ports, user, options),
  });
}
