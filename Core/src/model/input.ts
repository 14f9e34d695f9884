import Fraction from 'fraction.js';
import { isWithin, LIMITS, type Range } from './limits';
import { accept, refuse, type Outcome } from './live';
import type { GlucoseUnit } from './records';
import { formatUnits, isOnStep, MGDL_PER_MMOL, PULSES_PER_U, toUnits } from './units';

const DECIMAL = /^(\d{0,6})(?:[.,](\d{0,6}))?$/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Reads a number as typed, with a point or a comma. Anything that could mean two things is refused. */
export function parseNumber(text: string): Outcome<number> {
  const trimmed = text.trim();
  if (trimmed === '') return refuse('Enter a number.');
  const [, whole = '', fraction = ''] = DECIMAL.exec(trimmed) ?? [];
  if (whole + fraction === '') return refuse('Use digits and at most one decimal mark.');
  if (THOUSANDS.test(trimmed)) {
    return refuse(`“${trimmed}” could mean thousands. Use at most two decimals.`);
  }
  return accept(Number(`0${whole}.${fraction}0`));
}

type Decimals = 0 | 1 | 2;

const TOO_PRECISE = [
  'Enter a whole number.',
  'Use at most one decimal.',
  'Use at most two decimals.',
] as const;

/** A value is refused if it has more decimals than screens show, since it would seem to change. */
function withDecimals(value: number, decimals: Decimals): Outcome<number> {
  return Number(value.toFixed(decimals)) === value ? accept(value) : refuse(TOO_PRECISE[decimals]);
}

export function parseWithin(
  text: string,
  range: Range,
  unit: string,
  decimals: Decimals = 2,
): Outcome<number> {
  const parsed = parseNumber(text);
  if (!parsed.ok) return parsed;
  return isWithin(parsed.value, range)
    ? withDecimals(parsed.value, decimals)
    : refuse(`Enter ${range.min} to ${range.max} ${unit}.`);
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
  precision: { decimals: Decimals; wholeMgdl: boolean },
): Outcome<number> {
  const { decimals, wholeMgdl } = precision;
  if (unit === 'mg/dL') return parseWithin(text, range, unit, wholeMgdl ? 0 : decimals);
  const parsed = parseNumber(text);
  if (!parsed.ok) return parsed;
  const toMgdl = (mmol: number): number => {
    const mgdl = new Fraction(mmol.toFixed(6)).mul(MGDL_PER_MMOL);
    return (wholeMgdl ? mgdl.round() : mgdl).valueOf();
  };
  if (isWithin(toMgdl(parsed.value), range)) {
    const typed = withDecimals(parsed.value, decimals);
    return typed.ok ? accept(toMgdl(typed.value)) : typed;
  }
  // Each bound is named as the nearest value that would itself be accepted.
  const nameBound = (boundMgdl: number, inwards: number): string => {
    const nearest = Number((boundMgdl / MGDL_PER_MMOL).toFixed(decimals));
    const step = isWithin(toMgdl(nearest), range) ? 0 : inwards / 10 ** decimals;
    return (nearest + step).toFixed(decimals);
  };
  return refuse(`Enter ${nameBound(range.min, 1)} to ${nameBound(range.max, -1)} ${unit}.`);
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
    return refuse('Enter a whole number in mg/dL. To use mmol/L, switch units in Settings.');
  }
  return parseMgdl(text, unit, range, { decimals: 1, wholeMgdl: true });
}

/** Sensitivity typed in the user's unit, as mg/dL per unit. It is not rounded. */
export function parseSensitivity(text: string, unit: GlucoseUnit): Outcome<number> {
  return parseMgdl(text, unit, LIMITS.sensitivity, { decimals: 2, wholeMgdl: false });
}
