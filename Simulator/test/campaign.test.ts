import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { ALARM_FAULTS } from '../src/campaign/alarms/planted-faults';
import { alarmCampaign } from '../src/campaign/alarms/run';
import { explainFailure, runStories, Violation, type Campaign } from '../src/campaign/campaign';
import { DOSE_FAULTS } from '../src/campaign/dose/planted-faults';
import { doseCampaign } from '../src/campaign/dose/run';
import { plant } from '../src/campaign/planted-fault';
import { runPlanted } from '../src/campaign/runner';
import alarmStories from './alarm-stories.json';
import doseStories from './dose-stories.json';

function campaign(...args: string[]) {
  const command = ['--import', 'tsx', 'Simulator/src/campaign/main.ts', '--workers', '1', ...args];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

function cleanResult(runs: number, ...args: string[]) {
  const { stdout, stderr, status } = campaign('--runs', String(runs), '--json', ...args);
  expect(stderr).toBe('');
  const result = JSON.parse(stdout);
  expect([status, result.runs, result.violations]).toEqual([0, runs, 0]);
  return result;
}

const namesWith = (counts: Record<string, number>, test: (n: number) => boolean) =>
  Object.keys(counts).filter((name) => test(counts[name]!));

test('the dose campaign meets every fault and situation, and shows no violation', () => {
  const { boluses, situations, faults } = cleanResult(400);
  expect(boluses).toBeGreaterThan(300);
  expect(Object.keys(situations)).toHaveLength(27);
  expect(namesWith(situations, (runs) => runs < 0.05 * 400)).toEqual([]);
  expect(namesWith(faults, (times) => times >= 5).join(' ')).toBe(
    'clockJump damaged damagedSlot dropsReplies empty expiry holdFrame ignoresCancel kill ' +
      'killAtFrame killAtWrite late neverAcknowledges occlusion outOfRange reordered repeated ' +
      'restartPhone secondPatch serverClock silent sleep smallFrames storageFails',
  );
});

test('the alarm campaign meets every fault and situation, and shows no violation', () => {
  const { sounds, situations, faults } = cleanResult(150, '--alarms');
  expect(sounds).toBeGreaterThan(1000);
  expect(Object.keys(situations)).toHaveLength(22);
  expect(namesWith(situations, (runs) => runs < 0.05 * 150)).toEqual([]);
  expect(Object.keys(faults).join(' ')).toBe(
    'burst clockJump empty expiry kill killAtWrite occlusion offline outOfRange powerOff ' +
      'reservoirLow sensorStops serverClockJump serverDown sleep unansweredBolus',
  );
});

// Stories that once broke a rule. They are kept whole, since a seed's story changes with the scenes.
test.each([
  ...doseStories.map((one) => ({ ...one, kind: doseCampaign })),
  ...alarmStories.map((one) => ({ ...one, kind: alarmCampaign })),
])('$name', async ({ seed, story, kind }) => {
  const told = { ...kind, makeStory: () => story };
  expect(await runStories(told, seed, 1)).toMatchObject({ runs: 1, failed: [] });
});

test('a wrong option is refused with the usage', () => {
  const { stderr, status } = campaign('--runs', 'many');
  expect([status, stderr]).toEqual([2, expect.stringContaining('Usage:')]);
});

test('a failure is told with only the steps that it needs', async () => {
  const needsTwo: Campaign<{ do: string }> = {
    situations: [],
    makeStory: () => ['wait', 'kill', 'wait', 'bolus', 'heal'].map((what) => ({ do: what })),
    async play(_, story) {
      const steps = story.map((step) => step.do).join();
      if (/kill.*bolus/.test(steps)) throw new Violation('a dose was doubled', steps);
      if (steps.includes('bolus')) throw new Violation('another rule');
    },
  };
  expect(await explainFailure(needsTwo, 7)).toEqual({
    seed: 7,
    violation: 'a dose was doubled',
    details: 'kill,bolus',
    story: ['kill', 'bolus'],
  });
});

test.each([...DOSE_FAULTS, ...ALARM_FAULTS])('the source has the place to plant $name', (fault) => {
  expect(plant(fault).size).toBeGreaterThan(0);
});

test.each([
  ['dose', DOSE_FAULTS, /is unconfirmed|history is whole/],
  ['alarms', ALARM_FAULTS, /never calls back|starts no quiet/],
] as const)('the %s campaign catches planted faults within 200 runs', async (name, all, chosen) => {
  const faults = all.filter((fault) => chosen.test(fault.name));
  const detections = await runPlanted({ name, seed: 1, runs: 200, workers: 2 }, faults);
  expect(detections.map(({ violation }) => typeof violation)).toEqual(['string', 'string']);
});
