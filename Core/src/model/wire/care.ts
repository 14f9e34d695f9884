import * as z from 'zod';
import {
  basalSpanSchema,
  bolusSchema,
  carbSchema,
  deviceSchema,
  glucoseSchema,
  idSchema,
  injectionSchema,
  tempBasalSchema,
  timeSchema,
} from '../records';
import { readableItems, readableOrAbsent } from './readable';
import { statusSchema } from './status';

export const ACCESS_REMOVED = 'access removed';

/**
 * What a caregiver's Home shows of one patient. Every time in it is on the server's clock, whatever
 * the patient's phone showed, except for `latestGlucose.takenAt`. Once an account is real, nothing
 * simulated is in it (S9).
 */
export const patientSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** Tells two patients of one name apart. */
  email: z.string().optional(),
  /** The account has paired a real device, so its simulated records count for nothing. */
  realAccount: z.boolean().optional(),
  targetLow: z.number().optional(),
  targetHigh: z.number().optional(),
  actionHours: z.number().optional(),
  /** One of unsure age is given only if there is no other, and is then marked `ageUnsure`. */
  latestGlucose: readableOrAbsent(glucoseSchema),
  /** When `latestGlucose` was taken. */
  glucoseObservedAt: readableOrAbsent(timeSchema),
  /** The three hours up to and including `latestGlucose`, oldest first. */
  recentGlucose: readableItems(z.object({ at: timeSchema, valueMgdl: z.int() })).optional(),
  /** The latest one whose time is sure, in whatever state. */
  lastBolus: readableOrAbsent(bolusSchema),
  /** Every bolus that can still be active, oldest first. Some may have worn off. */
  recentBoluses: readableItems(bolusSchema).optional(),
  /** The same for injections. */
  recentInjections: readableItems(injectionSchema).optional(),
  lastCarbs: readableOrAbsent(carbSchema),
  /** The patch that was paired last. It may have been removed since. */
  patch: readableOrAbsent(deviceSchema),
  /** The latest stretch of basal that the patch reported. */
  lastBasalSpan: readableOrAbsent(basalSpanSchema),
  /** The latest temp basal, if it was running when the phone last told of it. */
  tempBasal: readableOrAbsent(tempBasalSchema),
  /** When the server last heard from the patient's phone, to within a few minutes. */
  phoneHeardAt: readableOrAbsent(timeSchema),
  /** Anything but `on` means that no glucose alarm will come from this patient. */
  monitoring: z.enum(['on', 'signedOut', 'noSensor']),
  /** With `signedOut`: the patient did not sign out, and their phone has to sign in again. */
  signInEndedBy: readableOrAbsent(z.enum(['passwordChange', 'disuse'])),
  /** With `signedOut`: since that sign-in ended. */
  signedOutAgeMs: z.number().optional(),
  /** The newest that the dosing phone published, aged to this sending (A10). */
  status: readableOrAbsent(statusSchema),
  /** This patient's caregivers who have paused their alarms, the reader included (A14). */
  pauses: readableItems(
    z.object({ userId: idSchema, displayName: z.string(), leftMs: z.number() }),
  ).optional(),
});
export type PatientSummary = z.infer<typeof patientSummarySchema>;

/** A share that the other person ended, which this user has not been told of yet. */
export const endedShareSchema = z.object({
  shareId: idSchema,
  /** The other person. */
  userId: idSchema,
  displayName: z.string(),
  reason: z.enum(['revoked', 'accountDeleted']),
  endedAt: timeSchema,
});
export type EndedShare = z.infer<typeof endedShareSchema>;
