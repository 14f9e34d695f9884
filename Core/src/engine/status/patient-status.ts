import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DosingPhone, Sync } from '../../data';
import {
  ageHeldStatus,
  ageStatus,
  createTimer,
  MINUTE_MS,
  SECOND_MS,
  stampSchema,
  statusSchema,
  type Clock,
  type Live,
  type Service,
  type Status,
} from '../../model';
import type { AlertChannel } from '../../ports';
import { hasChanged } from './changes';
import { hasSimulatedData, ownStatus, type StatusSources } from './own-status';

const PUBLISH_EVERY_MS = 5 * MINUTE_MS;
/** Most changes come with a record, whose upload has taken the status along by then. */
const COMPARE_AFTER_MS = SECOND_MS;

const receivedSchema = z.object({ status: statusSchema, at: stampSchema });

export interface PatientStatus {
  /** A count that rises whenever more than time may have changed `now()`. */
  readonly state: Live<number>;
  /** What Home draws: this phone's own status or, on a viewer, the published one. */
  now(): Status | undefined;
  /** What the dosing phone last published, aged to now, if that is another phone. */
  published(): Status | undefined;
  /** Whether the account's data comes from a simulator, which every screen must say. */
  isSimulated(): boolean;
}

interface StatusOptions extends StatusSources {
  clock: Clock;
  dosingPhone: DosingPhone;
  channel: Pick<AlertChannel, 'subscribe'>;
  sync: Pick<Sync, 'publishStatus'>;
}

interface StatusCore extends PatientStatus, Service {
  /** Sync asks at each upload, so a status is never queued. Only the dosing phone has one. */
  toSend(): Status | undefined;
}

/** Publishes the dosing phone's status, and keeps the published one on every other phone (A10). */
export function createStatus(options: StatusOptions): StatusCore {
  const { clock, ages, records, dosingPhone, channel, sync } = options;
  const slot = records.slot('status', receivedSchema);
  const state = createStore(() => 0);
  const timers = { compare: createTimer(clock, check), repeat: createTimer(clock, publish) };
  let received = slot.read();
  let sent: { status: Status; bootMs: number } | undefined;

  const isDosing = (): boolean => dosingPhone.state.getState().role === 'dosing';

  function publish(): void {
    if (isDosing()) sync.publishStatus();
  }

  function check(): void {
    const shown = sent && ageStatus(sent.status, clock.bootMs() - sent.bootMs);
    if (shown && shown.ageMs < PUBLISH_EVERY_MS && !hasChanged(shown, ownStatus(options))) return;
    sent = undefined;
    publish();
  }

  function onChange(): void {
    state.setState((count) => count + 1, true);
    timers.compare.start(COMPARE_AFTER_MS);
  }

  const published = (): Status | undefined =>
    received && !isDosing() ? ageHeldStatus(received.status, ages.of(received.at)) : undefined;

  const sources = [dosingPhone, options.settings, options.glucose, options.pump, options.alerts];
  const subscriptions = [
    ...sources.map((source) => source.state.subscribe(onChange)),
    records.subscribe((changes) => {
      if (changes.some(({ record }) => ['carb', 'device'].includes(record.type))) onChange();
    }),
    channel.subscribe((event) => {
      if (event.kind !== 'status') return;
      received = { status: event.status, at: ages.stamp() };
      if (isDosing()) return;
      slot.tryWrite(received);
      onChange();
    }),
  ];
  onChange();

  return {
    state,
    published,
    isSimulated: () => hasSimulatedData(options),
    now: () => (dosingPhone.state.getState().role === 'viewer' ? published() : ownStatus(options)),

    toSend() {
      if (!isDosing()) return undefined;
      sent = { status: ownStatus(options), bootMs: clock.bootMs() };
      timers.repeat.restart(PUBLISH_EVERY_MS);
      return sent.status;
    },

    wake: () => timers.compare.start(COMPARE_AFTER_MS),
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const timer of Object.values(timers)) timer.stop();
    },
  };
}
