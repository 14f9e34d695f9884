import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { ALARM_FAULTS } from './alarms/planted-faults';
import type { Counts } from './campaign';
import { DOSE_FAULTS } from './dose/planted-faults';
import { runCampaign, runPlanted, type RunOptions } from './runner';

const USAGE =
  'Usage: npm run -s campaign -- [--alarms] [--planted] [--runs N] [--seed 1] [--workers N] [--json]';
const DEFAULT_RUNS = 2000;
/** A planted fault must be caught within this many runs. */
const PLANTED_RUNS = 200;

const optionsSchema = z.object({
  runs: z.coerce.number().int().min(1).max(10_000_000).optional(),
  seed: z.coerce.number().int().min(0).max(2_000_000_000).default(1),
  workers: z.coerce.number().int().min(1).max(256).default(availableParallelism()),
  alarms: z.boolean().default(false),
  planted: z.boolean().default(false),
  json: z.boolean().default(false),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const [value, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
  try {
    const { values } = parseArgs({
      options: {
        runs: value,
        seed: value,
        workers: value,
        alarms: flag,
        planted: flag,
        json: flag,
      },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
    console.error(USAGE);
    process.exit(2);
  }
}

const { alarms, planted, json, seed, workers, ...given } = readOptions();
const runs = given.runs ?? (planted ? PLANTED_RUNS : DEFAULT_RUNS);
const options: RunOptions = { name: alarms ? 'alarms' : 'dose', seed, runs, workers };

function progress(of: string): RunOptions['onProgress'] {
  return json ? undefined : (done) => process.stderr.write(`${done} of ${of}\r`);
}

function printCounts(heading: string, counts: Counts): void {
  console.log(`\n${heading}`);
  for (const [name, n] of Object.entries(counts)) console.log(`${String(n).padStart(10)}  ${name}`);
}

/** Resolves to whether every run was clean. */
async function showCampaign(): Promise<boolean> {
  const result = await runCampaign({
    ...options,
    onProgress: progress(`${runs} runs`),
    onFailed: (failed, rule) => console.error(`Failed at seed ${failed}: ${rule}`),
  });
  for (const failure of result.failures) {
    const lines = [failure.details, ...failure.story].filter(Boolean);
    console.error(`\nSeed ${failure.seed}: ${failure.violation}\n  ${lines.join('\n  ')}`);
  }
  const { violations, situations } = result;
  const totals = { runs: result.runs, violations, ...result.totals };
  const faults = Object.fromEntries(Object.entries(result.faults).sort());
  if (json) console.log(JSON.stringify({ ...totals, faults, situations }));
  else {
    printCounts('Faults caused', faults);
    printCounts('Runs that reached each situation', situations);
    printCounts('Result', totals);
  }
  return violations === 0;
}

/** Resolves to whether every fault was caught. */
async function showPlanted(): Promise<boolean> {
  const faults = alarms ? ALARM_FAULTS : DOSE_FAULTS;
  const onProgress = progress(`${faults.length} faults`);
  const detections = await runPlanted({ ...options, onProgress }, faults);
  if (json) console.log(JSON.stringify(detections));
  else {
    console.log('Runs needed to catch each planted fault');
    for (const {
      fault,
      runs: needed = 'missed',
      violation = `not in ${runs} runs`,
    } of detections) {
      console.log(`${String(needed).padStart(6)}  ${fault} (${violation})`);
    }
  }
  return detections.every(({ violation }) => violation !== undefined);
}

process.exitCode = (await (planted ? showPlanted() : showCampaign())) ? 0 : 1;
