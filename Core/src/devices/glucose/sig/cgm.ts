import {
  appendCrc,
  dateTimeBytes,
  decodeWith,
  FrameError,
  FrameReader,
  hasBit,
  type Decoded,
} from './frame';

const E2E_CRC_FEATURE_BIT = 12;
const NO_CRC = 0xffff;
const UNKNOWN_ZONE = 0x80;
const UNKNOWN_DST = 0xff;

export interface CgmRecord {
  /** NaN for an error code, and infinite when off the scale. */
  mgdl: number;
  offsetMin: number;
  /** The Status, Cal/Temp and Warning octets as bits 0-7, 8-15 and 16-23. */
  status: number;
  trendMgdlPerMin?: number;
  qualityPercent?: number;
  crcPresent: boolean;
}

export interface CgmFeature {
  features: number;
  e2eCrc: boolean;
  type: number;
  location: number;
}

export interface CgmSessionStart {
  localMs?: number;
  zoneQuarterHours: number;
  dstQuarterHours: number;
}

export type CgmStatus = Pick<CgmRecord, 'offsetMin' | 'status'>;

function readRecord(frame: FrameReader, crcRequired: boolean): CgmRecord {
  frame.u8();
  const flags = frame.u8();
  const octet = (flag: number): number => (hasBit(flags, flag) ? frame.u8() : 0);
  return {
    mgdl: frame.sfloat(),
    offsetMin: frame.u16(),
    // The octets follow each other in the opposite order to their flags.
    status: octet(7) | (octet(6) << 8) | (octet(5) << 16),
    trendMgdlPerMin: hasBit(flags, 0) ? frame.sfloat() : undefined,
    qualityPercent: hasBit(flags, 1) ? frame.sfloat() : undefined,
    crcPresent: frame.endWithCrc(crcRequired),
  };
}

/** One notification can hold several records, each of which starts with its own size. */
export function decodeCgmMeasurement(
  bytes: Uint8Array,
  crcRequired: boolean,
): Decoded<CgmRecord[]> {
  return decodeWith(bytes, () => {
    const records: CgmRecord[] = [];
    let rest = bytes;
    do {
      const size = rest[0] ?? 0;
      if (size > rest.length) throw new FrameError('length');
      records.push(readRecord(new FrameReader(rest.subarray(0, size)), crcRequired));
      rest = rest.subarray(size);
    } while (rest.length > 0);
    return records;
  });
}

export function decodeCgmFeature(bytes: Uint8Array): Decoded<CgmFeature> {
  return decodeWith(bytes, (frame) => {
    const features = frame.u24();
    const sample = frame.u8();
    const e2eCrc = hasBit(features, E2E_CRC_FEATURE_BIT);
    if (e2eCrc) frame.endWithCrc(true);
    // Otherwise one damaged bit would switch off the checking of every reading.
    else if (frame.u16() !== NO_CRC) throw new FrameError('crc');
    return { features, e2eCrc, type: sample & 0x0f, location: sample >> 4 };
  });
}

export function decodeCgmSessionStart(
  bytes: Uint8Array,
  crcRequired: boolean,
): Decoded<CgmSessionStart> {
  return decodeWith(bytes, (frame) => {
    const localMs = frame.dateTime();
    const start = { localMs, zoneQuarterHours: frame.s8(), dstQuarterHours: frame.u8() };
    frame.endWithCrc(crcRequired);
    return start;
  });
}

export function encodeCgmSessionStart(localMs: number, withCrc: boolean): Uint8Array {
  const bytes = [...dateTimeBytes(localMs), UNKNOWN_ZONE, UNKNOWN_DST];
  return withCrc ? appendCrc(bytes) : Uint8Array.from(bytes);
}

export function decodeCgmStatus(bytes: Uint8Array, crcRequired: boolean): Decoded<CgmStatus> {
  return decodeWith(bytes, (frame) => {
    const status = { offsetMin: frame.u16(), status: frame.u24() };
    frame.endWithCrc(crcRequired);
    return status;
  });
}
