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

const TIME_SYNC_BIT = 8;

/** What a device's status bits mean. */
interface StatusLayout {
  faults: StatusBit[];
  underScaleBit: number;
  overScaleBit: number;
}
const SENSOR: StatusLayout = { faults: SENSOR_FAULTS, underScaleBit: 22, overScaleBit: 23 };
const METER: StatusLayout = { faults: METER_FAULTS, underScaleBit: 6, overScaleBit: 5 };

/**
 * A result off the device's scale is kept just outside ours, so that it shows as LOW or HIGH. Some
 * devices set fault bits with it, which then count for nothing.
 */
function interpret(
  { faults, underScaleBit, overScaleBit }: StatusLayout,
  mgdl = NaN,
  status = 0,
): { value?: Measured; fault?: string } {
  const { min, max } = LIMITS.glucoseMgdl;
  // What no blood could hold is an error code.
  const sent = glucoseSchema.shape.valueMgdl.safeParse(Math.round(mgdl)).data;
  if (mgdl === -Infinity || hasBit(status, underScaleBit)) {
    return { value: { valueMgdl: Math.min(sent ?? min, min - 1) } };
  }
  if (mgdl === Infinity || hasBit(status, overScaleBit)) {
    return { value: { valueMgdl: Math.max(sent ?? max, max + 1) } };
  }
  const { text: fault, voids, flag } = faults.find(({ bit }) => hasBit(status, bit)) ?? {};
  if (sent === undefined || voids) return { fault };
  return { fault, value: { valueMgdl: sent, ...(flag && { flag }) } };
}

function interpretMeter({ sample, status }: MeterRecord): ReturnType<typeof interpret> {
  return interpret(METER, sample && sample.value * MGDL_PER[sample.unit], status);
}

export function sensorFault({ mgdl, status }: Partial<CgmRecord>): string | undefined {
  return interpret(SENSOR, mgdl, status).fault;
}

export function meterFault(record: MeterRecord): string | undefined {
  return interpretMeter(record).fault;
}

export function asksForTime(sensorStatus: number): boolean {
  return hasBit(sensorStatus, TIME_SYNC_BIT);
}

export function toArrow(rateMgdlPerMin: number): Trend {
  const speed = Math.abs(rateMgdlPerMin);
  if (speed < ARROW_MGDL_PER_MIN.single) return 'flat';
  const direction = rateMgdlPerMin > 0 ? 'up' : 'down';
  return speed < ARROW_MGDL_PER_MIN.double ? direction : `${direction}2`;
}

/** Undefined when the record holds no glucose. */
export function sensorValue(record: CgmRecord): GlucoseValue | undefined {
  const { mgdl, status, trendMgdlPerMin = NaN } = record;
  const { value } = interpret(SENSOR, mgdl, status);
  const trend = Number.isNaN(trendMgdlPerMin) ? NO_TREND : { trend: toArrow(trendMgdlPerMin) };
  return value && { ...value, ...trend };
}

/** Undefined when the record holds no glucose of the patient's. */
export function meterValue(record: MeterRecord): GlucoseValue | undefined {
  const { sample } = record;
  if (sample?.type === CONTROL_SOLUTION.type || sample?.location === CONTROL_SOLUTION.location) {
    return undefined;
  }
  const { value } = interpretMeter(record);
  return value && { ...value, ...NO_TREND };
}
