import { READING_GAP_MS, type AgedReading, type GlucoseDevice } from '../../devices/glucose';
import type { Patch, PatchElsewhere, PumpState, TrackedBolus } from '../../insulin/pump';
import {
  formatUnits,
  HOUR_MS,
  isSimulatedSerial,
  MINUTE_MS,
  SECOND_MS,
  type Ages,
  type AlarmCode,
  type Stamp,
} from '../../model';
import type { Condition } from '../rules';
import { MESSAGES, partOf } from '../wording';

const LOW_RESERVOIR_U = 10;
const EXPIRING_MS = 8 * HOUR_MS;
const UNREACHABLE_MS = 20 * MINUTE_MS;
const NO_BASAL_MS = 30 * MINUTE_MS;
/** A reading that is a moment late is no gap. With the lag of every booking, this makes 5 s (A3). */
const READING_GRACE_MS = 3 * SECOND_MS;
const NOW = -Infinity;
const STOP_CODES = {
  occluded: 'occlusion',
  empty: 'reservoir_empty',
  expired: 'patch_expired',
} as const;

export interface DeviceFacts {
  pump: PumpState;
  sensor?: GlucoseDevice;
  lastSensorReading?: AgedReading;
  /** No other phone is the dosing phone (D15). */
  isDosing: boolean;
  /** Goes into the id of an alarm that two phones could each raise, so each ends only its own. */
  installationId: string;
  /** The server answers, so news from the account's other phones would have come. */
  isOnline: boolean;
  isRaised(code: AlarmCode): boolean;
  nowMs: number;
  ages: Ages;
}

/** The earliest that a stamp can stand for. */
const momentOf = ({ nowMs, ages }: DeviceFacts, stamp: Stamp): number =>
  Math.round(nowMs - ages.of(stamp).mostMs);

function sensorConditions(facts: DeviceFacts): Condition[] {
  const { sensor, lastSensorReading: last, nowMs } = facts;
  if (!sensor || !facts.isDosing) return [];
  const readMs = nowMs - (last?.ageMs ?? Infinity);
  // After a restart the pairing can seem later than a reading whose age is sure (T2).
  const isReadingSurer = last && !last.ageUnproven && !facts.ages.of(sensor.paired).isSure;
  const sinceMs = isReadingSurer ? readMs : Math.max(readMs, momentOf(facts, sensor.paired));
  const cause = sinceMs === readMs ? last?.id : sensor.deviceId;
  const dueMs = sinceMs + READING_GAP_MS + READING_GRACE_MS;
  const simulated = isSimulatedSerial(sensor.serial) || undefined;
  const details = { message: MESSAGES.no_reading, simulated };
  return [{ code: 'no_reading', subject: sensor.deviceId, cause, sinceMs, dueMs, details }];
}

function patchConditions(patch: Patch | PatchElsewhere, facts: DeviceFacts): Condition[] {
  const { pump, nowMs, isRaised } = facts;
  const { deviceId, expiry } = patch;
  const own = 'link' in patch ? patch : undefined;
  const simulated = isSimulatedSerial(patch.serial) || undefined;
  const source = own ? deviceId : `${deviceId}@${facts.installationId}`;
  function condition(code: AlarmCode & keyof typeof MESSAGES, dueMs = NOW): Condition {
    const details = { message: MESSAGES[code], simulated, deviceId };
    return { code, subject: source, dueMs, details, askFirst: dueMs !== NOW };
  }
  const heardMs = momentOf(facts, patch.heard);
  const silence = condition('patch_unreachable', heardMs + UNREACHABLE_MS);
  silence.cause = `${source}@${patch.lastHeardAtMs}`;
  silence.sinceMs = heardMs;
  // Another phone has replaced it, and it has nothing more to report (B6).
  const isReplaced = own && pump.replacedElsewhere && !facts.isDosing;
  if (isReplaced && silence.dueMs <= nowMs) return [];

  const found: Condition[] = [];
  const cause = own?.condition ?? pump.noInsulin?.cause;
  if (cause === 'occluded' || cause === 'empty' || cause === 'expired') {
    const stop = condition(STOP_CODES[cause]);
    const cut = pump.boluses.find(
      (one) => one.id.startsWith(deviceId) && one.bolus.failure === cause,
    )?.bolus;
    stop.details.bolusCutShort = cut && { deliveredU: cut.deliveredU, requestedU: cut.requestedU };
    found.push({ ...stop, sinceMs: pump.noInsulin && momentOf(facts, pump.noInsulin.since) });
  } else if (expiry) {
    const expiresMs = momentOf(facts, expiry.from) + expiry.lengthMs;
    // With no insulin already, its expiry has no rhythm of its own to book (A12).
    const neverBooked = isRaised('no_basal');
    found.push({ ...condition('patch_expired', expiresMs), sinceMs: expiresMs, neverBooked });
    // The caution stays beneath the warning, since the patch may yet report that it has time left.
    if (expiresMs > nowMs || isRaised('patch_expiring'))
      found.push(condition('patch_expiring', expiresMs - EXPIRING_MS));
  }
  const leftU = own?.reservoirU;
  const isLow = leftU === undefined ? isRaised('reservoir_low') : leftU < LOW_RESERVOIR_U;
  if (isLow && cause !== 'empty') found.push(condition('reservoir_low'));
  if (own) {
    return [...found, silence].map((one) => (isReplaced ? { ...one, neverBooked: true } : one));
  }

  const unheard =
    facts.isOnline || isRaised('patch_unreachable') ? [{ ...silence, neverBooked: true }] : [];
  if ('keyLost' in patch && patch.keyLost)
    return [...found, ...unheard, condition('patch_key_lost')];
  // Another phone's patch is that phone's to alarm for, until no phone hears it (A8).
  return isRaised('patch_unreachable') ? [...found, ...unheard] : unheard;
}

function noBasalConditions(facts: DeviceFacts): Condition[] {
  const { noInsulin } = facts.pump;
  if (noInsulin?.cause !== 'noPatch' && noInsulin?.cause !== 'noProgram') return [];
  if (!facts.isDosing) return [];
  const sinceMs = momentOf(facts, noInsulin.since);
  const details = {
    message: noInsulin.unconfirmed ? MESSAGES.mayBeDelivering : MESSAGES[noInsulin.cause],
    mayBeDelivering: noInsulin.unconfirmed || undefined,
    simulated: noInsulin.simulated || undefined,
  };
  const cause = `${noInsulin.sinceMs}@${facts.installationId}`;
  const dueMs = sinceMs + NO_BASAL_MS;
  return [{ code: 'no_basal', subject: 'basal', cause, sinceMs, dueMs, details }];
}

function bolusConditions(
  { id: subject, bolus, open }: TrackedBolus,
  deviceId?: string,
): Condition[] {
  if (!bolus.corrected && !(bolus.unconfirmed && open)) return [];
  const code = bolus.corrected ? 'bolus_corrected' : 'bolus_unconfirmed';
  const message = `A bolus of ${formatUnits(bolus.requestedU)} U ${MESSAGES[code]}`;
  return [
    { code, subject, dueMs: NOW, details: { message, simulated: bolus.simulated, deviceId } },
  ];
}

/** Everything that is wrong with the devices, or will be unless they are heard from. */
export function deviceConditions(facts: DeviceFacts): Condition[] {
  const { patch, patchElsewhere, boluses } = facts.pump;
  const worn = patch ?? patchElsewhere;
  return [
    ...sensorConditions(facts),
    ...(worn ? patchConditions(worn, facts) : []),
    ...noBasalConditions(facts),
    ...boluses.flatMap((tracked) => bolusConditions(tracked, patch?.deviceId)),
  ];
}

/** How an alarm about this bolus ended (A9). */
export function bolusEnding(tracked?: TrackedBolus): string | undefined {
  if (!tracked) return undefined;
  const { bolus, open } = tracked;
  if (bolus.unconfirmed) return `Up to ${formatUnits(bolus.requestedU)} U may have been given.`;
  return open ? 'The patch did start it.' : `${partOf(bolus)} was given.`;
}
