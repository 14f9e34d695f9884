import { createDice } from '../testing';
import type { FaultCounts } from './mishaps';
import { runStory } from './run';
import { makeStory, tellStep, type Step } from './story';

const FAILURES_TOLD = 3;

interface Failure {
  /** `--runs 1 --seed` with this number repeats it. */
  seed: number;
  violation: string;
  story: string[];
}

export interface CampaignResult {
  runs: number;
  violations: number;
  boluses: number;
  faults: FaultCounts;
  failures: Failure[];
}

/** Drops steps for as long as the same violation remains, so that every step left is needed. */
async function shorten(seed: number, story: Step[], violation: string): Promise<Step[]> {
  for (let index = story.length - 1; index >= 0; index--) {
    const shorter = story.filter((_, position) => position !== index);
    if ((await runStory(seed, shorter)).violation === violation)
      return shorten(seed, shorter, violation);
  }
  return story;
}

export function addResults(total: CampaignResult, part: CampaignResult): CampaignResult {
  const faults = { ...total.faults };
  for (const [kind, count] of Object.entries(part.faults))
    faults[kind] = (faults[kind] ?? 0) + count;
  return {
    runs: total.runs + part.runs,
    violations: total.violations + part.violations,
    boluses: total.boluses + part.boluses,
    faults,
    failures: [...total.failures, ...part.failures].slice(0, FAILURES_TOLD),
  };
}

export const NO_RUNS: CampaignResult = {
  runs: 0,
  violations: 0,
  boluses: 0,
  faults: {},
  failures: [],
};

/** Run number n uses seed + n, so the result does not depend on how the runs are shared out. */
export async function runCampaign(seed: number, runs: number): Promise<CampaignResult> {
  let total = NO_RUNS;
  for (let runSeed = seed; runSeed < seed + runs; runSeed++) {
    const story = makeStory(createDice(runSeed));
    const { violation, faults, boluses } = await runStory(runSeed, story);
    const failures: Failure[] = [];
    if (violation && total.failures.length < FAILURES_TOLD) {
      failures.push({
        seed: runSeed,
        violation,
        story: (await shorten(runSeed, story, violation)).map(tellStep),
      });
    }
    total = addResults(total, {
      runs: 1,
      violations: violation ? 1 : 0,
      boluses,
      faults,
      failures,
    });
  }
  return total;
}
