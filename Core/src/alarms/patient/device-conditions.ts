import { READING_GAP_MS, type AgedReading, type GlucoseDevice } from '../../devices/glucose';
import type { Patch, PatchElsewhere, PumpState, TrackedBolus } from '../../insulin/pump';
import {
  formatUnits,
  HOUR_MS,
  isSimulatedSerial,
  MINUTE_MS,
  SECOND_MS,
  toIso,
  type AlarmCode,
} from '../../model';
import type { Condition } from '../rules';
import { SENSOR_PAIRED, type SteadyClock } from '../steady-clock';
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
  /** The steady times that recent readings were judged at. */
  judged: readonly { id: string; atMs: number }[];
  /** The server answers, so news from the account's other phones would have come. */
  isOnline: boolean;
  isRaised(code: AlarmCode): boolean;
  nowMs: number;
  wallMs: number;
  steady: Pick<SteadyClock, 'pin' | 'serverMs'>;
}

function sensorConditions(facts: DeviceFacts): Condition[] {
  const { sensor, lastSensorReading: last, nowMs, wallMs, steady } = facts;
  if (!sensor) return [];
  const takenMs = last ? Date.parse(last.reading.takenAt) : -Infinity;
  // A reading from the future has no known age until a device or the server has answered.
  const askFirst = last?.ageUnproven && takenMs > wallMs;
  const judged = askFirst ? undefined : facts.judged.find(({ id }) => id === last?.id);
  const readMs = judged?.atMs ?? nowMs - (last?.ageMs ?? Infinity);
  const pairedMs = steady.pin(SENSOR_PAIRED, sensor.pairedAtMs);
  const hasRead = readMs >= pairedMs || takenMs >= sensor.pairedAtMs;
  const dueMs = (hasRead ? readMs : pairedMs) + READING_GAP_MS + READING_GRACE_MS;
  // The server names the gap by the same time, so that the two make one alarm (A8).
  const sinceMs = hasRead ? takenMs : sensor.pairedAtMs;
  const simulated = isSimulatedSerial(sensor.serial) || undefined;
  const details = { message: MESSAGES.no_reading, simulated, sinceAt: toIso(sinceMs) };
  const gap = { subject: sensor.deviceId, cause: String(sinceMs), dueMs, details, askFirst };
  return [{ code: 'no_reading', ...gap }];
}

function patchConditions(patch: Patch | PatchElsewhere, facts: DeviceFacts): Condition[] {
  const { pump, nowMs, steady, isRaised } = facts;
  const { deviceId, lastHeardAtMs, expiresAtMs = Infinity } = patch;
  const own = 'link' in patch ? patch : undefined;
  const simulated = isSimulatedSerial(patch.serial) || undefined;
  const found: Condition[] = [];
  function add(code: AlarmCode & keyof typeof MESSAGES, dueMs = NOW): Condition {
    const details = { message: MESSAGES[code], simulated, deviceId };
    const condition = { code, subject: deviceId, dueMs, details, askFirst: dueMs !== NOW };
    if (dueMs !== Infinity) found.push(condition);
    return condition;
  }
  // Another phone's times are read by the server's clock, since this one's may be wrong.
  const heardMs = own
    ? steady.pin('patchHeard', lastHeardAtMs)
    : nowMs + lastHeardAtMs - steady.serverMs();
  const expiresMs = heardMs + expiresAtMs - lastHeardAtMs;

  const cause = own?.condition ?? pump.noInsulin?.cause;
  if (cause === 'occluded' || cause === 'empty' || cause === 'expired') {
    const { details } = add(STOP_CODES[cause]);
    const cut = pump.boluses.find(
      (one) => one.id.startsWith(deviceId) && one.bolus.failure === cause,
    )?.bolus;
    details.bolusCutShort = cut && { deliveredU: cut.deliveredU, requestedU: cut.requestedU };
    details.sinceAt = pump.noInsulin && toIso(pump.noInsulin.sinceMs);
  } else {
    // With no insulin already, its expiry has no rhythm of its own to book (A12).
    add('patch_expired', expiresMs).neverBooked = isRaised('no_basal');
    // Past its expiry, the caution lasts only while the patch is being asked.
    const isAsking = isRaised('patch_expiring') && !isRaised('patch_expired');
    if (expiresMs > nowMs || isAsking) add('patch_expiring', expiresMs - EXPIRING_MS);
  }
  const leftU = own?.reservoirU;
  const isLow = leftU === undefined ? isRaised('reservoir_low') : leftU < LOW_RESERVOIR_U;
  if (isLow && cause !== 'empty') add('reservoir_low');
  if ('keyLost' in patch && patch.keyLost) add('patch_key_lost');
  if (own || facts.isOnline || isRaised('patch_unreachable')) {
    const silence = add('patch_unreachable', heardMs + UNREACHABLE_MS);
    silence.cause = `${deviceId}@${lastHeardAtMs}`;
    silence.neverBooked = !own;
    if (!own) silence.details.message = MESSAGES.heardByNoPhone;
  }
  return found;
}

function noBasalConditions({ pump: { noInsulin }, steady }: DeviceFacts): Condition[] {
  if (noInsulin?.cause !== 'noPatch' && noInsulin?.cause !== 'noProgram') return [];
  const { sinceMs, cause } = noInsulin;
  const simulated = noInsulin.simulated || undefined;
  const details = { message: MESSAGES[cause], simulated, sinceAt: toIso(sinceMs) };
  const dueMs = steady.pin('noInsulin', sinceMs) + NO_BASAL_MS;
  return [{ code: 'no_basal', subject: 'basal', cause: String(sinceMs), dueMs, details }];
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
  const { patch, patchElsewhere, replacedElsewhere, awaitingOffBody, boluses } = facts.pump;
  if (replacedElsewhere) return sensorConditions(facts);
  const worn = patch ?? patchElsewhere ?? awaitingOffBody?.elsewhere;
  return [
    ...sensorConditions(facts),
    ...(worn ? patchConditions(worn, facts) : []),
    ...noBasalConditions(facts),
    ...boluses.flatMap((tracked) => bolusConditions(tracked, patch?.deviceId)),
  ];
}

/** How an alarm about this bolus ended (A9). */
export function bolusEnding({ bolus, open }: TrackedBolus): string {
  if (bolus.unconfirmed) return `Up to ${formatUnits(bolus.requestedU)} U may have been given.`;
  return open ? 'The patch did start it.' : `${partOf(bolus)} was given.`;
}
