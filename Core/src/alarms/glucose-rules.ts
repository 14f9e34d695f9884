import { READING_GAP_MS } from '../devices/glucose';
import type { ExtremeSide } from './types';

/** Each threshold itself is on the safe side: 54 is a caution, and 70 raises nothing. */
export const GLUCOSE_ALARMS = {
  glucose_very_low: { side: 'low', thresholdMgdl: 54 },
  glucose_very_high: { side: 'high', thresholdMgdl: 300 },
  glucose_low: { side: 'low', thresholdMgdl: 70 },
  glucose_high: { side: 'high', thresholdMgdl: 250 },
} as const satisfies Record<string, { side: ExtremeSide; thresholdMgdl: number }>;
export type GlucoseCode = keyof typeof GLUCOSE_ALARMS;

/** Warnings first. */
export const GLUCOSE_CODES = Object.keys(GLUCOSE_ALARMS) as GlucoseCode[];

/** A reading that could alarm, at its steady time. */
export interface Sample {
  atMs: number;
  valueMgdl: number;
}

export function isGlucoseCode(code: string): code is GlucoseCode {
  return (GLUCOSE_CODES as string[]).includes(code);
}

export function isPast(code: GlucoseCode, valueMgdl: number): boolean {
  const { side, thresholdMgdl } = GLUCOSE_ALARMS[code];
  return side === 'low' ? valueMgdl < thresholdMgdl : valueMgdl > thresholdMgdl;
}

/** Whether an alarm of the `newer` code shows that one of the `older` code is over. */
export function supersedes(newer: string, older: string): boolean {
  if (!isGlucoseCode(newer) || !isGlucoseCode(older)) return newer === older;
  // Only a warning's own caution holds at the warning's threshold.
  return !isPast(older, GLUCOSE_ALARMS[newer].thresholdMgdl);
}

/** The gravest alarm that a value calls for. */
export function glucoseAlarmCode(valueMgdl: number): GlucoseCode | undefined {
  return GLUCOSE_CODES.find((code) => isPast(code, valueMgdl));
}

export function warningSide(valueMgdl: number): ExtremeSide | undefined {
  if (isPast('glucose_very_low', valueMgdl)) return 'low';
  return isPast('glucose_very_high', valueMgdl) ? 'high' : undefined;
}

export interface Verdict {
  code: GlucoseCode;
  /** The reading before it, with no gap between, was past the same threshold. */
  continues: boolean;
}

/** The alarm that a reading records: every warning, but a caution only on crossing into it. */
export function judgeReading(reading: Sample, previous: Sample | undefined): Verdict | undefined {
  const code = glucoseAlarmCode(reading.valueMgdl);
  if (!code) return undefined;
  const continues =
    previous !== undefined &&
    reading.atMs - previous.atMs <= READING_GAP_MS &&
    isPast(code, previous.valueMgdl);
  return continues && !warningSide(reading.valueMgdl) ? undefined : { code, continues };
}
