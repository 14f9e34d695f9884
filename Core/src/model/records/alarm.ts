import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { idSchema, timeSchema } from './fields';
import { glucoseSchema } from './glucose';

const alarmLevelSchema = z.enum(['warning', 'caution']);
export type AlarmLevel = z.infer<typeof alarmLevelSchema>;

export const ALARM_LEVELS = {
  glucose_very_low: 'warning',
  glucose_very_high: 'warning',
  occlusion: 'warning',
  reservoir_empty: 'warning',
  patch_expired: 'warning',
  bolus_corrected: 'warning',
  no_basal: 'warning',
  patch_key_lost: 'warning',
  glucose_low: 'caution',
  glucose_high: 'caution',
  reservoir_low: 'caution',
  patch_expiring: 'caution',
  no_reading: 'caution',
  bolus_unconfirmed: 'caution',
  patch_unreachable: 'caution',
  phone_silent: 'caution',
} as const satisfies Record<string, AlarmLevel>;
export type AlarmCode = keyof typeof ALARM_LEVELS;

const messageSchema = z.string().max(500);
const caregiverIdsSchema = z.array(idSchema).max(1000);

/** A caregiver's latest answer. `afterMs` counts from when the alarm was raised. */
const answerSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  answeredAt: timeSchema,
  afterMs: z.number(),
});

/**
 * One unbroken stretch of one danger (A2). Each of its other times is `raisedAt` plus the time that
 * really passed, whatever a clock did meanwhile. So the age in its envelope gives the age of each.
 */
export const alarmSchema = z.object({
  level: alarmLevelSchema,
  /** Open-ended, so that an older app still sounds an alarm that a newer one raised. */
  code: z.string().min(1).max(64),
  message: messageSchema,
  raisedAt: timeSchema,
  acknowledgedAt: timeSchema.optional(),
  /** Caregivers who marked it seen. Only the server changes this. */
  seenBy: caregiverIdsSchema.default([]),
  /** Caregivers whose phones have it. Only the server changes this. */
  receivedBy: caregiverIdsSchema.optional(),
  /** Only the server changes this. */
  answers: z.array(answerSchema).max(1000).optional(),
  /** How many readings a glucose alarm has had, and the worst of them. */
  count: z.int().min(1).optional(),
  worstMgdl: z.int().optional(),
  /** Its latest reading, and when that was taken. */
  valueMgdl: z.number().int().optional(),
  latestAt: timeSchema.optional(),
  /** Absent when the reading had no arrow. */
  trend: glucoseSchema.shape.trend.optional(),
  /** The reading is a meter's, and may be much older than `latestAt`. */
  ageUnsure: z.boolean().optional(),
  /** Its phone may have restarted since that reading, which may be this much younger (T2). */
  unsureMs: z.number().min(0).optional(),
  /** Each of its readings was flagged by its device. */
  flagged: z.boolean().optional(),
  /** The patch that it is about. Removing that patch, from any phone, ends it. */
  deviceId: idSchema.optional(),
  /**
   * Shared by the alarms of one spell of danger: a low until glucose reaches 80, a high until it is
   * down to 240, no insulin until basal runs. An answer quietens its own episode only.
   */
  episodeId: idSchema.optional(),
  /** On a glucose caution: the reading that raised it also ended its warning. */
  onWayBack: z.boolean().optional(),
  /** When the stop-use notice that stands for it was raised. Alarms of one notice share this. */
  stopUseAt: timeSchema.optional(),
  /** When delivery stopped, or when the silence began. */
  sinceAt: timeSchema.optional(),
  /** On `no_basal`: the patch has not said that it stopped (D6). */
  mayBeDelivering: z.boolean().optional(),
  /** The end of the patient's "I'm using injections". */
  injectionsEndAt: timeSchema.optional(),
  /** The bolus that a blockage, an empty reservoir or expiry stopped. */
  bolusCutShort: z.object({ deliveredU: z.number(), requestedU: z.number() }).optional(),
  /** When its condition ended. */
  endedAt: timeSchema.optional(),
  /** How it ended, as in "0 of 2.00 U was given." */
  endMessage: messageSchema.optional(),
  /** The reading that ended a glucose alarm. */
  endMgdl: z.number().int().optional(),
  simulated: z.boolean().optional(),
});
export type AlarmData = z.infer<typeof alarmSchema>;
export type Alarm = AlarmData & { id: string; userId: string };

/** The same on phone and server, so that one cause never makes two alarms. */
export function alarmId(userId: string, code: AlarmCode, cause: string): string {
  return `${code}:${bytesToHex(sha256(utf8ToBytes(`${userId}\n${cause}`))).slice(0, 24)}`;
}
