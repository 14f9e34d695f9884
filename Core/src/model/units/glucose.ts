import { isWithin, LIMITS } from '../limits';
import type { GlucoseUnit } from '../records';
import { formatAmount } from './amount';

export const MGDL_PER_MMOL = 18;

/** A concentration or a difference in the reader's unit, without the unit's name. */
export function formatGlucose(valueMgdl: number, unit: GlucoseUnit): string {
  return unit === 'mmol/L' ? (valueMgdl / MGDL_PER_MMOL).toFixed(1) : valueMgdl.toFixed(0);
}

/** How far 1 U lowers glucose, in the reader's unit, without the unit's name. */
export function formatSensitivity(sensitivityMgdl: number, unit: GlucoseUnit): string {
  return formatAmount(unit === 'mmol/L' ? sensitivityMgdl / MGDL_PER_MMOL : sensitivityMgdl);
}

/** A reading: its number, or LOW or HIGH where it is off the scale. */
export function formatReading(valueMgdl: number, unit: GlucoseUnit): string {
  if (valueMgdl < LIMITS.glucoseMgdl.min) return 'LOW';
  if (valueMgdl > LIMITS.glucoseMgdl.max) return 'HIGH';
  return formatGlucose(valueMgdl, unit);
}

/** "110 mg/dL". LOW and HIGH have no unit. */
export function formatReadingWithUnit(valueMgdl: number, unit: GlucoseUnit): string {
  const reading = formatReading(valueMgdl, unit);
  return isWithin(valueMgdl, LIMITS.glucoseMgdl) ? `${reading} ${unit}` : reading;
}
