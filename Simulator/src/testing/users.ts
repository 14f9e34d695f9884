import type { User } from '@companion/core';

export function userOf(role: User['role']): User {
  return {
    id: role,
    email: `${role}@example.com`,
    role,
    displayName: `Test ${role}`,
    glucoseUnit: 'mg/dL',
    disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
  };
}

export const PATIENT = userOf('patient');
export const CAREGIVER = userOf('caregiver');
