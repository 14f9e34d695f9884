import type { Alerts, Care, Sharing } from '../alarms';
import type { DosingPhone, Log, RealAccount, RecordStore, Settings, Sync, Unlock } from '../data';
import type { Glucose, MakeKeyPair } from '../devices';
import type { History } from '../history';
import type { Basal, Calculator, Pairing, Pump } from '../insulin';
import type { Ages, Clock, Random, Service, User } from '../model';
import type { AlertChannel, Backend, Notifier, Radio, ScreenLock, Sound, Storage } from '../ports';
import type { PatientStatus } from './status';

export interface Ports {
  clock: Clock;
  random: Random;
  storage: Storage;
  radio: Radio;
  notifier: Notifier;
  sound: Sound;
  backend: Backend;
  channel: AlertChannel;
  /** The radio reaches only simulated devices. */
  simulator?: boolean;
  /** Absent in a browser. */
  screenLock?: ScreenLock;
  /** X25519 unless given. */
  makeKeyPair?: MakeKeyPair;
}

export interface StartOptions {
  /** This phone has not held the account before, so its history must be fetched. */
  restore?: boolean;
}

export interface Engine extends Service {
  readonly user: User;
  readonly records: RecordStore;
  readonly ages: Ages;
  readonly realAccount: RealAccount;
  readonly unlock: Unlock;
  readonly settings: Settings;
  readonly sync: Sync;
  readonly alerts: Alerts;
  readonly history: History;
}

export interface PatientEngine extends Engine {
  readonly role: 'patient';
  readonly dosingPhone: DosingPhone;
  readonly status: PatientStatus;
  readonly glucose: Glucose;
  readonly pump: Pump;
  readonly calculator: Calculator;
  readonly basal: Basal;
  readonly pairing: Pairing;
  readonly log: Log;
  readonly sharing: Sharing;
}

/** It is never handed the radio. */
export interface CaregiverEngine extends Engine {
  readonly role: 'caregiver';
  readonly care: Care;
}
