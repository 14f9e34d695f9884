import Fraction from 'fraction.js';
import { isWithin, LIMITS, type Range } from '../limits';
import { accept, refuse, type Outcome } from '../live';
import type { GlucoseUnit } from '../records';
import { formatUnits, isOnStep, MGDL_PER_MMOL, PULSES_PER_U, toUnits } from '../units';
import { parseNumber } from './number';

export function parseWithin(text: string, range: Range, unit: string): Outcome<number> {
  const parsed = parseNumber(text);
  if (!parsed.ok || isWithin(parsed.value, range)) return parsed;
  return refuse(`Enter ${range.min} to ${range.max} ${unit}.`);
}

export function parseCarbs(text: string): Outcome<number> {
  return parseWithin(text, LIMITS.carbsG, 'g');
}

/** An amount or a rate of insulin. It is never rounded: off the step, its neighbours are offered. */
export function parseInsulin(text: string): Outcome<number> {
  const parsed = parseNumber(text);
  if (!parsed.ok || isOnStep(parsed.value)) return parsed;
  const below = Math.floor(parsed.value * PULSES_PER_U);
  const neighbours = [below, below + 1].map((pulses) => formatUnits(toUnits(pulses)));
  return refuse(`The patch works in steps of 0.05 U: use ${neighbours.join(' or ')}.`);
}

function parseMgdl(
  text: string,
  unit: GlucoseUnit,
  range: Range,
  settle: (mgdl: Fraction) => Fraction,
): Outcome<number> {
  const parsed = parseNumber(text);
  if (!parsed.ok) return parsed;
  const scale = unit === 'mmol/L' ? MGDL_PER_MMOL : 1;
  const accepts = (typed: number): Outcome<number> => {
    const mgdl = settle(new Fraction(typed.toFixed(6)).mul(scale)).valueOf();
    return isWithin(mgdl, range) ? accept(mgdl) : refuse('');
  };
  const result = accepts(parsed.value);
  if (result.ok) return result;
  if (scale === 1) return refuse(`Enter ${range.min} to ${range.max} ${unit}.`);
  // The bounds are named as the nearest tenths that would themselves be accepted.
  const low = Math.round((range.min / scale) * 10);
  const high = Math.round((range.max / scale) * 10);
  const from = (accepts(low / 10).ok ? low : low + 1) / 10;
  const to = (accepts(high / 10).ok ? high : high - 1) / 10;
  return refuse(`Enter ${from.toFixed(1)} to ${to.toFixed(1)} ${unit}.`);
}

/** A glucose value or target typed in the user's unit, as whole mg/dL. */
export function parseGlucose(
  text: string,
  unit: GlucoseUnit,
  range: Range = LIMITS.glucoseMgdl,
): Outcome<number> {
  const typed = parseNumber(text);
  // 22.5 is a dangerous high in mmol/L and a dangerous low in mg/dL, where nobody types decimals.
  const couldBeMmol =
    typed.ok &&
    !Number.isInteger(typed.value) &&
    typed.value * MGDL_PER_MMOL <= LIMITS.glucoseMgdl.max;
  if (unit === 'mg/dL' && couldBeMmol) {
    return refuse(
      'Enter a whole number in mg/dL. That looks like mmol/L, which Settings can switch to.',
    );
  }
  return parseMgdl(text, unit, range, (mgdl) => mgdl.round());
}

/** Sensitivity typed in the user's unit, as mg/dL per unit. It is not rounded. */
export function parseSensitivity(text: string, unit: GlucoseUnit): Outcome<number> {
  return parseMgdl(text, unit, LIMITS.sensitivity, (mgdl) => mgdl);
}
