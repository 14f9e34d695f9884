import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { toPulses, type Alarm } from '@companion/core';
import { expect, test } from 'vitest';
import type { ReplayResult } from '../../Simulator/src/replay/replay';

const TRACES = new URL('../../../shared/traces/', import.meta.url);
const TRACE_DAYS = 14;
const COMMAND = fileURLToPath(new URL('../../Simulator/src/replay/main.ts', import.meta.url));

interface Expected {
  readings: number;
  averageMgdl: number;
  timeInRangePct: number;
  alarms: Record<string, number>;
  /** The sum of `count` over each warning code's records. */
  warningReadings: Record<string, number>;
  stopUseNotices: number;
}

const expected: Record<string, Expected> = JSON.parse(
  readFileSync(new URL('reference.json', TRACES), 'utf8'),
);

test('there are six reference traces', () => expect(Object.keys(expected)).toHaveLength(6));

test.each(Object.entries(expected))('A1–A5: %s gives the reference figures', async (name, want) => {
  const file = fileURLToPath(new URL(name, TRACES));
  const args = ['--import', 'tsx', COMMAND, file, '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, args, { maxBuffer: 2 ** 26 });
  const result: ReplayResult = JSON.parse(stdout);

  const totals = (codes: object, weigh: (alarm: Alarm) => number) =>
    Object.fromEntries(
      Object.keys(codes).map((code) => [
        code,
        result.alarms.reduce((sum, alarm) => sum + (alarm.code === code ? weigh(alarm) : 0), 0),
      ]),
    );
  expect({
    ...result,
    alarms: totals(want.alarms, () => 1),
    warningReadings: totals(want.warningReadings, ({ count = 0 }) => count),
  }).toMatchObject({
    ...want,
    averageMgdl: expect.closeTo(want.averageMgdl, 4),
    timeInRangePct: expect.closeTo(want.timeInRangePct, 4),
  });
  expect(result.longestSilentLowMin).toBeLessThanOrEqual(30);
  expect(result.sounds / TRACE_DAYS).toBeLessThanOrEqual(12);

  const hasMeals = /,[\d.]+$/m.test(readFileSync(file, 'utf8'));
  expect(result.boluses.length > 0).toBe(hasMeals);
  for (const { state, deliveredU, suggestedU } of result.boluses) {
    expect({ state, deliveredU }).toEqual({ state: 'completed', deliveredU: suggestedU });
  }
  const pulses = result.boluses.reduce((sum, { deliveredU }) => sum + toPulses(deliveredU), 0);
  expect(pulses).toBe(toPulses(result.patchBolusU));
});
