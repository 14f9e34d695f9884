import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import { build, type Plugin } from 'esbuild';
import { addResult, emptyResult, type CampaignResult, type Failure } from './campaign';
import { plant, type PlantedFault } from './planted-fault';
import type { CampaignName, Job } from './worker';

const BATCH_RUNS = 50;
const FAILURES_EXPLAINED = 5;
/** A run makes much short-lived garbage, which costs less to collect in a large nursery. */
const WORKER_LIMITS = { maxYoungGenerationSizeMb: 96 };

export interface RunOptions {
  name: CampaignName;
  seed: number;
  runs: number;
  workers: number;
  onProgress?(done: number): void;
  /** Told of each run that breaks a rule, as soon as its batch is over. */
  onFailed?(seed: number, rule: string): void;
}

/** Bundled, the engine loads at once in each worker and pays nothing for calls between modules. */
async function bundleWorker(changedSources = new Map<string, string>()): Promise<string> {
  const changes: Plugin = {
    name: 'planted-fault',
    setup: (bundler) =>
      bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => {
        const contents = changedSources.get(path);
        return contents === undefined ? undefined : { contents, loader: 'ts' };
      }),
  };
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('worker.ts', import.meta.url))],
    bundle: true,
    platform: 'node',
    write: false,
    logLevel: 'error',
    plugins: changedSources.size > 0 ? [changes] : [],
  });
  return outputFiles.map(({ text }) => text).join('');
}

type Ask = <Reply>(job: Job) => Promise<Reply>;

async function withWorker<T>(code: string, use: (ask: Ask) => Promise<T>): Promise<T> {
  const worker = new Worker(code, { eval: true, execArgv: [], resourceLimits: WORKER_LIMITS });
  try {
    return await use(async <Reply>(job: Job) => {
      worker.postMessage(job);
      const [reply] = (await once(worker, 'message')) as [Reply];
      return reply;
    });
  } finally {
    await worker.terminate();
  }
}

export async function runCampaign(
  options: RunOptions,
): Promise<CampaignResult & { failures: Failure[] }> {
  const { name, seed, runs } = options;
  const code = await bundleWorker();
  const total = emptyResult();
  let handedOut = 0;

  async function takeBatches(ask: Ask): Promise<void> {
    while (handedOut < runs) {
      const job = { name, seed: seed + handedOut, runs: Math.min(BATCH_RUNS, runs - handedOut) };
      handedOut += job.runs;
      const part = await ask<CampaignResult>(job);
      addResult(total, part);
      for (const one of part.failed) options.onFailed?.(one.seed, one.rule);
      options.onProgress?.(total.runs);
    }
  }

  const length = Math.min(options.workers, Math.ceil(runs / BATCH_RUNS));
  await Promise.all(Array.from({ length }, () => withWorker(code, takeBatches)));

  const failures: Failure[] = [];
  const firstSeeds = new Map<string, number>();
  for (const one of total.failed.sort((a, b) => a.seed - b.seed)) {
    if (!firstSeeds.has(one.rule)) firstSeeds.set(one.rule, one.seed);
  }
  for (const failed of [...firstSeeds.values()].slice(0, FAILURES_EXPLAINED)) {
    failures.push(await withWorker(code, (ask) => ask({ name, seed: failed })));
  }
  return { ...total, failures };
}

interface Detection {
  fault: string;
  /** Both are absent if no run noticed it. */
  runs?: number;
  violation?: string;
}

/** Plants each fault in turn, and runs until the campaign notices it or `runs` are used up. */
export async function runPlanted(
  options: RunOptions,
  faults: PlantedFault[],
): Promise<Detection[]> {
  const { name, seed } = options;
  const detections: Detection[] = [];
  const queue = faults.entries();
  let done = 0;

  async function detect(ask: Ask): Promise<Omit<Detection, 'fault'>> {
    for (let runs = 1; runs <= options.runs; runs++) {
      const { failed } = await ask<CampaignResult>({ name, seed: seed + runs - 1, runs: 1 });
      const violation = failed[0]?.rule;
      if (violation) return { runs, violation };
    }
    return {};
  }

  async function takeFaults(): Promise<void> {
    for (const [index, fault] of queue) {
      const code = await bundleWorker(plant(fault));
      detections[index] = { fault: fault.name, ...(await withWorker(code, detect)) };
      options.onProgress?.(++done);
    }
  }

  await Promise.all(Array.from({ length: options.workers }, takeFaults));

  // A run that fails anyway would show nothing about the fault.
  await withWorker(await bundleWorker(), async (ask) => {
    for (const runs of new Set(detections.flatMap((detection) => detection.runs ?? []))) {
      const job = { name, seed: seed + runs - 1, runs: 1 };
      const { violations } = await ask<CampaignResult>(job);
      if (violations > 0) throw new Error(`Seed ${job.seed} fails with no fault planted.`);
    }
  });
  return detections;
}
