import {
  decodeCgmFeature,
  decodeCgmMeasurement,
  decodeCgmSessionStart,
  decodeMeterMeasurement,
  decodeRacpReply,
  e2eCrc,
  hasBit,
  meterValue,
  type Decoded,
} from '@companion/core';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

interface Vector {
  id: string;
  kind: keyof typeof READERS;
  hex: string;
  expected: { mgdl?: number; mmolPerL?: number };
}

const localTime = (ms?: number) => new Date(ms ?? NaN).toISOString().slice(0, 19);
const scaled = (value: number, by: number) => Number((value * by).toPrecision(10));

function inVectorTerms<T>(decoded: Decoded<T>, rename: (value: T) => unknown = (value) => value) {
  return decoded.ok ? rename(decoded.value) : { error: decoded.error };
}

const READERS = {
  crc: (bytes: Uint8Array) => ({ crc: e2eCrc(bytes) }),
  'cgm-feature': (bytes: Uint8Array) => inVectorTerms(decodeCgmFeature(bytes)),
  'racp-response': (bytes: Uint8Array) => inVectorTerms(decodeRacpReply(bytes)),
  'cgm-session-start': (bytes: Uint8Array) =>
    inVectorTerms(decodeCgmSessionStart(bytes, false), (start) => ({
      localTime: localTime(start.localMs),
      timeZoneQuarterHours: start.zoneQuarterHours,
      dstQuarterHours: start.dstQuarterHours,
    })),
  'cgm-measurement': (bytes: Uint8Array) =>
    inVectorTerms(decodeCgmMeasurement(bytes, false), (records) => ({
      records: records.map(({ offsetMin, status, ...record }) => ({
        ...record,
        timeOffsetMin: offsetMin,
        statusBits: status ? [...Array(24).keys()].filter((bit) => hasBit(status, bit)) : undefined,
      })),
    })),
  'glucose-measurement': (bytes: Uint8Array) =>
    inVectorTerms(decodeMeterMeasurement(bytes), ({ baseLocalMs, offsetMin, sample, ...rest }) => ({
      ...rest,
      ...sample,
      baseTime: localTime(baseLocalMs),
      timeOffsetMin: offsetMin,
      ...(sample?.unit === 'kg/L' && { mgdl: scaled(sample.value, 100_000) }),
      ...(sample?.unit === 'mol/L' && { mmolPerL: scaled(sample.value, 1000) }),
    })),
};

const file = new URL('../../../shared/vectors/bluetooth.json', import.meta.url);
const { vectors } = JSON.parse(readFileSync(file, 'utf8')) as { vectors: Vector[] };

it.each(vectors)('decodes $id', ({ kind, hex, expected }) => {
  expect(READERS[kind](Buffer.from(hex, 'hex'))).toEqual(expected);
});

it.each([
  ['bgm-all-fields', undefined],
  ['own-bgm-control-solution', undefined],
  ['own-bgm-120-mgdl', 120],
  ['own-bgm-5.5-mmol', 99],
])('A1: takes %s as %s mg/dL', (id, valueMgdl) => {
  const { hex } = vectors.find((vector) => vector.id === id)!;
  const decoded = decodeMeterMeasurement(Buffer.from(hex, 'hex'));
  expect(decoded.ok && meterValue(decoded.value)?.valueMgdl).toBe(valueMgdl);
});
