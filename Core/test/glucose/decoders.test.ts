import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  appendCrc,
  decodeCgmFeature,
  decodeCgmMeasurement,
  decodeCgmSessionStart,
  decodeCgmStatus,
  decodeCurrentTime,
  decodeMeterMeasurement,
  decodeRacpReply,
  e2eCrc,
  glucoseSchema,
  meterValue,
  sensorValue,
  u16Bytes,
} from '../../src';

const RUNS = { seed: 7, numRuns: 5000 };
const frames = fc.uint8Array({ maxLength: 24, size: 'max' });
/** With a size byte that fits, so that the fields behind it are reached. */
const sizedFrames = frames.map((bytes) => Uint8Array.of(bytes.length + 1, ...bytes));

function mgdlOf(word: number) {
  const decoded = decodeCgmMeasurement(Uint8Array.of(6, 0, ...u16Bytes(word), 0, 0), false);
  return decoded.ok && decoded.value[0]!.mgdl;
}

describe('the glucose profiles’ decoders', () => {
  it('use CRC-16/MCRF4XX', () => {
    expect(e2eCrc(new TextEncoder().encode('123456789'))).toBe(0x6f91);
  });

  it.each([
    [0x0078, 120],
    [0x100c, 120],
    [0xf4b5, 120.5],
    [0x0fff, -1],
    [0x07fe, Infinity],
    [0x0802, -Infinity],
    [0x07ff, NaN],
    [0x0800, NaN],
    [0x0801, NaN],
  ])('read the SFLOAT %d as %d', (word, mgdl) => {
    expect(mgdlOf(word)).toBe(mgdl);
  });

  it('read a lone Warning octet as a warning, not as device status', () => {
    expect(decodeCgmMeasurement(Uint8Array.of(7, 0x20, 50, 0, 1, 0, 0x01), false)).toMatchObject({
      value: [{ status: 1 << 16 }],
    });
  });

  it('notice any one flipped bit where a CRC is featured', () => {
    const flips = (frame: Uint8Array) =>
      Array.from({ length: frame.length * 8 }, (_, bit) =>
        frame.map((byte, at) => (at === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte)),
      );
    const record = appendCrc([10, 0x01, 120, 0, 5, 0, 0x02, 0xf0]);
    const feature = appendCrc([0x00, 0x91, 0x00, 0x59]);
    expect([decodeCgmMeasurement(record, true).ok, decodeCgmFeature(feature).ok]).toEqual([
      true,
      true,
    ]);
    expect(flips(record).filter((frame) => decodeCgmMeasurement(frame, true).ok)).toEqual([]);
    expect(flips(feature).filter((frame) => decodeCgmFeature(frame).ok)).toEqual([]);
  });

  it.each([
    ['type', 0x1a],
    ['location', 0x41],
  ])('A1: leave out control solution marked by its %s alone', (_, origin) => {
    const frame = Uint8Array.of(2, 1, 0, 0xeb, 7, 1, 6, 8, 0, 0, 0x78, 0xb0, origin);
    const decoded = decodeMeterMeasurement(frame);
    expect(decoded).toMatchObject({ value: { sample: { value: 0.0012 } } });
    expect(decoded.ok && meterValue(decoded.value)).toBeUndefined();
  });

  it('never throw on random bytes, and yield only values that can be stored', () => {
    const valueSchema = glucoseSchema.pick({ valueMgdl: true, trend: true }).optional();
    fc.assert(
      fc.property(fc.oneof(frames, sizedFrames), fc.boolean(), (bytes, crc) => {
        for (const decode of [decodeCgmFeature, decodeRacpReply, decodeCurrentTime]) decode(bytes);
        for (const decode of [decodeCgmSessionStart, decodeCgmStatus]) decode(bytes, crc);
        const sensor = decodeCgmMeasurement(bytes, crc);
        const meter = decodeMeterMeasurement(bytes);
        const values = sensor.ok ? sensor.value.map(sensorValue) : [];
        if (meter.ok) values.push(meterValue(meter.value));
        return values.every((value) => valueSchema.safeParse(value).success);
      }),
      RUNS,
    );
  });
});
