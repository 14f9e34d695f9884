import { isWithin, LIMITS } from './limits';
import type { GlucoseUnit } from './records';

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

/** The patch moves insulin in pulses of 0.05 U, and all counting is done in whole pulses. */
export const PULSES_PER_U = 20;

export function toUnits(pulses: number): number {
  return pulses / PULSES_PER_U;
}

/** For amounts that are on the step. */
export function toPulses(units: number): number {
  return Math.round(units * PULSES_PER_U);
}

export function isOnStep(units: number): boolean {
  return toUnits(toPulses(units)) === units;
}

/** Always a leading zero and two decimals, so that 0.50 cannot be read as 5. */
export function formatUnits(units: number): string {
  return units.toFixed(2);
}

/** Grams, a ratio or hours: up to two decimals, and no zeros at the end. */
export function formatAmount(value: number): string {
  return String(Number(value.toFixed(2)));
}
