import type { Alerts } from '../alarms';
import type { Basal } from '../basal';
import type { Care } from '../care';
import type { Calculator } from '../dosing';
import type { Glucose } from '../glucose';
import type { History } from '../history';
import type { Service } from '../live';
import type { Log } from '../log';
import type { Pairing } from '../pairing';
import type { MakeKeyPair } from '../patch';
import type { AlertChannel, Backend, Clock, Notifier, Radio, Random, Storage } from '../ports';
import type { Pump } from '../pump';
import type { User } from '../records';
import type { Settings } from '../settings';
import type { Sharing } from '../sharing';
import type { RecordStore } from '../store';
import type { Sync } from '../sync';

export interface Ports {
  clock: Clock;
  random: Random;
  storage: Storage;
  radio: Radio;
  notifier: Notifier;
  backend: Backend;
  channel: AlertChannel;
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
  readonly settings: Settings;
  readonly sync: Sync;
  readonly alerts: Alerts;
  readonly history: History;
}

export interface PatientEngine extends Engine {
  readonly role: 'patient';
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
