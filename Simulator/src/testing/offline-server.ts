import { BackendError, type AlertChannel, type Backend } from '@companion/core';

const UNREACHABLE = new BackendError('unreachable', 'The server cannot be reached.');

const fail = (): Promise<never> => Promise.reject(UNREACHABLE);
const listen = () => (): void => undefined;

/** A phone in airplane mode. */
export const offlineBackend: Backend = {
  register: fail,
  login: fail,
  logout: () => Promise.resolve(),
  reportSignOuts: () => Promise.resolve(false),
  actFor: () => undefined,
  getSettings: fail,
  putSettings: fail,
  push: fail,
  pull: fail,
  cursor: fail,
  history: fail,
  shares: fail,
  invite: fail,
  revoke: fail,
  redeem: fail,
  markSeen: fail,
  pause: fail,
  isDeleted: fail,
  rename: fail,
  changePassword: fail,
  deleteAccount: fail,
  onSignInEnded: listen,
  onServerTime: listen,
};

export const offlineChannel: AlertChannel = { register: fail, publish: fail, subscribe: listen };
