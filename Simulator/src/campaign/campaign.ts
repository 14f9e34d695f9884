import { createDice, type Dice } from '../testing';

export type Counts = Record<string, number>;

/** One thing that a person does, or that goes wrong. A story is a list of them. */
interface AnyStep {
  do: string;
}

/** A broken rule. The message names the rule alone, so that a shorter story can be seen to break it too. */
export class Violation extends Error {
  readonly details: string;

  constructor(rule: string, details = '') {
    super(rule);
    this.details = details;
  }
}

export function demand(holds: boolean, rule: string, details?: () => string): asserts holds {
  if (!holds) throw new Violation(rule, details?.());
}

/** What a run notes while it plays. */
export interface Tally<Situation extends string = string> {
  /** How much the run did, such as the boluses given. */
  totals: Counts;
  faults: Counts;
  situations: Set<Situation>;
}

export function count(counts: Counts, name: string, by = 1): void {
  counts[name] = (counts[name] ?? 0) + by;
}

export interface Campaign<Step extends AnyStep = AnyStep, Situation extends string = string> {
  readonly situations: readonly Situation[];
  makeStory(dice: Dice): Step[];
  /** Plays the story on the real engine. Rejects with a `Violation` when a rule is broken. */
  play(seed: number, story: Step[], tally: Tally<Situation>): Promise<void>;
}

export interface CampaignResult {
  runs: number;
  violations: number;
  totals: Counts;
  faults: Counts;
  /** How many runs reached each. */
  situations: Counts;
  /** Each run that broke a rule. */
  failed: { seed: number; rule: string }[];
}

export interface Failure {
  seed: number;
  violation: string;
  details: string;
  /** No step can be dropped from it. */
  story: string[];
}

const newTally = (): Tally => ({ totals: {}, faults: {}, situations: new Set() });

export function emptyResult(): CampaignResult {
  return { runs: 0, violations: 0, totals: {}, faults: {}, situations: {}, failed: [] };
}

export function addResult(total: CampaignResult, part: CampaignResult): void {
  total.runs += part.runs;
  total.violations += part.violations;
  for (const group of ['totals', 'faults', 'situations'] as const) {
    for (const [name, by] of Object.entries(part[group])) count(total[group], name, by);
  }
  total.failed.push(...part.failed);
}

/** A rejection that the engine leaves unhandled is a crash too. */
async function findViolation(play: () => Promise<void>): Promise<Violation | undefined> {
  const errors: unknown[] = [];
  const note = (error: unknown): number => errors.push(error);
  process.on('unhandledRejection', note);
  await play().catch(note);
  await new Promise(setImmediate);
  process.off('unhandledRejection', note);
  const [error] = errors;
  if (errors.length === 0 || error instanceof Violation) return error as Violation | undefined;
  return new Violation(`the run crashed: ${String(error)}`, (error as Error | undefined)?.stack);
}

/** Run number n uses seed + n, so the result does not depend on how the runs are shared out. */
export async function runStories(
  campaign: Campaign,
  seed: number,
  runs: number,
): Promise<CampaignResult> {
  const total = emptyResult();
  for (const name of campaign.situations) total.situations[name] = 0;
  for (let runSeed = seed; runSeed < seed + runs; runSeed++) {
    const tally = newTally();
    const story = campaign.makeStory(createDice(runSeed));
    const violation = await findViolation(() => campaign.play(runSeed, story, tally));
    addResult(total, {
      ...tally,
      runs: 1,
      violations: violation ? 1 : 0,
      situations: Object.fromEntries([...tally.situations].map((name) => [name, 1])),
      failed: violation ? [{ seed: runSeed, rule: violation.message }] : [],
    });
  }
  return total;
}

function describeStep({ do: what, ...details }: AnyStep): string {
  const fields = Object.entries(details).map(([name, value]) => `${name}=${String(value)}`);
  return [what, ...fields].join(' ');
}

/** Drops steps from a failing seed's story for as long as the same rule is broken. */
export async function explainFailure(campaign: Campaign, seed: number): Promise<Failure> {
  const replay = (steps: AnyStep[]): Promise<Violation | undefined> =>
    findViolation(() => campaign.play(seed, steps, newTally()));
  let story = campaign.makeStory(createDice(seed));
  let found = await replay(story);
  if (!found) throw new Error(`Seed ${seed} broke a rule once, and not when it was repeated.`);

  for (let length = Infinity; story.length < length;) {
    length = story.length;
    for (let index = length - 1; index >= 0; index--) {
      const shorter = story.filter((_, position) => position !== index);
      const violation = await replay(shorter);
      if (violation?.message === found.message) [story, found] = [shorter, violation];
    }
  }
  return { seed, violation: found.message, details: found.details, story: story.map(describeStep) };
}
