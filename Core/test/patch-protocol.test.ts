import {
  createHmac,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
} from 'node:crypto';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  answerPairingOffer,
  createSeal,
  decodeReport,
  decodeRequest,
  encodeReport,
  encodeRequest,
  isPairingOffer,
  joinFragments,
  makeX25519Pair,
  pairingOffer,
  PATCH_REPORTS,
  PATCH_REQUESTS,
  readPairingAnswer,
  toFragments,
  type PatchAction,
  type PatchReport,
} from '../src';

const doc = readFileSync(new URL('../../docs/patch-protocol.md', import.meta.url), 'utf8');
const bytes = (hex: string) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const example = (name: string) => bytes(new RegExp(`^${name} +([0-9a-f ]+)$`, 'm').exec(doc)![1]!);
const body = (name: string) => example(name).slice(0, -16);
const pairOf = (byte: number) =>
  makeX25519Pair({ bytes: (length) => new Uint8Array(length).fill(byte) });
const seal = createSeal(example('key'));

const ACK: PatchReport = {
  status: {
    kind: 'status',
    echo: 2,
    counter: 2,
    clockMs: 60_020,
    expiresAtMs: 84 * 3_600_000,
    condition: 'ok',
    reservoirPulses: 4000,
    highestId: 1,
    bolusId: 1,
    bolusPulses: 0,
    eventCount: 1,
    firstEvent: 0,
  },
  events: [{ kind: 'bolusStarted', atMs: 60_020, id: 1, pulses: 40 }],
};

describe('the documented frames', () => {
  test('pairing gives the documented key on both sides', () => {
    expect(pairingOffer(pairOf(0x11))).toEqual(example('offer'));
    expect(answerPairingOffer(example('offer'), pairOf(0x22), 'SIM-P1')).toEqual({
      key: example('key'),
      answer: example('answer'),
    });
    expect(readPairingAnswer(example('answer'), pairOf(0x11), 'SIM-P1')).toEqual(example('key'));
  });

  test('the key and the tags follow from the text, by another implementation', () => {
    const secretKey = (byte: string) =>
      createPrivateKey({
        key: Buffer.from(`302e020100300506032b656e04220420${byte.repeat(32)}`, 'hex'),
        format: 'der',
        type: 'pkcs8',
      });
    const secret = diffieHellman({
      privateKey: secretKey('11'),
      publicKey: createPublicKey(secretKey('22')),
    });
    expect(new Uint8Array(hkdfSync('sha256', secret, '', 'insulin-patch SIM-P1', 32))).toEqual(
      example('key'),
    );
    for (const name of ['answer', 'read', 'bolus', 'ack', 'cancel', 'temp', 'stop']) {
      const tag = createHmac('sha256', example('key')).update(body(name)).digest().subarray(0, 16);
      expect(example(name).slice(-16)).toEqual(Uint8Array.from(tag));
    }
  });

  test.each<[string, number, number, PatchAction]>([
    ['read', 1, 0, { kind: 'read', barThrough: 0 }],
    ['bolus', 2, 0, { kind: 'bolus', id: 1, deadlineMs: 69_000, pulses: 40 }],
    ['cancel', 3, 1, { kind: 'cancel', id: 1 }],
    ['temp', 4, 2, { kind: 'tempBasal', id: 2, deadlineMs: 90_000, percent: 0, durationMin: 30 }],
    ['stop', 5, 3, { kind: 'stop' }],
  ])('%s', (name, nonce, historyFrom, action) => {
    expect(seal.close(encodeRequest({ nonce, historyFrom, action }))).toEqual(example(name));
    expect(decodeRequest(seal.open(example(name))!)).toEqual({ nonce, historyFrom, action });
  });

  test('the UUIDs', () => {
    const [service, requests, reports] = doc.match(/8f3d[-0-9a-f]{32}/g)!;
    expect([PATCH_REQUESTS, PATCH_REPORTS]).toEqual([
      { service, uuid: requests },
      { service, uuid: reports },
    ]);
  });

  test('ack', () => {
    expect(seal.close(encodeReport(ACK))).toEqual(example('ack'));
    expect(decodeReport(body('ack'))).toEqual(ACK);
  });
});

describe('bad frames', () => {
  test.each([65_536, -1, 1.5, NaN, undefined])('%s pulses cannot be encoded', (pulses) => {
    const action = { kind: 'bolus', id: 1, deadlineMs: 0, pulses } as PatchAction;
    expect(() => encodeRequest({ nonce: 1, historyFrom: 0, action })).toThrow(RangeError);
  });

  test.each([
    '',
    '10 01000000 0000',
    '10 01000000 0000 20 00',
    '10 01000000 0000 25 25',
    '10 01000000 0000 10 01000000 0000',
    '10 01000000 0000 26',
    '25 25',
  ])('"%s" is no request', (hex) => {
    expect(decodeRequest(bytes(hex))).toBeUndefined();
  });

  test('a report has one status, first, with a known condition', () => {
    const status = encodeReport({ ...ACK, events: [] });
    const event = body('ack').slice(status.length);
    expect(decodeReport(Uint8Array.of(...status, ...event, ...status))).toBeUndefined();
    expect(decodeReport(event)).toBeUndefined();
    expect(decodeReport(status.with(17, 5))).toBeUndefined();
    expect(decodeReport(body('bolus'))).toBeUndefined();
  });

  test('a pairing frame of another kind, version or length, or with a weak key, gives no key', () => {
    const answerTo = (offer: Uint8Array) => answerPairingOffer(offer, pairOf(0x22), 'SIM-P1');
    const offer = example('offer');
    expect([offer, offer.slice(1).with(0, 1), offer.with(0, 0x10)].map(isPairingOffer)).toEqual([
      true,
      false,
      false,
    ]);
    for (const bad of [offer.with(0, 2), offer.with(1, 2), offer.slice().fill(0, 2)])
      expect(answerTo(bad)).toBeUndefined();
  });

  test('D11: random bytes never crash a decoder, pass the tag or give a key', () => {
    const phone = pairOf(0x11);
    const nearMiss = fc
      .tuple(fc.constantFrom('bolus', 'ack'), fc.nat(), fc.integer({ min: 1, max: 255 }))
      .map(([name, at, flip]) =>
        example(name).map((byte, index, all) => (index === at % all.length ? byte ^ flip : byte)),
      );
    fc.assert(
      fc.property(fc.oneof(fc.uint8Array({ maxLength: 200 }), nearMiss), (noise) => {
        decodeRequest(noise);
        decodeReport(noise);
        expect(seal.open(noise)).toBeUndefined();
        expect(readPairingAnswer(noise, phone, 'SIM-P1')).toBeUndefined();
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('fragments', () => {
  function joined(fragments: Uint8Array[]) {
    const frames: Uint8Array[] = [];
    fragments.forEach(joinFragments((frame) => frames.push(frame)));
    return frames;
  }

  test('any frame passes any link', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }),
        fc.integer({ min: 20, max: 244 }),
        (frame, maxBytes) => {
          const fragments = toFragments(frame, maxBytes);
          expect(fragments.every(({ length }) => length <= maxBytes)).toBe(true);
          expect(joined(fragments)).toEqual([frame]);
        },
      ),
      { seed: 1 },
    );
  });

  test('a repeated or empty fragment is skipped, and a frame that lost one is dropped', () => {
    const [a, b, c] = toFragments(example('ack'), 20) as [Uint8Array, Uint8Array, Uint8Array];
    expect(joined([a, new Uint8Array(), b, b, c, c])).toEqual([example('ack')]);
    expect(joined([a, b, ...toFragments(example('read'), 20)])).toEqual([example('read')]);
    expect(joined([a, c, a, b, c])).toEqual([example('ack')]);
  });
});
