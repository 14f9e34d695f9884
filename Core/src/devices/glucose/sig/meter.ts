import { decodeWith, hasBit, type Decoded } from './frame';

export interface MeterRecord {
  sequence: number;
  /** By the meter's own clock, which has no zone. */
  baseLocalMs?: number;
  offsetMin?: number;
  sample?: {
    /** NaN for an error code, and infinite when off the scale. */
    value: number;
    unit: 'kg/L' | 'mol/L';
    type: number;
    location: number;
  };
  status?: number;
  contextFollows: boolean;
}

export function decodeMeterMeasurement(bytes: Uint8Array): Decoded<MeterRecord> {
  return decodeWith(bytes, (frame) => {
    const flags = frame.u8();
    const record: MeterRecord = {
      sequence: frame.u16(),
      baseLocalMs: frame.dateTime(),
      offsetMin: hasBit(flags, 0) ? frame.s16() : undefined,
      contextFollows: hasBit(flags, 4),
    };
    if (hasBit(flags, 1)) {
      const value = frame.sfloat();
      const origin = frame.u8();
      const unit = hasBit(flags, 2) ? 'mol/L' : 'kg/L';
      record.sample = { value, unit, type: origin & 0x0f, location: origin >> 4 };
    }
    if (hasBit(flags, 3)) record.status = frame.u16();
    return record;
  });
}

export interface MeterContext {
  sequence: number;
  /** The measurement with this sequence number is of ketones, though it is sent as glucose. */
  isKetone: boolean;
}

/** The profile reserves this value of the meal field, and meters that test ketones use it. */
const KETONE_MEAL = 6;

export function decodeMeterContext(bytes: Uint8Array): Decoded<MeterContext> {
  return decodeWith(bytes, (frame) => {
    const flags = frame.u8();
    const sequence = frame.u16();
    // Extended flags, then the kind and amount of carbohydrate, come before the meal.
    if (hasBit(flags, 7)) frame.u8();
    if (hasBit(flags, 0)) frame.u24();
    return { sequence, isKetone: hasBit(flags, 1) && frame.u8() === KETONE_MEAL };
  });
}

/** Current Time and Date Time begin with the same seven bytes. */
export function decodeCurrentTime(bytes: Uint8Array): Decoded<number | undefined> {
  return decodeWith(bytes, (frame) => frame.dateTime());
}
