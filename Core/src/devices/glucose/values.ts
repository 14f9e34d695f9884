import { glucoseSchema, LIMITS, MGDL_PER_MMOL, type GlucoseReading, type Trend } from '../../model';
import { hasBit, type CgmRecord, type MeterRecord } from './sig';

export type GlucoseValue = Omit<GlucoseReading, 'source' | 'takenAt' | 'simulated'>;
type Measured = Pick<GlucoseValue, 'valueMgdl' | 'flag'>;

interface StatusBit {
  bit: number;
  text: string;
  /** A number sent along with it is no measurement. */
  voids?: true;
  /** A number sent along with it is shown and can alarm, but is never dosed from. */
  flag?: GlucoseReading['flag'];
}

/** The gravest first, since only one is shown. */
const SENSOR_FAULTS: StatusBit[] = [
  { bit: 0, text: 'The sensor has stopped measuring.', voids: true },
  { bit: 2, text: 'The sensor does not match its transmitter.', voids: true },
  { bit: 3, text: 'The sensor reports a malfunction.', voids: true },
  { bit: 5, text: 'The sensor reports a fault.', voids: true },
  { bit: 11, text: 'The sensor needs calibration.', flag: 'calibration' },
  { bit: 12, text: 'The sensor is too hot.', flag: 'temperature' },
  { bit: 13, text: 'The sensor is too cold.', flag: 'temperature' },
  { bit: 1, text: 'The sensor’s battery is low.' },
];

const METER_FAULTS: StatusBit[] = [
  { bit: 1, text: 'No result: the meter reports a malfunction.', voids: true },
  { bit: 10, text: 'No result: the meter reports a fault.', voids: true },
  { bit: 2, text: 'No result: the sample was too small.', voids: true },
  { bit: 3, text: 'No result: the strip was not inserted properly.', voids: true },
  { bit: 4, text: 'No result: the strip is of the wrong type.', voids: true },
  { bit: 9, text: 'No result: the strip was pulled out too soon.', voids: true },
  { bit: 7, text: 'The meter is too hot.', flag: 'temperature' },
  { bit: 8, text: 'The meter is too cold.', flag: 'temperature' },
  { bit: 0, text: 'The meter’s battery is low.' },
];

const CONTROL_SOLUTION = { type: 10, location: 4 };
const MGDL_PER = { 'kg/L': 100_000, 'mol/L': 1000 * MGDL_PER_MMOL };
const ARROW_MGDL_PER_MIN = { single: 1, double: 2 };

export const NO_TREND = { trend: 'flat', trendUnknown: true } as const;

function findFault(faults: StatusBit[], status = 0): StatusBit | undefined {
  return faults.find(({ bit }) => hasBit(status, bit));
}

export function sensorFault(status: number): string | undefined {
  return findFault(SENSOR_FAULTS, status)?.text;
}

export function meterFault(status?: number): string | undefined {
  return findFault(METER_FAULTS, status)?.text;
}

/**
 * A result that the device calls off its scale is kept just outside ours, so that it shows as LOW
 * or HIGH, alarms, and is never dosed from. What no blood could hold is an error code.
 */
function toWholeMgdl(mgdl: number, flagged: { low: boolean; high: boolean }): number | undefined {
  const { min, max } = LIMITS.glucoseMgdl;
  const sent = glucoseSchema.shape.valueMgdl.safeParse(Math.round(mgdl)).data;
  if (flagged.low || mgdl === -Infinity) return Math.min(sent ?? min, min - 1);
  if (flagged.high || mgdl === Infinity) return Math.max(sent ?? max, max + 1);
  return sent;
}

export function toArrow(rateMgdlPerMin: number): Trend {
  const speed = Math.abs(rateMgdlPerMin);
  if (speed < ARROW_MGDL_PER_MIN.single) return 'flat';
  const direction = rateMgdlPerMin > 0 ? 'up' : 'down';
  return speed < ARROW_MGDL_PER_MIN.double ? direction : `${direction}2`;
}

/** Undefined when there is no number, or the device's status says that it is no measurement. */
function toValue(valueMgdl: number | undefined, fault?: StatusBit): Measured | undefined {
  if (valueMgdl === undefined || fault?.voids) return undefined;
  return { valueMgdl, ...(fault?.flag && { flag: fault.flag }) };
}

/** Undefined when the record holds no glucose. */
export function sensorValue(record: CgmRecord): GlucoseValue | undefined {
  const { mgdl, status, trendMgdlPerMin = NaN } = record;
  const valueMgdl = toWholeMgdl(mgdl, { low: hasBit(status, 22), high: hasBit(status, 23) });
  const value = toValue(valueMgdl, findFault(SENSOR_FAULTS, status));
  const trend = Number.isNaN(trendMgdlPerMin) ? NO_TREND : { trend: toArrow(trendMgdlPerMin) };
  return value && { ...value, ...trend };
}

/** Undefined when the record holds no glucose of the patient's. */
export function meterValue({ sample, status = 0 }: MeterRecord): GlucoseValue | undefined {
  if (sample?.type === CONTROL_SOLUTION.type || sample?.location === CONTROL_SOLUTION.location) {
    return undefined;
  }
  const mgdl = sample ? sample.value * MGDL_PER[sample.unit] : NaN;
  const valueMgdl = toWholeMgdl(mgdl, { low: hasBit(status, 6), high: hasBit(status, 5) });
  const value = toValue(valueMgdl, findFault(METER_FAULTS, status));
  return value && { ...value, ...NO_TREND };
}
