import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatAmount,
  formatGlucose,
  formatSensitivity,
  formatUnits,
  HOUR_MS,
  listChanges,
  printSum,
} from '../src';
import { suggestAsPrinted } from '../src/insulin/formula/printed';

const int = (min: number, max: number) => fc.integer({ min, max });

/** A printed figure in whole hundredths, so that the check shares no arithmetic with the formula. */
const read = (printed: string) => BigInt(Math.round(Number(printed) * 100));
const readUnits = (units: number) => read(formatUnits(units));

const situations = fc.record({
  carbsG: fc.oneof(
    int(0, 150),
    int(0, 3000).map((tenths) => tenths / 10),
  ),
  glucoseMgdl: int(20, 600),
  settings: fc.record({
    carbRatio: fc.oneof(
      int(2, 30),
      int(200, 15_000).map((hundredths) => hundredths / 100),
    ),
    sensitivity: fc.oneof(
      int(10, 150),
      int(56, 2777).map((hundredths) => hundredths * 0.18),
    ),
    targetHigh: int(55, 250),
    actionHours: int(2, 8),
  }),
  doses: fc.array(
    fc.record({
      kind: fc.constantFrom('bolus', 'injection', 'unconfirmed'),
      units: int(1, 120).map((pulses) => pulses / 20),
      ageMs: int(0, 5 * HOUR_MS),
    }),
    { maxLength: 4 },
  ),
});

test.each(['mg/dL', 'mmol/L'] as const)(
  'C11: in %s the suggestion equals the sum of the printed figures',
  (unit) => {
    const property = fc.property(situations, ({ settings, doses, ...meal }) => {
      const { suggestedU, ...calculation } = suggestAsPrinted(meal, settings, doses, unit);
      const lines = printSum({ ...meal, calculation, suggestedU });
      const active = [lines.bolusesU, lines.injectedU, lines.unconfirmedU]
        .map(readUnits)
        .reduce((sum, line) => sum + line);
      const roundedDown = (hundredths: bigint) => Math.max(0, Number(hundredths / 5n)) / 20;

      // Adding up the printed terms.
      const total = readUnits(lines.carbsU) + readUnits(lines.correctionU) - active;
      expect([readUnits(lines.totalU), roundedDown(total)]).toEqual([total, suggestedU]);

      // Doing the divisions too, on the figures of the form and of Therapy settings.
      const ratio = read(formatAmount(settings.carbRatio));
      const sensitivity = read(formatSensitivity(settings.sensitivity, unit));
      const above =
        read(formatGlucose(meal.glucoseMgdl, unit)) -
        read(formatGlucose(settings.targetHigh, unit));
      const needed =
        read(formatAmount(meal.carbsG)) * sensitivity + (above > 0 ? above : 0n) * ratio;
      expect(roundedDown((100n * needed) / (ratio * sensitivity) - active)).toBe(suggestedU);

      expect(Math.abs(lines.carbsU - calculation.carbsU)).toBeLessThan(0.01);
      expect(Math.abs(lines.correctionU - calculation.correctionU)).toBeLessThan(0.01);
      expect(Math.abs(lines.injectedU - (calculation.injectedU ?? 0))).toBeLessThan(0.01);
      expect(Math.abs(lines.unconfirmedU - (calculation.unconfirmedU ?? 0))).toBeLessThan(0.01);
      expect(Math.abs(Number(active) / 100 - calculation.activeU)).toBeLessThan(0.03);
    });
    fc.assert(property, { seed: 1, numRuns: 1500 });
  },
);

test.each([
  [3.004, 2.95, 3.01],
  [3.014, 2.95, 3.01],
  [2.996, 3, 3],
])('C11: %d U active beside 6.00 U for carbs gives %d U, and prints as %d', (activeU, ...rest) => {
  const [suggestedU, bolusesU] = rest;
  const figures = { carbRatio: 10, sensitivity: 50, targetHigh: 180 };
  const calculation = { carbsU: 6, correctionU: 0, activeU, ...figures };
  expect(printSum({ carbsG: 60, calculation, suggestedU }).bolusesU).toBe(bolusesU);
});

test('C11: a change that prints the same in mmol/L is given in mg/dL', () => {
  const [before, after] = [
    { targetLow: 75, targetHigh: 180 },
    { targetLow: 76, targetHigh: 144 },
  ];
  expect(listChanges(before, after, 'mmol/L')).toMatchObject([
    { from: '75', to: '76', unit: 'mg/dL' },
    { from: '10.0', to: '8.0', unit: 'mmol/L' },
  ]);
});
