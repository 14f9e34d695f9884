import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { addResults, NO_RUNS, type CampaignResult } from './campaign';

const BATCH_RUNS = 100;
const USAGE = 'Usage: npm run -s campaign -- [--runs 2000] [--seed 1] [--json]';

const optionsSchema = z.object({
  runs: z.coerce.number().int().min(1).max(10_000_000).default(2000),
  seed: z.coerce.number().int().min(0).max(2_000_000_000).default(1),
  json: z.boolean().default(false),
});
type Options = z.infer<typeof optionsSchema>;

function readOptions(): Options {
  try {
    const { values } = parseArgs({
      options: { runs: { type: 'string' }, seed: { type: 'string' }, json: { type: 'boolean' } },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
    console.error(USAGE);
    process.exit(2);
  }
}

async function runOnAllCores({ runs, seed, json }: Options): Promise<CampaignResult> {
  let total = NO_RUNS;
  let handedOut = 0;

  const work = (): Promise<void> =>
    new Promise((resolve, reject) => {
      const worker = fork(new URL('worker.ts', import.meta.url));
      function next(): void {
        const batch = Math.min(BATCH_RUNS, runs - handedOut);
        if (batch === 0) return worker.disconnect();
        worker.send({ seed: seed + handedOut, runs: batch });
        handedOut += batch;
      }
      worker.on('message', (part: CampaignResult) => {
        total = addResults(total, part);
        if (!json) process.stderr.write(`${total.runs} of ${runs} runs\r`);
        next();
      });
      worker.on('exit', (code) => (code === 0 ? resolve() : reject(new Error('A run crashed'))));
      next();
    });

  const workers = Math.min(availableParallelism(), Math.ceil(runs / BATCH_RUNS));
  await Promise.all(Array.from({ length: workers }, work));
  return total;
}

const options = readOptions();
const { failures, faults, ...counts } = await runOnAllCores(options);
const sortedFaults = Object.fromEntries(Object.entries(faults).sort());

for (const { seed, violation, story } of failures) {
  console.error(`\nSeed ${seed}: ${violation}\n${story.map((line) => `  ${line}`).join('\n')}`);
}
if (options.json) console.log(JSON.stringify({ ...counts, faults: sortedFaults }));
else console.table({ ...counts, ...sortedFaults });
process.exitCode = counts.violations > 0 ? 1 : 0;
