import {
  isSimulatedSerial,
  recordTime,
  SECOND_MS,
  type GlucoseReading,
  type RecordOf,
  type SyncRecord,
} from '@companion/core';
import { CLOCK_TOLERANCE_MS } from '../config/timing.config';
import type { Latest, Moment, PatientStatus } from '../types/status.types';

/** Two uploads can take this much more or less time to arrive than each other. */
const TRAVEL_MS = 15 * SECOND_MS;

/** Places a time from the phone on the server's clock, by its age when the upload was sent. */
function momentOf(time: string, sent: Moment): Moment {
  const phoneMs = Date.parse(time);
  return { phoneMs, serverMs: sent.serverMs - Math.max(0, sent.phoneMs - phoneMs) };
}

/** After a phone's clock is set back its newest records bear earlier dates, so both clocks count. */
function isLater(next: Moment, held: Moment | undefined, sent: Moment): boolean {
  if (!held || next.phoneMs >= held.phoneMs) return true;
  const futureMs = sent.phoneMs + CLOCK_TOLERANCE_MS;
  const clockWasCorrected = held.phoneMs > futureMs && next.phoneMs <= futureMs;
  return next.serverMs > held.serverMs + (clockWasCorrected ? -CLOCK_TOLERANCE_MS : TRAVEL_MS);
}

function laterOf<T>(
  held: Latest<T> | undefined,
  record: SyncRecord & { data: T },
  sent: Moment,
): Latest<T> | undefined {
  if (held?.id === record.id) return { ...held, data: record.data };
  const moment = momentOf(recordTime(record), sent);
  return isLater(moment, held, sent) ? { ...moment, id: record.id, data: record.data } : held;
}

function hear(status: PatientStatus, moment: Moment, sent: Moment, simulated?: boolean): void {
  const { heard } = status;
  if (moment.phoneMs === heard?.phoneMs || !isLater(moment, heard, sent)) return;
  // A clock that was set forward before the upload makes a new reading look hours old.
  const serverMs = Math.max(moment.serverMs, heard?.serverMs ?? -Infinity);
  status.heard = { ...moment, serverMs, simulated: simulated || undefined };
}

function noteSensorReading(status: PatientStatus, reading: GlucoseReading, sent: Moment): void {
  const moment = momentOf(reading.takenAt, sent);
  const { sensor } = status;
  // A reading proves that there is a sensor, unless it is from before that sensor's removal.
  if (!sensor || (sensor.removed && moment.phoneMs > sensor.sinceMs)) {
    status.sensor = { sinceMs: moment.phoneMs, removed: false };
  }
  hear(status, moment, sent, reading.simulated);
}

function noteSensor(status: PatientStatus, device: RecordOf<'device'>, sent: Moment): void {
  const { id, data, updatedAt } = device;
  const { sensor } = status;
  if (data.state === 'removed') {
    // The removal of a sensor that has since been replaced ends nothing.
    if (sensor?.id !== undefined && sensor.id !== id) return;
    status.sensor = { id, sinceMs: Date.parse(data.removedAt ?? updatedAt), removed: true };
    return;
  }
  const paired = momentOf(data.pairedAt, sent);
  if (sensor?.id === id && sensor.sinceMs === paired.phoneMs && !sensor.removed) return;
  status.sensor = { id, sinceMs: paired.phoneMs, removed: false };
  hear(status, paired, sent, isSimulatedSerial(data.serial));
}

/** The status after these new or changed records, which one sign-in sent at the moment `sent`. */
export function advanceStatus(
  before: PatientStatus,
  records: SyncRecord[],
  sent: Moment,
  signInId: string,
): PatientStatus {
  const status = { ...before };
  for (const record of records) {
    if (record.type === 'bolus') status.bolus = laterOf(status.bolus, record, sent);
    if (record.type === 'device' && record.data.kind === 'sensor') noteSensor(status, record, sent);
    if (record.type === 'glucose') {
      status.glucose = laterOf(status.glucose, record, sent);
      if (record.data.source === 'sensor') noteSensorReading(status, record.data, sent);
    }
  }
  if (status.heard !== before.heard) status.phoneSignInId = signInId;
  return status;
}

export function hasSensor(status: PatientStatus): boolean {
  return status.sensor?.removed === false;
}
