import { HOUR_MS, type AlarmCode } from '../../model';
import type { ExtremeSide } from '../types';

/** Each threshold itself is on the safe side: 54 is a caution, and 70 raises nothing (A1). */
export const GLUCOSE_ALARMS = {
  glucose_very_low: { side: 'low', thresholdMgdl: 54 },
  glucose_very_high: { side: 'high', thresholdMgdl: 300 },
  glucose_low: { side: 'low', thresholdMgdl: 70 },
  glucose_high: { side: 'high', thresholdMgdl: 250 },
} as const satisfies Record<string, { side: ExtremeSide; thresholdMgdl: number }>;
export type GlucoseCode = keyof typeof GLUCOSE_ALARMS;

/** Warnings first. */
export const GLUCOSE_CODES = Object.keys(GLUCOSE_ALARMS) as GlucoseCode[];

/** The warning that takes each caution's place while both hold. */
export const WARNING_OF = new Map<string, AlarmCode>([
  ['glucose_low', 'glucose_very_low'],
  ['glucose_high', 'glucose_very_high'],
  ['patch_expiring', 'patch_expired'],
]);

/** An episode, and with it any quiet, ends at these values (A4). */
export const RECOVERED_MGDL = { low: 80, high: 240 };
export const FURTHER_FALL_MGDL = 10;
/** After this long without a reading, a glucose alert is no longer known to hold (A9). */
export const NO_READING_FOR_MS = HOUR_MS;
export const STOP_USE = { readings: 3, withinMs: HOUR_MS };

export function isGlucoseCode(code: string): code is GlucoseCode {
  return (GLUCOSE_CODES as string[]).includes(code);
}

export function sideOf(code: string): ExtremeSide | undefined {
  return isGlucoseCode(code) ? GLUCOSE_ALARMS[code].side : undefined;
}

export function isPast(code: GlucoseCode, valueMgdl: number): boolean {
  const { side, thresholdMgdl } = GLUCOSE_ALARMS[code];
  return side === 'low' ? valueMgdl < thresholdMgdl : valueMgdl > thresholdMgdl;
}

/** The gravest alarm that a value calls for. */
export function glucoseAlarmCode(valueMgdl: number): GlucoseCode | undefined {
  return GLUCOSE_CODES.find((code) => isPast(code, valueMgdl));
}
