import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatReading,
  formatUnits,
  parseCarbs,
  parseGlucose,
  parseInsulin,
  parseNumber,
  parseSensitivity,
  printSum,
  suggestBolus,
} from '../src';

const now = '2027-01-06T12:00:00Z';
const settings = { carbRatio: 10, sensitivity: 50, targetHigh: 180, actionHours: 4 };
const minutesAgo = (minutes: number) => new Date(Date.parse(now) - minutes * 60_000).toISOString();

test.each([
  [60, 230, 7],
  [23, 195, 2.6],
  [23.4, undefined, 2.3],
  [60, 50, 6],
  [undefined, 180, 0],
])('C1: %s g at %s mg/dL is %s U', (carbsG, glucoseMgdl, suggestedU) => {
  expect(suggestBolus({ carbsG, glucoseMgdl, now, settings, boluses: [] }).suggestedU).toBe(
    suggestedU,
  );
});

test.each([
  [{ finishedAt: minutesAgo(60) }, 3],
  [{ finishedAt: minutesAgo(-60) }, 4],
  [{}, 4],
  [{ finishedAt: minutesAgo(300) }, 0],
  [{ finishedAt: minutesAgo(180), actionHours: 6 }, 2],
  [{ finishedAt: minutesAgo(180), actionHours: 2 }, 1],
])('C2, C3: 4 U with %j leaves %s U', (bolus, activeU) => {
  expect(
    suggestBolus({ carbsG: 30, now, settings, boluses: [{ deliveredU: 4, ...bolus }] }),
  ).toMatchObject({
    activeU,
    suggestedU: Math.max(0, 3 - activeU),
  });
});

test('C1: agrees with whole-number arithmetic', () => {
  const int = (min: number, max: number) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      int(0, 3000),
      int(20, 1500),
      int(20, 600),
      int(10, 500),
      int(0, 500),
      int(0, 240),
      (tenthsG, ratioTenths, mgdl, sensitivity, pulses, ageMin) => {
        const scale = ratioTenths * sensitivity * 240;
        const scaled =
          20 * tenthsG * sensitivity * 240 +
          20 * Math.max(0, mgdl - 180) * ratioTenths * 240 -
          pulses * (240 - ageMin) * ratioTenths * sensitivity;
        const { suggestedU } = suggestBolus({
          carbsG: tenthsG / 10,
          glucoseMgdl: mgdl,
          now,
          settings: { ...settings, carbRatio: ratioTenths / 10, sensitivity },
          boluses: [{ deliveredU: pulses / 20, finishedAt: minutesAgo(ageMin) }],
        });
        expect(suggestedU).toBe(Math.max(0, Number(BigInt(scaled) / BigInt(scale))) / 20);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['.05', 0.05],
  ['0,05', 0.05],
  [' 12 ', 12],
  ['5.', 5],
  ['0.050', 0.05],
  ['1.2345', 1.2345],
  ['1234.567', 1234.567],
])('C10: "%s" is %s', (text, value) => {
  expect(parseNumber(text)).toEqual({ ok: true, value });
});

test.each([
  [' ', /Enter a number/],
  ['.', /digits/],
  ['1.2.3', /digits/],
  ['1e1', /digits/],
  ['-1', /digits/],
  ['1 0', /digits/],
  ['1,000', /thousands/],
  ['100.000', /thousands/],
])('C10: "%s" is refused', (text, message) => {
  expect(parseInsulin(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
});

test('C9, C10: every dose on the step is read back as shown', () => {
  for (let pulses = 0; pulses <= 500; pulses++) {
    expect(parseInsulin(formatUnits(pulses / 20))).toEqual({ ok: true, value: pulses / 20 });
  }
  expect(formatUnits(0.5)).toBe('0.50');
});

test('C11: glucose rounds to whole mg/dL, sensitivity does not, and bounds are named in the unit', () => {
  expect(parseGlucose('12.8', 'mmol/L')).toEqual({ ok: true, value: 230 });
  expect(parseSensitivity('2.8', 'mmol/L')).toEqual({ ok: true, value: 50.4 });
  expect(parseGlucose('120', 'mmol/L')).toEqual({
    ok: false,
    message: 'Enter 1.1 to 33.3 mmol/L.',
  });
  expect(parseSensitivity('50', 'mmol/L')).toEqual({
    ok: false,
    message: 'Enter 0.56 to 27.77 mmol/L.',
  });
  expect(parseGlucose('12', 'mg/dL')).toEqual({ ok: false, message: 'Enter 20 to 600 mg/dL.' });
  expect(parseGlucose('x', 'mg/dL').ok).toBe(false);
  expect([19, 20, 180, 600, 601].map((mgdl) => formatReading(mgdl, 'mmol/L'))).toEqual([
    'LOW',
    '1.1',
    '10.0',
    '33.3',
    'HIGH',
  ]);
});

test('C11: a number that reads as mmol/L is not taken as mg/dL', () => {
  expect(parseGlucose('22.5', 'mg/dL')).toEqual({
    ok: false,
    message: expect.stringMatching(/whole number.*mmol\/L/),
  });
  expect(parseGlucose('120.0', 'mg/dL')).toEqual({ ok: true, value: 120 });
});

test.each([
  [parseCarbs('0.000001'), 'Use at most two decimals.'],
  [parseCarbs('45.0001'), 'Use at most two decimals.'],
  [parseGlucose('120.6', 'mg/dL'), 'Enter a whole number.'],
  [parseGlucose('12.85', 'mmol/L'), 'Use at most one decimal.'],
  [parseSensitivity('2.7777', 'mmol/L'), 'Use at most two decimals.'],
  [parseSensitivity('50.0001', 'mg/dL'), 'Use at most two decimals.'],
])(
  'C9: a value with more decimals than screens show is refused, not rounded',
  (parsed, message) => {
    expect(parsed).toEqual({ ok: false, message });
  },
);

test.each([{ carbRatio: 0 }, { sensitivity: 0 }, { targetHigh: 1e30 }])(
  'S11: a synced calculation with %j is printed as it was stored',
  (odd) => {
    const calculation = { carbsU: 5, correctionU: 1, activeU: 2, ...settings, ...odd };
    expect(printSum({ carbsG: 60, calculation, suggestedU: 4 })).toMatchObject({
      carbsU: 5,
      bolusesU: 2,
      totalU: 4,
    });
  },
);
