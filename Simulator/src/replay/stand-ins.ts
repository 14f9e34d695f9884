import type { Notifier, User } from '@companion/core';

export const PATIENT: User = {
  id: 'patient',
  email: 'patient@example.com',
  role: 'patient',
  displayName: 'Test patient',
  glucoseUnit: 'mg/dL',
  disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
};

const done = (): Promise<void> => Promise.resolve();

export const unwatchedNotifier: Notifier = {
  show: done,
  book: done,
  unbook: done,
  dismiss: done,
  requestPermission: done,
  status: () => Promise.resolve({ permission: 'granted' }),
};
