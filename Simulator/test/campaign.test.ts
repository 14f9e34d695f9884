import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { DOSE_FAULTS } from '../src/campaign/dose/planted-faults';
import { plant } from '../src/campaign/planted-fault';
import { runPlanted } from '../src/campaign/runner';

function campaign(...args: string[]) {
  const command = ['--import', 'tsx', 'Simulator/src/campaign/main.ts', '--workers', '2', ...args];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

const namesWith = (counts: Record<string, number>, test: (n: number) => boolean) =>
  Object.keys(counts).filter((name) => test(counts[name]!));

test('the dose campaign meets every fault and situation, and shows no violation', () => {
  const { stdout, stderr, status } = campaign('--runs', '400', '--seed', '1', '--json');
  expect(stderr).toBe('');
  const result = JSON.parse(stdout);
  expect([status, result.runs, result.violations]).toEqual([0, 400, 0]);
  expect(result.boluses).toBeGreaterThan(300);
  expect(Object.keys(result.situations)).toHaveLength(20);
  expect(namesWith(result.situations, (runs) => runs < 0.05 * 400)).toEqual([]);
  expect(namesWith(result.faults, (times) => times >= 5).join(' ')).toBe(
    'clockJump damaged damagedSlot dropsReplies empty expiry holdFrame ignoresCancel kill ' +
      'killAtFrame killAtWrite late neverAcknowledges occlusion outOfRange reordered repeated ' +
      'secondPatch silent sleep smallFrames storageFails',
  );
});

test('a wrong option is refused with the usage', () => {
  const { stderr, status } = campaign('--runs', 'many');
  expect([status, stderr]).toEqual([2, expect.stringContaining('Usage:')]);
});

test.each(DOSE_FAULTS)('the source still has the place to plant "$name"', (fault) => {
  expect(plant(fault).size).toBeGreaterThan(0);
});

test('D4: the campaign catches a second dose during an unconfirmed one, and a status trusted early', async () => {
  const faults = DOSE_FAULTS.filter(({ name }) => /is unconfirmed|history is whole/.test(name));
  const detections = await runPlanted({ name: 'dose', seed: 1, runs: 200, workers: 2 }, faults);
  expect(detections.map(({ violation }) => violation)).toEqual([
    expect.any(String),
    expect.any(String),
  ]);
});
