import { HOUR_MS, MINUTE_MS, toUnits } from '@companion/core';
import { expect, test } from 'vitest';
import { paired } from '../pump/bench';

test('B4: Trends counts basal up to now, and says so when the patch has not been heard', async () => {
  const bench = await paired();
  const { history, user } = bench.rig.engine;
  const summary = () => history.trends(user.id, { kind: '24h' }).state.getState().trends!.summary;
  await bench.runProgram({ 0: '3' });
  await bench.wait(55 * MINUTE_MS);
  const givenU = toUnits(bench.patch.ledger.basalPulseTimesMs.length);
  expect(Math.abs(summary().basalUPerDay - givenU)).toBeLessThan(0.11);
  expect(summary().basalUntilMs).toBeUndefined();

  const lostAtMs = bench.rig.time.clock.wallMs();
  bench.outOfRange(true);
  await bench.wait(HOUR_MS);
  expect(summary().basalUPerDay).toBeLessThanOrEqual(givenU + 0.05);
  expect(Math.abs(summary().basalUntilMs! - lostAtMs)).toBeLessThan(2 * MINUTE_MS);
});
