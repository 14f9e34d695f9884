import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageOnArrival, DAY_MS, HOUR_MS, MINUTE_MS, openAges, type Stamp } from '../src';

function createPhone() {
  const phone = { trueMs: 0, bootedMs: -3 * DAY_MS, skewMs: Date.UTC(2027, 0), refuses: false };
  const clock = {
    wallMs: () => phone.trueMs + phone.skewMs,
    bootMs: () => phone.trueMs - phone.bootedMs,
  };
  const slot = {
    text: undefined,
    read: () => slot.text && JSON.parse(slot.text),
    tryWrite: (log) => !phone.refuses && !!(slot.text = JSON.stringify(log)),
  };
  return Object.assign(phone, { clock, slot, launch: () => openAges(clock, slot) });
}

const lengthMs = fc.oneof(fc.nat(2 * MINUTE_MS), fc.nat(5 * DAY_MS));
const stepsOf = (kinds) =>
  fc.array(fc.record({ kind: fc.constantFrom(...kinds), ms: lengthMs, upMs: lengthMs }), {
    maxLength: 40,
    size: 'max',
  });

function play(steps, check) {
  const phone = createPhone();
  let ages = phone.launch();
  const stamps: [Stamp, number][] = [];
  for (const { kind, ms, upMs } of [...steps, { kind: 'look' }]) {
    if (kind === 'sleep') phone.trueMs += ms;
    if (kind === 'setAhead') phone.skewMs += ms;
    if (kind === 'setBack') phone.skewMs -= ms;
    if (kind === 'storageFails') phone.refuses = !phone.refuses;
    if (kind === 'damage') phone.slot.text = undefined;
    if (kind === 'kill' || kind === 'restart') ages = undefined;
    if (kind === 'restart') {
      phone.bootedMs = phone.trueMs + ms + 1;
      phone.trueMs = phone.bootedMs + upMs;
    }
    if (kind === 'stamp') stamps.push([(ages ??= phone.launch()).stamp(ms), phone.trueMs - ms]);
    if (kind !== 'look') continue;
    ages ??= phone.launch();
    for (const [stamp, atMs] of stamps) check(ages.of(stamp), phone.trueMs - atMs);
  }
}

const WHILE_RUNNING = ['sleep', 'setAhead', 'setBack', 'stamp', 'look'];
const holds = (kinds, check) =>
  fc.assert(
    fc.property(stepsOf(kinds), (steps) => play(steps, check)),
    { seed: 20, numRuns: 1500 },
  );

test('T1: through sleep and settings of the date, an age is the true one', () => {
  holds(WHILE_RUNNING, (age, trueMs) =>
    expect(age).toEqual({ leastMs: trueMs, mostMs: trueMs, isSure: true }),
  );
});

test('T2: through kills, restarts and failing storage too, the least is never over the true age', () => {
  holds([...WHILE_RUNNING, 'kill', 'restart', 'storageFails', 'damage'], (age, trueMs) => {
    expect(age.leastMs).toBeLessThanOrEqual(trueMs);
    expect(age.mostMs).toBeGreaterThanOrEqual(age.leastMs);
  });
});

test('T1: a kill alone changes no age', () => {
  holds(['sleep', 'kill', 'stamp', 'look'], (age, trueMs) =>
    expect(age).toEqual({ leastMs: trueMs, mostMs: trueMs, isSure: true }),
  );
});

test('T2: after a night switched off, only the most has that night, whatever the date does later', () => {
  const phone = createPhone();
  const before = phone.launch();
  const stamp = before.stamp();
  phone.trueMs += HOUR_MS;
  before.of(stamp);
  phone.bootedMs = phone.trueMs += 8 * HOUR_MS;
  phone.trueMs += 2 * MINUTE_MS;
  const after = phone.launch();
  phone.skewMs += DAY_MS;
  expect(after.of(stamp)).toEqual({
    leastMs: 62 * MINUTE_MS,
    mostMs: 9 * HOUR_MS + 2 * MINUTE_MS,
    isSure: false,
  });
});

test('T2: a moment known by its date starts from the age that was proved', () => {
  const phone = createPhone();
  const ages = phone.launch();
  const stamp = ages.stampByDate(phone.clock.wallMs() - 3 * HOUR_MS, HOUR_MS);
  expect(ages.of(stamp)).toEqual({ leastMs: HOUR_MS, mostMs: 3 * HOUR_MS, isSure: false });
});

test.each([
  [3 * HOUR_MS, MINUTE_MS, MINUTE_MS],
  [MINUTE_MS, 3 * HOUR_MS, MINUTE_MS],
  [-365 * DAY_MS, 2 * DAY_MS, 2 * DAY_MS],
  [-HOUR_MS, undefined, 0],
])('T4: %d ms old by its date and %s by the server is %d', (byDateMs, sentAgeMs, ageMs) => {
  const { clock } = createPhone();
  expect(ageOnArrival(clock, clock.wallMs() - byDateMs, sentAgeMs)).toBe(ageMs);
});

test('T2: a second restart within a minute is noticed, though the date stood still meanwhile', () => {
  const phone = createPhone();
  phone.bootedMs = -1000;
  const ages = phone.launch();
  phone.trueMs = 20_000;
  const stamp = ages.stamp();
  phone.trueMs += HOUR_MS;
  phone.skewMs -= HOUR_MS;
  phone.bootedMs = phone.trueMs - MINUTE_MS;
  expect(phone.launch().of(stamp).isSure).toBe(false);
});
