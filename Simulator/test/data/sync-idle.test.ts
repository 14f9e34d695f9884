import { describeRejection, MINUTE_MS, SECOND_MS, toIso } from '@companion/core';
import { expect, it } from 'vitest';
import { createRig } from '../../src/testing';

it('shows that it is offline when the server goes silent, with when it was last in step', async () => {
  const rig = createRig(1, { online: true });
  await rig.time.advance(30 * MINUTE_MS);
  rig.server.setUp(false);
  await rig.time.advance(11 * SECOND_MS);
  const { offline, lastSyncAtMs } = rig.engine.sync.state.getState();
  expect(offline).toBe(true);
  expect(rig.time.clock.wallMs() - lastSyncAtMs!).toBeLessThan(2 * MINUTE_MS);
});

it('puts a rejection into a patient’s words, also one that holds the server’s own', async () => {
  const rig = createRig(1, { online: true });
  rig.server.push = (records) => ({
    accepted: [],
    rejected: records.map(({ id }) => ({ id, code: 'accountFull', reason: 'quota exceeded' })),
  });
  rig.engine.records.put('carb', 'meal', { grams: 5, takenAt: toIso(rig.time.clock.wallMs()) });
  await rig.time.advance(SECOND_MS);
  const { rejected } = rig.engine.records.find('carb', 'meal')!;
  expect(describeRejection(rejected!)).toMatch(/^This account is full\./);
  expect(describeRejection('data.grams: Too big')).toMatch(/^The server could not read/);
});

it('says that a restore has failed, for as long as it has', async () => {
  const rig = createRig(1, { restore: true });
  await rig.time.advance(SECOND_MS);
  expect(rig.engine.sync.state.getState().restoring).toEqual({ records: 0, failed: true });
  rig.network.setOnline(true);
  await rig.time.advance(15 * SECOND_MS);
  expect(rig.engine.sync.state.getState().restoring).toBeUndefined();
});
