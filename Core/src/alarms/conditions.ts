import { READING_GAP_MS } from '../devices/glucose';
import type { PatchCondition } from '../devices/patch';
import type { PumpState } from '../insulin/pump';
import { formatUnits, HOUR_MS, MINUTE_MS, SECOND_MS, type AlarmCode } from '../model';

const LOW_RESERVOIR_U = 10;
const EXPIRING_MS = 8 * HOUR_MS;
const UNREACHABLE_MS = 20 * MINUTE_MS;
const NO_BASAL_MS = 30 * MINUTE_MS;
/** A reading that is a moment late is no gap. With the lag of every booking, this makes 5 s. */
const READING_GRACE_MS = 3 * SECOND_MS;
/** The expiry is worked out from the patch's clock, and a wobble in it must not end its alarm. */
const EXPIRY_WOBBLE_MS = 5 * MINUTE_MS;

/** What time alone can bring about, and so must be booked with the system. */
export const TIMED_CODES = [
  'no_reading',
  'patch_unreachable',
  'patch_expiring',
  'patch_expired',
  'no_basal',
] as const satisfies AlarmCode[];

/** Something that is wrong, or will be unless news comes first. */
export interface Condition {
  code: AlarmCode;
  /** With the code, it names the alarm. */
  cause: string;
  message: string;
  simulated: boolean;
  /** The steady time from which it holds. */
  dueMs: number;
  /** How much later its booking may sound, so that a deadline that keeps moving is seldom rebooked. */
  slackMs?: number;
}

/** The patch as last heard, with its times in steady time. */
export interface PatchFacts {
  deviceId: string;
  simulated: boolean;
  condition: PatchCondition;
  hasProgram: boolean;
  reservoirU?: number;
  pairedMs: number;
  heardMs: number;
  /** Names the silence that follows it. */
  heardAtWallMs: number;
  expiresMs?: number;
}

const NOW = -Infinity;

export function patchConditions(
  patch: PatchFacts,
  nowMs: number,
  isRaised: (code: AlarmCode) => boolean,
): Condition[] {
  const { deviceId, simulated, condition, reservoirU, expiresMs = Infinity } = patch;
  const found: Condition[] = [];
  const add = (code: AlarmCode, message: string, dueMs = NOW): void => {
    if (dueMs !== Infinity) found.push({ code, cause: deviceId, message, simulated, dueMs });
  };
  const steadied = (code: AlarmCode, dueMs: number): number =>
    dueMs > nowMs && dueMs - nowMs < EXPIRY_WOBBLE_MS && isRaised(code) ? NOW : dueMs;

  if (condition === 'occluded') add('occlusion', 'The patch is blocked and delivers no insulin.');

  if (condition === 'empty' || reservoirU === 0) {
    add('reservoir_empty', 'The reservoir is empty. The patch delivers no insulin.');
  } else if (reservoirU === undefined ? isRaised('reservoir_low') : reservoirU < LOW_RESERVOIR_U) {
    add('reservoir_low', `Under ${LOW_RESERVOIR_U} U is left in the reservoir.`);
  }

  const expiredMs = condition === 'expired' ? NOW : steadied('patch_expired', expiresMs);
  add('patch_expired', 'The patch has expired and delivers no insulin.', expiredMs);
  if (expiredMs > nowMs) {
    const dueMs = steadied('patch_expiring', expiresMs - EXPIRING_MS);
    add('patch_expiring', 'The patch expires within 8 hours.', dueMs);
  }

  // A patch that is blocked, empty or expired has its own warning, which says the same.
  if (!patch.hasProgram && (condition === 'ok' || condition === 'stopped')) {
    const message = 'The patch has no basal program, so no basal insulin is running.';
    add('no_basal', message, patch.pairedMs + NO_BASAL_MS);
  }

  found.push({
    code: 'patch_unreachable',
    cause: `${deviceId}@${patch.heardAtWallMs}`,
    message: 'The phone has not heard from the patch for 20 minutes.',
    simulated,
    dueMs: patch.heardMs + UNREACHABLE_MS,
    slackMs: MINUTE_MS,
  });
  return found;
}

export function bolusConditions(boluses: PumpState['boluses']): Condition[] {
  const found: Condition[] = [];
  for (const { id, bolus } of boluses) {
    if (!bolus.unconfirmed && !bolus.corrected) continue;
    const name = `A bolus of ${formatUnits(bolus.requestedU)} U`;
    const base = { cause: id, simulated: bolus.simulated === true, dueMs: NOW };
    if (bolus.unconfirmed) {
      const message = `${name} is unconfirmed. Some or all of it may have been delivered.`;
      found.push({ ...base, code: 'bolus_unconfirmed', message });
    }
    if (bolus.corrected) {
      const message = `${name} was shown as not delivered, but the patch had accepted it.`;
      found.push({ ...base, code: 'bolus_corrected', message });
    }
  }
  return found;
}

/** The last sensor reading, or the pairing if there has been none since. */
export interface GapStart {
  wallMs: number;
  atMs: number;
}

export function gapCondition(start: GapStart, simulated: boolean): Condition {
  return {
    code: 'no_reading',
    cause: String(start.wallMs),
    message: 'The sensor has sent no reading for 20 minutes.',
    simulated,
    dueMs: start.atMs + READING_GAP_MS + READING_GRACE_MS,
  };
}
