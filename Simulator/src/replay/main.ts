import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { formatUnits, toPulses, toUnits } from '@companion/core';
import { replay, type ReplayResult } from './replay';
import { readTrace } from './trace';

const USAGE = 'Usage: npm run -s replay -- FILE.csv [--json]';
const LARGEST_FILE_MB = 20;
const PROGRESS_ROWS = 200;

function quit(message: string, status: number): never {
  console.error(message);
  process.exit(status);
}

function readOptions(): { file: string; json: boolean } {
  try {
    const { values, positionals } = parseArgs({
      options: { json: { type: 'boolean', default: false } },
      allowPositionals: true,
    });
    const [file, ...others] = positionals;
    if (file !== undefined && others.length === 0) return { file, json: values.json };
    return quit(`Name one file.\n${USAGE}`, 2);
  } catch (error) {
    return quit(`${(error as Error).message}\n${USAGE}`, 2);
  }
}

function readText(file: string): string {
  // npm runs scripts in the project's root, and INIT_CWD is where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  try {
    if (statSync(path).size <= LARGEST_FILE_MB * 2 ** 20) return readFileSync(path, 'utf8');
    return quit(`${file} is over ${LARGEST_FILE_MB} MB. Split it.`, 1);
  } catch (error) {
    return quit(`${file} cannot be read: ${(error as Error).message}`, 1);
  }
}

function printTable(result: ReplayResult): void {
  const pulses = result.boluses.reduce((sum, bolus) => sum + toPulses(bolus.deliveredU), 0);
  const codes = result.alarms.map(({ code }) => code).sort();
  const counts = new Map<string, number>();
  for (const code of codes) counts.set(code, (counts.get(code) ?? 0) + 1);
  const lines: [string, string | number][] = [
    ['Readings', result.readings],
    ['Average (mg/dL)', result.averageMgdl?.toFixed(1) ?? '-'],
    ['Time in range (%)', result.timeInRangePct?.toFixed(1) ?? '-'],
    ['Boluses', result.boluses.length],
    ['Bolus U, by the app', formatUnits(toUnits(pulses))],
    ['Bolus U, by the patches', formatUnits(result.patchBolusU)],
    ['Stop-use notices', result.stopUseNotices],
    ['Sounds', result.sounds],
    ['Longest silent low (min)', result.longestSilentLowMin],
    ['Alarms', codes.length],
    ...[...counts].map(([code, count]): [string, number] => [`  ${code}`, count]),
  ];
  for (const [name, value] of lines) console.log(name.padEnd(26) + String(value).padStart(9));
}

const { file, json } = readOptions();
const trace = readTrace(readText(file));
if (!trace.ok) quit(`${file}: ${trace.message}`, 1);

const total = trace.value.length;
const result = await replay(trace.value, (done) => {
  if (json || (done % PROGRESS_ROWS !== 0 && done < total)) return;
  process.stderr.write(`${done} of ${total} rows${done < total ? '\r' : '\n'}`);
});
if (json) console.log(JSON.stringify(result));
else printTable(result);
