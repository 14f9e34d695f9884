import { DAY_MS, HOUR_MS, MINUTE_MS, recordMs, toIso, TREND_TYPES } from '@companion/core';
import { describe, expect, it } from 'vitest';
import { fillSampleHistory } from '../../src/history';
import { createRig } from './rig';

function setUp() {
  const rig = createRig();
  const { records, history } = rig.start('patient');
  const pair = (serial: string, atMs: number) =>
    records.put('device', serial, {
      kind: 'sensor',
      serial,
      pairedAt: toIso(atMs),
      state: 'active',
    });
  const fill = () => rig.time.until(fillSampleHistory(records, rig.time.clock));
  const all = () => records.between(TREND_TYPES, -Infinity, Infinity);
  return { ...rig, records, history, pair, fill, all };
}

describe('sample history', () => {
  it('fills two weeks, all marked, too old to alarm or to be active insulin', async () => {
    const { fill, all, history, nowMs } = setUp();
    await fill();
    expect(all().every(({ data }) => 'simulated' in data && data.simulated)).toBe(true);
    expect(recordMs(all().at(-1)!)).toBeLessThan(nowMs - 20 * MINUTE_MS);
    const lastBolus = all().findLast((record) => record.type === 'bolus')!;
    expect(Date.parse(lastBolus.data.finishedAt!)).toBeLessThan(nowMs - 8 * HOUR_MS);
    const period = { kind: 'days', firstMs: nowMs - 13 * DAY_MS, lastMs: nowMs } as const;
    const { summary } = history.trends('patient', period).state.getState().trends!;
    expect(summary.coveragePct).toBeGreaterThan(99);
    expect(summary.basalUPerDay).toBeCloseTo(20.7, 0);
    expect(summary.exerciseMinPerDay).toBeGreaterThan(0);
  });

  it('adds nothing the second time, and leaves a deleted entry deleted', async () => {
    const { fill, all, records } = setUp();
    expect(await fill()).toEqual({ ok: true, value: all().length });
    records.remove('carb', all().find(({ type }) => type === 'carb')!.id);
    expect(await fill()).toEqual({ ok: true, value: 0 });
  });

  it('ends where the first device was paired', async () => {
    const { fill, all, pair, nowMs } = setUp();
    pair('SIM-1', nowMs - 2 * DAY_MS);
    await fill();
    expect(recordMs(all().at(-1)!)).toBe(nowMs - 2 * DAY_MS - 5 * MINUTE_MS);
  });

  it('S9: is refused in an account that has used a real device', async () => {
    const { fill, all, pair, nowMs } = setUp();
    pair('AB123', nowMs);
    expect(await fill()).toMatchObject({ ok: false });
    expect(all()).toEqual([]);
  });
});
