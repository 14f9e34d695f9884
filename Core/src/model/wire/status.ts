import * as z from 'zod';
import { deviceSchema, glucoseSchema, idSchema } from '../records';
import { HOUR_MS, MINUTE_MS, type Age } from '../time';

/** A reading counts as current up to this age, and so does a status or a patch's report (C6, A10). */
export const STALE_AFTER_MS = 15 * MINUTE_MS;

/** How far back a status's `trace` goes, and how many points it may have. */
export const STATUS_TRACE = { spanMs: 3 * HOUR_MS, points: 240 } as const;

const ageMs = z.number();
/** Negative once the time has run out. */
const leftMs = z.number();
const amount = z.number().min(0);
const { valueMgdl, trend, source, flag } = glucoseSchema.shape;

/**
 * How the patient is now, as the dosing phone's Home shows it (A10). It holds ages and no dates,
 * and a fact that is not known is absent.
 */
export const statusSchema = z.object({
  /** Since the dosing phone made it. Every other age includes this one. */
  ageMs: ageMs.min(0),
  /** The phone that holds it has restarted since, so every age may be too small (T2). */
  ageUnsure: z.boolean().optional(),
  simulated: z.boolean().optional(),
  hasSensor: z.boolean().optional(),
  target: z.object({ targetLow: amount, targetHigh: amount }).optional(),
  glucose: z
    .object({
      valueMgdl,
      ageMs,
      source,
      flag,
      /** False for a reading that is old, or may be. */
      isCurrent: z.boolean(),
      /** Only a current reading has an arrow or a change. */
      trend: trend.optional(),
      changeMgdl: z.number().optional(),
    })
    .optional(),
  /** Oldest first. */
  trace: z.array(z.object({ ageMs, valueMgdl })).max(STATUS_TRACE.points).optional(),
  activeU: amount.optional(),
  /** The most that boluses of unknown outcome could add to `activeU`. */
  unconfirmedU: amount.optional(),
  /** Recent boluses may be missing from `activeU` and `lastDose` (D11). */
  historyIncomplete: z.boolean().optional(),
  /** The rate in force, temp basal included. */
  basalUph: amount.optional(),
  /** The highest rate that the running program and temp basal will reach (B3). */
  highestBasalUph: amount.optional(),
  /** The patch has not answered a change of basal, so another rate may be in force. */
  basalUnconfirmed: z.boolean().optional(),
  tempBasal: z.object({ percent: amount, leftMs }).optional(),
  reservoirU: amount.optional(),
  patch: z
    .object({
      serial: deviceSchema.shape.serial,
      /** Why it has stopped delivering. */
      fault: deviceSchema.shape.condition,
      /** Its link is up, and it answers. */
      connected: z.boolean(),
      /** Since it was last heard. */
      ageMs,
      /** Until it expires. */
      leftMs: leftMs.optional(),
      /** Each is true while its caution holds. */
      expiring: z.boolean().optional(),
      reservoirLow: z.boolean().optional(),
    })
    .optional(),
  /** A patch that the dosing phone cannot reach or stop may still be delivering (D6). */
  oldPatchMayDeliver: z.boolean().optional(),
  noInsulin: z
    .object({
      cause: z.enum(['occluded', 'empty', 'expired', 'noProgram', 'noPatch']),
      /** Since delivery stopped (A12). */
      ageMs,
      /** Of "I'm using injections". */
      injectionsLeftMs: leftMs.optional(),
    })
    .optional(),
  lastDose: z
    .object({
      id: idSchema,
      kind: z.enum(['bolus', 'injection']),
      /** A running bolus has its full amount. */
      units: amount,
      /** How much more may have been given. */
      unconfirmedU: amount,
      /** Of a bolus that was cut short. */
      notGivenU: amount.optional(),
      running: z.boolean().optional(),
      carbsG: amount.optional(),
      ageMs,
      /** It may be much more recent than that (T2). */
      ageUnsure: z.boolean().optional(),
    })
    .optional(),
  lastCarbs: z.object({ grams: amount, ageMs }).optional(),
});
export type Status = z.infer<typeof statusSchema>;

/** The same status, `heldMs` later. Only its times move: no figure is worked out again. */
export function ageStatus(status: Status, heldMs: number): Status {
  const { glucose, trace, tempBasal, patch, noInsulin, lastDose, lastCarbs } = status;
  const older = <T extends { ageMs: number }>(part: T): T => ({
    ...part,
    ageMs: part.ageMs + heldMs,
  });
  const sooner = (ms?: number): number | undefined => (ms === undefined ? ms : ms - heldMs);
  const isCurrent = glucose?.isCurrent && !status.ageUnsure && !isOld(older(glucose));
  return {
    ...older(status),
    glucose: glucose && {
      ...older(glucose),
      ...(!isCurrent && { isCurrent: false, trend: undefined, changeMgdl: undefined }),
    },
    trace: trace?.map(older),
    tempBasal: tempBasal && { ...tempBasal, leftMs: tempBasal.leftMs - heldMs },
    patch: patch && { ...older(patch), leftMs: sooner(patch.leftMs) },
    noInsulin: noInsulin && {
      ...older(noInsulin),
      injectionsLeftMs: sooner(noInsulin.injectionsLeftMs),
    },
    lastDose: lastDose && older(lastDose),
    lastCarbs: lastCarbs && older(lastCarbs),
  };
}

/** A status that this phone received `held` ago, as of now. */
export function ageHeldStatus(status: Status, held: Age): Status {
  return ageStatus(held.isSure ? status : { ...status, ageUnsure: true }, held.mostMs);
}

/** Whether a reading, a status or a patch's last report is too old to stand for the present. */
export function isOld(fact: { ageMs: number }): boolean {
  return fact.ageMs > STALE_AFTER_MS;
}

/** The red badge: 15 minutes after the reading, or after the status if there is no sensor (A10). */
export function isStatusStale(status: Status): boolean {
  return isOld((status.hasSensor && status.glucose) || status);
}

/** The dosing phone has been quiet for so long, or may have been, that any figure could have changed. */
export function isLastKnown(status: Status): boolean {
  return isOld(status) || status.ageUnsure === true;
}

/** Whether its phone's silence is an alarm: with a sensor, a patch, or between two patches (A8). */
export function isWatched({ hasSensor, patch, noInsulin, oldPatchMayDeliver }: Status): boolean {
  return Boolean(hasSensor || patch || noInsulin || oldPatchMayDeliver);
}
