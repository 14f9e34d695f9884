import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

const FAULTS = [
  'clockJump',
  'damaged',
  'dropsReplies',
  'empty',
  'expiry',
  'ignoresCancel',
  'kill',
  'killAtFrame',
  'killAtWrite',
  'late',
  'neverAcknowledges',
  'occlusion',
  'outOfRange',
  'reordered',
  'repeated',
  'secondPatch',
  'silent',
  'smallFrames',
  'storageFails',
];

test('2,000 runs of the fault campaign meet every fault and show no violation', () => {
  const command = [
    '--import',
    'tsx',
    'Simulator/src/campaign/main.ts',
    '--runs',
    '2000',
    '--seed',
    '1',
    '--json',
  ];
  const result = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
  expect(result).toMatchObject({ runs: 2000, violations: 0 });
  expect(result.boluses).toBeGreaterThan(1500);
  expect(Object.keys(result.faults).filter((fault) => result.faults[fault] >= 100)).toEqual(FAULTS);
});
